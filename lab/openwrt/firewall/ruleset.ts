// What fw4 makes of the firewall file. A section that names a zone that does not exist is skipped.
import { isOff } from '../network/layout';
import { isSet, ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';

export type Direction = 'input' | 'output' | 'forward';
export type Policies = Record<Direction, string>;

export interface Zone extends Policies {
  name: string;
  networks: string[];
  devices: string[];
}

export interface Rule {
  /** Its comment in the loaded rules. */
  name: string;
  /** A zone, "*" for any, or "" for the device itself. */
  src: string;
  dest: string;
  family: string;
  protos: string[];
  ports: string[];
  sources: string[];
  destinations: string[];
  target: string;
}

export interface Ruleset {
  defaults: Policies;
  zones: Zone[];
  /** In the order that a packet meets them. */
  rules: Rule[];
  /** `src` is the zone that the packet leaves by. */
  nat: Rule[];
}

const policiesOf = (section: Section | undefined, fallback: Policies): Policies => ({
  input: textOf(section, 'input').toLowerCase() || fallback.input,
  output: textOf(section, 'output').toLowerCase() || fallback.output,
  forward: textOf(section, 'forward').toLowerCase() || fallback.forward,
});

const ruleOf = (section: Section, name: string, protos: string[], target: string): Rule => ({
  name: textOf(section, 'name') || name,
  src: textOf(section, 'src'),
  dest: textOf(section, 'dest'),
  family: textOf(section, 'family'),
  protos: section.options.has('proto') ? wordsOf(section, 'proto') : protos,
  ports: wordsOf(section, 'dest_port'),
  sources: wordsOf(section, 'src_ip'),
  destinations: wordsOf(section, 'dest_ip'),
  target: textOf(section, 'target').toLowerCase() || target,
});

export function readRuleset(firewall: Package): Ruleset {
  const enabled = (type: string): Section[] => ofType(firewall, type).filter((section) => !isOff(section, 'enabled'));
  const defaults = policiesOf(enabled('defaults')[0], { input: 'drop', output: 'drop', forward: 'drop' });
  const zoneSections = enabled('zone').filter((section) => /^[a-z_][\w.-]*$/i.test(textOf(section, 'name')));
  const zones = zoneSections.map((section) => ({
    name: textOf(section, 'name'),
    networks: wordsOf(section, 'network'),
    devices: wordsOf(section, 'device'),
    ...policiesOf(section, defaults),
  }));
  const isKnown = ({ src, dest }: Rule): boolean =>
    [src, dest].every((name) => name === '' || name === '*' || zones.some((zone) => zone.name === name));
  const numbered = (type: string, protos: string[], target: string): Rule[] =>
    enabled(type)
      // Rules for particular clients or sets say nothing about a newcomer.
      .filter(({ options }) => !options.has('src_mac') && !options.has('ipset'))
      .map((section, index) => ruleOf(section, `@${type}[${index}]`, protos, target));

  const forwardings = enabled('forwarding')
    .map((it) => ruleOf(it, `Accept ${textOf(it, 'src')} to ${textOf(it, 'dest')} forwarding`, ['all'], 'accept'))
    .filter(({ src, dest }) => src && dest);
  const masquerades = zoneSections
    .filter((section) => isSet(section, 'masq'))
    .map((section) => ({
      ...ruleOf(section, '', ['all'], 'masquerade'),
      name: `Masquerade IPv4 ${textOf(section, 'name')} traffic`,
      src: textOf(section, 'name'),
      sources: wordsOf(section, 'masq_src'),
      destinations: wordsOf(section, 'masq_dest'),
    }));
  const rules = [...numbered('rule', ['tcp', 'udp'], ''), ...forwardings].filter(isKnown);
  return {
    defaults,
    zones,
    rules: [...rules.filter(({ src }) => src === '*'), ...rules.filter(({ src }) => src !== '*')],
    nat: [...numbered('nat', ['all'], 'masquerade'), ...masquerades].filter(isKnown),
  };
}
