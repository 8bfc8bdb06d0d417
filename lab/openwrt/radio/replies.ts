// getWirelessDevices, in the shapes that each release gives.
import type { Security } from '../../air/Beacon';
import { Uplink } from '../../air/Uplink';
import { CHIPS } from '../board';
import type { Device } from '../Device';
import { NOT_FOUND, type Answer } from '../rpc/call';
import { frequencyOf } from './channels';
import type { InterfacePlan, RadioPlan } from './plan';
import type { Radio, WifiLink } from './Radio';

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

export const encryptionReply = (security: Security): object =>
  security === 'none' ? { enabled: false } : { enabled: true, ...SCHEMES[security], ciphers: ['ccmp'] };

export const qualityOf = (signal: number): number => Math.max(0, Math.min(70, signal + 110));

export function radioInfo(radio: Radio, plan: RadioPlan): object {
  const channel = radio.channelUnder(plan);
  // 24.10's iwinfo falls back on hostapd's file, where it takes any Wi-Fi 6 radio above 2.4 GHz for a 6 GHz one.
  const isGuessed = radio.state === 'failed' && radio.device.board.release !== '25.12';
  const band = isGuessed && plan.band === '5g' && /^(HE|EHT)/.test(String(plan.config.htmode)) ? '6g' : plan.band;
  const tuned = radio.links.length > 0 && { channel, txpower: 20, frequency: frequencyOf({ band, channel }) };
  const chip = radio.device.spec.chips?.[plan.band];
  const hardware = chip && { hardware: { id: CHIPS[chip].id, name: `MediaTek ${chip}` } };
  return { noise: -92, country: plan.country || '00', phy: radio.phy, ...tuned, ...CAPABILITIES, ...hardware };
}

export function linkInfo(radio: Radio, plan: RadioPlan, { end, mac }: WifiLink): object {
  const { ssid, security } = end.settings;
  const isStation = end instanceof Uplink;
  const signal = isStation ? end.beacon && end.signalDbm : [...end.stations][0]?.signalDbm;
  const named = !isStation || end.beacon !== null;
  return {
    ...radioInfo(radio, plan),
    ...(signal && { signal, quality: qualityOf(signal), bitrate: 144_400 }),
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
