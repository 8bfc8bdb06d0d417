// What can go wrong while a phone is at work. Each strikes at one of its requests, and several can strike in one step.
import { HOUR } from '@/constants/timing';
import { newNetwork } from './changes';
import { push } from './pushing';

const MISHAPS = {
  'request lost': { lose: 'request' },
  'reply lost': { lose: 'reply' },
  reboot: ({ device }) => device.reboot(),
  'power cut': ({ device }) => device.powerOff(),
  'sessions end': ({ device }) => device.expireSessions(),
  'flash write fails': ({ device, random }) => device.failNextFlashWrite(random.pick([undefined, 'wireless', 'luci'])),
  'new address': ({ shop, device, random }) => (device.address = shop.freeAddress(random.below(8))),
  'app killed': ({ phone }) => phone.kill(),
  'app killed while saving': ({ phone, random }) => (phone.writesLeft = 1 + random.below(3)),
  'storage full': ({ phone }) => (phone.isFull = true),
  'phone leaves': ({ phone }) => phone.station.goHome(),
  'date changed': ({ phone, random }) => (phone.aheadMs = random.pick([-3, 0, 3]) * HOUR),
  'another phone pushes': ({ shop, phone, random, rivals }) => {
    const rival = random.pick(shop.phones.filter((other) => other !== phone && other.api));
    if (!rival || rivals.length > 0) return;
    shop.judge.isContested = true;
    rivals.push(push(shop, rival, 'new network, meanwhile', newNetwork(shop)));
  },
};

const isApply = ({ body }) => /"rollback":true,"timeout":[1-9]/.test(body);
const isConfirm = ({ calls }) => calls.includes('uci confirm');

/** Which requests count, and how many of them may pass first. The moments of a write get most of the mishaps. */
const MOMENTS = [
  [() => true, 30],
  [isApply, 3],
  [isApply, 2],
  [isConfirm, 2],
];

export async function withMishaps({ shop, phone, random }, work) {
  const { lab } = shop;
  const armed = Array.from({ length: random.pick([0, 0, 0, 1, 1, 2, 3]) }, () => {
    const [counts, most] = random.pick(MOMENTS);
    const name = random.pick(Object.keys(MISHAPS));
    return { name, counts, left: random.below(most), when: random.pick(['before', 'after', 'after']) };
  });
  const rivals = [];
  lab.fault = (request) => {
    const device = lab.devices.find(({ name }) => name === request.host);
    if (request.phone !== phone.name || !device) return undefined;
    const due = armed.filter((mishap) => mishap.counts(request) && mishap.left-- === 0);
    const strike = (moment) => () => {
      for (const { name } of due.filter(({ when }) => when === moment)) {
        shop.note(`! ${name}, ${moment} "${request.calls.at(-1)}" on ${device.name}`);
        if (!MISHAPS[name].lose) MISHAPS[name]({ shop, phone, device, random, rivals });
      }
    };
    const lose = due.map(({ name }) => MISHAPS[name].lose).find(Boolean);
    return due.length > 0 ? { lose, before: strike('before'), after: strike('after') } : undefined;
  };
  phone.rejoins = random.below(4) > 0;
  await work();
  lab.fault = null;
  Object.assign(phone, { isFull: false, writesLeft: Infinity, rejoins: true });
  await Promise.all(rivals);
  shop.judge.requests += rivals.length;
  shop.judge.isContested = false;
}
