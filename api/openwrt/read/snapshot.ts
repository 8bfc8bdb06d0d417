// Everything that the app knows of a device, read in one request.
import { noAnswer } from '@/api/http';
import { SECOND } from '@/constants/timing';
import { SiteError } from '@/types/errors';
import { LIST_HELPERS, toHelpersVersion } from '../helpers/version';
import { CRONTAB_PATH } from '../plan/expiryJob';
import { timeFromWallClock } from './deviceTime';
import * as replies from '../rpc/replies';
import { dataOf, STATUS, succeeded, type UbusCall, type UbusReply } from '../rpc/ubus';
import { CONFIGS, inConfig, named, text, type ConfigName, type UciSection } from '../uci';
import { wiringOf } from './wiring';

export interface Station {
  mac: string;
  ifname: string;
  idleMs: number;
  signalDbm?: number;
}

export interface Snapshot {
  sections: UciSection[];
  /** The reading session holds edits that are not saved. */
  hasDraft: boolean;
  radios: replies.LiveRadios;
  links: replies.LiveLinks;
  interfaces: replies.LiveInterfaces | undefined;
  stations: Station[];
  hosts: Map<string, { name?: string; ipaddrs: string[] }>;
  /** The IP address at which it was reached. */
  address: string;
  mac: string;
  model: string;
  hostname: string;
  firmware: string;
  uptime: number | undefined;
  /** Its own time as it answered, where that can be told. */
  clock: { now: number | undefined; isSynchronised: boolean };
  /** Changes when any settings file is saved. Empty when they cannot be listed. */
  configStamp: string;
  /** When each was last saved, by the device's clock. */
  savedAt: number[];
  supportsWpa3: boolean;
  /** Which are set to start. Plain access points often have them off. Undefined where services may not be listed. */
  services: Record<'firewall' | 'dnsmasq' | 'odhcpd', boolean> | undefined;
  /** Undefined when it could not be read. */
  crontab: string | undefined;
  /** The version of its helpers: 0 for none, and undefined when it could not be read. */
  helpers: number | undefined;
}

const uciGet = (config: ConfigName, type?: string): UbusCall => ['uci', 'get', { config, type }];
const service = (name: string): UbusCall => ['rc', 'list', { name, skip_running_check: true }];

const ON_AIR = {
  network: uciGet('network'),
  wireless: uciGet('wireless'),
  luci: uciGet('luci', 'lanward_change'),
  changes: ['uci', 'changes'],
  radios: ['luci-rpc', 'getWirelessDevices'],
  links: ['luci-rpc', 'getNetworkDevices'],
  interfaces: ['network.interface', 'dump'],
} satisfies Record<string, UbusCall>;

const STATUS_CALLS = {
  info: ['system', 'info'],
  // Before any settings, so that a save in between shows at the next poll.
  configFiles: ['file', 'list', { path: '/etc/config' }],
  links: ON_AIR.links,
  interfaces: ON_AIR.interfaces,
  hosts: ['luci-rpc', 'getHostHints'],
  unixTime: ['luci', 'getUnixtime'],
  stateFiles: ['file', 'list', { path: '/var/state' }],
} satisfies Record<string, UbusCall>;

/** The time service's hook for dnsmasq leaves it once a server has answered. */
const TIME_IS_VALID_FILE = 'dnsmasqsec';

const WHOLE = {
  ...STATUS_CALLS,
  ...ON_AIR,
  dhcp: uciGet('dhcp'),
  firewall: uciGet('firewall'),
  board: ['system', 'board'],
  boardFile: ['luci-rpc', 'getBoardJSON'],
  luci: uciGet('luci'),
  system: uciGet('system'),
  rpcd: uciGet('rpcd'),
  features: ['luci', 'getFeatures'],
  firewallService: service('firewall'),
  dnsmasqService: service('dnsmasq'),
  odhcpdService: service('odhcpd'),
  crontab: ['file', 'read', { path: CRONTAB_PATH }],
  helpers: LIST_HELPERS,
} satisfies Record<string, UbusCall>;

/** "status" is what changes without a save: no settings, and not the radios, which echo every access rule. */
const DEPTHS = { onAir: ON_AIR, status: STATUS_CALLS, whole: WHOLE };
export type Depth = keyof typeof DEPTHS;

export const stationCalls = (ifnames: string[]): UbusCall[] =>
  ifnames.map((device) => ['iwinfo', 'assoclist', { device }]);

/** The parts of a reading that grow with the access rules, and an earlier reading to take them from. */
export interface Reuse {
  from: Snapshot;
  parts: ('wireless' | 'luci' | 'radios')[];
}

const callsAt = (depth: Depth, reuse?: Reuse): [string, UbusCall][] =>
  Object.entries(DEPTHS[depth]).filter(([key]) => !reuse?.parts.some((part) => part === key));

export const snapshotCalls = (depth: Depth, ifnames: string[], reuse?: Reuse): UbusCall[] => [
  ...callsAt(depth, reuse).map(([, call]) => call),
  ...stationCalls(ifnames),
];

export const toStations = (answers: UbusReply[], ifnames: string[]): Station[] =>
  ifnames.flatMap((ifname, index) =>
    (dataOf(answers[index], replies.stationsReply)?.results ?? [])
      .filter((station) => station.authorized !== false)
      .map((station) => ({
        mac: station.mac.toLowerCase(),
        ifname,
        idleMs: station.inactive ?? 0,
        signalDbm: station.signal || undefined,
      })),
  );

export function toSections(config: ConfigName, reply: UbusReply | undefined): UciSection[] {
  const values = dataOf(reply, replies.uciConfigReply)?.values;
  if (!values) {
    // A config that failed to read must never look like an empty one. Only rpcd is not granted on every device.
    if (!reply || reply.status === STATUS.notFound || config === 'rpcd') return [];
    if (reply.status !== STATUS.denied) throw noAnswer();
    throw new SiteError(
      'unsupported',
      `It does not let the app read its ${config} settings. Install the full LuCI on it.`,
    );
  }
  return Object.entries(values)
    .sort(([, one], [, other]) => (one['.index'] ?? 0) - (other['.index'] ?? 0))
    .map(([name, { '.type': type, '.name': _name, '.index': _index, '.anonymous': _anonymous, ...options }]) => ({
      config,
      name,
      type,
      options,
    }));
}

/** `earlier` supplies what a shallow read leaves out. */
export function toSnapshot(
  answers: UbusReply[],
  depth: Depth,
  ifnames: string[],
  earlier?: Snapshot,
  address = '',
  reuse?: Reuse,
): Snapshot {
  const keys = callsAt(depth, reuse).map(([key]) => key);
  const reused = (key: string): Snapshot | undefined =>
    reuse?.parts.some((part) => part === key) ? reuse.from : undefined;
  const sectionsOf = (config: ConfigName): UciSection[] => {
    const from = reused(config);
    return from ? inConfig(from.sections, config) : toSections(config, reply(config));
  };
  const reply = (key: keyof typeof WHOLE): UbusReply | undefined => answers[keys.indexOf(key)];
  const isEnabled = (key: keyof typeof WHOLE): boolean =>
    Object.values(dataOf(reply(key), replies.serviceReply) ?? {}).some((script) => script.enabled);

  const links = dataOf(reply('links'), replies.linksReply) ?? {};
  const sections = depth === 'status' && earlier ? earlier.sections : CONFIGS.flatMap(sectionsOf);
  const info = dataOf(reply('info'), replies.infoReply);
  const seconds = dataOf(reply('unixTime'), replies.timeReply)?.result;
  const filesIn = (key: keyof typeof WHOLE): replies.ListedFile[] =>
    dataOf(reply(key), replies.listReply)?.entries ?? [];
  const isSynchronised = filesIn('stateFiles').some(({ name }) => name === TIME_IS_VALID_FILE);
  const running = {
    links,
    interfaces: dataOf(reply('interfaces'), replies.interfacesReply)?.interface,
    stations: toStations(answers.slice(keys.length), ifnames),
    hosts: new Map(
      Object.entries(dataOf(reply('hosts'), replies.hostsReply) ?? {}).map(([mac, host]) => [
        mac.toLowerCase(),
        { ...host, name: host.name?.replace(/\.lan$/, '') },
      ]),
    ),
    address: address.replace(/:\d+$/, ''),
    uptime: info?.uptime,
    clock: { now: seconds ? seconds * SECOND : timeFromWallClock(info?.localtime, sections), isSynchronised },
    configStamp: filesIn('configFiles')
      .map(({ name, size, mtime, inode }) => [name, size, mtime, inode].join(' '))
      .join(),
    savedAt: filesIn('configFiles').map(({ mtime = 0 }) => mtime * SECOND),
  };
  if (depth === 'status' && earlier) return { ...earlier, ...running };

  const board = dataOf(reply('board'), replies.boardReply);
  const crontabIsEmpty = [STATUS.notFound, STATUS.noData].some((status) => status === reply('crontab')?.status);
  return {
    ...running,
    sections,
    hasDraft: Object.keys(dataOf(reply('changes'), replies.changesReply)?.changes ?? {}).length > 0,
    radios: reused('radios')?.radios ?? dataOf(reply('radios'), replies.radiosReply) ?? {},
    mac: macOf(sections, dataOf(reply('boardFile'), replies.boardFileReply)?.system?.label_macaddr, links),
    model: board?.model ?? 'OpenWrt device',
    hostname: board?.hostname ?? '',
    firmware: `OpenWrt ${board?.release?.version ?? ''}`.trim(),
    ...(depth === 'whole' || !earlier
      ? {
          supportsWpa3: dataOf(reply('features'), replies.featuresReply)?.hostapd?.sae ?? true,
          services: succeeded(reply('firewallService'))
            ? {
                firewall: isEnabled('firewallService'),
                dnsmasq: isEnabled('dnsmasqService'),
                odhcpd: isEnabled('odhcpdService'),
              }
            : undefined,
          crontab: crontabIsEmpty ? '' : dataOf(reply('crontab'), replies.fileReply)?.data,
          helpers: toHelpersVersion(reply('helpers')),
        }
      : {
          supportsWpa3: earlier.supportsWpa3,
          services: earlier.services,
          crontab: earlier.crontab,
          helpers: earlier.helpers,
        }),
  };
}

/** OpenWrt has no serial number, so a device is known by the id from its preparation, its label or its first bridge. */
function macOf(sections: UciSection[], label: string | undefined, links: replies.LiveLinks): string {
  const prepared = text(named(sections, 'luci', 'lanward_device')?.options.id);
  const { attachments } = wiringOf(sections);
  const devices = [
    ...attachments.flatMap(({ bridge }) => bridge?.name ?? []),
    ...attachments.map(({ device }) => device),
  ];
  return (prepared || label || devices.map((name) => links[name]?.mac).find(Boolean) || '').toLowerCase();
}

/** An owner who rearranges the bridges has not swapped the device. */
export const hasMac = (snapshot: Snapshot, mac: string): boolean =>
  snapshot.mac === mac || Object.values(snapshot.links).some((link) => link.mac?.toLowerCase() === mac);
