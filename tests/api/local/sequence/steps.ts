// Every kind of step, with how often it is drawn. Each takes `{ shop, phone, random }`, with that phone's app open.
// A new kind of change goes in changes.ts, and a new thing that can go wrong in mid-step goes in mishaps.ts.
import { HOUR } from '@/constants/timing';
import { CHANGES } from './changes';
import { hasRadios, savedNetworks } from './holdings';
import { followAdvice, mend } from './mend';
import { withMishaps } from './mishaps';
import { calmDown, push } from './pushing';

const PHONES_MAX = 3;
const DEVICES_MAX = 6;

const anyDevice = ({ shop, random }, test = (_device) => true) => random.pick(shop.lab.devices.filter(test));

/** A step that acts on one device, which `test` picks from those of the lab. */
const onDevice = (test, act) => async (context) => {
  const device = anyDevice(context, (candidate) => test(candidate, context));
  if (!device) return;
  context.shop.note(`  on ${device.name}`);
  await act(device, context);
};

const isOn = ({ powered }) => powered;
const isSpareMember = (device, { shop, phone }) => device !== shop.anchor && phone.listing(device);
const holdsNetworks = (device) => isOn(device) && !device.applyPending && savedNetworks(device).length > 0;

const changes = Object.entries(CHANGES).map(([name, [weight, make]]) => [
  name,
  [
    weight,
    (context) => {
      const made = make(context);
      return made && withMishaps(context, () => push(context.shop, context.phone, name, made));
    },
  ],
]);

async function adopt(device, { shop, phone }, replaces = undefined) {
  const { judge } = shop;
  judge.removed.delete(device);
  judge.requests += 1;
  const { result } = await shop.told(phone, `adopt ${device.name}`, async (api) => {
    if (device.spec.type === 'extender') return [await api.addExtender(device.label)];
    const { id, access } = await api.findByAddress(device.address);
    if (access !== 'new') await api.unlock(id, device.password);
    return api.adopt([id], { replaces });
  });
  for (const { state, message } of result ?? []) shop.note(`${phone.name} shows it ${state}. ${message}`);
}

async function remove(device, { shop, phone }) {
  const { id } = phone.listing(device);
  shop.judge.forget(device);
  const { succeeded } = await shop.told(phone, `remove ${device.name}`, (api) =>
    api.removeDevice(id, 'left-with-this'),
  );
  if (succeeded) shop.judge.removed.add(device);
}

function reset(device, { shop }) {
  shop.judge.forget(device);
  device.factoryReset();
}

async function changePassword({ shop, phone }) {
  const { owedPasswords, refusedPasswords } = shop.judge;
  const password = shop.newSecret();
  const members = phone.members.filter((device) => ['online', 'offline'].includes(phone.listing(device).status));
  const isUnrivalled = new Set(members.map((device) => device.password)).size === 1;
  const { error, succeeded } = await shop.told(phone, `admin password ${password}`, (api) =>
    api.changeAdminPassword(password),
  );
  if (error) return void refusedPasswords.push(password);
  owedPasswords.clear();
  if (succeeded && isUnrivalled) for (const device of members) owedPasswords.set(device, password);
}

function editInLuci(device, { shop, random }) {
  const { ssid, key, '.name': section } = random.pick(savedNetworks(device));
  const stray = shop.newSecret();
  const edit = random.pick([{ key: key && stray }, { key: key && stray }, { disabled: '1' }, null]);
  shop.judge.strays.set(stray, device);
  shop.note(`  ${ssid}: ${JSON.stringify(edit)}`);
  if (key) device.editAsLuci('wireless', section, edit);
}

function restoreBackup({ shop, phone, random }) {
  const { storage, secrets, attempt } = phone.backup ?? { ...phone.contents, attempt: phone.attempt };
  const keepsSecrets = random.below(3) === 0;
  shop.note(`  ${phone.backup ? 'an old' : 'a fresh'} one, ${keepsSecrets ? 'with' : 'without'} its secrets`);
  phone.kill();
  phone.install({ storage, secrets: keepsSecrets ? secrets : [] });
  phone.attempt = attempt;
  shop.judge.owedPasswords.clear();
}

export const STEPS = {
  ...Object.fromEntries(changes),
  'follow the app’s advice': [8, (context) => withMishaps(context, () => followAdvice(context.shop, context.phone))],
  adoption: [
    5,
    onDevice(
      (device, { phone }) =>
        isOn(device) &&
        (phone.listing(device)?.problem?.kind ?? 'certificate') === 'certificate' &&
        phone.listing(device)?.status !== 'online',
      (device, context) => withMishaps(context, () => adopt(device, context)),
    ),
  ],
  removal: [2, onDevice(isSpareMember, (device, context) => withMishaps(context, () => remove(device, context)))],
  'reset with its button': [1, onDevice(isSpareMember, reset)],
  'forget and reset': [
    1,
    onDevice(isSpareMember, async (device, context) => {
      const { id } = context.phone.listing(device);
      await context.shop.told(context.phone, 'forget', (api) => api.forgetDevice(id));
      reset(device, context);
    }),
  ],
  'install helpers': [
    1,
    onDevice(isSpareMember, (device, context) => {
      const { shop, phone } = context;
      const { id } = phone.listing(device);
      return withMishaps(context, () => shop.told(phone, 'install helpers', (api) => api.installHelpers(id)));
    }),
  ],
  replacement: [
    1,
    onDevice(
      (device, context) =>
        device.name === 'back' && isSpareMember(device, context) && context.shop.lab.devices.length < DEVICES_MAX,
      (device, context) => {
        const { shop, phone } = context;
        const { id } = phone.listing(device);
        reset(device, context);
        device.powerOff();
        const successor = shop.lab.addDevice({ name: `new${shop.next()}`, address: shop.freeAddress() });
        return withMishaps(context, () => adopt(successor, context, id));
      },
    ),
  ],
  'admin password': [3, (context) => withMishaps(context, () => changePassword(context))],
  'power off': [4, onDevice(isOn, (device) => device.powerOff())],
  'power on': [
    10,
    onDevice(
      (device) => !isOn(device),
      (device, { shop, random }) => (device.powerOn(), shop.wait(random.pick([0, 45, 45]))),
    ),
  ],
  'power cut in the whole shop': [1, ({ shop }) => shop.lab.devices.forEach((device) => device.reboot())],
  'new address': [
    2,
    onDevice(isOn, (device, { shop, random }) => (device.address = shop.freeAddress(random.below(8)))),
  ],
  'edit in LuCI': [3, onDevice(holdsNetworks, editInLuci)],
  'password set in LuCI': [
    1,
    onDevice(holdsNetworks, (device, { shop }) => {
      device.password = shop.newSecret();
      shop.judge.strays.set(device.password, device);
      shop.judge.owedPasswords.delete(device);
    }),
  ],
  'app killed': [2, ({ phone }) => phone.kill()],
  backup: [2, ({ phone }) => (phone.backup = { ...phone.contents, attempt: phone.attempt })],
  'restore from backup': [2, restoreBackup],
  'wrong date': [1, ({ phone, random }) => (phone.aheadMs = random.pick([-3, 0, 3]) * HOUR)],
  'join the shop’s Wi-Fi': [
    5,
    onDevice(hasRadios, (device, { phone }) => {
      const network = device.onAir().find(({ ssid }) => ssid === phone.networks[0].ssid);
      if (network) phone.station.join(network.ssid, network.key, device);
    }),
  ],
  'another phone opens the site': [
    1,
    onDevice(
      (device, { shop }) =>
        shop.phones.length < PHONES_MAX && holdsNetworks(device) && !shop.judge.strays.has(device.password),
      (device, { shop, phone }) => shop.told(phone, 'hand the password on', () => shop.addPhone(device)),
    ),
  ],
  'a phone leaves for good': [
    1,
    async ({ shop, phone }) => {
      if (shop.phones.length === 1) return;
      await phone.api.erase();
      phone.api = null;
      shop.phones.splice(shop.phones.indexOf(phone), 1);
      shop.judge.checkErased(phone);
      shop.judge.owedPasswords.clear();
    },
  ],
  'time passes, unwatched': [
    2,
    ({ shop, random }) => {
      for (const phone of shop.phones) phone.inForeground = false;
      return shop.wait(random.pick([60, 300, 900]));
    },
  ],
  'look at the devices': [
    6,
    async ({ shop, phone }) => (await calmDown(shop, [phone])) && shop.judge.checkFlags(phone),
  ],
  'put everything right': [1, ({ shop }) => mend(shop)],
};
