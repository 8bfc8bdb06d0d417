// The state that every part of a local site shares: its stored data, a connection for each device, and what was last read.
import { CoalescedSaver } from '@/api/CoalescedSaver';
import { Connection } from '@/api/openwrt/rpc/Connection';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { Ports } from '@/api/ports';
import type { SavedDocument } from '@/api/SavedDocument';
import { linkIdOf } from '@/domain/roster';
import { SiteError } from '@/types/errors';
import type { DeviceNotes, LocalSiteData, Member, Settings } from '@/types/localSite';

const NO_NOTES: DeviceNotes = { otherPasswords: [], needsSitePassword: false, adoption: null, pending: null };

export class LocalSite {
  /** Only readings that no write of ours overlapped. */
  readonly seen = new Map<string, Snapshot>();
  /** Devices that answered last time, but could not be used. */
  readonly refusals = new Map<string, 'signIn' | 'certificate'>();
  phoneAddress: string | null = null;
  /** Told of every reply from a member, to a poll or to anything else. */
  onAnswer?: (deviceId: string) => void;
  /** Grows with every change, so that views know when to look again. */
  version = 0;

  private readonly closing = new AbortController();
  private readonly saver: CoalescedSaver;
  private readonly listeners = new Set<() => void>();
  private readonly connections = new Map<string, Connection>();
  private readonly writes = new Map<string, { turn: Promise<unknown>; waiting: number }>();

  constructor(
    readonly ports: Ports,
    readonly id: string,
    document: SavedDocument<LocalSiteData>,
    public data: LocalSiteData,
  ) {
    this.saver = new CoalescedSaver(() => document.save(this.data), ports.log);
  }

  get settings(): Settings {
    return this.data.settings;
  }

  /** Empty while the site has no extender, or this phone has not read the key from a device. */
  get linkPassphrase(): string {
    const { link, roster } = this.data;
    return link.id === linkIdOf(roster) ? link.passphrase : '';
  }

  get signal(): AbortSignal {
    return this.closing.signal;
  }

  now(): number {
    return this.ports.clock.now();
  }

  find(deviceId: string): Member | undefined {
    return this.data.roster.members.find(({ id }) => id === deviceId);
  }

  member(deviceId: string): Member {
    const member = this.find(deviceId);
    if (!member)
      throw new SiteError('refused', 'That device is no longer part of this site. Go back to the device list.');
    return member;
  }

  adopted(): Member[] {
    return this.data.roster.members.filter(({ id }) => this.notes(id).adoption === null);
  }

  notes(deviceId: string): DeviceNotes {
    return this.data.notes[deviceId] ?? NO_NOTES;
  }

  /** The last push has not yet found out what this device holds, so nothing else may write to it. */
  isUnsettled(deviceId: string): boolean {
    const state = this.data.journal?.devices.find((entry) => entry.deviceId === deviceId)?.state;
    return state !== undefined && state !== 'ok' && state !== 'failed';
  }

  note(deviceId: string, edit: Partial<DeviceNotes>): void {
    if (this.find(deviceId))
      this.update({ notes: { ...this.data.notes, [deviceId]: { ...this.notes(deviceId), ...edit } } });
  }

  /** A member's notes, the passwords in them and its place in the journal go when it does. */
  update(edit: Partial<LocalSiteData>): void {
    this.data = { ...this.data, ...edit };
    if (edit.roster) {
      const isMember = (id: string): boolean => this.find(id) !== undefined;
      this.data.notes = Object.fromEntries(Object.entries(this.data.notes).filter(([id]) => isMember(id)));
      const { journal } = this.data;
      if (journal?.devices.some(({ deviceId }) => !isMember(deviceId)))
        this.data.journal = { ...journal, devices: journal.devices.filter(({ deviceId }) => isMember(deviceId)) };
      for (const byDevice of [this.seen, this.refusals, this.connections])
        for (const id of byDevice.keys()) if (!isMember(id)) byDevice.delete(id);
    }
    this.saver.soon();
    this.changed();
  }

  /** For what must be stored before a device is told anything. */
  saved(): Promise<void> {
    return this.saver.now();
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
          const { otherPasswords, needsSitePassword } = this.notes(deviceId);
          const others = otherPasswords.map(({ password }) => password);
          const passwords = needsSitePassword ? [...others, this.data.password] : [this.data.password, ...others];
          return { ...this.member(deviceId), passwords };
        },
        this.signal,
        () => this.onAnswer?.(deviceId),
      );
    this.connections.set(deviceId, connection);
    return connection;
  }

  /** One write to a device at a time. */
  inTurn<Result>(deviceId: string, work: () => Promise<Result>): Promise<Result> {
    const queue = this.writes.get(deviceId) ?? { turn: Promise.resolve(), waiting: 0 };
    this.writes.set(deviceId, queue);
    queue.waiting += 1;
    const done = queue.turn.then(work).finally(() => (queue.waiting -= 1));
    queue.turn = done.catch(() => undefined);
    return done;
  }

  /** Call before a read. The result tells, after it, whether the device was left alone throughout. */
  watchForWrites(deviceId: string): () => boolean {
    const turn = this.writes.get(deviceId)?.turn;
    const wasIdle = !this.writes.get(deviceId)?.waiting;
    return () => wasIdle && this.writes.get(deviceId)?.turn === turn;
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  changed(): void {
    this.version += 1;
    if (!this.signal.aborted) for (const listener of this.listeners) listener();
  }

  /** Whatever is under way stops where it is, as if the app had been closed, and carries on when the site next opens. */
  close(): Promise<void> {
    const saved = this.saver.stop();
    this.closing.abort();
    return saved;
  }
}
