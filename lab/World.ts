// A shop's network, 192.168.1.0/24, and everything on it.
import { Air } from './air/Air';
import { Client } from './air/Client';
import { CustomHost, type Host } from './Host';
import { inShopSubnet, PUBLIC_ADDRESS } from './net/addresses';
import { CabledHost, LAN_HOST_ADDRESS, Visitor } from './net/Endpoint';
import { Fabric } from './net/Fabric';
import { ForeignRouter } from './net/ForeignRouter';
import { CABLE, splice, UNTAGGED } from './net/wires';
import { fixedAddressOf, parseConfigs } from './openwrt/board';
import { Device, type Surroundings } from './openwrt/Device';
import { Phone } from './Phone';
import { addProviderRouter } from './providerRouter';
import { serveWorld } from './serve';
import type { Band, DeviceSpec, HostSpec, LabDevice } from './types/equipment';
import type { LabEndpoint, ServedVlan } from './types/network';
import type { LabClock, LoggedRequest } from './types/wire';
import type { ClientSpec, Lab, LabOptions, Neighbour, ServedLab } from './types/world';

const FIRST_PHONE_ADDRESS = 240;
// Visitors and cabled hosts take these ten in turn.
const FIRST_VISITOR_ADDRESS = 130;

const numberedMac = (prefix: string, number: number): string =>
  prefix + number.toString(16).padStart(4, '0').replace(/../g, ':$&');

export class World implements Lab, Surroundings {
  readonly clock: LabClock;
  readonly roundTripMs: number;
  readonly reloadMs: number;
  readonly bootMs: number;
  readonly fabric = new Fabric();
  readonly air: Air;
  readonly lanHost = new CabledHost(this.fabric, LAN_HOST_ADDRESS, CABLE);
  readonly publicAddress = PUBLIC_ADDRESS;
  readonly devices: Device[] = [];
  readonly hosts: Host[] = [];
  readonly clients: Client[] = [];
  readonly phones: Phone[] = [];
  readonly phone: Phone;
  readonly requests: LoggedRequest[] = [];
  leaseMs: number;
  mdns: Lab['mdns'] = 'on';
  fault: Lab['fault'] = null;
  private certificatesIssued = 0;
  private visitors = 0;
  private internetUp = true;
  private tagsPass = true;
  private readonly vlanRouters = new Map<number, ForeignRouter>();

  constructor({ clock, roundTripMs = 0, reloadMs = 1500, bootMs = 40_000, leaseMs = 1000 }: LabOptions) {
    this.clock = clock;
    this.roundTripMs = roundTripMs;
    this.reloadMs = reloadMs;
    this.bootMs = bootMs;
    this.leaseMs = leaseMs;
    this.air = new Air(clock, this.fabric);
    this.phone = this.addPhone('phone');
  }

  get internet(): boolean {
    return this.internetUp;
  }

  set internet(isUp: boolean) {
    this.internetUp = isUp;
    this.fabric.changed();
  }

  get passesTags(): boolean {
    return this.tagsPass;
  }

  set passesTags(passes: boolean) {
    this.tagsPass = passes;
    this.fabric.changed();
  }

  nextCertificateIndex(): number {
    return this.certificatesIssued++;
  }

  device(name: string): Device {
    const device = this.devices.find((it) => it.name === name);
    if (!device) throw new Error(`The lab has no device named ${name}.`);
    return device;
  }

  addDevice(spec: DeviceSpec): Device {
    const given = parseConfigs(spec);
    const fixed = fixedAddressOf(spec, given);
    const usable = fixed !== undefined && inShopSubnet(fixed) && this.isFree(fixed);
    const address = spec.address ?? (usable ? fixed : this.freeAddress(spec.router ? 1 : 2));
    const device = new Device(this, spec, given, address, numberedMac('94:83:c4:a0', this.devices.length + 1));
    this.devices.push(device);
    this.hosts.push(device);
    return device;
  }

  addHost(spec: HostSpec): Host {
    const host = new CustomHost(spec, () => this.nextCertificateIndex());
    this.hosts.push(host);
    return host;
  }

  addPhone(name: string): Phone {
    const number = this.phones.length;
    const address = `192.168.1.${FIRST_PHONE_ADDRESS + number}`;
    const phone = new Phone(this, { name, address, mac: numberedMac('da:a1:19:5e', number + 1) });
    this.phones.push(phone);
    return phone;
  }

  addClient(spec: ClientSpec): Client {
    const number = this.clients.length;
    // Past a hundred they spill into further ranges, so that addresses stay unique.
    const address = `192.168.${1 + Math.floor(number / 100)}.${140 + (number % 100)}`;
    const mac = numberedMac(spec.privateMac ? '6e:3f:b2:41' : '3c:22:fb:10', number + 1);
    const client = new Client(this.air, { name: spec.name, address, mac }, spec);
    this.clients.push(client);
    client.search();
    return client;
  }

  addCabledHost(vlan = UNTAGGED): LabEndpoint {
    const socket = `socket${this.visitors}`;
    this.fabric.addWires(splice([socket, UNTAGGED], [CABLE, vlan]));
    return new CabledHost(this.fabric, this.nextVisitorAddress(), socket);
  }

  addNeighbour(neighbour: Neighbour): void {
    this.air.neighbours.push(neighbour);
  }

  visit(device: LabDevice, ssid: string, band?: Band): LabEndpoint {
    const beacon = this.air
      .beacons()
      .find((it) => it.owner.device === device && it.settings.ssid === ssid && (band ?? it.band) === it.band);
    if (!beacon) throw new Error(`${device.name} does not have ${ssid} on air.`);
    return new Visitor(this.fabric, this.nextVisitorAddress(), beacon);
  }

  serveVlan(vlan: number, options: ServedVlan = {}): void {
    this.stopServingVlan(vlan);
    const address = `10.${vlan >> 8}.${vlan & 0xff}.1`;
    const router = new ForeignRouter(this, { ...options, name: `vlan${vlan}`, address, tag: vlan, isOn: () => true });
    this.vlanRouters.set(vlan, router);
    router.plugIn();
  }

  stopServingVlan(vlan: number): void {
    this.vlanRouters.get(vlan)?.unplug();
  }

  addProviderRouter(): { ssid: string; key: string } {
    return addProviderRouter(this);
  }

  visibleNetworks(): { ssid: string; key: string }[] {
    const networks = this.air.beacons().map(({ settings: { ssid, key } }) => ({ ssid, key }));
    return [...new Map(networks.map((network) => [JSON.stringify(network), network])).values()];
  }

  serve(): ServedLab {
    return serveWorld(this);
  }

  private nextVisitorAddress(): string {
    return `192.168.1.${FIRST_VISITOR_ADDRESS + (this.visitors++ % 10)}`;
  }

  private isFree(address: string): boolean {
    return !this.hosts.some((host) => host.address === address);
  }

  private freeAddress(from: number): string {
    for (let number = from; number < FIRST_PHONE_ADDRESS; number++) {
      const address = `192.168.1.${number}`;
      if (this.isFree(address)) return address;
    }
    throw new Error('The lab has no free address left.');
  }
}
