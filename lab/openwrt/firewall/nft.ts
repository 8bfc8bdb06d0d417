// nft --terse --json list ruleset: fw4's chains and comments, without those that are the same on every device.
import { prefixOf } from '../../net/addresses';
import type { Firewall } from './Firewall';
import type { Direction, Rule, Ruleset } from './ruleset';

const META = { metainfo: { version: '1.1.3', release_name: 'Commodore Bullmoose #4', json_schema_version: 1 } };
const DIRECTIONS: Direction[] = ['input', 'forward', 'output'];
const COUNTER = { counter: { packets: 0, bytes: 0 } };

interface LoadedRule {
  chain: string;
  comment?: string;
  expr: object[];
}

const match = (left: object, values: unknown[]): object[] =>
  values.length === 0 ? [] : [{ match: { op: '==', left, right: values.length === 1 ? values[0] : { set: values } } }];
const jump = (target: string): object => ({ jump: { target } });
const verdictOf = (target: string): object => (target === 'reject' ? jump('handle_reject') : { [target]: null });

function rangeOf(range: string): unknown {
  const [addr, mask] = range.split('/');
  return mask === undefined ? addr : { prefix: { addr, len: prefixOf(mask) } };
}

/** One for each protocol. */
function expand(rule: Rule, chain: string, action: object): LoadedRule[] {
  const hasAddress = rule.sources.length + rule.destinations.length > 0;
  return rule.protos.map((proto) => ({
    chain,
    comment: `!fw4: ${rule.name}`,
    expr: [
      ...match({ meta: { key: 'nfproto' } }, rule.family && !hasAddress ? [rule.family] : []),
      ...match({ meta: { key: 'l4proto' } }, proto === 'all' || rule.ports.length > 0 ? [] : [proto]),
      ...match({ payload: { protocol: 'ip', field: 'saddr' } }, rule.sources.map(rangeOf)),
      ...match({ payload: { protocol: 'ip', field: 'daddr' } }, rule.destinations.map(rangeOf)),
      ...match(
        { payload: { protocol: proto, field: 'dport' } },
        rule.ports.map((port) => parseInt(port, 10)),
      ),
      COUNTER,
      action,
    ],
  }));
}

function filterRules(rule: Rule): LoadedRule[] {
  const { src, dest, target } = rule;
  const [direction, zone] = src === '' ? ['output', dest] : [dest === '' ? 'input' : 'forward', src];
  const chain = zone === '' || zone === '*' ? direction : `${direction}_${zone}`;
  return expand(rule, chain, dest === '' || dest === '*' ? verdictOf(target) : jump(`${target}_to_${dest}`));
}

function loadedRules(firewall: Firewall, { zones, rules, nat }: Ruleset): LoadedRule[] {
  const ofZones = zones.flatMap((zone) => {
    const { name } = zone;
    const netdevs = [...new Set(firewall.netdevsOf(zone))];
    // A zone with no device gets its chains, and nothing leads to them.
    const onDevices = (chain: string, key: string, comment: string, action: object): LoadedRule[] =>
      netdevs.length === 0 ? [] : [{ chain, comment, expr: [...match({ meta: { key } }, netdevs), action] }];
    const entries = [...DIRECTIONS, ...(nat.some(({ src }) => src === name) ? ['srcnat'] : [])].flatMap((chain) => {
      const key = chain === 'input' || chain === 'forward' ? 'iifname' : 'oifname';
      return onDevices(chain, key, `!fw4: Handle ${name} IPv4/IPv6 ${chain} traffic`, jump(`${chain}_${name}`));
    });
    const ends = DIRECTIONS.flatMap((direction) => {
      const [policy, inward] = [zone[direction], direction === 'input'];
      const chain = `${policy}_${inward ? 'from' : 'to'}_${name}`;
      const comment = `!fw4: ${policy} ${name} IPv4/IPv6 traffic`;
      return [
        { chain: `${direction}_${name}`, expr: [jump(chain)] },
        ...onDevices(chain, inward ? 'iifname' : 'oifname', comment, verdictOf(policy)),
      ];
    });
    return [...entries, ...ends];
  });
  const masquerades = nat.flatMap((rule) =>
    expand(rule, rule.src === '*' ? 'srcnat' : `srcnat_${rule.src}`, { [rule.target]: null }),
  );
  return [...rules.flatMap(filterRules), ...ofZones, ...masquerades];
}

function table(firewall: Firewall, ruleset: Ruleset): object[] {
  const rules = loadedRules(firewall, ruleset);
  const chains = new Set([...DIRECTIONS, 'handle_reject', 'srcnat', ...rules.map(({ chain }) => chain)]);
  const place = { family: 'inet', table: 'fw4' };
  const hookOf = (name: string): object | undefined => {
    const hook = DIRECTIONS.find((it) => it === name);
    return hook && { type: 'filter', hook, prio: 0, policy: ruleset.defaults[hook] === 'accept' ? 'accept' : 'drop' };
  };
  return [
    { table: { family: 'inet', name: 'fw4', handle: 1 } },
    ...[...chains].map((name, index) => ({ chain: { ...place, name, handle: index + 1, ...hookOf(name) } })),
    ...rules.map(({ chain, ...rest }, index) => ({ rule: { ...place, chain, handle: 100 + index, ...rest } })),
  ];
}

export function listRuleset(firewall: Firewall): string {
  const nftables = [META, ...(firewall.loaded ? table(firewall, firewall.loaded) : [])];
  // nft prints one line, with a space after each colon and comma.
  return `${JSON.stringify({ nftables }, null, 1).replace(/(,?)\n */g, (_, comma: string) => comma && ', ')}\n`;
}
