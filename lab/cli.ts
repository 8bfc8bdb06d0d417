// npm run lab: one stock device on loopback, from a folder of /etc/config files.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createRealTimeClock } from './clocks';
import { listenHttps } from './httpsServer';
import { World } from './World';

const USAGE = 'Usage: npm run lab -- [--config DIR] [--port N]';
// uci ignores names with a dot, which leaves out backups and hidden files.
const CONFIG_NAME = /^[\w-]+$/;

function readConfigs(folder: string): Record<string, string> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) throw new Error(`${folder} is not a folder.`);
  const names = readdirSync(folder).filter((name) => CONFIG_NAME.test(name) && statSync(join(folder, name)).isFile());
  if (names.length === 0)
    throw new Error(`${folder} holds no configuration files. They have names like "wireless", with no extension.`);
  return Object.fromEntries(names.map((name) => [name.toLowerCase(), readFileSync(join(folder, name), 'utf8')]));
}

async function serveOneDevice(): Promise<void> {
  const { values } = parseArgs({ options: { config: { type: 'string' }, port: { type: 'string', default: '8443' } } });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) throw new Error('The port must be 0 to 65535.');
  // npm runs scripts from the project's root, wherever it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  const configs = values.config === undefined ? {} : readConfigs(values.config);
  const device = new World({ clock: createRealTimeClock() }).addDevice({ name: 'device', prepared: false, configs });
  const { origin } = await listenHttps(device.certificate, Number(values.port), async (request) =>
    device.onLan ? device.handle(request) : null,
  );
  console.log(`A simulated OpenWrt device is at ${origin}/ubus (user root, no password).`);
}

serveOneDevice().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = 1;
});
