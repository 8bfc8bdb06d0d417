import { randomUUID } from 'node:crypto';
import type { HostReply } from '../types/wire';
import { commandOutput, lastReport, openSessions } from './monitoring';
import { forbidden, isManaged, notFound, paged, reply, type ApiCall, type Routes } from './replies';
import type { ManagedConfig, ManagedDevice, NetJson } from './types';

const BACKEND = 'netjsonconfig.OpenWrt';

function show(device: ManagedDevice, whole = false): NetJson {
  const { id, name, organization, key, config } = device;
  const summary = config && { status: config.status, error_reason: config.error_reason };
  return {
    ...{ id, name, organization, key, mac_address: device.mac, last_ip: '203.0.113.7' },
    management_ip: device.ssh === 'works' ? device.ip : null,
    model: device.hasRadios ? 'Lab Access Point' : 'Lab Switch',
    os: 'OpenWrt 24.10.4',
    config: config && { ...(whole ? config : summary), backend: BACKEND },
    monitoring: { status: device.health },
  };
}

function devicesOf(call: ApiCall, filter: string): ManagedDevice[] {
  const [wanted, template] = [call.query.get(filter), call.query.get('config__templates')];
  return call.controller.devices
    .filter(({ organization }) => isManaged(call, organization) && (!wanted || wanted === organization))
    .filter(({ config }) => !template || config?.templates.includes(template))
    .sort((one, other) => (one.name < other.name ? -1 : 1));
}

const withDevice =
  (answer: (device: ManagedDevice, call: ApiCall) => HostReply) =>
  (call: ApiCall): HostReply => {
    const device = call.controller.devices.find(({ id }) => id === call.id);
    return device && isManaged(call, device.organization) ? answer(device, call) : notFound();
  };

function patch(device: ManagedDevice, call: ApiCall): HostReply {
  const { name = device.name, config } = call.body as { name?: string; config?: Partial<ManagedConfig> };
  const taken = call.controller.devices.some(
    (other) => other !== device && other.organization === device.organization && other.name === name,
  );
  if (taken || !/^[a-z0-9][a-z0-9.-]{0,63}$/i.test(name))
    return reply(400, { name: ['Must be either a valid hostname or mac address.'] });
  device.name = name;
  // Leaving `templates` out detaches them all.
  if (config && device.config) Object.assign(device.config, { templates: [] }, config);
  call.controller.markIfChanged(device);
  return reply(200, show(device, true));
}

function remove(device: ManagedDevice, { controller, query }: ApiCall): HostReply {
  const released = device.health === 'deactivated' && device.config?.status !== 'deactivating';
  if (!released && query.get('force') !== 'true') return forbidden();
  controller.devices = controller.devices.filter((other) => other !== device);
  return reply(204);
}

const finishedCommands = new Map<string, NetJson>();

function command(device: ManagedDevice, { controller, body }: ApiCall): HostReply {
  if (device.ssh === 'none') return reply(400, { device: ['Device has no credentials assigned.'] });
  if (!('input' in body)) return reply(400, { input: ['This field is required.'] });
  const id = randomUUID();
  const works = device.ssh === 'works' && device.health !== 'critical';
  if (works && body.type === 'reboot') device.startedAt = controller.clock.now();
  const output = works ? commandOutput(device, (body.input as { command: string } | null)?.command ?? '') : '';
  finishedCommands.set(id, { id, status: works ? 'success' : 'failed', output });
  return reply(201, { id, status: 'in-progress', output: '' });
}

export const deviceRoutes: Routes = {
  'monitoring/device/': (call) => paged(call, devicesOf(call, 'organization'), (device) => show(device)),
  'controller/device/': (call) => paged(call, devicesOf(call, 'organization'), (device) => show(device)),
  'monitoring/device/:id/': withDevice((device, { controller, query }) =>
    reply(200, { ...show(device), ...(query.get('status') && { data: lastReport(device, controller.clock.now()) }) }),
  ),
  'monitoring/wifi-session/': (call) =>
    paged(
      call,
      devicesOf(call, 'device__organization').flatMap((device) => openSessions(device, call.controller.clock.now())),
    ),
  'controller/device/:id/': withDevice((device, call) => {
    if (call.method === 'PATCH') return patch(device, call);
    return call.method === 'DELETE' ? remove(device, call) : reply(200, show(device, true));
  }),
  'controller/device/:id/deactivate/': withDevice((device, { controller }) => {
    if (device.health === 'deactivated') return notFound();
    Object.assign(device, { health: 'deactivated', changedAt: controller.clock.now() });
    if (device.config) Object.assign(device.config, { status: 'deactivating', templates: [], config: {} });
    return reply(200, show(device, true));
  }),
  'controller/device/:id/command/': withDevice(command),
  'controller/device/:id/command/:id/': ({ id }) => reply(200, finishedCommands.get(id)),
};
