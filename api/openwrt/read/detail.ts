import { z } from 'zod';
import type { Clock } from '@/api/ports';
import type { DeviceDetail } from '@/types/device';
import { toEvents } from './events';
import { LOG_CALLS, toLog } from './log';
import { fileReply, infoReply, portsReply, radiosReply } from '../rpc/replies';
import type { Snapshot } from './snapshot';
import { dataOf, type UbusReader } from '../rpc/ubus';
import { isTrue, text } from '../uci';
import { readRadios } from './radios';
import { joinedClients, wifiOf } from './wifi';

const wallClockReply = z.object({ localtime: z.number() });

export interface CpuTicks {
  busy: number;
  all: number;
}

function toTicks(stat: string | undefined): CpuTicks | undefined {
  const ticks = stat?.split('\n')[0]?.trim().split(/\s+/).slice(1, 9).map(Number);
  if (!ticks || ticks.length < 5) return undefined;
  const all = ticks.reduce((sum, count) => sum + count, 0);
  const [, , , idle = 0, waiting = 0] = ticks;
  return { all, busy: all - idle - waiting };
}

/** CPU use is measured since `earlier`, or since the device started. Stock devices do not let it be read. */
export async function readDetail(
  ask: UbusReader,
  polled: Snapshot,
  secrets: string[],
  clock: Clock,
  earlier?: CpuTicks,
): Promise<{ detail: DeviceDetail; ticks: CpuTicks | undefined }> {
  const [info, stat, ports, radios, ...log] = await ask([
    ['system', 'info'],
    ['file', 'read', { path: '/proc/stat' }],
    ['luci', 'getBuiltinEthernetPorts'],
    // A radio can change channel by itself, which no poll shows.
    ['luci-rpc', 'getWirelessDevices'],
    ...LOG_CALLS,
  ]);
  const snapshot = { ...polled, radios: dataOf(radios, radiosReply) ?? polled.radios };
  const { uptime = null, memory } = dataOf(info, infoReply) ?? {};
  const ticks = toTicks(dataOf(stat, fileReply)?.data);
  const since = ticks && earlier && earlier.all < ticks.all ? earlier : { busy: 0, all: 0 };
  const keys = [...secrets, ...wifiOf(snapshot.sections).map(({ options }) => text(options.key))].filter(Boolean);
  const clients = joinedClients(snapshot);

  const detail: DeviceDetail = {
    uptimeSeconds: uptime,
    cpuPercent: ticks?.all
      ? Math.max(0, Math.round((100 * (ticks.busy - since.busy)) / (ticks.all - since.all)))
      : null,
    memory: memory ? { totalBytes: memory.total, usedBytes: memory.total - (memory.available ?? memory.free) } : null,
    ports: (dataOf(ports, portsReply)?.result ?? []).map(({ device }) => {
      const { carrier = false, speed = 0 } = snapshot.links[device]?.link ?? {};
      return { name: device, up: carrier, speedMbps: carrier && speed > 0 ? speed : null };
    }),
    radios: readRadios(snapshot).map((radio) => ({
      name: radio.name,
      band: radio.band,
      channel: snapshot.radios[radio.name]?.iwinfo?.channel ?? null,
      on: !isTrue(radio.options.disabled) && (snapshot.radios[radio.name]?.interfaces.length ?? 0) > 0,
      clients: clients.filter(({ wifi }) => wifi.options.device === radio.name).length,
    })),
    events: toEvents(toLog(log), { now: clock.now(), wallClock: dataOf(info, wallClockReply)?.localtime }, keys),
  };
  return { detail, ticks };
}
