// What hostapd refuses. All of a radio's networks share one configuration, so one bad value silences them all.
import { CHIPS } from '../board';
import type { Device } from '../Device';
import { channelsIn } from './channels';
import { usesPassphrase, type InterfacePlan, type RadioPlan } from './plan';

const MAC = /^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/;
const MAX_IFNAME_LENGTH = 15;

function refusalOfNetwork(
  { settings, config, ifname }: InterfacePlan,
  radio: RadioPlan,
  device: Device,
): string | null {
  const { ssid, key, security, maclist, macfilter, wds } = settings;
  const { release, wpa3, fullHostapd } = device.board;
  if (ssid === '' || Buffer.byteLength(ssid) > 32 || device.refusedSsids.has(ssid)) return `invalid SSID '${ssid}'`;
  if (`${ssid}${key}`.includes('\n')) return 'invalid line';
  if (usesPassphrase(security) && Buffer.byteLength(key) === 64 && !/^[0-9a-f]+$/i.test(key))
    return `Invalid PSK '${key}'.`;
  const badMac = ['allow', 'deny'].includes(macfilter) && maclist.find((mac) => !MAC.test(mac));
  if (badMac) return `Invalid MAC address '${badMac}'`;
  if (config.bss_transition && !fullHostapd) return "unknown configuration item 'bss_transition'";
  if (!wpa3 && ['sae', 'sae-mixed', 'owe'].includes(security)) return "invalid key_mgmt 'SAE'";
  if (radio.band === '6g' && !['sae', 'owe', ...(release === '25.12' ? ['sae-mixed'] : [])].includes(security))
    return 'Pre-RSNA security methods and PSK are not allowed in 6 GHz';
  const taken = radio.interfaces.filter((it) => it.ifname === ifname);
  if (taken.length > 1 || `${ifname}${wds ? '.sta1' : ''}`.length > MAX_IFNAME_LENGTH)
    return `cannot create interface '${ifname}'`;
  return null;
}

export const needsRadarCheck = ({ band, channel }: RadioPlan): boolean =>
  band === '5g' && channel >= 52 && channel <= 144;

/** hostapd's complaint, or null when it takes the configuration. */
export function refusalOf(radio: RadioPlan, device: Device): string | null {
  const networks = radio.interfaces.filter(({ mode }) => mode === 'ap');
  if (networks.length === 0) return null;
  if (radio.country !== '' && !/^[A-Z]{2}$/i.test(radio.country)) return `Invalid country_code '${radio.country}'`;
  const { chips, deadBands, networksPerRadio } = device.spec;
  const chip = chips?.[radio.band];
  if (deadBands?.includes(radio.band)) return 'Could not select hw_mode and channel. (-3)';
  if (!channelsIn(radio.band, radio.country).includes(radio.channel))
    return `Frequency of channel ${radio.channel} not allowed for AP mode`;
  if (radio.interfaces.length > (networksPerRadio ?? (chip ? CHIPS[chip].networks : 16)))
    return 'Too many open files in system';
  return networks.map((network) => refusalOfNetwork(network, radio, device)).find((reason) => reason !== null) ?? null;
}

export const hasBadKeyLength = ({ settings }: InterfacePlan): boolean =>
  usesPassphrase(settings.security) && settings.key !== '' && !settings.joinable;

/** The start of the configuration as 24.10 logs it, passphrase and all. */
export const loggedConfiguration = (radio: RadioPlan, { ifname, settings }: InterfacePlan): string =>
  `data: driver=nl80211 logger_syslog=127 country_code=${radio.country} channel=${radio.channel}  ` +
  `interface=${ifname} utf8_ssid=1 wpa_passphrase=${settings.key} auth_algs=1 wpa=2 ssid=${settings.ssid} snoo`;
