// A shop's network, 192.168.1.0/24, and everything on it.
import { Air } from './air/Air';
import { Client } from './air/Client';
import { CustomHost, type Host } from './Host';
import { Device, type Surroundings } from './openwrt/Device';
import { Phone } from './Phone';
import { addProviderRouter } from './providerRouter';
import { serveWorld } from './serve';
import type { DeviceSpec, HostSpec } from './types/equipment';
import type { LabClock, LoggedRequest } from './types/wire';
import type { ClientSpec, Lab, LabOptions, ServedLab } from './types/world';

const FIRST_PHONE_ADDRESS = 240;

const numberedMac = (prefix: string, number: number): string =>
  prefix + number.toString(16).padStart(4, '0').replace(/../g, ':$&');

export class World implements Lab, Surroundings {
  readonly clock: LabClock;
  readonly roundTripMs: number;
  readonly reloadMs: number;
  readonly bootMs: number;
  readonly air: Air;
  readonly devices: Device[] = [];
  readonly hosts: Host[] = [];
  readonly clients: Client[] = [];
  readonly phones: Phone[] = [];
  readonly phone: Phone;
  readonly requests: LoggedRequest[] = [];
  mdns: Lab['mdns'] = 'on';
  fault: Lab['fault'] = null;
  private certificatesIssued = 0;

  constructor({ clock, roundTripMs = 0, reloadMs = 1500, bootMs = 40_000 }: LabOptions) {
    this.clock = clock;
    this.roundTripMs = roundTripMs;
    this.reloadMs = reloadMs;
    this.bootMs = bootMs;
    this.air = new Air(clock);
    this.phone = this.addPhone('phone');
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
    const address = spec.address ?? this.freeAddress(spec.router ? 1 : 2);
    const device = new Device(this, spec, address, numberedMac('94:83:c4:a0', this.devices.length + 1));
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

  private freeAddress(from: number): string {
    for (let number = from; number < FIRST_PHONE_ADDRESS; number++) {
      const address = `192.168.1.${number}`;
      if (!this.hosts.some((host) => host.address === address)) return address;
    }
    throw new Error('The lab has no free address left.');
  }
}
