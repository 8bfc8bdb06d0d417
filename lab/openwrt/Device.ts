// An OpenWrt device: flash that survives a power cut, and daemons that do not.
import type { Air } from '../air/Air';
import { Beacon } from '../air/Beacon';
import { Host } from '../Host';
import type {
  AirNetwork,
  DeviceLabel,
  DeviceSpec,
  GrantFile,
  GuestReach,
  LabDevice,
  Program,
  SavedConfig,
} from '../types/equipment';
import type { HostReply, HostRequest, LabClock } from '../types/wire';
import { startUsage, USAGE_PROGRAM } from '../usage/usageProgram';
import { wait } from '../wait';
import { describeBoard, type Board } from './board';
import { Cron } from './Cron';
import { Helpers } from './helpers/Helpers';
import { guestReach } from './network/guestReach';
import { Netifd } from './network/Netifd';
import { Preparation } from './Preparation';
import { Applier } from './rpc/Applier';
import type { UbusObjects } from './rpc/call';
import { answerHttp } from './rpc/endpoint';
import { luciGrants } from './rpc/grants';
import { ubusObjects } from './rpc/objects';
import { Sessions } from './rpc/Sessions';
import { stockConfigs } from './stockConfigs';
import { stockPrograms } from './stockPrograms';
import { SystemLog } from './SystemLog';
import { Flash, type Edit } from './uci/Flash';
import { ofType, packageReply, textOf, type Package } from './uci/package';
import { parseConfig } from './uci/parse';

export interface Surroundings {
  readonly clock: LabClock;
  readonly air: Air;
  readonly reloadMs: number;
  readonly bootMs: number;
  nextCertificateIndex(): number;
}

const UPTIME_AT_START_MS = 600_000;

export class Device extends Host implements LabDevice {
  readonly board: Board;
  readonly flash: Flash;
  readonly preparation: Preparation | null;
  readonly sessions: Sessions;
  readonly netifd: Netifd;
  readonly applier = new Applier(this);
  readonly cron = new Cron(this);
  readonly helpers = new Helpers(this);
  readonly systemLog = new SystemLog(() => this.now());
  readonly files = new Map<string, string>();
  readonly missingFolders = new Set<string>();
  readonly programs: Map<string, Program>;
  readonly passwordsReceived: string[] = [];
  readonly refusedSsids = new Set<string>();
  /** The MACs in its ARP table. */
  readonly neighbours = new Set<string>();
  password: string | null;
  cabled: boolean;
  clockBehindMs = 0;
  lacksRoom = false;
  private readonly factoryFiles: Map<string, Package>;
  private readonly objects: UbusObjects;
  private readonly timers = new Set<() => void>();
  private poweredAt: number;
  private blockedUntil = 0;

  constructor(
    readonly world: Surroundings,
    readonly spec: DeviceSpec,
    address: string,
    readonly id: string,
  ) {
    super({ name: spec.name, address }, () => world.nextCertificateIndex());
    const given = Object.fromEntries(
      Object.entries(spec.configs ?? {}).map(([name, text]) => [name, parseConfig(name, text)]),
    );
    this.board = describeBoard(spec, id, given);
    this.flash = new Flash({ ...stockConfigs(this.board, spec, address), ...given });
    this.preparation = spec.prepared === false ? null : new Preparation(this);
    this.preparation?.writeSettings(this.flash);
    this.preparation?.installFiles();
    this.factoryFiles = new Map(this.flash.packages);
    this.password = spec.password ?? this.preparation?.firstPassword ?? null;
    this.cabled = this.board.type !== 'extender';
    const { release } = this.board;
    const grants = (): GrantFile => spec.grants ?? { ...luciGrants(release), ...this.helpers.grants() };
    this.sessions = new Sessions(world.clock, grants, release === '24.10');
    this.netifd = new Netifd(this);
    this.programs = new Map([...stockPrograms(this), ...(this.preparation?.programs() ?? [])]);
    this.helpers.reset();
    this.objects = ubusObjects(this);
    this.poweredAt = world.clock.now() - UPTIME_AT_START_MS;
    world.air.broadcasters.push(this.netifd);
    this.startServices(true);
  }

  get label(): DeviceLabel | null {
    return this.preparation?.label ?? null;
  }

  override get answering(): boolean {
    return this.netifd.hasAddress;
  }

  override get onLan(): boolean {
    return this.netifd.onLan;
  }

  get applyPending(): boolean {
    return this.applier.pending !== null;
  }

  get reloading(): boolean {
    return this.netifd.reloading;
  }

  get blinking(): boolean {
    const bySetting = ofType(this.flash.read('system'), 'led').some((led) => textOf(led, 'trigger') === 'timer');
    return this.powered && (bySetting || this.world.clock.now() < this.helpers.blinkingUntil);
  }

  get makesLoop(): boolean {
    return this.netifd.linkedByCable && this.netifd.linkedByRadio;
  }

  get uptimeMs(): number {
    return this.world.clock.now() - this.poweredAt;
  }

  /** By its own clock. */
  now(): number {
    return this.world.clock.now() - this.clockBehindMs;
  }

  /** A timer that a power cut cancels. */
  after(delayMs: number, callback: () => void): () => void {
    const cancel = (): void => {
      cancelOnClock();
      this.timers.delete(cancel);
    };
    const cancelOnClock = this.world.clock.after(delayMs, () => {
      this.timers.delete(cancel);
      callback();
    });
    this.timers.add(cancel);
    return cancel;
  }

  /** rpcd does one thing at a time, so a slow call holds up every reply. */
  blockFor(durationMs: number): void {
    this.blockedUntil = Math.max(this.blockedUntil, this.world.clock.now()) + durationMs;
  }

  async handle(request: HostRequest): Promise<HostReply> {
    if (this.preparation && request.method === 'GET' && request.path === '/lanward.json') {
      const txt = Object.entries(this.preparation.announced).map((entry) => entry.join('='));
      return { status: 200, headers: {}, body: JSON.stringify({ lanward: { txt } }) };
    }
    const reply = answerHttp(request, this.objects, this.sessions);
    await wait(this.world.clock, this.blockedUntil - this.world.clock.now());
    return reply;
  }

  configChanged(config: string): void {
    if (config === 'network' || config === 'wireless') this.netifd.reloadLater();
  }

  saved(config: string): SavedConfig {
    return packageReply(this.flash.read(config));
  }

  savedFiles(): Record<string, SavedConfig> {
    return Object.fromEntries([...this.flash.packages.keys()].map((config) => [config, this.saved(config)]));
  }

  editAsLuci(config: string, section: string, values: Edit, type?: string): void {
    if (!type && !this.flash.read(config).has(section)) throw new Error(`There is no ${config}.${section}.`);
    this.flash.edit(config, section, values, type);
    this.configChanged(config);
  }

  onAir(): AirNetwork[] {
    const links = this.netifd.radios.filter(({ audible }) => audible).flatMap((radio) => radio.links);
    return links.flatMap(({ end, plan: { ifname } }) => {
      if (!(end instanceof Beacon)) return [];
      const { section, ssid, security: encryption, key, network, macfilter, maclist, joinable } = end.settings;
      const carriesTraffic = end.segment !== 'nowhere' && this.onLan;
      const stations = [...end.stations].map(({ mac }) => mac);
      const settings = { ssid, encryption, key, network, macfilter, maclist };
      return [{ section, ifname, band: end.band, ...settings, joinable, carriesTraffic, stations }];
    });
  }

  guestReach(ssid: string): GuestReach {
    return guestReach(this, ssid);
  }

  log(message: string): void {
    this.systemLog.add(message);
  }

  override powerOff(): void {
    super.powerOff();
    this.netifd.stop();
    this.cron.stop();
    this.applier.forget();
    this.sessions.clear();
    this.systemLog.clear();
    this.neighbours.clear();
    for (const cancel of [...this.timers]) cancel();
    for (const path of this.files.keys()) if (path.startsWith('/tmp/')) this.files.delete(path);
  }

  override powerOn(): void {
    if (this.powered) return;
    super.powerOn();
    this.helpers.guard.boot();
    this.poweredAt = this.world.clock.now();
    this.after(this.world.bootMs, () => this.startServices(false));
  }

  reboot(): void {
    this.powerOff();
    this.powerOn();
  }

  factoryReset(): void {
    for (const [config, sections] of this.factoryFiles) this.flash.write(config, sections);
    this.files.clear();
    this.helpers.reset();
    this.preparation?.installFiles();
    this.password = this.preparation?.firstPassword ?? null;
    this.replaceCertificate();
    this.reboot();
  }

  expireSessions(): void {
    this.sessions.clear();
  }

  failNextFlashWrite(config?: string): void {
    this.flash.failing = config ?? true;
  }

  private startServices(alreadyOnAir: boolean): void {
    this.log('procd: - init complete -');
    this.netifd.start(alreadyOnAir);
    this.cron.restart();
    this.preparation?.announce();
    if (this.preparation) this.programs.set(USAGE_PROGRAM, startUsage(this, alreadyOnAir));
  }
}
