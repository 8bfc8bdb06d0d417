// The production web export, rebuilt only when a source has changed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const OUTPUT = path.join(ROOT, 'node_modules', '.cache', 'web');
const STAMP = path.join(OUTPUT, 'sources.sha256');
const SOURCES = [
  ...['api', 'app', 'assets', 'components', 'constants', 'domain', 'platform', 'store', 'types', 'utils'],
  ...['app.json', 'metro.config.js', 'npm-shrinkwrap.json', 'tsconfig.json'],
];

function filesUnder(place: string): string[] {
  if (!existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source))))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

export function exportApp(platform: 'web' | 'android', output: string): void {
  const build = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', platform, '--output-dir', output],
    { cwd: ROOT, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  if (build.status !== 0) throw new Error(`The app could not be built.\n${build.stdout}${build.stderr}`);
}

export function buildWebApp(): void {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the app. The first time takes about a minute…');
  exportApp('web', OUTPUT);
  writeFileSync(STAMP, sources);
}

/** By URL path. Held in memory, so no request ever names a file on disk. */
export const readWebApp = (): Map<string, Buffer> =>
  new Map(
    filesUnder(OUTPUT).map((file) => [`/${path.relative(OUTPUT, file).replaceAll(path.sep, '/')}`, readFileSync(file)]),
  );
