// How a device's interfaces sit on its bridges, VLANs and ports.
import { oncePer } from '@/utils/oncePer';
import { isTrue, ofType, text, words, type UciSection } from '../uci';

/** Interfaces that ask for a lease while a change is being proved. They are no part of a device's layout. */
export const PROBE_PREFIX = 'lanward_probe';

export const isProbe = ({ config, name }: UciSection): boolean => config === 'network' && name.startsWith(PROBE_PREFIX);

export interface Bridge {
  name: string;
  ports: string[];
  /** Its VLAN table. Empty on a plain bridge. */
  filters: UciSection[];
  /** Made by an interface of type "bridge", which can take no VLAN table. */
  isOldStyle: boolean;
}

export interface Attachment {
  /** The interface's name, as Wi-Fi, zones and pools refer to it. */
  name: string;
  section: UciSection;
  proto: string;
  device: string;
  /** Undefined when it sits directly on a port, where Wi-Fi cannot join it. */
  bridge: Bridge | undefined;
  vlan: number | undefined;
  /** Its fixed addresses. */
  addresses: string[];
}

export interface Wiring {
  attachments: Attachment[];
  /** What a device such as "lan1.20" tags, whether a section declares it or only its name does. */
  tagOf(device: string): { parent: string; vlan: number } | undefined;
}

/** A VLAN table lists a port as "lan1:u*". */
export const portName = (entry: string): string => entry.replace(/:.*/, '');

export const filterFor = (bridge: Bridge, vlan: number | undefined): UciSection | undefined =>
  bridge.filters.find(({ options }) => Number(options.vlan) === vlan);

/** The ports through which an interface's frames leave, each as the VLAN table spells it. */
export function portEntries({ bridge, vlan, device }: Attachment): string[] {
  if (!bridge) return [device];
  return bridge.filters.length > 0 ? words(filterFor(bridge, vlan)?.options.ports) : bridge.ports;
}

export const wiringOf = oncePer((sections: UciSection[]): Wiring => {
  const devices = ofType(sections, 'network', 'device');
  const filters = ofType(sections, 'network', 'bridge-vlan');
  const bridges = devices
    .filter(({ options }) => options.type === 'bridge')
    .map(({ options }): Bridge => ({
      name: text(options.name),
      ports: words(options.ports ?? options.ifname),
      filters: filters.filter((filter) => filter.options.device === options.name),
      isOldStyle: false,
    }));

  function tagOf(device: string): ReturnType<Wiring['tagOf']> {
    const declared = devices.find(({ options }) => options.name === device && text(options.type).startsWith('8021'));
    if (declared) return { parent: text(declared.options.ifname), vlan: Number(declared.options.vid) };
    const [, parent, vlan] = /^(.+)\.(\d+)$/.exec(device) ?? [];
    return parent ? { parent, vlan: Number(vlan) } : undefined;
  }

  function attach(section: UciSection): Attachment {
    const { name, options } = section;
    const given = options.device ?? options.ifname;
    const addresses = words(options.ipaddr).map((address) => address.replace(/\/.*/, ''));
    const common = { name, section, proto: text(options.proto) || 'none', addresses };
    if (options.type === 'bridge') {
      const bridge = { name: `br-${name}`, ports: words(given), filters: [], isOldStyle: true };
      return { ...common, device: bridge.name, bridge, vlan: undefined };
    }
    const device = text(given);
    const tag = tagOf(device);
    const whole = bridges.find((bridge) => bridge.name === device);
    const tagged = whole ? undefined : bridges.find((bridge) => bridge.name === tag?.parent);
    return { ...common, device, bridge: whole ?? tagged, vlan: tagged && tag?.vlan };
  }

  const attachments = ofType(sections, 'network', 'interface')
    .filter((section) => !isProbe(section) && !isTrue(section.options.disabled))
    .map(attach)
    .filter(({ device }) => device !== 'lo');
  return { attachments, tagOf };
});
