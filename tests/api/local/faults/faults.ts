// The seven things that can go wrong at any request, and the site that they go wrong in.
import { createLab } from '@/lab';

export const withPrefix = (prefix) => (link) => ({ ...link, wifi: link.wifi && { ...link.wifi, prefix } });

/** Both releases, prepared and stock, with the phone on the first. */
export function threeAccessPoints(options, without = '') {
  const lab = createLab(options);
  lab.addProviderRouter();
  const front = lab.addDevice({ name: 'front' });
  if (without !== 'back') lab.addDevice({ name: 'back', release: '25.12' });
  lab.addDevice({
    name: 'office',
    prepared: false,
    password: 'office-admin-1',
    inUse: { ssid: 'Back-Office', key: 'ledger-and-stock' },
  });
  // No device moves here, and sweeping a whole subnet for a dead one would be much of a run's cost.
  const { read } = lab.phone.link;
  lab.phone.link.read = () => read().then(withPrefix(30));
  lab.phone.join(front.label.setup.ssid, front.label.setup.key);
  return lab;
}

/** Each takes `{ owner, device, rival }` and gives what happens at the chosen request. */
const EVENTS = {
  'device rebooted': ({ device }) => device.reboot(),
  'power cut': ({ device }) => device.powerOff(),
  'session expired': ({ device }) => device.expireSessions(),
  'app killed': ({ owner }) => owner.kill(),
  'second phone writing': ({ rival }) => rival(),
};

export const FAULTS = ['request lost', 'reply lost', ...Object.keys(EVENTS)];

/** Arms one fault for the owner's request number `index`. The result tells whether it has struck. */
export function arm(owner, { fault, index, early }, { rival = () => {}, onRequest = (_request) => {} } = {}) {
  const { lab } = owner;
  let count = 0;
  lab.fault = (request) => {
    if (request.phone !== owner.phone.name) return undefined;
    onRequest(request);
    if (count++ !== index) return undefined;
    if (fault === 'request lost') return { lose: 'request' };
    if (fault === 'reply lost') return { lose: 'reply' };
    const device = lab.devices.find(({ name }) => name === request.host);
    return { [early ? 'before' : 'after']: () => device && EVENTS[fault]({ owner, device, rival }) };
  };
  return () => count > index;
}

/** Ends the trouble: power comes back and a killed app is opened again. */
export async function recover(owner, wasKilled) {
  owner.lab.fault = null;
  for (const device of owner.lab.devices) if (!device.powered) device.powerOn();
  if (wasKilled) await owner.relaunch();
}

export function seeded(seed) {
  let state = Math.imul(seed + 1, 2654435761);
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  return { below: (limit) => Math.floor(next() * limit), pick: (items) => items[Math.floor(next() * items.length)] };
}
