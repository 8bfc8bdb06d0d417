import type { Band, DeviceSpec, HostSpec, LabDevice, LabHost } from './equipment';
import type { LabEndpoint, ServedVlan } from './network';
import type { Fault, LabClock, LabLink, LabMdns, LabTransport, LoggedRequest } from './wire';

export interface LabOptions {
  clock: LabClock;
  /** Default 0, which needs no timer. */
  roundTripMs?: number;
  /** From an apply to on air. Default 1,500. */
  reloadMs?: number;
  /** From power on to answering. Default 40,000. */
  bootMs?: number;
  /** How long a device's DHCP client takes, on any network but the shop's. Default 1,000. */
  leaseMs?: number;
}

export interface LabStation extends LabEndpoint {
  readonly name: string;
  /** Lower case, on the network that it is on or was last on. */
  readonly mac: string;
  /** It has a different MAC on each network. Default: true for a phone. */
  privateMac: boolean;
  macOn(ssid: string): string;
  /** As its access point hears it. */
  signalDbm: number;
  /** Its address on the shop's network. */
  readonly address: string;
  /** `device` is null on the provider's router. */
  readonly joined: { ssid: string; band: Band; device: LabDevice | null } | null;
  /** Saves the network and tries it now, on `device` if one is given. */
  join(ssid: string, key?: string, device?: LabDevice): boolean;
}

export interface ClientSpec {
  /** What DHCP knows it as. */
  name: string;
  /** Default true. */
  wpa3?: boolean;
  /** A random MAC for each network, as phones use. */
  privateMac?: boolean;
  /** The only device that it can hear. Default: all of them. */
  near?: LabDevice;
  /**
   * Default: it is given the name and key of the first business network that comes on air and that it can use.
   * After that it learns nothing more unless `join` is called.
   */
  network?: { ssid: string; key: string };
}

export interface LabPhone extends LabStation {
  /** The three ports of the app that reach the network, answered in this process. */
  readonly transport: LabTransport;
  readonly mdns: LabMdns;
  readonly link: LabLink;
  mobileData: boolean;
  vpn: 'off' | 'on' | 'blocksLan';
  permission: 'granted' | 'denied';
  /** Default true: it returns by itself to the network that it lost, once the same name and key are on air. */
  autoJoin: boolean;
  /** Tries every saved network, the latest first. */
  rejoin(): boolean;
  /** Moves to another access point of the same network. */
  roam(device: LabDevice): boolean;
  /** Turns Wi-Fi off, until it is told to join. */
  leaveWifi(): void;
  /** Onto Wi-Fi elsewhere, with internet and none of the shop's equipment. */
  goHome(): void;
}

/** Another business's network, which only a scan shows. */
export interface Neighbour {
  ssid: string;
  band: Band;
  channel: number;
  /** Default -70. */
  signalDbm?: number;
  /** The only device that hears it. Default: all of them. */
  near?: LabDevice;
}

export interface ServedLab {
  /**
   * The address on 127.0.0.1 that stands for `url`, as this phone sees the network now. Null means silence:
   * open no socket. Ask again for every request.
   */
  route(url: string, phone?: LabPhone): Promise<string | null>;
  close(): Promise<void>;
}

export interface Lab {
  readonly clock: LabClock;
  readonly devices: LabDevice[];
  /** Devices and other hosts. */
  readonly hosts: LabHost[];
  readonly clients: LabStation[];
  /** The first phone. */
  readonly phone: LabPhone;
  /** Oldest first; the latest 10,000. */
  readonly requests: LoggedRequest[];
  /** A cabled computer on the shop's network. */
  readonly lanHost: LabEndpoint;
  /** The router's address on the internet. */
  readonly publicAddress: string;
  /** False is an outage beyond the provider's line, which stays up. */
  internet: boolean;
  /** False when the shop's switch drops tagged frames. */
  passesTags: boolean;
  leaseMs: number;
  mdns: 'on' | 'off' | 'linkLocalOnly';
  /** Asked about every request, direct or served. */
  fault: ((request: LoggedRequest) => Fault | undefined) | null;
  /** Throws when there is none of that name. */
  device(name: string): LabDevice;
  /** It is up at once, with its networks on air. */
  addDevice(spec: DeviceSpec): LabDevice;
  addHost(spec: HostSpec): LabHost;
  /** It starts on no network. */
  addPhone(name: string): LabPhone;
  addClient(spec: ClientSpec): LabStation;
  /** A computer on the shop's switch, which tags its frames when given a VLAN. */
  addCabledHost(vlan?: number): LabEndpoint;
  addNeighbour(neighbour: Neighbour): void;
  /** A new client of a network that is on air there. It joins nothing, so no reply shows it. */
  visit(device: LabDevice, ssid: string, band?: Band): LabEndpoint;
  /** A router that is not the site's serves this VLAN on the shop's switch. VLAN 20 is 10.0.20.0/24. */
  serveVlan(vlan: number, options?: ServedVlan): void;
  stopServingVlan(vlan: number): void;
  /** The internet provider's router, at 192.168.1.1: Wi-Fi on the shop's network and an admin page, but no ubus. */
  addProviderRouter(): { ssid: string; key: string };
  /** Every network that a phone would list now, once each, with the key that opens it. */
  visibleNetworks(): { ssid: string; key: string }[];
  serve(): ServedLab;
}
