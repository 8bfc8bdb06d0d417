// getWirelessDevices and assoclist, in the shapes that each release gives.
import type { Security } from '../../air/Beacon';
import type { Station } from '../../air/Station';
import { Uplink } from '../../air/Uplink';
import type { Device } from '../Device';
import { NOT_FOUND, type Answer } from '../rpc/call';
import type { InterfacePlan, RadioPlan } from './plan';
import { frequencyOf, type Radio, type WifiLink } from './Radio';

const CAPABILITIES = {
  hwmodes: ['b', 'g', 'n', 'ac', 'ax'],
  hwmodes_text: 'ac/ax/b/g/n',
  htmodes: ['HT20', 'HT40', 'VHT20', 'VHT40', 'VHT80', 'HE20', 'HE40', 'HE80'],
};
const SCHEMES = {
  psk2: { wpa: [2], authentication: ['psk'] },
  sae: { wpa: [3], authentication: ['sae'] },
  'sae-mixed': { wpa: [2, 3], authentication: ['psk', 'sae'] },
  owe: { wpa: [3], authentication: ['owe'] },
  enterprise: { wpa: [2], authentication: ['802.1x'] },
};

const encryptionReply = (security: Security): object =>
  security === 'none' ? { enabled: false } : { enabled: true, ...SCHEMES[security], ciphers: ['ccmp'] };

function radioInfo(radio: Radio, plan: RadioPlan): object {
  const tuned = radio.links.length > 0 && { channel: plan.channel, txpower: 20, frequency: frequencyOf(plan) };
  return { noise: -92, country: plan.country || '00', phy: radio.phy, ...tuned, ...CAPABILITIES };
}

function linkInfo(radio: Radio, plan: RadioPlan, { end, mac }: WifiLink): object {
  const { ssid, security } = end.settings;
  const isStation = end instanceof Uplink;
  const hasPeer = isStation ? end.beacon !== null : end.stations.size > 0;
  const named = !isStation || hasPeer;
  return {
    ...radioInfo(radio, plan),
    ...(hasPeer && { signal: -52, quality: 58, bitrate: 144_400 }),
    quality_max: 70,
    mode: isStation ? 'Client' : 'Master',
    ...(named && { ssid, bssid: mac.toUpperCase() }),
    ...(named &&
      (!isStation || end.tellsEncryption) && {
        encryption: encryptionReply(plan.band === '6g' && security === 'sae-mixed' ? 'sae' : security),
      }),
  };
}

function radioReply(radio: Radio, plan: RadioPlan, newer: boolean): object {
  const interfaceReply = ({ label, ifname, config }: InterfacePlan): object => {
    // By name, so while names shift this can be another network's.
    const link = radio.links.find((it) => it.plan.ifname === ifname);
    const hidden = plan.disabled || (radio.pending && (newer || !link));
    return {
      section: label,
      ...(!hidden && { ifname }),
      config,
      vlans: [],
      stations: [],
      ...(!hidden && link && { iwinfo: linkInfo(radio, plan, link) }),
    };
  };
  return {
    up: !radio.pending && (newer || !plan.disabled),
    pending: radio.pending,
    autostart: true,
    disabled: plan.disabled,
    retry_setup_failed: false,
    config: plan.config,
    interfaces: newer && plan.disabled ? [] : plan.interfaces.map(interfaceReply),
    iwinfo: radioInfo(radio, plan),
  };
}

export function wirelessDevices({ netifd, board }: Device): Answer {
  if (netifd.radios.length === 0) return NOT_FOUND;
  return Object.fromEntries(
    netifd.radios.flatMap((radio) =>
      radio.plan ? [[radio.name, radioReply(radio, radio.plan, board.release === '25.12')]] : [],
    ),
  );
}

/** What a client sends, and what it is sent. */
export function splitTraffic(bytes: number): { up: number; down: number } {
  const up = Math.floor(bytes / 6);
  return { up, down: bytes - up };
}

function peerReply(mac: string, station: Station, now: number): object {
  const signal = -42 - (parseInt(mac.slice(-2), 16) % 9) * 4;
  const { up, down } = splitTraffic(station.bytes);
  const traffic = (bytes: number): object => ({
    packets: Math.ceil(bytes / 1200),
    bytes,
    ht: true,
    vht: false,
    he: false,
    eht: false,
    mhz: 20,
    rate: 144_400,
    mcs: 15,
    '40mhz': false,
    short_gi: true,
  });
  return {
    mac: mac.toUpperCase(),
    signal,
    signal_avg: signal,
    noise: -92,
    inactive: 40,
    connected_time: Math.floor((now - station.joinedAt) / 1000),
    thr: 90_000,
    authorized: true,
    authenticated: true,
    preamble: 'short',
    wme: true,
    mfp: false,
    tdls: false,
    rx: { drop_misc: 0, ...traffic(up) },
    tx: { failed: 0, retries: 0, ...traffic(down) },
  };
}

/** An extender's own link lists its parent, and nothing marks an extender among a parent's clients. */
export function associations({ netifd, world }: Device, ifname: unknown): Answer {
  const link = netifd.radios.flatMap(({ links }) => links).find(({ plan }) => plan.ifname === ifname);
  if (!link) return NOT_FOUND;
  const { end } = link;
  const now = world.clock.now();
  if (!(end instanceof Uplink)) return { results: [...end.stations].map((it) => peerReply(it.mac, it, now)) };
  const parent = end.beacon?.owner.device;
  return { results: parent ? [peerReply(`06:00${parent.id.slice(5)}`, end, now)] : [] };
}
