// A model of the `guard` program. One table of cases checks both.
import type { Program } from '../../types/equipment';
import type { Device } from '../Device';
import { packageReply, type Package } from '../uci/package';

const SAVING_MS = 300;
const LOOK_MS = 1000;
const APPLY_WAIT_LOOKS = 30;

type Copy = Map<string, Package>;

const isSameFile = (one: Package, other: Package | undefined): boolean =>
  other !== undefined && JSON.stringify(packageReply(one)) === JSON.stringify(packageReply(other));

export class Guard {
  /** In flash. */
  copy: Copy | null = null;

  constructor(private readonly device: Device) {}

  readonly run: Program = ([verb, sessionId = '', seconds = '']) => {
    if (verb === 'settle') return { code: this.settle() };
    const isValid = verb === 'arm' && /^[0-9a-f]{32}$/.test(sessionId) && /^\d{1,4}$/.test(seconds);
    return { code: isValid ? this.arm(sessionId) : 2 };
  };

  boot(): void {
    for (const [config, sections] of this.copy ?? []) this.device.flash.write(config, sections);
    this.copy = null;
  }

  private arm(sessionId: string): number {
    const { applier, sessions, flash } = this.device;
    const refusal = applier.pending ? 3 : this.device.lacksRoom ? 4 : 0;
    if (refusal) {
      sessions.find(sessionId)?.drafts.clear();
      return refusal;
    }
    this.copy = new Map(sessions.stagedConfigs().map((config) => [config, flash.read(config)]));
    this.device.blockFor(SAVING_MS);
    this.watch(this.copy, 0, false);
    return 0;
  }

  private settle(): number {
    if (!this.copy || !this.differs(this.copy)) return 0;
    if (this.isPending(this.copy)) return 1;
    this.copy = null;
    return 0;
  }

  private watch(copy: Copy, looks: number, wasApplied: boolean): void {
    this.device.after(LOOK_MS, () => {
      if (this.copy !== copy) return;
      const isPending = this.isPending(copy);
      if (!isPending && (wasApplied || this.differs(copy) || looks >= APPLY_WAIT_LOOKS)) this.copy = null;
      else this.watch(copy, looks + 1, isPending);
    });
  }

  private isPending(copy: Copy): boolean {
    const backups = this.device.applier.pending?.backups ?? [];
    return backups.some(({ config, saved }) => isSameFile(saved, copy.get(config)));
  }

  private differs(copy: Copy): boolean {
    return [...copy].some(([config, sections]) => !isSameFile(sections, this.device.flash.read(config)));
  }
}
