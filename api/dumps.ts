// Tech-support dumps, in either mode: one JSON file of what each device reports, without secrets.
import { DUMP_MAX_BYTES } from '@/constants/limits';
import { DUMP_LIMIT_MS, POLL_INTERVAL_MS } from '@/constants/timing';
import { redactData } from '@/domain/redact';
import type { SupportDump } from '@/types/dump';
import { isSiteError, ownerMessage, SiteError } from '@/types/errors';
import type { Site } from '@/types/site';
import { siteFileName } from '@/utils/fileName';
import { byteLength } from '@/utils/text';
import { toIso } from '@/utils/time';
import { awaitWave, sleep, withDeadline } from './clock';
import type { Ports } from './ports';
import type { SiteApi } from './SiteApi';

export interface DumpParts {
  parts: Record<string, unknown>;
  /** Why each missing part could not be read. */
  skipped: Record<string, string>;
}

export interface DeviceDump extends DumpParts {
  name: string;
}

interface DumpSources {
  ports: Pick<Ports, 'clock' | 'crypto' | 'files' | 'log'>;
  site: () => Site;
  onChange: () => void;
  secrets: () => string[];
  nameOf: (deviceId: string) => string | undefined;
  /** Rejects as "unreachable" or "busy" to be asked again. */
  collect: (deviceId: string, signal: AbortSignal) => Promise<DeviceDump>;
}

export interface Dumps extends Pick<SiteApi, 'requestDump' | 'getDump'> {
  close(): void;
}

const timedOut = (): SiteError =>
  new SiteError(
    'unreachable',
    'Not every device answered within 5 minutes. Check their power and cables and retry, or leave them out.',
  );

const hasParts = ({ parts }: DumpParts): boolean => Object.keys(parts).length > 0;

function refuseIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > DUMP_MAX_BYTES)
    throw new SiteError('refused', 'The dump is over 200 MB, which is too large to share. Choose fewer devices.');
}

export function createDumps({ ports, site, onChange, secrets, nameOf, collect }: DumpSources): Dumps {
  const dumps = new Map<string, SupportDump>();
  const closing = new AbortController();

  function update(id: string, change: (dump: SupportDump) => Partial<SupportDump>): void {
    const dump = dumps.get(id);
    if (!dump || dump.state === 'failed' || closing.signal.aborted) return;
    dumps.set(id, { ...dump, ...change(dump) });
    onChange();
  }

  async function collectPatiently(deviceId: string, signal: AbortSignal): Promise<DeviceDump> {
    while (!signal.aborted) {
      try {
        return await collect(deviceId, signal);
      } catch (error) {
        if (!isSiteError(error, 'unreachable', 'busy')) throw error;
        ports.log.note(`dump of ${deviceId}`, error);
        await sleep(ports.clock, POLL_INTERVAL_MS, signal);
      }
    }
    throw timedOut();
  }

  /** One device's refusal says nothing of the others, so it is named and they carry on. */
  async function collectOne(dumpId: string, deviceId: string, signal: AbortSignal): Promise<DeviceDump> {
    const name = nameOf(deviceId) ?? 'A removed device';
    let device: DeviceDump;
    try {
      device = await collectPatiently(deviceId, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      ports.log.note(`dump of ${deviceId}`, error);
      device = { name, parts: {}, skipped: { everything: ownerMessage(error) } };
    }
    const [reason = 'It gave nothing.'] = Object.values(device.skipped);
    update(dumpId, ({ doneDeviceIds, missing }) =>
      hasParts(device)
        ? { doneDeviceIds: [...doneDeviceIds, deviceId] }
        : { missing: [...missing, { deviceId, name, reason }] },
    );
    return device;
  }

  function collectAll({ id, deviceIds }: SupportDump, signal: AbortSignal): Promise<DeviceDump[]> {
    let sizeBytes = 0;
    const collecting = deviceIds.map(async (deviceId, position) => {
      await awaitWave(ports.clock, position);
      const device = await collectOne(id, deviceId, signal);
      sizeBytes += byteLength(JSON.stringify(device));
      refuseIfTooLarge(sizeBytes);
      return device;
    });
    const limit = new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(timedOut())));
    return Promise.race([Promise.all(collecting), limit]);
  }

  async function generate(dump: SupportDump): Promise<void> {
    update(dump.id, () => ({ state: 'running' }));
    const devices = await withDeadline(ports.clock, DUMP_LIMIT_MS, closing.signal, (signal) =>
      collectAll(dump, signal),
    );
    if (!devices.some(hasParts))
      throw new SiteError(
        'refused',
        'None of the chosen devices gave anything. Open each one to see what to do, or choose others.',
      );
    const { name, mode, country, timeZone } = site();
    const contents = {
      formatVersion: 1,
      createdAt: dump.createdAt,
      site: { name, mode, country, timeZone },
      appLog: ports.log.entries(),
      devices,
    };
    const text = JSON.stringify(redactData(contents, secrets()), null, 2);
    const sizeBytes = byteLength(text);
    refuseIfTooLarge(sizeBytes);
    const filePath = await ports.files
      .write(siteFileName(site(), 'dump', ports.clock.now()), text)
      .catch((error: unknown) => {
        ports.log.note('saving a dump', error);
        throw new SiteError('storage', 'This phone could not save the dump. Free some space on it and retry.');
      });
    update(dump.id, () => ({ state: 'ready', filePath, sizeBytes }));
  }

  return {
    requestDump(deviceIds) {
      if (deviceIds.length === 0) throw new SiteError('field', 'Choose at least one device.', 'deviceIds');
      const dump: SupportDump = {
        id: ports.crypto.uuid(),
        siteId: site().id,
        deviceIds: [...new Set(deviceIds)],
        state: 'queued',
        doneDeviceIds: [],
        missing: [],
        createdAt: toIso(ports.clock.now()),
      };
      dumps.set(dump.id, dump);
      Promise.resolve(dump)
        .then(generate)
        .catch((error: unknown) => {
          ports.log.note('making a dump', error);
          update(dump.id, () => ({ state: 'failed', reason: ownerMessage(error) }));
        });
      return dump;
    },
    getDump: (dumpId) => dumps.get(dumpId) ?? null,
    close: () => closing.abort(),
  };
}
