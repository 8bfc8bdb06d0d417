// Sessions with one device. The pin is checked in every handshake, so a password reaches only that device.
import { createHttp, noAnswer } from '@/api/http';
import type { Ports } from '@/api/ports';
import { REQUEST_TIMEOUT_MS, SECOND } from '@/constants/timing';
import { localUrl } from '@/domain/address';
import { SiteError } from '@/types/errors';
import { DISARM, GUARD, isDisarmed } from '../helpers/guard';
import type { Grants } from './grants';
import { loginReply, zonesReply } from './replies';
import {
  hasMac,
  snapshotCalls,
  stationCalls,
  toSnapshot,
  toStations,
  type Depth,
  type Reuse,
  type Snapshot,
} from '../read/snapshot';
import { LastReading } from '../read/LastReading';
import { isStillAsRead } from '../read/unchanged';
import {
  dataOf,
  NO_SESSION,
  sendBatch,
  STATUS,
  succeeded,
  type UbusCall,
  type UbusReader,
  type UbusReply,
} from './ubus';
import { clientNetworks } from '../read/wifi';

export interface Target {
  address: string;
  pin: string;
  /** Empty until the device has been read. */
  mac: string;
  /** Tried in order. */
  passwords: string[];
}

export interface Session {
  id: string;
  /** Its idle timeout, which each sign-in picks at random. */
  mark: number;
  /** While a change awaits confirmation, rpcd answers root's sign-in with that change's session. */
  handedOver: boolean;
  grants: Grants;
  /** It may run the helper that undoes a change after a power cut. */
  canGuard: boolean;
  /** It was opened just after the device accepted a confirmation, which no restart can now undo. */
  followsConfirm: boolean;
}

export interface Reading {
  session: Session;
  snapshot: Snapshot;
}

/** Well above the longest rollback window, since an expired session can confirm nothing. */
const SHORTEST_SESSION_S = 900;
const SESSION_MARKS = 2048;
const QUICKEST_TIMEOUT_MS = 5 * SECOND;

/** Some builds answer a session that has ended with "denied". */
const hasEnded = (answers: UbusReply[]): boolean =>
  answers[0]?.status === STATUS.noAccess || answers.every(({ status }) => status === STATUS.denied);

const refusesCalls = (): SiteError =>
  new SiteError('unsupported', 'It accepts the password and then refuses every request. Restart it.');

interface ReadOptions {
  then?: UbusCall[];
  timeoutMs?: number;
  reuse?: Reuse;
}

export interface ConnectionEvents {
  onAnswer?(): void;
  onRead?(snapshot: Snapshot): void;
}

export const loginCall = (password: string, timeout: number, username = 'root'): UbusCall => [
  'session',
  'login',
  { username, password, timeout },
];

export class Connection {
  /** On the clock that cannot jump. */
  lastAnswer = -Infinity;
  /** Short, because a request that hangs while the Wi-Fi restarts delays the confirmation. Longer on a slow device. */
  quickTimeoutMs = QUICKEST_TIMEOUT_MS;
  zoneRules: Map<string, string> | undefined;
  private readonly last = new LastReading();
  private ifnames: string[] = [];
  private pollSession: Session | null = null;

  constructor(
    readonly ports: Pick<Ports, 'transport' | 'clock' | 'crypto' | 'log'>,
    private readonly target: () => Target,
    readonly signal?: AbortSignal,
    private readonly events: ConnectionEvents = {},
  ) {}

  get silentForMs(): number {
    return this.ports.clock.elapsed() - this.lastAnswer;
  }

  async sendAll(entries: (readonly [string, UbusCall])[], timeoutMs?: number): Promise<UbusReply[]> {
    const { address, pin } = this.target();
    const answers = await sendBatch(
      createHttp(this.ports, localUrl(address), { pin }, this.signal),
      entries,
      timeoutMs,
    );
    this.lastAnswer = this.ports.clock.elapsed();
    this.events.onAnswer?.();
    return answers;
  }

  send(session: Session, calls: UbusCall[], timeoutMs?: number): Promise<UbusReply[]> {
    return this.sendAll(
      calls.map((call) => [session.id, call]),
      timeoutMs,
    );
  }

  /** Confirms the change of `confirming` just before, in the same request, and runs `then` in that session. */
  async signIn(timeoutMs?: number, confirming?: Session, then: UbusCall[] = []): Promise<Session> {
    const [high = 0, low = 0] = this.ports.crypto.randomBytes(2);
    const mark = SHORTEST_SESSION_S + ((high * 256 + low) % SESSION_MARKS);
    const calls: UbusCall[] = [['uci', 'confirm'], ...then, ...(confirming?.canGuard ? [DISARM] : [])];
    const confirm = confirming ? calls.map((call) => [confirming.id, call] as const) : [];
    for (const password of new Set(this.target().passwords)) {
      const answers = await this.sendAll([...confirm, [NO_SESSION, loginCall(password, mark)]], timeoutMs);
      const reply = answers.at(-1);
      const login = dataOf(reply, loginReply);
      if (login) {
        return {
          id: login.ubus_rpc_session,
          mark: login.timeout,
          handedOver: login.timeout !== mark,
          grants: login.acls?.ubus ?? {},
          canGuard: login.acls?.file?.[GUARD] !== undefined,
          followsConfirm:
            confirming !== undefined && succeeded(answers[0]) && (!confirming.canGuard || isDisarmed(answers.at(-2))),
        };
      }
      // Anything else means that rpcd is still starting.
      if (reply?.status !== STATUS.denied) throw noAnswer().because(`the sign-in answered ${reply?.status}`);
    }
    // Sessions outlive a change of password, and the polls must learn of it too.
    this.pollSession = null;
    throw new SiteError('signIn', 'It did not accept the admin password. Sign in again with the right one.');
  }

  /** Reads under `session`, then runs `then` in the same request. Null when the session has ended. */
  async read(
    session: Session,
    depth: Depth,
    { then = [], timeoutMs, reuse }: ReadOptions = {},
  ): Promise<{ snapshot: Snapshot; answers: UbusReply[] } | null> {
    const ifnames = depth === 'onAir' ? [] : this.ifnames;
    const calls = snapshotCalls(depth, ifnames, reuse);
    const sentAt = this.ports.clock.elapsed();
    const answers = await this.send(session, [...calls, ...then], timeoutMs);
    if (depth === 'whole' && !reuse)
      this.quickTimeoutMs = Math.min(Math.max(QUICKEST_TIMEOUT_MS, 3 * (this.lastAnswer - sentAt)), REQUEST_TIMEOUT_MS);
    if (hasEnded(answers)) return null;
    const { mac, address } = this.target();
    const snapshot = toSnapshot(answers.slice(0, calls.length), depth, ifnames, this.last.snapshot, address, reuse);
    if (depth !== 'onAir' && mac !== '' && snapshot.mac !== '' && !hasMac(snapshot, mac))
      throw new SiteError(
        'certificate',
        'Another device is answering with its certificate. Reset that device, then adopt it.',
      );
    if (depth === 'whole' && !reuse?.parts.includes('wireless')) this.last.keep(snapshot, this.lastAnswer);
    this.events.onRead?.(snapshot);
    this.ifnames = clientNetworks(snapshot).map(({ ifname }) => ifname);
    return { snapshot, answers: answers.slice(calls.length) };
  }

  /** A new session and all that the device holds. */
  async open(timeoutMs?: number, signedIn?: Session): Promise<Reading> {
    const session = signedIn ?? (await this.signIn(timeoutMs));
    const snapshot = ((await this.reread(session)) ?? (await this.readWithClients(session, 'whole')))?.snapshot;
    if (!snapshot) throw refusesCalls();
    return { session, snapshot };
  }

  /**
   * A whole reading that leaves out the large parts while nothing shows a change to them. Null when something does, or
   * when the session has ended. `then` has run either way.
   */
  async reread(session: Session, then?: UbusCall[]): ReturnType<Connection['read']> {
    const from = this.last.trustedAt(this.ports.clock.elapsed());
    if (!from) return this.readWithClients(session, 'whole', { then });
    const read = await this.readWithClients(session, 'whole', {
      then,
      reuse: { from, parts: ['wireless', 'luci', 'radios'] },
    });
    if (!read || read.snapshot.hasDraft) return read;
    if (isStillAsRead(from, read.snapshot)) return { ...read, snapshot: this.last.refresh(read.snapshot) };
    this.last.distrust();
    return null;
  }

  /**
   * One small request while nothing changes, with `then` at its end. It signs in again, once and silently, when the
   * session has ended.
   */
  poll(then: UbusCall[] = []): Promise<Reading & { answers: UbusReply[] }> {
    return this.withPollSession(async (session) => {
      const known = this.last.trustedAt(this.ports.clock.elapsed());
      const first = await this.readWithClients(session, known ? 'status' : 'whole', { then });
      const isOutdated = known && first && !isStillAsRead(known, first.snapshot);
      const last = isOutdated ? await this.readWithClients(session, 'whole') : first;
      return first && last && { session, snapshot: last.snapshot, answers: first.answers };
    });
  }

  /** For calls that change no configuration. */
  readonly ask: UbusReader = (calls) =>
    this.withPollSession(async (session) => {
      const answers = await this.send(session, [['session', 'access'], ...calls]);
      return hasEnded(answers) ? null : answers.slice(1);
    });

  /** For when a look has timed out. A device that answers a small call at once is slow, not gone. */
  async allowLongerIfSlow(session: Session): Promise<void> {
    const answers = await this.send(session, [['session', 'access']], this.quickTimeoutMs).catch(
      this.ports.log.catching('ask a silent device'),
    );
    if (answers) this.quickTimeoutMs = Math.min(2 * this.quickTimeoutMs, REQUEST_TIMEOUT_MS);
  }

  /** Hands over a session that will never write, which saves the next poll a sign-in. */
  keepForPolls(session: Session): void {
    this.pollSession = session.handedOver ? null : session;
  }

  async loadZoneRules(session: Session): Promise<void> {
    const [reply] = await this.send(session, [['luci', 'getTimezones']]);
    const zones = Object.entries(dataOf(reply, zonesReply) ?? {});
    // 24.10 writes "America/New York".
    this.zoneRules = new Map(zones.map(([name, { tzstring }]) => [name.replaceAll(' ', '_'), tzstring]));
  }

  private async withPollSession<Result>(work: (session: Session) => Promise<Result | null>): Promise<Result> {
    const kept = this.pollSession && (await work(this.pollSession));
    if (kept) return kept;
    this.pollSession = null;
    const session = await this.signIn();
    this.keepForPolls(session);
    const result = await work(session);
    if (!result) throw refusesCalls();
    return result;
  }

  /** Clients are listed by interface, so one that is new since the last read takes a second request. */
  private async readWithClients(session: Session, depth: Depth, options?: ReadOptions): ReturnType<Connection['read']> {
    const asked = this.ifnames;
    const read = await this.read(session, depth, options);
    const missed = this.ifnames.filter((ifname) => !asked.includes(ifname));
    if (!read || missed.length === 0) return read;
    const stations = [...read.snapshot.stations, ...toStations(await this.send(session, stationCalls(missed)), missed)];
    return { ...read, snapshot: { ...read.snapshot, stations } };
  }
}
