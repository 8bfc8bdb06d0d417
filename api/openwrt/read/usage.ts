// Application usage, from the `usage` program of prepared devices. Only a device that routes traffic can count it.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';
import type { Ports } from '@/api/ports';
import { MINUTE, SECOND } from '@/constants/timing';
import { isSiteError } from '@/types/errors';
import type { AppUsageReport, UsageWindow } from '@/types/usage';
import { listInWords } from '@/utils/text';
import { dataOf, type UbusReader } from '../rpc/ubus';

export interface UsageSource {
  name: string;
  isRouter: boolean;
  offline?: boolean;
  read: UbusReader;
}

interface Counted {
  name: string;
  /** Null when nlbwmon does not run there. */
  rows: { seconds: number; bytes: number; app: string }[] | null;
}

const PROGRAM = '/usr/libexec/lanward/usage';
const outputSchema = z.object({ code: z.literal(0), stdout: z.string().default('') });

const NOTHING_COUNTS: AppUsageReport = {
  apps: [],
  coverage:
    'No device that is online counts applications. Only a router can: ask your installer to prepare yours for Lanward, with the nlbwmon package.',
};

/** nlbwmon names a kind of traffic by its port. */
const PLAIN_NAMES = new Map([
  ['HTTPS', 'Web and apps (HTTPS)'],
  ['QUIC', 'Video and web (QUIC)'],
  ['HTTP', 'Unencrypted web (HTTP)'],
  ['DNS', 'Name look-ups (DNS)'],
  ['IMAPS', 'Incoming mail (IMAPS)'],
  ['SMTP', 'Outgoing mail (SMTP)'],
  ['ESP', 'VPN (ESP)'],
]);

async function count({ name, read }: UsageSource, window: UsageWindow): Promise<Counted> {
  const [reply] = await read([['file', 'exec', { command: PROGRAM }]]);
  const rows = dataOf(reply, outputSchema)
    ?.stdout.split('\n')
    .flatMap((line) => {
      const [, span, seconds, bytes, app] = /^(\w+)\t(\d+)\t(\d+)\t(.+)$/.exec(line) ?? [];
      return span === window && app ? [{ seconds: Number(seconds), bytes: Number(bytes), app }] : [];
    });
  return { name, rows: rows ?? null };
}

/** Leaves out a device that does not answer, unless none does. */
async function countAll(sources: UsageSource[], window: UsageWindow): Promise<Counted[]> {
  const results = await Promise.allSettled(sources.map((source) => count(source, window)));
  const failures = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
  if (failures.length > 0 && failures.length === sources.length)
    throw failures.find((failure) => isSiteError(failure)) ?? failures[0];
  return results.flatMap((result) => (result.status === 'fulfilled' && result.value.rows ? [result.value] : []));
}

export async function readAppUsage(
  sources: UsageSource[],
  window: UsageWindow,
  siteId: string,
  now: number,
): Promise<AppUsageReport> {
  // Guests pass through both an access point and the router, so adding the two would count them twice.
  const [routers, others] = [true, false].map((wanted) => sources.filter(({ isRouter }) => isRouter === wanted));
  const onRouters = await countAll(routers ?? [], window);
  const counted = onRouters.length > 0 ? onRouters : await countAll(others ?? [], window);
  if (counted.length === 0) return NOTHING_COUNTS;

  const names = listInWords(counted.map(({ name }) => name));
  const traffic =
    onRouters.length > 0
      ? `internet traffic through ${names}`
      : `guest Wi-Fi on ${names}, and the equipment’s own traffic`;
  const rest = onRouters.length > 0 ? '' : ' Only your router sees the rest.';
  const rows = counted.flatMap((device) => device.rows ?? []);
  if (rows.length === 0)
    return { apps: [], coverage: `Nothing counted yet. Figures cover ${traffic}.${rest} Look again in 10 minutes.` };

  const bytesByApp = new Map<string, number>();
  for (const { app, bytes } of rows) bytesByApp.set(app, (bytesByApp.get(app) ?? 0) + bytes);
  const coveredMs = Math.max(MINUTE, ...rows.map(({ seconds }) => seconds * SECOND));
  return {
    apps: [...bytesByApp]
      .map(([app, bytes]) => ({ siteId, app: PLAIN_NAMES.get(app) ?? app, bytes, window }))
      .sort((one, other) => other.bytes - one.bytes),
    coverage: `Covers ${formatDistanceStrict(now - coveredMs, now)} of ${traffic}, sorted by kind and not by brand.${rest}`,
  };
}

/** Reads usage for one site. While a device that may be the one that counts is silent, the last figures stand. */
export function createUsageReader(
  siteId: string,
  { clock, log }: Pick<Ports, 'clock' | 'log'>,
): (sources: UsageSource[], window: UsageWindow) => Promise<AppUsageReport> {
  const lastRead = new Map<UsageWindow, AppUsageReport>();

  function whileSilent(window: UsageWindow): AppUsageReport {
    const last = lastRead.get(window);
    const waiting = 'The equipment that can count applications is not answering.';
    if (last) return { ...last, coverage: `These are the last figures. ${waiting} ${last.coverage}` };
    return { apps: [], coverage: `Nothing counted yet. ${waiting}` };
  }

  return async (sources, window) => {
    const offline = sources.filter((source) => source.offline);
    if (offline.some(({ isRouter }) => isRouter)) return whileSilent(window);
    try {
      const online = sources.filter((source) => !source.offline);
      const report = await readAppUsage(online, window, siteId, clock.now());
      if (report === NOTHING_COUNTS && offline.length > 0) return whileSilent(window);
      if (report.apps.length > 0) lastRead.set(window, report);
      return report;
    } catch (error) {
      if (!isSiteError(error, 'unreachable') || !lastRead.has(window)) throw error;
      log.note('reading application usage', error);
      return whileSilent(window);
    }
  };
}
