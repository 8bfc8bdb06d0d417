import { randomUUID } from 'node:crypto';
import type { GrantFile } from '../../types/equipment';
import type { LabClock } from '../../types/wire';
import type { Draft } from '../uci/Draft';
import { grantsFor, type Grants } from './grants';

export interface Session {
  readonly id: string;
  readonly username: string;
  readonly grants: Grants;
  /** Idle seconds; 0 never expires. */
  readonly timeout: number;
  readonly drafts: Map<string, Draft>;
  expiresAt: number;
}

export class Sessions {
  private readonly open = new Map<string, Session>();
  private readonly anonymous: Session;

  constructor(
    private readonly clock: LabClock,
    /** Read at each sign-in. */
    private readonly grantFile: () => GrantFile,
    /** On 24.10 the timer is 32 bits of milliseconds. */
    private readonly overflows: boolean,
  ) {
    const grants = grantsFor(grantFile(), ['unauthenticated'], []);
    this.anonymous = { id: '0'.repeat(32), username: '', grants, timeout: 0, drafts: new Map(), expiresAt: Infinity };
  }

  create(username: string, read: string[], write: string[], timeout: number): Session {
    for (const { id } of this.open.values()) this.find(id);
    const grants = grantsFor(this.grantFile(), read, write);
    const id = randomUUID().replaceAll('-', '');
    const session: Session = { id, username, grants, timeout, drafts: new Map(), expiresAt: 0 };
    this.open.set(id, session);
    this.renew(session);
    return session;
  }

  find(id: string): Session | undefined {
    if (id === this.anonymous.id) return this.anonymous;
    const session = this.open.get(id);
    if (session && session.expiresAt > this.clock.now()) return session;
    this.open.delete(id);
    return undefined;
  }

  renew(session: Session): void {
    const idleMs = session.timeout * 1000;
    session.expiresAt = idleMs === 0 ? Infinity : this.clock.now() + (this.overflows ? idleMs | 0 : idleMs);
  }

  /** The configs that any session has staged a change to. */
  stagedConfigs(): string[] {
    const drafts = [...this.open.values()].flatMap((session) => [...session.drafts]);
    return drafts.filter(([, { changes }]) => changes.length > 0).map(([config]) => config);
  }

  clear(): void {
    this.open.clear();
  }
}
