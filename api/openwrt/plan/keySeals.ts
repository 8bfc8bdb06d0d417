// Beside each key, in the file that holds it anyway, a seal ties it to its id in the site record. A key that was edited
// in LuCI, or that a device kept because it missed a change, does not fit the seal, and no phone learns it.
import { lacksPassphrase } from '@/domain/networks';
import type { Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import { checksum } from '@/utils/checksum';
import { wifiOf } from '../read/wifi';
import { text, type UciSection } from '../uci';
import { isSectionOf } from './networks';

export const SEAL_OPTION = 'lanward_key_seal';

const sealOf = (keyId: string, key: string): string => `${keyId}.${checksum(`${keyId} ${key}`)}`;

const sectionsOf = (sections: UciSection[], network: WirelessNetwork): UciSection[] =>
  wifiOf(sections).filter((wifi) => isSectionOf(network, wifi));

/** Empty unless the device holds that very key. */
export function sealedKey(held: UciSection[], network: WirelessNetwork, keyId: string): string {
  const sealed = sectionsOf(held, network).find(
    ({ options }) => options[SEAL_OPTION] === sealOf(keyId, text(options.key)),
  );
  return text(sealed?.options.key);
}

/** For a key that has no id. Empty if the device's radios disagree. */
export function unsealedKey(held: UciSection[], network: WirelessNetwork): string {
  const [key = '', other] = new Set(sectionsOf(held, network).map(({ options }) => text(options.key)));
  return other === undefined ? key : '';
}

/** Networks whose key neither this phone nor the device has, although the site does. */
export const keysMissingOn = (held: UciSection[], { config, keyIds }: Settings): WirelessNetwork[] =>
  config.networks.filter((network) => {
    const keyId = keyIds[network.id];
    return lacksPassphrase(network) && keyId !== undefined && sealedKey(held, network, keyId) === '';
  });

/** Only the right key gets a seal that fits. */
export const withSeals = (wanted: UciSection[], held: UciSection[], { config, keyIds }: Settings): UciSection[] =>
  wanted.map((section) => {
    const network = section.options.key ? config.networks.find((one) => isSectionOf(one, section)) : undefined;
    const keyId = network && keyIds[network.id];
    if (!keyId) return section;
    const seal = sealOf(keyId, network.passphrase || sealedKey(held, network, keyId));
    return { ...section, options: { ...section.options, [SEAL_OPTION]: seal } };
  });
