// One radio through a reload: the old settings stay on air while it is pending, and then it is "up" whatever happened.
import { Beacon } from '../../air/Beacon';
import { Uplink } from '../../air/Uplink';
import type { Device } from '../Device';
import { DAEMON_ERROR } from '../SystemLog';
import { frequencyOf } from './channels';
import { hasBadKeyLength, loggedConfiguration, needsRadarCheck, refusalOf } from './hostapd';
import type { InterfacePlan, RadioPlan } from './plan';

const RADAR_CHECK_MS = 60_000;

/** A wireless network device that exists in the kernel. */
export interface WifiLink {
  plan: InterfacePlan;
  ifindex: number;
  mac: string;
  end: Beacon | Uplink;
  /** It has not started, and will once the radio's station has made more connections than this. */
  startsAfterJoins?: number;
}

export class Radio {
  /** What netifd was last told, which is ahead of `links` while it is pending. */
  plan: RadioPlan | null = null;
  pending = false;
  state: 'off' | 'on' | 'failed' | 'radar' = 'off';
  links: WifiLink[] = [];
  private startedWith = '';
  private namesShifted = false;
  private cancelStart: (() => void) | null = null;
  private cancelRadarCheck: (() => void) | null = null;

  constructor(
    readonly device: Device,
    readonly name: string,
    readonly index: number,
  ) {}

  get phy(): string {
    return `phy${this.index}`;
  }

  get uplink(): Uplink | undefined {
    return this.links.map(({ end }) => end).find((end) => end instanceof Uplink);
  }

  /** The radio and the network that its station has joined. */
  get parent(): { radio: Radio; link: WifiLink } | undefined {
    const beacon = this.uplink?.beacon;
    return (beacon ? this.device.world.devices : [])
      .flatMap(({ netifd }) => netifd.radios)
      .flatMap((radio) => radio.links.map((link) => ({ radio, link })))
      .find(({ link }) => link.end === beacon);
  }

  /** A station takes its radio to its parent's channel. */
  channelUnder({ band, channel }: RadioPlan): number {
    return this.parent?.radio.plan?.channel ?? this.device.stuckChannels[band] ?? channel;
  }

  /** While a station searches, every network on its radio is silent. */
  get audibleLinks(): WifiLink[] {
    const { uplink } = this;
    if (this.state !== 'on' || uplink?.beacon === null) return [];
    return this.links.filter(({ startsAfterJoins = -1 }) => !uplink || uplink.joins > startsAfterJoins);
  }

  /** A delay of null starts it at once, as if it had been running all along. */
  load(plan: RadioPlan | null, delayMs: number | null): void {
    if (JSON.stringify(plan) === JSON.stringify(this.plan)) return;
    this.plan = plan;
    this.cancelStart?.();
    if (delayMs === null) return this.start(true);
    this.pending = this.state !== 'off' || plan?.disabled === false;
    this.cancelStart = this.device.after(delayMs, () => this.start(false));
  }

  shutDown(): void {
    this.cancelStart?.();
    this.stop();
    this.plan = null;
    this.pending = false;
  }

  private stop(): void {
    this.cancelRadarCheck?.();
    this.setLinks([]);
    this.state = 'off';
    this.namesShifted = false;
  }

  private setLinks(links: WifiLink[]): void {
    const gone = this.links.filter(({ end }) => !links.some((link) => link.end === end));
    this.links = links;
    for (const { end, plan } of gone) {
      if (end instanceof Uplink) end.close();
      else end.dropStations();
      this.device.log(`hostapd: ${plan.ifname}: AP-DISABLED`);
    }
    this.device.world.air.changed();
  }

  private start(skipRadarCheck: boolean): void {
    const { plan, device } = this;
    this.pending = false;
    if (!plan || plan.disabled) return this.stop();

    const wanted = this.usableInterfaces(plan);
    const refusal = refusalOf(plan, device);
    const options = JSON.stringify({ ...plan.config, disabled: undefined });
    const adds = wanted.some((it) => !this.links.some((link) => link.plan.label === it.label));
    const idle = this.state !== 'on' || this.links.length === 0;
    const restarts = idle || options !== this.startedWith || refusal !== null || (this.namesShifted && adds);
    this.startedWith = options;
    device.log(`hostapd: Set new config for phy ${this.phy}: /var/run/hostapd-${this.phy}.conf`);
    if (restarts) this.stop();

    const first = wanted.find(({ mode }) => mode === 'ap');
    if (restarts && first) {
      device.log(`hostapd: Restart interface for phy ${this.phy}`);
      if (device.board.release !== '25.12')
        device.log(`hostapd: Configuration file: ${loggedConfiguration(plan, first)}`);
    }
    if (first && refusal !== null) this.fail(plan, first, refusal);
    else if (first && restarts && needsRadarCheck(plan) && !skipRadarCheck) this.checkForRadar(plan, first, wanted);
    else this.goOnAir(plan, wanted);
    device.log(`netifd: Wireless device '${this.name}' is now up`);
  }

  /** A key of the wrong length drops that one network on 24.10. On 25.12 it goes on air, and nobody can join. */
  private usableInterfaces(plan: RadioPlan): InterfacePlan[] {
    const elsewhere = this.device.netifd.radios.flatMap((radio) => (radio === this ? [] : radio.links));
    return plan.interfaces.filter((it, position) => {
      // Only one radio can hold an interface name, and the status of both points at that one.
      if (elsewhere.some((link) => link.plan.ifname === it.ifname)) return false;
      if (!hasBadKeyLength(it)) return true;
      this.device.log(`netifd: ${this.name} (8472): Interface ${position} setup failed: INVALID_WPA_PSK`);
      return this.device.board.release === '25.12';
    });
  }

  private fail(plan: RadioPlan, first: InterfacePlan, refusal: string): void {
    const { systemLog, board } = this.device;
    systemLog.add(`hostapd: Line 113: ${refusal}`, DAEMON_ERROR);
    systemLog.add("hostapd: 1 errors found in configuration file '<inline>'", DAEMON_ERROR);
    if (board.release !== '25.12')
      systemLog.add(`hostapd: Failed to set up interface with ${loggedConfiguration(plan, first)}`, DAEMON_ERROR);
    systemLog.add(`hostapd: hostapd.add_iface failed for phy ${this.phy} ifname=${first.ifname}`);
    this.state = 'failed';
    this.setLinks([this.createLink(plan, first)]);
  }

  private checkForRadar(plan: RadioPlan, first: InterfacePlan, wanted: InterfacePlan[]): void {
    const channel = `freq=${frequencyOf(plan)} chan=${plan.channel}`;
    const log = (event: string): void => this.device.log(`hostapd: ${first.ifname}: ${event}`);
    log(`DFS-CAC-START ${channel} sec_chan=0, width=0, seg0=0, seg1=0, cac_time=60s`);
    this.state = 'radar';
    this.setLinks([this.createLink(plan, first)]);
    this.cancelRadarCheck = this.device.after(RADAR_CHECK_MS, () => {
      log(`DFS-CAC-COMPLETED success=1 ${channel}`);
      log('AP-ENABLED');
      this.goOnAir(plan, wanted);
    });
  }

  private goOnAir(plan: RadioPlan, wanted: InterfacePlan[]): void {
    const station = this.links.find(({ end }) => end instanceof Uplink);
    const staysJoined = wanted.some(({ signature }) => signature === station?.plan.signature);
    const joins = staysJoined ? this.uplink?.joins : undefined;
    const links = wanted.map((it) => {
      const kept = this.links.find((link) => link.plan.label === it.label && link.plan.signature === it.signature);
      if (!kept) {
        this.device.log(`hostapd: ${it.ifname}: AP-ENABLED`);
        return { ...this.createLink(plan, it), startsAfterJoins: it.waitsForStation ? joins : undefined };
      }
      this.namesShifted ||= kept.plan.ifname !== it.ifname;
      kept.end.settings = it.settings;
      if (kept.end instanceof Uplink) kept.end.tellsEncryption = false;
      return { ...kept, plan: it };
    });
    this.state = 'on';
    this.setLinks(links);
  }

  private createLink({ band }: RadioPlan, plan: InterfacePlan): WifiLink {
    const { netifd, world, board } = this.device;
    const ifindex = netifd.nextIfindex();
    const isStation = plan.mode === 'sta';
    // A parent knows an extender by its radio's address, not by the one on its label.
    const firstByte = (0x02 + 4 * (isStation ? 0 : 1 + (ifindex % 60))).toString(16).padStart(2, '0');
    const mac = `${firstByte}:0${this.index}${board.mac.slice(5)}`;
    const point = netifd.switching.point(`wifi#${ifindex}`);
    const silenceNetworks = (): void => {
      for (const { end } of this.links) if (end instanceof Beacon) end.dropStations();
    };
    const end = isStation
      ? new Uplink(world.air, mac, band, point, plan.settings, silenceNetworks)
      : new Beacon(netifd, band, point, plan.settings);
    if (end instanceof Uplink) end.signalDbm = this.device.linkSignalDbm;
    return { plan, ifindex, mac, end };
  }
}
