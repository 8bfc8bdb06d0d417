import { readdirSync, readFileSync } from 'node:fs';

const inFolder = (folder: string): string[] =>
  readdirSync(`device/${folder}`)
    .sort()
    .map((name) => `${folder}/${name}`);

/** The text of all that an install needs, by its path in device/. */
export const helperFiles = (): Record<string, string> =>
  Object.fromEntries(
    ['version.json', 'acl.json', 'install.sh', ...inFolder('hooks'), ...inFolder('programs')].map((path) => [
      path,
      readFileSync(`device/${path}`, 'utf8'),
    ]),
  );
