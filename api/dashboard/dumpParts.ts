// OpenWISP has no dump, so the app gathers one from what the dashboard holds and what it can ask the device.
import { z } from 'zod';
import { isSiteError } from '@/types/errors';
import type { DeviceDump } from '../dumps';
import { devicePath, runCommand } from './deviceActions';
import { REPORT_QUERY } from './devices';
import { deviceConfigReply } from './replies';
import type { SiteState } from './SiteState';

const COMMANDS = { board: 'ubus call system board', log: 'logread', kernelLog: 'dmesg' };

/** Variables can hold a secret under any name, so only their names go into a dump. */
const variableNames = z.record(z.string(), z.unknown()).transform(Object.keys).catch([]);

/** A template's files can be keys and certificates. */
const withoutFiles = z.looseObject({ files: z.array(z.object({ path: z.string() })).optional() }).catch({});

const dumpedDevice = z.looseObject({
  name: z.string(),
  config: z.looseObject({ context: variableNames, config: withoutFiles }).nullable(),
});
const dumpedTemplate = z.object({ name: z.string(), default_values: variableNames, config: withoutFiles });
const dumpedMonitoring = z.object({ monitoring: z.unknown().optional(), data: z.unknown().optional() });

export async function collectDump(state: SiteState, deviceId: string, signal: AbortSignal): Promise<DeviceDump> {
  const client = state.clientUntil(signal);
  const device = await client.read(dumpedDevice, devicePath(deviceId));
  const alerts = state.storedAlerts().filter((alert) => alert.deviceId === deviceId);
  const dump: DeviceDump = { name: device.name, parts: { device, alerts }, skipped: {} };

  async function add(part: string, reading: Promise<unknown>): Promise<void> {
    try {
      dump.parts[part] = await reading;
    } catch (error) {
      if (!isSiteError(error, 'refused')) throw error;
      dump.skipped[part] = error.message;
    }
  }

  const templateIds = deviceConfigReply.safeParse({ config: { ...device.config, config: {} } }).data?.config?.templates;
  const templates = (templateIds ?? []).map((id) => client.read(dumpedTemplate, `controller/template/${id}/`));
  await add('templates', Promise.all(templates));
  await add('monitoring', client.read(dumpedMonitoring, `monitoring/device/${deviceId}/`, { query: REPORT_QUERY }));
  for (const [part, command] of Object.entries(COMMANDS))
    await add(part, runCommand(state, deviceId, { type: 'custom', input: { command } }, signal));
  return dump;
}
