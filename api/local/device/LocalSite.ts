// What every part of an open local site shares: its stored data, a connection for each device, and what was last read.
import { Mutex } from 'async-mutex';
import { createChangeSignal } from '@/api/changeSignal';
import { shortId } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { Connection } from '@/api/openwrt/rpc/Connection';
import type { Ports } from '@/api/ports';
import { shortened } from '@/domain/history';
import { linkIdOf } from '@/domain/roster';
import { SiteError } from '@/types/errors';
import type { HistoryEntry } from '@/types/history';
import type { DeviceRecord, LocalSiteData, Member, Roster, Settings } from '@/types/localSite';
import type { Problem } from '@/types/problem';
import { oncePer } from '@/utils/oncePer';
import { toIso } from '@/utils/time';
import { recordOf, settingsOf } from '../state/selectors';
import type { SiteStore } from '../state/SiteStore';
import { SiteTime } from './SiteTime';

const membersById = oncePer(({ members }: Roster) => new Map(members.map((member) => [member.id, member])));
const adoptedIn = oncePer((data: LocalSiteData) =>
  data.roster.members.filter(({ id }) => !recordOf(data, id).adoption),
);

export class LocalSite {
  /** Only readings of settings that were in force: none that a write of ours overlapped. */
  readonly seen = new Map<string, Snapshot>();
  /** Devices that answered last time, but could not be used. */
  readonly refusals = new Map<string, Problem>();
  readonly time: SiteTime;
  readonly changes = createChangeSignal();
  phoneAddress: string | null = null;
  /** Told of every reply from a member, to a poll or to anything else. */
  onAnswer?: (deviceId: string) => void;

  private readonly closing = new AbortController();
  private readonly connections = new Map<string, Connection>();
  private readonly locks = new Map<string, { mutex: Mutex; uses: number }>();
  private lastEntryAt = 0;

  constructor(
    readonly ports: Ports,
    readonly id: string,
    readonly store: SiteStore,
  ) {
    this.time = new SiteTime(ports.clock);
    let { roster } = store.data;
    store.onChange = () => {
      if (roster !== store.data.roster) this.forgetFormerBoxes(roster);
      ({ roster } = store.data);
      this.changed();
    };
  }

  get data(): LocalSiteData {
    return this.store.data;
  }

  get settings(): Settings {
    return settingsOf(this.data);
  }

  /** Empty while the site has no extender, or this phone has not read the key from a device. */
  get linkPassphrase(): string {
    const { link, roster } = this.data;
    return link.id === linkIdOf(roster) ? link.passphrase : '';
  }

  get signal(): AbortSignal {
    return this.closing.signal;
  }

  /** The site's time of day. Waits use `ports.clock.elapsed`. */
  now(): number {
    return this.time.now();
  }

  find(deviceId: string): Member | undefined {
    return membersById(this.data.roster).get(deviceId);
  }

  member(deviceId: string): Member {
    const member = this.find(deviceId);
    if (!member)
      throw new SiteError('refused', 'That device is no longer part of this site. Go back to the device list.');
    return member;
  }

  adopted(): Member[] {
    return adoptedIn(this.data);
  }

  record(deviceId: string): DeviceRecord {
    return recordOf(this.data, deviceId);
  }

  /** It is not known whether the device holds a change, so nothing else may write to it. */
  isUnresolved(deviceId: string): boolean {
    return this.record(deviceId).unresolved !== null;
  }

  historyEntry(...changes: string[]): HistoryEntry {
    const { crypto, phoneName: phone } = this.ports;
    // Entries are ordered by time, so two in one instant must differ.
    this.lastEntryAt = this.now() + (this.now() === this.lastEntryAt ? 1 : 0);
    const { phoneId } = this.data;
    return { id: shortId(crypto.uuid()), at: toIso(this.lastEntryAt), phone, phoneId, changes: shortened(changes) };
  }

  async refreshPhoneAddress(): Promise<void> {
    this.phoneAddress = (await this.ports.link.read()).wifi?.address ?? null;
  }

  connection(deviceId: string): Connection {
    const connection =
      this.connections.get(deviceId) ??
      new Connection(
        this.ports,
        () => {
          const { otherPasswords, needsSitePassword } = this.record(deviceId);
          const others = otherPasswords.map(({ password }) => password);
          const passwords = needsSitePassword ? [...others, this.data.password] : [this.data.password, ...others];
          return { ...this.member(deviceId), passwords };
        },
        this.signal,
        { onAnswer: () => this.onAnswer?.(deviceId), onRead: (snapshot) => this.time.observe(snapshot) },
      );
    this.connections.set(deviceId, connection);
    return connection;
  }

  /** One write to a device at a time. */
  withDevice<Result>(deviceId: string, work: () => Promise<Result>): Promise<Result> {
    const lock = this.locks.get(deviceId) ?? { mutex: new Mutex(), uses: 0 };
    this.locks.set(deviceId, lock);
    lock.uses += 1;
    return lock.mutex.runExclusive(work);
  }

  /** Call before a read. The result tells, after it, whether the device was left alone throughout. */
  watchForWrites(deviceId: string): () => boolean {
    const { mutex, uses } = this.locks.get(deviceId) ?? {};
    const wasIdle = !mutex?.isLocked();
    return () => wasIdle && this.locks.get(deviceId)?.uses === uses;
  }

  changed(): void {
    this.changes.raise();
  }

  /** Whatever is under way stops where it is, as if the app had been closed, and carries on when the site next opens. */
  close(): Promise<void> {
    const saved = this.store.close();
    this.closing.abort();
    return saved;
  }

  private forgetFormerBoxes(earlier: Roster): void {
    const isGone = (id: string): boolean => {
      const [was, is] = [membersById(earlier).get(id), this.find(id)];
      return !is || (was !== undefined && was.pin !== is.pin);
    };
    for (const byDevice of [this.seen, this.refusals, this.connections])
      for (const id of byDevice.keys()) if (isGone(id)) byDevice.delete(id);
  }
}
