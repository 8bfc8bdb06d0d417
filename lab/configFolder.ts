import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

// uci ignores names with a dot, which leaves out backups and hidden files.
const CONFIG_NAME = /^[\w-]+$/;

export function readConfigFolder(folder: string): Record<string, string> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) throw new Error(`${folder} is not a folder.`);
  const names = readdirSync(folder).filter((name) => CONFIG_NAME.test(name) && statSync(join(folder, name)).isFile());
  if (names.length === 0)
    throw new Error(`${folder} holds no configuration files. They have names like "wireless", with no extension.`);
  return Object.fromEntries(names.map((name) => [name.toLowerCase(), readFileSync(join(folder, name), 'utf8')]));
}
