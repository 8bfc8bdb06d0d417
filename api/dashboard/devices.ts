// The dashboard's devices, their Wi-Fi clients and their traffic.
import { MINUTE, SPARKLINE_SPAN_MS } from '@/constants/timing';
import type { WifiClient } from '@/types/client';
import type { Device } from '@/types/device';
import type { UsageSample } from '@/types/usage';
import { sumOf } from '@/utils/sumOf';
import { toIso } from '@/utils/time';
import { unlessGone } from './DashboardClient';
import { toReading, type Reading } from './readings';
import { deviceRow, monitoringReply, sessionRow, type DeviceReport, type DeviceRow } from './replies';
import type { SiteState } from './SiteState';

const REPORT_INTERVAL_MS = 5 * MINUTE;
const REREAD_AFTER_MS = MINUTE;
/** Each report costs the server a round of chart queries. At this rate 500 devices are read within one interval. */
const REPORTS_PER_POLL = 20;
const REPORTS_AT_ONCE = 4;

const STATUSES: Record<string, Device['status']> = { ok: 'online', problem: 'online', critical: 'offline' };

export const isInService = ({ config, monitoring }: DeviceRow): boolean =>
  monitoring.status !== 'deactivated' && !config?.status.startsWith('deactivat');

export function toDevice(row: DeviceRow, reading: Reading | undefined, siteId: string): Device {
  const health = STATUSES[row.monitoring.status] ?? 'adopting';
  const failed = row.config?.status === 'error';
  const message = 'It could not apply its latest settings and kept the old ones. Send them again.';
  return {
    id: row.id,
    siteId,
    type: reading && !reading.hasRadio ? 'switch' : 'ap',
    model: row.model,
    serial: '',
    mac: row.mac_address.toLowerCase().replaceAll('-', ':'),
    ip: row.management_ip || row.last_ip,
    name: row.name,
    firmware: row.os,
    // One that reports a rollback has reached the dashboard, and still serves its old settings.
    status: failed && health === 'adopting' ? 'online' : health,
    lastSeen: reading ? toIso(reading.measuredAt) : null,
    family: 'dashboard',
    ...(failed ? { problem: { kind: 'behind', message } } : {}),
  };
}

/** Each page shows as it arrives. A device leaves the list only when the whole of it has been read. */
export async function readDevices(state: SiteState, onPage?: () => void): Promise<DeviceRow[]> {
  const fresh = new Map<string, DeviceRow>();
  await state.client.eachPage(deviceRow, 'monitoring/device/', { organization: state.organizationId }, ({ rows }) => {
    for (const row of rows) fresh.set(row.id, row);
    onPage?.();
    state.update({
      deviceRows: [...new Map([...state.data.deviceRows, ...rows].map((row) => [row.id, row])).values()],
    });
  });
  const readings = Object.fromEntries(Object.entries(state.data.readings).filter(([id]) => fresh.has(id)));
  state.update({ deviceRows: [...fresh.values()], readings });
  return [...fresh.values()];
}

export const REPORT_QUERY = { status: true, time: '1d' };

export const readReport = async (state: SiteState, deviceId: string): Promise<DeviceReport | null> =>
  (await state.client.read(monitoringReply, `monitoring/device/${deviceId}/`, { query: REPORT_QUERY })).data;

/** The site's rate is the sum of its devices' latest rates, dated by the newest report. */
function withSample(state: SiteState, readings: Reading[]): UsageSample[] {
  const { samples, clientCount } = state.data;
  const newest = Math.max(...readings.map((reading) => reading.measuredAt));
  const rates = readings.flatMap(
    ({ rate, measuredAt }) => (newest - measuredAt < 2 * REPORT_INTERVAL_MS && rate) || [],
  );
  // A rate over a long gap, as after the app was closed, says nothing about now.
  const recent = rates.filter((rate) => rate.seconds * 1000 <= 3 * REPORT_INTERVAL_MS);
  if (recent.length === 0) return samples;
  const seconds = Math.min(...recent.map((rate) => rate.seconds));
  const sample = {
    siteId: state.site.id,
    at: toIso(newest),
    seconds,
    rxBytes: Math.round(seconds * sumOf(recent, (rate) => rate.rxPerSecond)),
    txBytes: Math.round(seconds * sumOf(recent, (rate) => rate.txPerSecond)),
    clients: clientCount ?? 0,
  };
  return [...samples.filter(({ at }) => at < sample.at && newest - Date.parse(at) <= SPARKLINE_SPAN_MS), sample];
}

/** Returns one poll's share of the reading: the reports that have waited longest. */
export function reportReader(state: SiteState): () => Promise<void> {
  const askedAt = new Map<string, number>();
  const lastAsked = ({ id }: DeviceRow): number => askedAt.get(id) ?? -Number.MAX_SAFE_INTEGER;
  return async () => {
    const { clock } = state.ports;
    const due = state.data.deviceRows
      .filter((row) => isInService(row) && clock.elapsed() - lastAsked(row) >= REREAD_AFTER_MS)
      .sort((one, other) => lastAsked(one) - lastAsked(other))
      .slice(0, REPORTS_PER_POLL);
    const fresh: Record<string, Reading> = {};
    const work = async (): Promise<void> => {
      for (let row = due.shift(); row; row = due.shift()) {
        askedAt.set(row.id, clock.elapsed());
        const report = await readReport(state, row.id).catch(unlessGone);
        const { readings, config } = state.data;
        if (report) fresh[row.id] = toReading(report, readings[row.id], config.details.timeZone, clock.now());
      }
    };
    await Promise.all(Array.from({ length: REPORTS_AT_ONCE }, work)).finally(() => {
      const readings = { ...state.data.readings, ...fresh };
      state.update({ readings, samples: withSample(state, Object.values(readings)) });
    });
  };
}

/** Returns one poll's reading of the clients: always their count, and the long list only when it may have changed. */
export function clientReader(state: SiteState): () => Promise<void> {
  let listedAt = -Infinity;
  return async () => {
    const now = state.ports.clock.elapsed();
    const query = { device__organization: state.organizationId, stop_time__isnull: true };
    const clientCount = await state.client.count('monitoring/wifi-session/', query);
    if (clientCount === state.data.clientCount && now - listedAt < REREAD_AFTER_MS) return;
    state.update({ clientCount });
    const sessions = await state.client.list(sessionRow, 'monitoring/wifi-session/', query);
    const idsByName = new Map(state.data.deviceRows.map(({ id, name }) => [name, id]));
    const clients = new Map<string, WifiClient>();
    for (const { client, ssid, device } of sessions) {
      const mac = client.mac_address.toLowerCase();
      clients.set(mac, {
        mac,
        name: null,
        ip: null,
        ssid,
        deviceId: idsByName.get(device) ?? null,
        isThisPhone: false,
      });
    }
    listedAt = now;
    state.update({ clients: [...clients.values()] });
  };
}
