import { applyChange, type Change, type Package, type Section } from './package';

/** One session's staged changes to one file. They are a log, replayed over whatever is saved at the time. */
export class Draft {
  /** A value that was dropped still leaves an empty log behind, which an apply accepts. */
  droppedValue = false;
  private base: Package | null = null;
  private view = new Map<string, Section>();

  constructor(readonly changes: Change[] = []) {}

  over(saved: Package): Package {
    if (saved !== this.base) {
      this.base = saved;
      this.view = new Map(saved);
      for (const change of this.changes) applyChange(this.view, change);
    }
    return this.view;
  }

  stage(change: Change): void {
    this.changes.push(change);
    applyChange(this.view, change);
  }
}
