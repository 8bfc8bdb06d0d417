// A device's files as OpenWISP renders them, faults included: no escaping, and runs of four spaces deleted.
// It knows plain uci sections and files only.
import type { NetJson } from './types';

type Block = Record<string, unknown>;

function sectionText({ config_name: type, config_value: name, ...options }: Block): string {
  const lines = Object.entries(options).flatMap(([option, value]) =>
    Array.isArray(value) ? value.map((item) => `\tlist ${option} '${item}'`) : [`\toption ${option} '${value}'`],
  );
  return [`config ${type} '${name}'`, ...lines, ''].join('\n').replaceAll('    ', '');
}

export function renderFiles(configs: NetJson[], variables: Record<string, string>): Record<string, string> {
  const fill = (text: string): string =>
    text.replace(/\{\{\s*(\w*)\s*\}\}/g, (whole, name) => variables[name] ?? whole);
  const files: Record<string, string> = {
    '/etc/config/system': `config system 'system'\n\toption hostname '${variables.name}'\n`,
  };
  for (const [part, blocks] of configs.flatMap((config) => Object.entries(config))) {
    for (const block of Array.isArray(blocks) ? (blocks as Block[]) : []) {
      const path = `/etc/config/${part}`;
      if (part === 'files') files[String(block.path)] = fill(String(block.contents));
      else if (block.config_name) files[path] = `${files[path] ?? ''}${fill(sectionText(block))}\n`;
    }
  }
  return files;
}

/** The names of the networks that these files turn on. */
export function networksOn(files: Record<string, string>): string[] {
  const sections = (files['/etc/config/wireless'] ?? '').split('\n\n').filter((text) => !text.includes("disabled '1'"));
  const names = sections.flatMap((text) => /^\toption ssid '(.*)'$/m.exec(text)?.[1] ?? []);
  return [...new Set(names.map((name) => name.replace(/'\\''|''/g, (mark) => (mark === "''" ? '' : "'"))))];
}
