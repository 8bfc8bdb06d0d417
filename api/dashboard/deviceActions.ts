import { SECOND } from '@/constants/timing';
import { SiteError } from '@/types/errors';
import { sleep } from '../clock';
import { unlessGone } from './DashboardClient';
import { isInService, readDevices } from './devices';
import { commandReply, deviceConfigReply, type DeviceRow } from './replies';
import type { SiteState } from './SiteState';

/** The server gives a command 30 s, after it has waited its turn. */
const COMMAND_LIMIT_MS = 45 * SECOND;
const RESEND_PATH = '/etc/lanward-resend';

export const devicePath = (deviceId: string): string => `controller/device/${deviceId}/`;

/** The dashboard runs it over SSH. Resolves with the output. */
export async function runCommand(
  state: SiteState,
  deviceId: string,
  body: { type: 'reboot'; input: null } | { type: 'custom'; input: { command: string } },
  signal = state.closing.signal,
): Promise<string> {
  const { clock } = state.ports;
  const client = state.clientUntil(signal);
  const path = `${devicePath(deviceId)}command/`;
  const noAccess = new SiteError(
    'refused',
    'The dashboard has no SSH access to this device, or does not allow this command. Ask its administrator to add credentials for the device.',
  );
  const deadline = clock.elapsed() + COMMAND_LIMIT_MS;
  let command = await client.read(commandReply, path, { method: 'post', body, faults: { 400: noAccess } });
  while (command.status === 'in-progress') {
    if (clock.elapsed() > deadline)
      throw new SiteError(
        'refused',
        'The dashboard has queued the command but not run it yet. Check the device later.',
      );
    await sleep(clock, SECOND, signal);
    command = await client.read(commandReply, `${path}${command.id}/`);
  }
  if (command.status === 'success') return command.output;
  throw new SiteError(
    'refused',
    'The dashboard could not run that on the device. Check that the device is on and has a management address.',
  );
}

/** An agent never fetches the same configuration twice, so this changes a file that nothing reads. */
export async function resendConfig(state: SiteState, deviceId: string): Promise<void> {
  const { config: current } = await state.client.read(deviceConfigReply, devicePath(deviceId));
  if (!current) throw new SiteError('refused', 'It has no configuration on the dashboard. Add one there first.');
  const { backend, templates, context, config } = current;
  const marker = { path: RESEND_PATH, mode: '0644', contents: state.ports.crypto.uuid() };
  const files = [...(config.files ?? []).filter(({ path }) => path !== RESEND_PATH), marker];
  // Leaving `templates` out would detach them all.
  const body = { config: { backend, templates, context, config: { ...config, files } } };
  await state.client.send(devicePath(deviceId), { method: 'patch', body });
}

/**
 * The device takes minutes to give up its configuration, so a later poll does the deleting. The dashboard counts any
 * report as done, even a rollback, so nothing shows whether it worked.
 */
export async function removeDevice(state: SiteState, deviceId: string): Promise<void> {
  await state.client.send(`${devicePath(deviceId)}deactivate/`, { method: 'post' }).catch(unlessGone);
  state.update({ leavingIds: [...state.data.leavingIds, deviceId] });
  await state.save();
  await deleteLeftDevices(state, [deviceId], await readDevices(state));
}

/** `rows` must have been asked for after these devices were removed. One that is back in service is let be. */
export async function deleteLeftDevices(state: SiteState, leavingIds: string[], rows: DeviceRow[]): Promise<void> {
  for (const id of leavingIds) {
    const row = rows.find((device) => device.id === id);
    if (row?.config?.status === 'deactivating') continue;
    if (row && !isInService(row)) await state.client.send(devicePath(id), { method: 'delete' }).catch(unlessGone);
    state.update({ leavingIds: state.data.leavingIds.filter((other) => other !== id) });
  }
}

export async function forgetDevice(state: SiteState, deviceId: string): Promise<void> {
  await state.client.send(devicePath(deviceId), { method: 'delete', query: { force: true } }).catch(unlessGone);
  state.update({ deviceRows: state.data.deviceRows.filter(({ id }) => id !== deviceId) });
  await state.save();
}
