// One push with one fault, judged by what the lab's devices really hold. Returns the promises that were broken.
import { isDeepStrictEqual } from 'node:util';
import { USUAL_HOURS } from '@/domain/openingHours';
import { keysOnAir, onAir, openShop, secondPhone, SHOP_WIFI } from '../shop';
import { arm, FAULTS, recover, seeded, threeAccessPoints } from './faults';

const savedWifi = (device, ssid) => Object.values(device.saved('wireless')).filter((section) => section.ssid === ssid);
const savedWith = (device, ssid, test) => savedWifi(device, ssid).map(test);
const isLive = (device, ssid) =>
  onAir(device, ssid).filter((network) => network.joinable && network.carriesTraffic).length === 2;
const added = (ssid) => ({
  saved: (device) => [0, 1].map((radio) => savedWifi(device, ssid).length > radio),
  live: (device) => isLive(device, ssid),
});
const rekeyed = (ssid) => ({
  saved: (device) => savedWith(device, ssid, ({ key }) => key === 'a-new-passphrase'),
  live: (device) => isLive(device, ssid) && keysOnAir(device, ssid).join() === 'a-new-passphrase',
});
const BLOCKED = '00:11:22:33:44:55';

/** `saved` has one answer for each radio; `live` looks at the air. */
const CHANGES = {
  'new network': { make: (owner) => owner.add({ ssid: 'Events' }), ...added('Events') },
  'new key': { make: (owner) => owner.edit({ passphrase: 'a-new-passphrase' }, 'Staff'), ...rekeyed('Staff') },
  'own key': { make: (owner) => owner.edit({ passphrase: 'a-new-passphrase' }), ...rekeyed(SHOP_WIFI.ssid) },
  'first VLAN': {
    make(owner) {
      owner.lab.serveVlan(20);
      return owner.add({ ssid: 'Tills', vlan: 20 });
    },
    ...added('Tills'),
  },
  tills: { make: (owner) => owner.add({ ssid: 'Tills', keptApart: true }), ...added('Tills') },
  'opening hours': {
    make: () => ({
      kind: 'setGuest',
      enabled: true,
      until: null,
      openingHours: [{ days: ['mon'], from: '08:00', to: '18:00' }],
      create: { ...SHOP_WIFI, ssid: 'Guests' },
    }),
    ...added('Guests'),
  },
  guests: {
    make: (owner) => ({
      kind: 'setGuest',
      enabled: true,
      until: new Date(owner.clock.now() + 86_400_000).toISOString(),
      create: { ...SHOP_WIFI, ssid: 'Guests' },
    }),
    ...added('Guests'),
  },
  'guests with hours': {
    make: (owner) => owner.add({ ssid: 'Guests', isGuest: true, openingHours: USUAL_HOURS }),
    ...added('Guests'),
  },
  block: {
    make: () => ({ kind: 'setRule', rule: { mac: BLOCKED, action: 'block', note: '' } }),
    saved: (device) => savedWith(device, 'Staff', ({ maclist }) => maclist?.[0] === BLOCKED),
    live: (device) => isLive(device, 'Staff') && onAir(device, 'Staff').every(({ maclist }) => maclist[0] === BLOCKED),
  },
  deletion: {
    make: (owner) => ({ kind: 'deleteNetwork', id: owner.network('Staff').id }),
    saved: (device) => [0, 1].map((radio) => savedWifi(device, 'Staff').length <= radio),
    live: (device) => onAir(device, 'Staff').length === 0,
  },
  'refused by a radio': {
    make: (owner) => owner.add({ ssid: 'Refused' }),
    ...added('Refused'),
    refusedBy: ['back', 'office'],
  },
};

const withoutPlace = ({ '.index': _index, ...section }) => section;
const sectionsWhere = (device, configs, test) =>
  configs.map((config) =>
    Object.values(device.saved(config))
      .filter(test)
      .map(withoutPlace)
      .sort((one, other) => one['.name'].localeCompare(other['.name'])),
  );
const ours = (device) =>
  sectionsWhere(device, ['wireless', 'network', 'dhcp', 'firewall'], (section) => section['.name'].startsWith('lw_'));
// The first VLAN moves the LAN onto VLAN 1 for good, so `network` is left out.
const foreign = (device) =>
  sectionsWhere(device, ['wireless', 'dhcp', 'firewall'], (section) => !section['.name'].startsWith('lw_'));

export async function runPush({
  change: changeName,
  fault,
  index,
  early = false,
  undoes = false,
  rejoins = true,
  without = '',
  tamper = {},
}) {
  const change = CHANGES[changeName];
  const owner = await openShop({ scenario: (options) => threeAccessPoints(options, without) });
  const { lab, clock } = owner;
  await owner.push(owner.add({ ssid: 'Staff' }));
  const other = fault === 'second phone writing' ? await secondPhone(owner) : null;
  const before = new Map(lab.devices.map((device) => [device, { ours: ours(device), foreign: foreign(device) }]));
  for (const name of change.refusedBy ?? []) lab.device(name).refusedSsids.add('Refused');
  tamper.beforePush?.(owner);

  const violations = new Set();
  const holds = (device) => change.saved(device).every(Boolean);
  const reported = () =>
    owner.api.getPush()?.changes.join().includes('Add “Staff”') ? {} : owner.api.getPush() ? owner.states() : {};
  let undoing = false;
  const checkClaims = () => {
    for (const [name, state] of Object.entries(undoing ? {} : reported()))
      if (state === 'ok' && !holds(lab.device(name))) violations.add(`reported ok for ${name}, which lacks the change`);
    if (rejoins && owner.api.getPush()?.rejoin?.network)
      for (const phone of [owner.phone, other?.phone]) clock.after(8000, () => getBack(phone));
  };
  const getBack = (phone) =>
    phone && !phone.joined && ['a-new-passphrase', SHOP_WIFI.passphrase].some((key) => phone.join(SHOP_WIFI.ssid, key));
  owner.api.onChange(checkClaims);

  let rivalPush = null;
  const hasStruck = arm(
    owner,
    { fault, index, early },
    {
      rival() {
        rivalPush = other.api
          .plan(other.add({ ssid: 'Rival' }))
          .then(other.api.push)
          .catch(() => null);
        // Sometimes it is over before the owner's request arrives, and sometimes the two run side by side.
        return early ? rivalPush : undefined;
      },
      onRequest({ calls, host }) {
        const device = lab.device(host);
        if (calls[0] === 'uci confirm' && device.applyPending && holds(device) && !change.live(device))
          violations.add(`confirmed on ${host} before it was on air`);
      },
    },
  );
  const firstRun = owner.api;
  await clock.run(
    firstRun
      .plan(change.make(owner))
      .then(firstRun.push)
      .catch(() => null),
  );
  const struck = hasStruck();
  const wasLockedOut = !rejoins && owner.phone.joined === null;
  if (struck && fault === 'app killed') tamper.afterKill?.(owner);
  await recover(owner, struck && fault === 'app killed');
  if (owner.api !== firstRun) owner.api.onChange(checkClaims);
  const rivalReport = rivalPush && (await clock.run(rivalPush));

  const isQuiet = () =>
    lab.devices.every((device) => !device.applyPending && !device.reloading && owner.phone.canReach(device)) &&
    Object.values(reported()).every((state) => state === 'ok' || state === 'failed');
  async function calmDown() {
    for (let waited = 0; waited < 900 && (waited < 10 || !isQuiet()); waited += 10) {
      if (rejoins || waited > 200) getBack(owner.phone);
      await owner.watch(10);
    }
    if (!isQuiet()) violations.add(`never settled: ${JSON.stringify(reported())}`);
    await owner.watch(10);
  }
  await calmDown();

  const states = reported();
  const settled = new Map(lab.devices.map((device) => [device, ours(device)]));
  for (const device of lab.devices) {
    const { name } = device;
    if (new Set(change.saved(device)).size > 1) violations.add(`${name} holds half of the change`);
    if (holds(device) !== (states[name] === 'ok') && !rivalPush)
      violations.add(`${name} is reported ${states[name]}, and ${holds(device) ? 'has' : 'lacks'} the change`);
    if (holds(device) && !change.live(device)) violations.add(`${name} keeps a change that is not on air`);
    if (!holds(device) && !rivalPush && !isDeepStrictEqual(ours(device), before.get(device).ours))
      violations.add(`${name} is neither old nor new`);
    if (
      changeName === 'own key' &&
      wasLockedOut &&
      holds(device) &&
      name === 'front' &&
      !['device rebooted', 'power cut'].includes(fault)
    )
      violations.add(`${name} was never given back its old key`);
    if (!isLive(device, SHOP_WIFI.ssid)) violations.add(`${name} lost the main network`);
    if (!isDeepStrictEqual(foreign(device), before.get(device).foreign))
      violations.add(`${name} had a foreign section changed`);
    const rivalState = rivalReport?.devices.find(({ deviceId }) => deviceId === owner.device(name).id)?.state;
    if (rivalState === 'ok' && savedWifi(device, 'Rival').length !== 2)
      violations.add(`the second phone's change was overwritten on ${name}`);
    // Whoever won, no difference between a device and the site may go unmentioned.
    const wanted = owner.api.getWirelessNetworks().map(({ ssid, passphrase }) => `${ssid} ${passphrase}`);
    const held = Object.values(device.saved('wireless'))
      .filter((section) => section['.name'].startsWith('lw_wifi'))
      .map(({ ssid, key }) => `${ssid} ${key}`);
    if (!isDeepStrictEqual(new Set(held), new Set(wanted)) && !owner.device(name).problem)
      violations.add(`${name} differs from the site unnoticed`);
  }
  if (violations.size > 0) return { struck, violations: [...violations] };

  // Retry or Undo, as the owner would.
  rejoins = true;
  undoing = undoes && !rivalPush && Object.keys(states).length > 0 && owner.api.getPush().canUndo;
  for (const device of lab.devices) device.refusedSsids.clear();
  const idsWhere = (test) => lab.devices.filter(test).map(({ name }) => owner.device(name).id);
  if (undoing) await owner.push({ kind: 'undo' });
  else if (rivalPush) {
    undoing = true;
    const troubled = idsWhere(({ name }) => owner.device(name).problem);
    if (troubled.length > 0) await owner.push({ kind: 'repair', deviceIds: troubled });
    await calmDown();
    if (!lab.devices.some(holds)) await owner.push(change.make(owner));
  } else if (Object.keys(states).length === 0) await owner.push(change.make(owner));
  else if (!lab.devices.every(holds))
    await owner.push({ kind: 'retry', deviceIds: idsWhere((device) => !holds(device)) });
  await calmDown();

  for (const device of lab.devices) {
    const { name } = device;
    const isBack = undoing && !rivalPush;
    if (isBack ? !isDeepStrictEqual(ours(device), before.get(device).ours) : !holds(device) || !change.live(device))
      violations.add(`${name} did not converge`);
    if (!undoing && states[name] === 'ok' && !isDeepStrictEqual(ours(device), settled.get(device)))
      violations.add(`${name} was only partly new`);
    if (owner.device(name).problem) violations.add(`${name} still has a problem: ${owner.device(name).problem.kind}`);
  }
  await Promise.all([owner.api.close(), other?.api.close()]);
  return { struck, violations: [...violations] };
}

/** One line for each run that broke a promise. */
export async function runSeeds(firstSeed, count) {
  const failures = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const { pick, below } = seeded(seed);
    const run = {
      change: pick(Object.keys(CHANGES)),
      fault: pick(FAULTS),
      index: below(42),
      early: below(2) === 0,
      undoes: below(2) === 0,
      rejoins: below(4) > 0,
    };
    const { violations } = await runPush(run).catch((error) => ({ violations: [`threw ${error.message}`] }));
    if (violations.length > 0) failures.push(JSON.stringify({ seed, ...run, violations }));
  }
  return failures;
}
