import { eraseStacks, openStacks } from '@/api/restconf';
import { createManualClock, providerShop } from '@/lab';
import { addSwitchStack, STACK_ADDRESS, STACK_LOGIN } from '@/lab/restconf/stack';
import { labPorts } from '@/mocks/nodePorts';

async function shopWithStack() {
  const clock = createManualClock();
  const lab = providerShop({ clock });
  const real = addSwitchStack(lab);
  const ports = labPorts(lab);
  const alerts = [];
  const open = () =>
    openStacks({ ports, siteId: 's', onChange: () => undefined, raise: (alert) => alerts.push(alert.message) });
  const stacks = await open();
  const { id } = await clock.run(stacks.addStack(` https://${STACK_ADDRESS}/ `, STACK_LOGIN));
  async function pollFor(seconds) {
    for (let waited = 0; waited < seconds; waited += 10) {
      void stacks.poll();
      await clock.advance(10_000);
    }
  }
  const edit = (index, unit, priority) =>
    clock.run(stacks.setStackMember(id, real.units[index].serial, { unit, priority }));
  return { clock, lab, real, ports, alerts, open, stacks, id, pollFor, edit };
}

test('a stack is added by address, and read as a ring with one active member', async () => {
  const { clock, stacks, id } = await shopWithStack();
  expect(stacks.getDevices()).toMatchObject([
    { family: 'stack', model: 'C9300-24P', firmware: 'IOS XE 17.15.6', status: 'online' },
  ]);
  const { members, links } = await clock.run(stacks.getStack(id));
  expect(members.map(({ unit, role }) => `${unit} ${role}`)).toEqual(['1 active', '2 standby', '3 member']);
  expect(links.map(({ fromUnit, toUnit }) => `${fromUnit}-${toUnit}`).sort()).toEqual(['1-2', '1-3', '2-3']);
  const detail = await clock.run(stacks.getDeviceDetail(id));
  expect(detail).toMatchObject({ uptimeSeconds: 12 * 86_400, cpuPercent: 3, memory: { totalBytes: 1.3e9 } });
  expect(detail.ports).toHaveLength(12);
});

test('a wrong password, or a device that is no stack, shows against its field', async () => {
  const { clock, lab, stacks } = await shopWithStack();
  const add = (address, password) => clock.run(stacks.addStack(address, { ...STACK_LOGIN, password }));
  await expect(add(STACK_ADDRESS, 'wrong')).rejects.toMatchObject({ kind: 'field', field: 'password' });
  await expect(add(lab.device('ap').address, 'any')).rejects.toMatchObject({ kind: 'field', field: 'address' });
  await expect(add('printer', 'any')).rejects.toMatchObject({ kind: 'field', field: 'address' });
  expect(stacks.getDevices()).toMatchObject([{ status: 'online' }]);
});

test('a stack holds 8 units and a site 16', async () => {
  const { clock, lab, stacks } = await shopWithStack();
  const add = (host, size) => {
    const { address } = addSwitchStack(lab, { name: `stack${host}`, address: `192.168.1.${host}`, size }).host;
    return clock.run(stacks.addStack(address, STACK_LOGIN));
  };
  await expect(add(31, 9)).rejects.toThrow(/up to 8/);
  await add(32, 8);
  await add(33, 5);
  await expect(add(34, 1)).rejects.toThrow(/at most 16/);
  expect(stacks.getStackMembers()).toHaveLength(16);
});

test('priority 16 is never sent, and the switch’s refusal of 0 shows against the field', async () => {
  const { lab, real, edit } = await shopWithStack();
  await expect(edit(2, 3, 16)).rejects.toMatchObject({ field: 'priority' });
  expect(lab.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  await expect(edit(2, 4, 0)).rejects.toMatchObject({
    field: 'priority',
    message: expect.stringContaining('out of range'),
  });
  expect(real.units[2]).toMatchObject({ priority: 1, nextUnit: 3 });
});

test('a new number is remembered until the restart, and is kept from other members meanwhile', async () => {
  const { clock, open, stacks, id, edit, pollFor } = await shopWithStack();
  expect(await edit(0, 5, 2)).toMatch(/Priority is now 2[^]*unit 5 after a restart/);
  await expect(edit(1, 5, 14)).rejects.toMatchObject({ field: 'unit' });
  await expect(edit(1, 3, 14)).rejects.toMatchObject({ field: 'unit' });
  expect((await clock.run((await open()).getStack(id))).members[0]).toMatchObject({
    unit: 1,
    pendingUnit: 5,
    role: 'active',
  });
  await clock.run(stacks.reboot(id));
  await pollFor(150);
  expect((await clock.run(stacks.getStack(id))).members).toMatchObject([
    { unit: 2, role: 'active' },
    { unit: 3 },
    { unit: 5, role: 'standby', pendingUnit: null },
  ]);
});

test('a restart that would lose unsaved settings is refused', async () => {
  const { clock, real, stacks, id } = await shopWithStack();
  real.unsavedConfig = true;
  await expect(clock.run(stacks.reboot(id))).rejects.toThrow(/unsaved/);
});

test('a switch that does not report unsaved settings is not forced, and its refusal reaches the owner', async () => {
  const { clock, real, stacks, id, pollFor } = await shopWithStack();
  Object.assign(real, { release: '17.3.8', unsavedConfig: true });
  expect(await clock.run(stacks.reboot(id))).toMatch(/does not report.*“Configuration is not saved. Reload aborted”/);
  await pollFor(40);
  expect(stacks.getDevices()[0].status).toBe('online');
});

test('a member that drops out raises one alert, and one when it is back', async () => {
  const { real, stacks, alerts, pollFor } = await shopWithStack();
  const member = real.units.pop();
  await pollFor(30);
  expect(stacks.getStackMembers()).toHaveLength(2);
  real.units.push(member);
  await pollFor(30);
  Object.assign(member, { unit: 7 });
  await pollFor(10);
  expect(alerts).toEqual(['Unit 3 has dropped out of Switch stack 1', 'Unit 3 has joined Switch stack 1']);
});

test('without local network access, adding a stack says so and sends nothing', async () => {
  const { clock, lab, stacks } = await shopWithStack();
  const before = lab.requests.length;
  lab.phone.permission = 'denied';
  await expect(clock.run(stacks.addStack(STACK_ADDRESS, STACK_LOGIN))).rejects.toMatchObject({ kind: 'permission' });
  expect(lab.requests).toHaveLength(before);
});

test('a poll is one request, and an outage raises one alert each way', async () => {
  const { lab, real, stacks, alerts, pollFor } = await shopWithStack();
  const before = lab.requests.length;
  await pollFor(10);
  expect(lab.requests.length - before).toBe(1);
  real.host.powerOff();
  await pollFor(10);
  expect(stacks.getDevices()[0].status).toBe('online');
  await pollFor(10);
  expect(stacks.getDevices()[0].status).toBe('offline');
  await pollFor(60);
  real.host.powerOn();
  await pollFor(30);
  expect(alerts).toEqual(['Switch stack 1 is offline', 'Switch stack 1 is back online']);
});

test.each([
  ['certificate', 0, (real) => real.host.replaceCertificate()],
  ['signIn', 1, (real) => (real.login.password = 'changed')],
])('a %s problem gets %i more requests, until the stack is added again', async (kind, sent, change) => {
  const { clock, lab, real, stacks, id, alerts, pollFor } = await shopWithStack();
  change(real);
  const before = lab.requests.length;
  await pollFor(60);
  expect(lab.requests.length - before).toBe(sent);
  expect(stacks.getDevices()).toMatchObject([{ status: 'error', problem: { kind } }]);
  expect(alerts).toHaveLength(1);
  await clock.run(stacks.addStack(STACK_ADDRESS, real.login));
  expect(stacks.getDevices()).toMatchObject([{ id, status: 'online', problem: undefined }]);
});

test('forgetting or erasing leaves no secret behind', async () => {
  const { ports, stacks, id } = await shopWithStack();
  expect([...ports.secrets.entries.values()]).toEqual([STACK_LOGIN.password]);
  await stacks.forget(id);
  expect(ports.secrets.entries.size).toBe(0);
  await eraseStacks(ports, 's');
  expect(ports.storage.entries.size).toBe(0);
});

test('damaged stack data is reported, and does not keep the site shut', async () => {
  const { ports, open, alerts } = await shopWithStack();
  await ports.storage.set('lanward.stacks.s', '{"version":1');
  expect((await open()).getDevices()).toEqual([]);
  expect(alerts).toEqual(['The saved switch stacks could not be read']);
});
