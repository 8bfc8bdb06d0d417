// npm start [-- --port N] [--device URL]…
import { parseArgs } from 'node:util';
import { createRealTimeClock, smallShop } from '@/lab';
import { addDashboard, DASHBOARD_LOGIN } from '@/lab/dashboard';
import { addSwitchStack } from '@/lab/restconf/stack';
import { deviceWorld, isDiscoverable, parseDeviceUrl } from './deviceWorld';
import { labWorld } from './labWorld';
import { startPreview } from './server';
import { buildWebApp, readWebApp } from './webBuild';
import type { World } from './World';

const DEFAULT_PORT = 8090;

function demoShop(): World {
  const lab = smallShop({ clock: createRealTimeClock(), roundTripMs: 20 });
  const { host, login } = addSwitchStack(lab);
  return labWorld(lab, {
    [addDashboard(lab).host.name]: [
      'An OpenWISP dashboard: Connect to a dashboard',
      `User ${DASHBOARD_LOGIN.username}, password ${DASHBOARD_LOGIN.password}`,
    ],
    [host.name]: [
      'Three Cisco switches: Devices, Add switch stack',
      `User ${login.username}, password ${login.password}`,
    ],
  });
}

const isPortTaken = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'EADDRINUSE';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string' }, device: { type: 'string', multiple: true } } });
  if (values.port !== undefined && !(/^\d+$/.test(values.port) && Number(values.port) <= 65535))
    throw new Error('--port takes a number from 0 to 65535.');
  const devices = values.device?.map(parseDeviceUrl);
  for (const { origin } of devices?.filter((device) => !isDiscoverable(device)) ?? [])
    console.log(`${origin} is reached only as a dashboard. To discover a device, give its private IP address.`);

  buildWebApp();
  const options = { files: readWebApp(), withBar: true, createWorld: devices ? () => deviceWorld(devices) : demoShop };
  const { url } = await startPreview({ ...options, port: Number(values.port ?? DEFAULT_PORT) }).catch((error) => {
    if (!isPortTaken(error)) throw error;
    if (values.port) throw new Error(`Port ${values.port} is in use. Choose another with --port.`);
    return startPreview({ ...options, port: 0 });
  });
  console.log(`Lanward is running at ${url}`);
  console.log(`${devices ? 'Changes go to your real devices' : 'The equipment is simulated'}. Press Ctrl+C to stop.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
