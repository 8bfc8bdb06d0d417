// rpcd's apply, confirm and rollback. The backup and the timer live in RAM only.
import { Draft } from '../uci/Draft';
import type { Change, Package } from '../uci/package';
import type { Device } from '../Device';
import { DENIED, NO_DATA, OK } from './call';
import type { Session } from './Sessions';

interface PendingApply {
  sessionId: string;
  backups: { config: string; saved: Package; changes: Change[] }[];
  cancelTimer: () => void;
}

export class Applier {
  pending: PendingApply | null = null;

  constructor(private readonly device: Device) {}

  apply(session: Session, rollback: boolean, timeout: number): number {
    if (this.pending && rollback) return DENIED;
    if (this.pending) {
      // A plain apply saves nothing, reports success and makes the pending change permanent.
      this.forget();
      return OK;
    }
    const { flash } = this.device;
    const drafts = [...session.drafts].filter(([, draft]) => draft.changes.length > 0 || draft.droppedValue);
    if (drafts.length === 0) return NO_DATA;
    const backups = drafts.map(([config, { changes }]) => ({ config, saved: flash.read(config), changes }));
    for (const [config, draft] of drafts) {
      if (flash.failing !== true && flash.failing !== config) flash.write(config, draft.over(flash.read(config)));
      this.device.configChanged(config);
    }
    flash.failing = false;
    session.drafts.clear();
    if (rollback) {
      const cancelTimer = this.device.after(timeout * 1000, () => this.restore());
      this.pending = { sessionId: session.id, backups, cancelTimer };
    }
    return OK;
  }

  confirm(session: Session): number {
    return this.asApplier(session, () => this.forget());
  }

  rollback(session: Session): number {
    return this.asApplier(session, () => this.restore());
  }

  forget(): void {
    this.pending?.cancelTimer();
    this.pending = null;
  }

  private asApplier(session: Session, action: () => void): number {
    if (!this.pending) return NO_DATA;
    if (this.pending.sessionId !== session.id) return DENIED;
    action();
    return OK;
  }

  /** Whole files go back, and the undone changes are staged again in the session that applied them. */
  private restore(): void {
    if (!this.pending) return;
    const session = this.device.sessions.find(this.pending.sessionId);
    for (const { config, saved, changes } of this.pending.backups) {
      this.device.flash.write(config, saved);
      session?.drafts.set(config, new Draft(changes));
      this.device.configChanged(config);
    }
    this.forget();
  }
}
