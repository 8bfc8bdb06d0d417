// A few devices behind the provider's router. Phones stay on the provider's Wi-Fi, so no change cuts them off.
import { keysOnAir, openShop, secondPhone, shopOf, SHOP_ADMIN } from './shop';

export const AP = {};
export const SWITCH = { type: 'switch' };
/** It has no rollback call, and no helpers. */
export const STOCK = { prepared: false, password: 'office-admin-1' };
export const NEW_KEY = 'a-new-passphrase';

/** The devices are `owner.lab.devices`, called ap1, ap2 and so on. */
export const openSite = (...specs) => openShop({ scenario: shopOf(...specs), stay: true });

export async function otherPhone(owner, from = owner.lab.devices[0]) {
  const provider = owner.lab.visibleNetworks().find(({ ssid }) => ssid.startsWith('Provider'));
  const other = await secondPhone(owner, from, SHOP_ADMIN.password, provider);
  await other.watch(10);
  return other;
}

/** Lets time pass with the app in the foreground on all of these phones. */
export async function watchTogether(owners, seconds) {
  for (let waited = 0; waited < seconds; waited += 10) {
    for (const { api } of owners.slice(1)) void api.getStatus();
    await owners[0].watch(10);
  }
}

/** Until the app has noticed. */
export async function switchOff(owner, ...devices) {
  for (const device of devices) device.powerOff();
  await owner.watch(40);
}

export const keysOf = ({ lab }, ssid = undefined) =>
  lab.devices.filter(({ spec }) => spec.type !== 'switch').map((device) => keysOnAir(device, ssid).join());

/** The kinds of problem on each member that has any, by its name in the lab. */
export const problemsOf = ({ api, lab }) =>
  Object.fromEntries(
    api
      .getDevices()
      .filter(({ problem }) => problem)
      .map(({ mac, problems }) => [lab.devices.find(({ id }) => id === mac).name, problems.map(({ kind }) => kind)]),
  );

export const restore = (owner, ...devices) =>
  owner.push({ kind: 'repair', deviceIds: devices.map(({ name }) => owner.device(name).id) });

export const retry = (owner, ...devices) =>
  owner.push({ kind: 'retry', deviceIds: devices.map(({ name }) => owner.device(name).id) });

/** What the last push says of each device, with "notSent" for one that failed only because another did. */
export function outcomesOf(owner) {
  const { devices } = owner.api.getPush();
  const isNotSent = (name) =>
    devices.find(({ deviceId }) => deviceId === owner.device(name).id).failure?.code === 'failedElsewhere';
  return Object.fromEntries(
    Object.entries(owner.states()).map(([name, state]) => [name, isNotSent(name) ? 'notSent' : state]),
  );
}

/** The error that `work` ends with, or null. */
export const errorOf = (work) =>
  work.then(
    () => null,
    (error) => error,
  );

export function editKeyInLuci(device, key, ssid = 'Shop-WiFi') {
  for (const [name, section] of Object.entries(device.saved('wireless')))
    if (section.ssid === ssid) device.editAsLuci('wireless', name, { key });
}

/** Restarts the app on a phone whose owner can set its date. Timers do not move with the date. */
export async function withOwnClock(owner, aheadMs = 0) {
  const setting = { aheadMs };
  owner.kill();
  owner.ports.clock = { ...owner.clock, now: () => owner.clock.now() + setting.aheadMs };
  await owner.relaunch();
  return setting;
}

/** Restarts the app as after a restore from backup, which brings back no secret. */
export async function loseSecrets(owner) {
  owner.kill();
  owner.ports.secrets.entries.clear();
  await owner.relaunch();
}

/** Returns a function that frees the space again. */
export function fill(store) {
  const { set } = store;
  store.set = () => Promise.reject(new Error('No space left on device'));
  return () => void (store.set = set);
}
