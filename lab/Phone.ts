import { Station, type Credentials, type StationIdentity } from './air/Station';
import { directTransport } from './directTransport';
import { Host } from './Host';
import { mdnsBrowser } from './mdns';
import type { LabDevice, LabHost } from './types/equipment';
import type { LabEndpoint } from './types/network';
import type { LabLink, LabMdns, LabTransport } from './types/wire';
import type { LabPhone } from './types/world';
import type { World } from './World';

const HOME_WIFI = { address: '192.168.178.23', prefix: 24 };

export class Phone extends Station implements LabPhone {
  readonly transport: LabTransport;
  readonly mdns: LabMdns;
  readonly link: LabLink;
  override privateMac = true;
  mobileData = false;
  vpn: LabPhone['vpn'] = 'off';
  permission: LabPhone['permission'] = 'granted';
  autoJoin = true;
  private atHome = false;
  /** The latest first. */
  private savedNetworks: Credentials[] = [];

  constructor(
    private readonly world: World,
    identity: StationIdentity,
  ) {
    super(world.air, identity);
    this.transport = directTransport(world, this);
    this.mdns = mdnsBrowser(world, this);
    this.link = {
      read: async () => {
        const wifi = this.beacon ? { address: this.currentAddress, prefix: 24 } : this.atHome ? HOME_WIFI : null;
        return { wifi, mobileData: this.mobileData, vpn: this.vpn !== 'off' };
      },
      askPermission: async () => this.permission,
    };
  }

  override join(ssid: string, key = '', device?: LabDevice): boolean {
    this.atHome = false;
    this.savedNetworks = [{ ssid, key }, ...this.savedNetworks.filter((saved) => saved.ssid !== ssid)];
    return super.join(ssid, key, device);
  }

  override search(): void {
    if (this.autoJoin) super.search();
  }

  rejoin(): boolean {
    this.atHome = false;
    return this.savedNetworks.some((saved) => this.connect(saved));
  }

  roam(device: LabDevice): boolean {
    return this.wanted !== null && this.connect(this.wanted, device);
  }

  leaveWifi(): void {
    this.drop();
    this.wanted = null;
    this.atHome = false;
  }

  goHome(): void {
    this.leaveWifi();
    this.atHome = true;
  }

  override canReach(target: LabEndpoint | LabHost): boolean {
    if (target instanceof Host && target.onInternet)
      return target.answering && (this.mobileData || this.atHome || super.canReach(target));
    return this.permission !== 'denied' && this.vpn !== 'blocksLan' && super.canReach(target);
  }

  /** The host that would answer this phone there. */
  hostAt({ hostname, port }: URL): Host | undefined {
    return this.world.hosts.find(
      (host) => host.address === hostname && host.port === Number(port || 443) && this.canReach(host),
    );
  }
}
