// An OpenWrt device: flash that survives a power cut, and daemons that do not.
import type { Air } from '../air/Air';
import type { Fabric, Segment } from '../net/Fabric';
import type { IpNode } from '../net/types';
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
import type { HostReply, HostRequest } from '../types/wire';
import type { Lab } from '../types/world';
import { startUsage, USAGE_PROGRAM } from '../usage/usageProgram';
import { wait } from '../wait';
import { describeBoard, type Board, type GivenFiles } from './board';
import { guestReach, onAir } from './clientView';
import { Cron } from './Cron';
import { Firewall } from './firewall/Firewall';
import { Hardware } from './Hardware';
import { Helpers } from './helpers/Helpers';
import { Cabling } from './network/Cabling';
import { deviceNode } from './network/deviceNode';
import { Netifd } from './network/Netifd';
import { Preparation } from './Preparation';
import { Applier } from './rpc/Applier';
import type { UbusObjects } from './rpc/call';
import { answerHttp, notFoundPage } from './rpc/endpoint';
import { luciGrants } from './rpc/grants';
import { ubusObjects } from './rpc/objects';
import { Sessions } from './rpc/Sessions';
import { Dhcp } from './services/Dhcp';
import { Services } from './services/Services';
import { Time } from './services/Time';
import { stockConfigs } from './stockConfigs';
import { stockPrograms } from './stockPrograms';
import { SystemLog } from './SystemLog';
import { Flash, type Edit } from './uci/Flash';
import { ofType, packageReply, textOf, type Package } from './uci/package';

export interface Surroundings extends Pick<Lab, 'clock' | 'internet' | 'passesTags' | 'leaseMs' | 'visit'> {
  readonly fabric: Fabric;
  readonly devices: Device[];
  readonly air: Air;
  readonly reloadMs: number;
  readonly bootMs: number;
  nextCertificateIndex(): number;
}

const UPTIME_AT_START_MS = 600_000;

export class Device extends Hardware implements LabDevice {
  readonly board: Board;
  readonly flash: Flash;
  readonly preparation: Preparation | null;
  readonly sessions: Sessions;
  readonly netifd: Netifd;
  readonly cabling: Cabling;
  readonly services: Services;
  override readonly node: IpNode = deviceNode(this);
  readonly firewall = new Firewall(this);
  readonly dhcp = new Dhcp(this);
  readonly time = new Time(this);
  readonly applier = new Applier(this);
  readonly cron = new Cron(this);
  readonly helpers = new Helpers(this);
  readonly systemLog = new SystemLog(
    () => this.now(),
    () => textOf(ofType(this.flash.read('system'), 'system')[0], 'timezone'),
  );
  readonly files = new Map<string, string>();
  readonly missingFolders = new Set<string>();
  readonly programs: Map<string, Program>;
  readonly passwordsReceived: string[] = [];
  readonly refusedSsids = new Set<string>();
  readonly stuckChannels: LabDevice['stuckChannels'] = {};
  readonly crashes: LabDevice['crashes'] = [];
  readonly scans: LabDevice['scans'] = [];
  /** Its ARP table: MACs by address. */
  readonly neighbours = new Map<string, string>();
  password: string | null;
  lacksRoom = false;
  private readonly factoryFiles: Map<string, Package>;
  private readonly objects: UbusObjects;
  private poweredAt: number;
  private blockedUntil = 0;
  private replyDelayMs = 0;

  constructor(
    readonly world: Surroundings,
    readonly spec: DeviceSpec,
    given: GivenFiles,
    address: string,
    readonly id: string,
  ) {
    super({ name: spec.name, address }, () => world.nextCertificateIndex());
    this.board = describeBoard(spec, id, given);
    this.flash = new Flash(Object.assign(stockConfigs(this.board, spec, address), given), () => this.now());
    this.preparation = spec.prepared === false ? null : new Preparation(this);
    this.preparation?.writeSettings(this.flash);
    this.preparation?.installFiles();
    this.factoryFiles = new Map(this.flash.packages);
    this.password = spec.password ?? this.preparation?.firstPassword ?? null;
    const { release } = this.board;
    const grants = (): GrantFile => spec.grants ?? { ...luciGrants(release), ...this.helpers.grants() };
    this.sessions = new Sessions(world.clock, grants, release !== '25.12');
    this.netifd = new Netifd(this);
    this.cabling = new Cabling(this);
    this.services = new Services(this);
    this.programs = new Map([...stockPrograms(this), ...(this.preparation?.programs() ?? [])]);
    this.helpers.reset();
    this.objects = ubusObjects(this);
    this.poweredAt = world.clock.now() - UPTIME_AT_START_MS;
    world.air.broadcasters.push(this.netifd);
    world.fabric.add(this.node);
    this.startServices(true);
  }

  get label(): DeviceLabel | null {
    return this.preparation?.label ?? null;
  }

  override get answering(): boolean {
    return this.services.isRunning('uhttpd') && this.netifd.interfaces.named(this.board.shopInterface)?.up === true;
  }

  override get refusesHttps(): boolean {
    return this.spec.web === 'httpOnly';
  }

  get shopSegment(): Segment {
    return this.world.fabric.segmentAt(this.netifd.switching.pointOfInterface(this.board.shopInterface));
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
    return this.netifd.makesLoop;
  }

  get uptimeMs(): number {
    return this.world.clock.now() - this.poweredAt;
  }

  /** rpcd does one thing at a time, so a slow call holds up every reply. */
  blockFor(durationMs: number): void {
    this.blockedUntil = Math.max(this.blockedUntil, this.world.clock.now()) + durationMs;
  }

  /** A program that rpcd runs holds up only the request that asked for it. */
  delayReply(durationMs: number): void {
    this.replyDelayMs += durationMs;
  }

  async handle(request: HostRequest): Promise<HostReply> {
    if (this.preparation && request.method === 'GET' && request.path === '/lanward.json') {
      const txt = Object.entries(this.preparation.announced).map((entry) => entry.join('='));
      return { status: 200, headers: {}, body: JSON.stringify({ lanward: { txt } }) };
    }
    if (this.spec.web === 'noUbus') return notFoundPage(request.path);
    this.replyDelayMs = 0;
    const reply = answerHttp(request, this.objects, this.sessions);
    await wait(this.world.clock, Math.max(0, this.blockedUntil - this.world.clock.now()) + this.replyDelayMs);
    return reply;
  }

  configChanged(config: string): void {
    this.services.configChanged(config);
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
    return onAir(this);
  }

  guestReach(ssid: string): GuestReach {
    return guestReach(this, ssid);
  }

  log(message: string): void {
    this.systemLog.add(message);
  }

  override powerOff(): void {
    this.services.halt();
    super.powerOff();
    this.dhcp.given.clear();
    this.applier.forget();
    this.sessions.clear();
    this.systemLog.clear();
    this.neighbours.clear();
    for (const path of this.files.keys()) if (path.startsWith('/tmp/')) this.files.delete(path);
  }

  override powerOn(): void {
    if (this.powered) return;
    super.powerOn();
    this.time.resumeFrom(this.flash.newestAt);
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
    this.services.reset();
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

  protected override moved(): void {
    this.netifd.interfaces.changed();
  }

  private startServices(alreadyOnAir: boolean): void {
    this.log('procd: - init complete -');
    this.services.boot(alreadyOnAir);
    if (alreadyOnAir) this.time.settle();
    this.preparation?.announce();
    if (this.preparation) this.programs.set(USAGE_PROGRAM, startUsage(this, alreadyOnAir));
  }
}
