// The firewall as it is loaded. A stopped one still looks enabled, and its saved settings look the same.
import { z } from 'zod';
import { execReply } from '../rpc/replies';
import { dataOf, type UbusCall, type UbusReply } from '../rpc/ubus';

/** Stock grants allow exactly these arguments. */
export const RULESET_CALL: UbusCall = [
  'file',
  'exec',
  { command: '/usr/sbin/nft', params: ['--terse', '--json', 'list', 'ruleset'] },
];

const COMMENT_PREFIX = '!fw4: ';

const step = z.object({ jump: z.object({ target: z.string() }).optional() });
const rule = z.object({ table: z.string(), chain: z.string(), comment: z.string().default(''), expr: z.array(step) });
const rulesetSchema = z.object({ nftables: z.array(z.object({ rule: rule.optional() })) });

export interface Ruleset {
  isLoaded: boolean;
  /** Whether the zone's traffic is sent to its own chains, and each of these sections has become a rule. */
  enforces(zone: string, sectionNames: string[]): boolean;
}

/** Undefined when the device does not show it. */
export function toRuleset(reply: UbusReply | undefined): Ruleset | undefined {
  const output = dataOf(reply, execReply);
  if (output?.code !== 0 || !/^\{[^]*\}$/.test(output.stdout.trim())) return undefined;
  const rules = rulesetSchema
    .safeParse(JSON.parse(output.stdout))
    .data?.nftables.flatMap(({ rule }) => (rule?.table === 'fw4' ? [rule] : []));
  if (!rules) return undefined;
  const jumps = (from: string, zone: string): boolean =>
    rules.some(({ chain, expr }) => chain === from && expr.some(({ jump }) => jump?.target === `${from}_${zone}`));
  return {
    isLoaded: rules.length > 0,
    enforces: (zone, sectionNames) =>
      jumps('input', zone) &&
      jumps('forward', zone) &&
      sectionNames.every((name) => rules.some(({ comment }) => comment === COMMENT_PREFIX + name)),
  };
}
