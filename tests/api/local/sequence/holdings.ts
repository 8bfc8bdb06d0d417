// What a device of the lab really holds, against what a phone shows.
const ENCRYPTION = { wpa2: 'psk2', wpa3: 'sae', open: 'none' };
const isSiteNetwork = (section) => section.startsWith('lw_wifi');

export const savedNetworks = (device) =>
  Object.values(device.saved('wireless')).filter((section) => isSiteNetwork(section['.name']));

export const switchedOn = (device) => savedNetworks(device).filter(({ disabled }) => disabled !== '1');

export const liveNetworks = (device) =>
  device.onAir().filter(({ section, joinable }) => isSiteNetwork(section) && joinable);

export const holds = (device, text) => JSON.stringify(savedNetworks(device)).includes(text);

export const hasRadios = ({ spec }) => spec.type !== 'switch';

/** Every run is on one Monday morning, in a zone that is then on UTC. */
const endOf = ({ guestUntil, openingHours }) =>
  Math.min(
    guestUntil ? Date.parse(guestUntil) : Infinity,
    openingHours ? Date.parse(`2027-01-11T${openingHours[0].to}Z`) : Infinity,
  );

/**
 * In words, and empty when the device is as `config` wants it. A key that the phone lacks matches any. A guest
 * network that is past its time may be on or off, unless the device has had time to end it (`isSettled`). A device
 * leaves out a network kept apart whose gateway is gone or out of its reach (`mayLackApart`).
 */
export function differences(
  device,
  config,
  now,
  { held = switchedOn(device), isSettled = false, mayLackApart = false } = {},
) {
  if (!hasRadios(device)) return [];
  const found = held
    .filter(({ ssid }) => !config.networks.some((network) => network.ssid === ssid))
    .map(({ ssid }) => `has ${ssid}`);
  for (const { ssid, enabled, bands, security, passphrase, isGuest, keptApart, ...times } of config.networks) {
    const listed = config.clientRules
      .filter(({ action }) => action === (config.allowedOnly && !isGuest ? 'allow' : 'block'))
      .map(({ mac }) => mac);
    const copies = held.filter((network) => network.ssid === ssid);
    const lateMs = now - endOf(times);
    if (keptApart && mayLackApart && copies.length === 0) continue;
    if (enabled && lateMs >= 0 && !(isSettled && lateMs > 120_000)) continue;
    if (copies.length !== (enabled && lateMs < 0 ? bands.length : 0))
      found.push(`has ${ssid} on ${copies.length} radios`);
    for (const { key, encryption, maclist = [] } of copies) {
      if (passphrase !== '' && key !== passphrase) found.push(`has ${key} for ${ssid}, not ${passphrase}`);
      if (!encryption.startsWith(ENCRYPTION[security])) found.push(`has ${encryption} for ${ssid}`);
      if ([...maclist].sort().join() !== listed.join()) found.push(`lists [${maclist}] on ${ssid}`);
    }
  }
  return [...new Set(found)];
}
