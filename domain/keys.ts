// The site record holds no key. It gives each one a random id, so that a phone knows when the key it has is out of date.
import type { Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import { lacksPassphrase } from './networks';

/** A key that stays keeps its id. One that this phone lacks keeps it too, since the devices still have that key. */
export function keyIdsFor(networks: WirelessNetwork[], from: Settings, newId: () => string): Settings['keyIds'] {
  const entries = networks.flatMap(({ id, security, passphrase }) => {
    const stays = from.config.networks.find((old) => old.id === id)?.passphrase === passphrase;
    const keyId = (stays && from.keyIds[id]) || (passphrase && newId());
    return security !== 'open' && keyId ? [[id, keyId] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** `keyFor` gives empty text for a key that it does not know. The same object when nothing was filled in. */
export function withKeys(settings: Settings, keyFor: (network: WirelessNetwork) => string): Settings {
  const { networks } = settings.config;
  const filled = networks.map((network) => {
    const passphrase = lacksPassphrase(network) ? keyFor(network) : '';
    return passphrase ? { ...network, passphrase } : network;
  });
  return filled.every((network, index) => network === networks[index])
    ? settings
    : { ...settings, config: { ...settings.config, networks: filled } };
}

/** Fills in the keys that have the same id in settings that this phone already has. */
export const withKnownKeys = (settings: Settings, known: Settings[]): Settings =>
  withKeys(settings, ({ id }) => {
    const same = known.filter(({ keyIds }) => keyIds[id] !== undefined && keyIds[id] === settings.keyIds[id]);
    const twins = same.flatMap(({ config }) => config.networks.filter((network) => network.id === id));
    return twins.map(({ passphrase }) => passphrase).find(Boolean) ?? '';
  });
