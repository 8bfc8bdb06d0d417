import type { LabServices, ServiceName } from './network';
import type { HostReply, HostRequest } from './wire';

export type Band = '2g' | '5g' | '6g';
/** 23.05 stands for those that are too old: it acts as 24.10, and grants no `rc`. */
export type Release = '23.05' | '24.10' | '25.12';
export type Chip = 'MT7603E' | 'MT7628' | 'MT7915E';
export type UciValue = string | string[];
/** Sections by name, as `uci get` gives them: options beside `.name`, `.type`, `.anonymous` and `.index`. */
export type SavedConfig = Record<string, Record<string, UciValue | boolean | number>>;

/** Anything that answers HTTPS. Dashboards and switch stacks are added as one of these. */
export interface HostSpec {
  name: string;
  /** A pretend IPv4 address, or a host name. */
  address: string;
  /** Default 443. */
  port?: number;
  /** Reachable from any network and from mobile data. */
  onInternet?: boolean;
  /** Passes ordinary certificate validation, in the direct transport only. */
  publiclyTrusted?: boolean;
  handle(request: HostRequest): HostReply | Promise<HostReply>;
}

export interface LabHost {
  readonly name: string;
  /** Assign to it to model a new DHCP lease. */
  address: string;
  /** The base address, such as `https://192.168.1.2`. */
  readonly url: string;
  /** Lower-case hex SHA-256 of the certificate, the same directly and over HTTPS. */
  readonly pin: string;
  readonly powered: boolean;
  powerOff(): void;
  /** An OpenWrt device answers again after `bootMs`. */
  powerOn(): void;
  replaceCertificate(): void;
}

/** The JSON of /usr/share/rpcd/acl.d: groups, each with what it may read and write by scope. */
export type GrantFile = Record<
  string,
  Partial<Record<'read' | 'write', Record<string, string[] | Record<string, string[]>>>>
>;

export interface DeviceSpec {
  name: string;
  /** Default "ap". */
  type?: 'ap' | 'extender' | 'switch';
  /** Default true. A stock device has LuCI's grants only, and announces nothing. */
  prepared?: boolean;
  /** The version of its helpers: 0 for none, 1 for the first release's. Default: the latest if it is prepared. */
  helpers?: number;
  /** Its WAN port is on the provider's line. Default: as the given files suggest, else false. */
  router?: boolean;
  /** Default "24.10". */
  release?: Release;
  model?: string;
  /** Default: the next free one. */
  address?: string;
  /** root's password. Default: none, or an extender's first one. */
  password?: string;
  /** One radio each, in this order. Default 2g and 5g. */
  bands?: Band[];
  /** Such as `{ '5g': 52 }` for a radar check. */
  channels?: Partial<Record<Band, number>>;
  /** iwinfo names them. The two small ones carry 4 networks. Default: a radio that iwinfo cannot name. */
  chips?: Partial<Record<Band, Chip>>;
  /** Radios that hostapd cannot start, whatever their settings. */
  deadBands?: Band[];
  /** Default: the chip's limit, or 16. */
  networksPerRadio?: number;
  /** Default true. */
  wpa3?: boolean;
  swconfig?: boolean;
  /** A hand-made WPA2 network that is already on air on every radio but 6 GHz. */
  inUse?: { ssid: string; key: string };
  /** The text of /etc/config files that take the place of the generated ones. */
  configs?: Record<string, string>;
  /** The interface in `configs` that is cabled to the shop's network. Default: the one that its Wi-Fi is on, or "lan". */
  shopInterface?: string;
  /** The one that is on the provider's line. Default "wan". */
  wanInterface?: string;
  /** Its cable goes to this port of another device, not to the shop's switch. */
  pluggedInto?: { device: LabDevice; port: string };
  /** Disabled, and so never started. */
  servicesOff?: ServiceName[];
  /** Its dnsmasq script skips a pool without `dhcpv4 'server'`, as those after 25.12 do. */
  strictPools?: boolean;
  /** It refuses HTTPS, or its web server has no /ubus. */
  web?: 'httpOnly' | 'noUbus';
  /** In place of LuCI's grants and the preparation's. */
  grants?: GrantFile;
}

export interface DeviceLabel {
  serial: string;
  model: string;
  /** An access point's setup network. */
  setup?: { ssid: string; key: string };
  pairingCode?: string;
  /** The text in the label's QR code: Wi-Fi for an access point, the pairing payload for an extender. */
  qr?: string;
}

export interface AirNetwork {
  section: string;
  ifname: string;
  band: Band;
  ssid: string;
  /** What is really in force: "none" when an unknown value left the network open. */
  encryption: string;
  key: string;
  /** The logical interface, such as "lan". */
  network: string;
  macfilter: string;
  maclist: string[];
  /** False when it looks healthy but its key is unusable. */
  joinable: boolean;
  /** False when a client would join and get no address, or the device is cut off from the shop's network. */
  carriesTraffic: boolean;
  /** The MACs that are connected, in lower case. */
  stations: string[];
}

/** What a client of one network gets to, by the running settings. */
export interface GuestReach {
  internet: boolean;
  lan: boolean;
  adminPage: boolean;
  otherGuests: boolean;
}

export type Program = (args: string[]) => { code: number; stdout?: string; stderr?: string };

export interface LabDevice extends LabHost {
  /** The label MAC, in lower case. */
  readonly id: string;
  readonly spec: DeviceSpec;
  /** Null on a stock device. */
  readonly label: DeviceLabel | null;
  /** root's password; null while it has none, when any password signs in. */
  readonly password: string | null;
  /** Every password that was sent to it, in sign-ins and changes. */
  readonly passwordsReceived: string[];
  /** An apply is waiting for its confirm. */
  readonly applyPending: boolean;
  /** The saved wireless and network files are not in force yet. */
  readonly reloading: boolean;
  readonly blinking: boolean;
  /** An extender that is bridged by cable and by radio at once. */
  readonly makesLoop: boolean;
  /** Default: true, but false on an extender. */
  cabled: boolean;
  /** Default: true on a router. */
  wanCabled: boolean;
  /** False is a switch on its way to the others that drops tagged frames. */
  cablePassesTags: boolean;
  /** The signal of an extender's link to its parent. */
  linkSignalDbm: number;
  /** How far its own clock is behind the lab's. Setting it also ends `timeSynchronised`. */
  clockBehindMs: number;
  /** NTP has answered since it started. Set it to false for a site where NTP never does. */
  timeSynchronised: boolean;
  readonly services: LabServices;
  /** Each time that a daemon has died, oldest first. */
  readonly crashes: ('netifd' | 'rpcd')[];
  /** Each `iwinfo scan`, with how many clients lost packets to it. */
  readonly scans: { band: Band; clients: number }[];
  /** Names that the driver refuses, which silences the radio that is given one. */
  readonly refusedSsids: Set<string>;
  /** A driver that stays on these channels, whatever it is told. */
  readonly stuckChannels: Partial<Record<Band, number>>;
  /** By path. Those under /tmp go at a restart. */
  readonly files: Map<string, string>;
  /** Folders that a write finds absent. */
  readonly missingFolders: Set<string>;
  /** Its flash has no room for the helpers, or for their copy of the settings. */
  lacksRoom: boolean;
  /** The version is 0 while it has none. */
  readonly helpers: { readonly version: number };
  /** What `file exec` can run, by path, where the grants allow it. */
  readonly programs: Map<string, Program>;

  saved(config: string): SavedConfig;
  /** Every saved file, for comparing before and after. */
  savedFiles(): Record<string, SavedConfig>;
  /** Saves and reloads at once. A null option is deleted, and null `values` deletes the section. */
  editAsLuci(config: string, section: string, values: Record<string, UciValue | null> | null, type?: string): void;
  onAir(): AirNetwork[];
  guestReach(ssid: string): GuestReach;
  log(message: string): void;

  /** Sessions, drafts and a pending rollback are lost, as in a power cut. It answers again after `bootMs`. */
  reboot(): void;
  /** Back to how it was added, with a new certificate. */
  factoryReset(): void;
  expireSessions(): void;
  /** The next apply answers as usual and leaves this file, or every file, unsaved. */
  failNextFlashWrite(config?: string): void;
}
