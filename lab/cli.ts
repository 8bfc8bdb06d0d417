// npm run lab: one stock device on loopback, from a folder of /etc/config files.
import { parseArgs } from 'node:util';
import { createRealTimeClock } from './clocks';
import { readConfigFolder } from './configFolder';
import { listenHttps } from './httpsServer';
import { SHOP_ROUTER } from './net/addresses';
import { World } from './World';

const USAGE = 'Usage: npm run lab -- [--config DIR] [--port N]';

async function serveOneDevice(): Promise<void> {
  const { values } = parseArgs({ options: { config: { type: 'string' }, port: { type: 'string', default: '8443' } } });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65535) throw new Error('The port must be 0 to 65535.');
  // npm runs scripts from the project's root, wherever it was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  const configs = values.config === undefined ? {} : readConfigFolder(values.config);
  const lab = new World({ clock: createRealTimeClock() });
  const device = lab.addDevice({ name: 'device', prepared: false, configs });
  if (!device.board.router && device.address !== SHOP_ROUTER) lab.addProviderRouter();
  const { origin } = await listenHttps(device.certificate, Number(values.port), async (request) =>
    lab.lanHost.canReach(device) ? device.handle(request) : null,
  );
  console.log(`A simulated OpenWrt device is at ${origin}/ubus (user root, no password).`);
}

serveOneDevice().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = 1;
});
