// nlbwmon and its cron job on a prepared device. It counts what the device routes, in a fixed mix of applications.
import type { Beacon } from '../air/Beacon';
import type { Device } from '../openwrt/Device';
import type { Program } from '../types/equipment';
import { UsageJob, type Totals } from './UsageJob';

export const USAGE_PROGRAM = '/usr/libexec/lanward/usage';

const RECORD_EVERY_MS = 600_000;
const MIX = { HTTPS: 0.56, QUIC: 0.29, Other: 0.06, IMAPS: 0.04, HTTP: 0.03, ESP: 0.015, DNS: 0.005 };

function routedNetworks(device: Device): Beacon[] {
  const { air, fabric } = device.world;
  const isRouted = ({ settings, point }: Beacon): boolean => {
    const gateway = fabric.segmentAt(point).dhcpServers[0]?.server.node;
    return !settings.wds && gateway !== undefined && (device.board.router || gateway === device.node);
  };
  return air.beacons().filter(isRouted);
}

/** Call at each start: the history is in memory. A device that was already up has its first record. */
export function startUsage(device: Device, alreadyUp: boolean): Program {
  const job = new UsageJob();
  const seen = new WeakMap<Beacon, number>();
  const uptime = (): number => Math.floor(device.uptimeMs / 1000);
  let routed = 0;

  function totals(): Totals {
    for (const network of routedNetworks(device)) {
      const { bytes } = network;
      routed += Math.max(0, bytes - (seen.get(network) ?? 0));
      seen.set(network, bytes);
    }
    return Object.fromEntries(Object.entries(MIX).map(([app, share]) => [app, Math.floor(routed * share)]));
  }

  function record(counted = totals()): void {
    job.record(uptime(), counted);
    device.after(RECORD_EVERY_MS, () => record());
  }

  if (alreadyUp) record({});
  else device.after(RECORD_EVERY_MS, () => record());
  return () => ({ code: 0, stdout: job.report(uptime(), totals()) });
}
