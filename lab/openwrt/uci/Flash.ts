import type { UciValue } from '../../types/equipment';
import { applyChange, toPackage, type Package } from './package';

export type Edit = Record<string, UciValue | null> | null;

/** The saved /etc/config files. */
export class Flash {
  readonly packages: Map<string, Package>;
  /** The file that the next apply will fail to write, or true for all of them. */
  failing: string | boolean = false;

  constructor(packages: Record<string, Package>) {
    this.packages = new Map(Object.entries(packages));
  }

  read(config: string): Package {
    return this.packages.get(config) ?? new Map();
  }

  write(config: string, sections: Package): void {
    this.packages.set(config, toPackage(sections.values()));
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
