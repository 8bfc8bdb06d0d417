// The owner does what the app says, and nothing else. That must bring every device and every phone into step.
import { differences, liveNetworks, savedNetworks } from './holdings';
import { calmDown, newKey, push, repair, signIn } from './pushing';

const ROUNDS_MAX = 12;

const forget = (shop, phone, device) => {
  const { id } = phone.listing(device);
  return shop.told(phone, `forget ${device.name}`, (api) => api.forgetDevice(id));
};

const restore = (shop, phone, device) => repair(shop, phone, [device]);

const ADVICE = {
  certificate: forget,
  signIn: (shop, phone, device) =>
    !device.password || device.password === 'left-with-this'
      ? forget(shop, phone, device)
      : signIn(shop, phone, device.password),
  async adoption(shop, phone, device) {
    const { id } = phone.listing(device);
    shop.judge.requests += 1;
    shop.judge.removed.delete(device);
    const { result } = await shop.told(phone, `retry adopting ${device.name}`, (api) => api.retryAdoption(id));
    if (result?.state === 'failed' && phone.api && phone.listing(device)) {
      shop.note(`${phone.name} shows it failed. ${result.message}`);
      await forget(shop, phone, device);
      shop.judge.forget(device);
      device.factoryReset();
    }
  },
  cleared: forget,
  behind: restore,
  drift: restore,
  notOnAir: (_shop, _phone, device) => device.reboot(),
  setupOpen: (shop, phone) => shop.told(phone, 'close setup networks', (api) => api.closeSetupNetworks()),
};

export async function followAdvice(shop, phone) {
  if (phone.api.getLastStatus().blocked === 'signIn') {
    const known = phone.members.filter((device) => device.saved('luci').lw_site).map(({ password }) => password);
    // Asked for the site's password, the owner types one from LuCI only when no device has any other.
    const sites = known.filter((password) => !shop.judge.strays.has(password));
    if (sites.length === 0) for (const password of known) shop.judge.strays.delete(password);
    for (const password of new Set(sites.length > 0 ? sites : known))
      if (!(await signIn(shop, phone, password)).error) return;
    return;
  }
  for (const device of phone.members) {
    const problem = phone.api && phone.listing(device)?.problem;
    if (!problem || phone.listing(device).status === 'offline') continue;
    shop.note(`${phone.name} flags ${device.name}: ${problem.message}`);
    await ADVICE[problem.kind]?.(shop, phone, device);
  }
}

/** Discover finds a device that has moved, unless it was reset too. An extender that was reset is on no network until it is paired again. */
async function lookForMissing(shop, phone) {
  const missing = phone.members.filter((device) => phone.listing(device).status === 'offline');
  if (missing.length > 0) await shop.told(phone, 'discover', (api) => api.discover({ onFound() {} }));
  const wasReset = (device) => device.spec.type !== 'extender' && !device.saved('luci').lw_site;
  for (const device of missing.filter(wasReset)) await forget(shop, phone, device);
  for (const device of missing.filter((one) => one.spec.type === 'extender' && savedNetworks(one).length === 0)) {
    shop.judge.requests += 1;
    shop.judge.removed.delete(device);
    await shop.told(phone, `pair ${device.name} again`, (api) => api.addExtender(device.label));
  }
}

/** What a phone shows of the site, without the ids that are its own. */
const viewOf = ({ api }) => ({
  settings: JSON.stringify(api.getConfig(), (name, value) =>
    name === 'siteId'
      ? undefined
      : value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).sort())
        : value,
  ),
  devices: api
    .getDevices()
    .map(({ id, name }) => `${name} ${id}`)
    .sort()
    .join(),
  history: JSON.stringify(api.getHistory().map(({ id }) => id)),
});

function leftOver(shop) {
  const { phones, clock, judge } = shop;
  const [first] = phones;
  const found = [];
  for (const phone of phones) {
    for (const [part, text] of Object.entries(viewOf(phone)))
      if (text !== viewOf(first)[part])
        found.push(`${first.name} and ${phone.name} disagree on ${part}: ${viewOf(first)[part]} / ${text}`);
    for (const { ssid, passphrase } of phone.networks)
      if (!passphrase) found.push(`${phone.name} lacks the key of ${ssid}`);
    for (const device of phone.members) {
      const { status, problem } = phone.listing(device);
      if (status !== 'online' || problem) found.push(`${phone.name} shows ${device.name} ${status} ${problem?.kind}`);
    }
    if (phone.api.getPush()?.devices.some(({ state }) => state === 'unverified'))
      found.push(`${phone.name} still shows a device as unverified`);
  }
  for (const device of first.members) {
    const options = { held: liveNetworks(device), isSettled: true };
    const owed = judge.owedPasswords.get(device) ?? device.password;
    for (const line of differences(device, first.api.getConfig(), clock.now(), options))
      found.push(`${device.name} ${line}`);
    if (owed !== device.password) found.push(`${device.name} never got the admin password`);
  }
  return found;
}

export async function mend(shop) {
  for (const device of shop.lab.devices) {
    device.refusedSsids.clear();
    device.powerOn();
  }
  for (const phone of shop.phones) {
    phone.station.join(shop.provider.ssid, shop.provider.key);
    await phone.open();
  }
  for (let round = 0; round < ROUNDS_MAX && (await calmDown(shop, shop.phones)); round += 1) {
    for (const phone of shop.phones) shop.judge.checkFlags(phone);
    const isMended = leftOver(shop).length === 0;
    shop.judge.check({ isCalm: isMended });
    if (shop.judge.violations.size > 0 || isMended) return;
    const phone = shop.phones[round % shop.phones.length];
    await followAdvice(shop, phone);
    if (round % 2 === 1) await lookForMissing(shop, phone);
    // A key that no device gives back is typed in anew.
    const lacking = round >= 2 * shop.phones.length && phone.networks.filter(({ passphrase }) => !passphrase);
    for (const network of lacking || []) await push(shop, phone, 'type a key', newKey(shop, network));
  }
  if (await calmDown(shop, shop.phones))
    for (const line of leftOver(shop)) shop.judge.object(`after all advice was followed, ${line}`);
}
