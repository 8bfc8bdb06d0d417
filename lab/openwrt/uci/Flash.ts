import type { UciValue } from '../../types/equipment';
import { applyChange, toPackage, type Package } from './package';

export type Edit = Record<string, UciValue | null> | null;

/** The saved /etc/config files. */
export class Flash {
  readonly packages: Map<string, Package>;
  /** The file that the next apply will fail to write, or true for all of them. */
  failing: string | boolean = false;

  private readonly madeAt: number;
  private readonly writes = new Map<string, { at: number; count: number }>();

  /** `now` is the device's own clock. */
  constructor(
    packages: Record<string, Package>,
    private readonly now: () => number,
  ) {
    this.packages = new Map(Object.entries(packages));
    this.madeAt = now();
  }

  get newestAt(): number {
    return Math.max(this.madeAt, ...[...this.writes.values()].map(({ at }) => at));
  }

  writesTo(config: string): { at: number; count: number } {
    return this.writes.get(config) ?? { at: this.madeAt, count: 0 };
  }

  read(config: string): Package {
    return this.packages.get(config) ?? new Map();
  }

  write(config: string, sections: Package): void {
    this.packages.set(config, toPackage(sections.values()));
    this.writes.set(config, { at: this.now(), count: this.writesTo(config).count + 1 });
  }

  /** `uci set` and `uci commit` on the device itself. A null option is deleted, and a null edit deletes the section. */
  edit(config: string, name: string, edit: Edit, type?: string): void {
    const sections = new Map(this.read(config));
    if (edit === null) sections.delete(name);
    else if (type) applyChange(sections, ['set', name, type]);
    const section = sections.get(name);
    if (section) {
      const options = new Map(section.options);
      for (const [option, value] of Object.entries(edit ?? {})) {
        if (value === null) options.delete(option);
        else options.set(option, value);
      }
      sections.set(name, { ...section, options });
    }
    this.write(config, sections);
  }
}
