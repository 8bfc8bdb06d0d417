// Every kind of change, with how often it is drawn. Each gives `{ change, mark }`, or nothing where it does not apply.
// `mark` is text that a device's Wi-Fi settings hold only if it has the change.
import { HOUR } from '@/constants/timing';
import { SHOP_DETAILS, SHOP_WIFI } from '@/mocks/labSite';
import { hasRadios } from './holdings';
import { editOf, newKey } from './pushing';

export function newNetwork(shop, fields = {}) {
  const draft = { ...SHOP_WIFI, ssid: `Net-${shop.next()}`, passphrase: shop.newSecret(), ...fields };
  return { change: { kind: 'saveNetwork', draft }, mark: draft.ssid };
}

/** The first network stays, as in any shop. */
const spare = ({ networks }, { pick }) => pick(networks.slice(1));
const secured = ({ networks }, { pick }) => pick(networks.filter(({ security }) => security !== 'open'));

function edit(network, fields, mark = undefined) {
  return network && { change: editOf(network, fields), mark };
}

export const CHANGES = {
  'new network': [4, ({ shop }) => newNetwork(shop)],
  'new network that a radio refuses': [
    4,
    ({ shop, random }) => {
      const added = newNetwork(shop);
      random.pick(shop.lab.devices.filter(hasRadios)).refusedSsids.add(added.mark);
      return added;
    },
  ],
  'new network on a VLAN': [1, ({ shop }) => newNetwork(shop, { vlan: 20 })],
  'new network kept apart': [2, ({ shop }) => newNetwork(shop, { keptApart: true })],
  'new key': [6, ({ shop, phone, random }) => newKey(shop, secured(phone, random))],
  'new key for the first network': [4, ({ shop, phone }) => newKey(shop, phone.networks[0])],
  'new name': [
    2,
    ({ shop, phone, random }) => {
      const ssid = `Net-${shop.next()}`;
      return edit(random.pick(phone.networks), { ssid }, ssid);
    },
  ],
  'other security': [
    1,
    ({ phone, random }) => edit(secured(phone, random), { security: random.pick(['wpa2', 'wpa3']) }),
  ],
  'other bands': [1, ({ phone, random }) => edit(spare(phone, random), { bands: random.pick([['2.4'], ['5']]) })],
  'network on or off': [
    2,
    ({ phone, random }) => {
      const network = spare(phone, random);
      return edit(network, { enabled: !network?.enabled });
    },
  ],
  deletion: [
    5,
    ({ phone, random }) => {
      const network = spare(phone, random);
      return network && { change: { kind: 'deleteNetwork', id: network.id } };
    },
  ],
  block: [
    3,
    ({ shop }) => {
      const mac = `00:11:22:33:${shop.next().replace(/../, '$&:')}`;
      return { change: { kind: 'setRule', rule: { mac, action: 'block', note: '' } }, mark: mac };
    },
  ],
  unblock: [
    1,
    ({ phone, random }) => {
      const rule = random.pick(phone.api.getConfig().clientRules);
      return rule && { change: { kind: 'deleteRule', mac: rule.mac } };
    },
  ],
  'only allowed clients': [
    1,
    ({ phone }) => {
      const allow = [{ mac: '00:11:22:44:00:01', action: 'allow', note: '' }];
      return { change: { kind: 'setAllowedOnly', allowedOnly: !phone.api.getConfig().allowedOnly, allow } };
    },
  ],
  'client name': [1, ({ shop }) => ({ change: { kind: 'nameClient', mac: '00:11:22:44:00:01', name: shop.next() } })],
  guests: [
    3,
    ({ shop, random }) => {
      const hours = random.pick([null, 0.2, 4]);
      const until = hours && new Date(shop.clock.now() + hours * HOUR).toISOString();
      const create = { ssid: `Guests-${shop.next()}`, security: 'wpa2', passphrase: shop.newSecret() };
      const openingHours = random.pick([undefined, null, [{ days: ['mon'], from: '06:00', to: '09:15' }]]);
      return { change: { kind: 'setGuest', enabled: random.below(4) > 0, until, openingHours, create } };
    },
  ],
  'site details': [
    1,
    ({ shop, random }) => {
      const details = { ...SHOP_DETAILS, name: `Shop ${shop.next()}`, country: random.pick(['GB', 'IE']) };
      return { change: { kind: 'setDetails', details } };
    },
  ],
  import: [
    1,
    ({ shop, phone }) => {
      const { change, mark } = newNetwork(shop);
      const networks = [phone.networks[0], change.draft];
      return { change: { kind: 'replace', networks, clientRules: [], allowedOnly: false }, mark };
    },
  ],
  'take over': [
    1,
    ({ phone }) => {
      const other = phone.api.getOtherNetworks().find(({ canTakeOver }) => canTakeOver);
      return other && { change: { kind: 'takeOver', ssid: other.ssid } };
    },
  ],
  'give back': [
    2,
    ({ phone }) => {
      const [taken] = phone.api.getTakenOver();
      return taken && { change: { kind: 'giveBack', ssid: taken.ssid } };
    },
  ],
  channel: [
    2,
    ({ phone, random }) => {
      const { id } = random.pick(phone.api.getDevices().filter(({ type }) => type === 'ap'));
      const moves = [{ deviceId: id, band: '2.4', channel: random.pick([1, 6, 11]) }];
      return { change: { kind: 'setChannels', moves } };
    },
  ],
  'device name': [
    2,
    ({ shop, phone, random }) => {
      const { id } = random.pick(phone.api.getDevices());
      return { change: { kind: 'renameDevice', deviceId: id, name: `Device ${shop.next()}` } };
    },
  ],
  undo: [5, ({ phone }) => phone.api.getPush()?.canUndo && { change: { kind: 'undo' } }],
  retry: [
    6,
    ({ phone }) => {
      const left = phone.api.getPush()?.devices.filter(({ state }) => state !== 'ok') ?? [];
      return left.length > 0 && { change: { kind: 'retry', deviceIds: left.map(({ deviceId }) => deviceId) } };
    },
  ],
};
