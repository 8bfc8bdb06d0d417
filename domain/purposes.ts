// The three networks that a shop needs, and the settings that each starts with.
import { SSID_MAX_BYTES } from '@/constants/limits';
import type { NetworkDraft } from '@/types/network';
import { byteLength } from '@/utils/text';
import { NEW_NETWORK } from './networks';
import { USUAL_HOURS } from './openingHours';
import { suggestGuestPassphrase, type RandomBytes } from './suggestPassphrase';

export const PURPOSES = ['staff', 'tills', 'guests'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** What a site's devices can deliver. */
interface Offer {
  keptApart?: boolean;
  openingHours?: boolean;
}

export const purposeOf = ({ isGuest, keptApart }: Pick<NetworkDraft, 'isGuest' | 'keptApart'>): Purpose =>
  isGuest ? 'guests' : keptApart ? 'tills' : 'staff';

export const offeredPurposes = (offer: Offer): Purpose[] =>
  PURPOSES.filter((purpose) => purpose !== 'tills' || offer.keptApart);

export function newNetworkFor(
  purpose: Purpose,
  siteName: string,
  offer: Offer,
  randomBytes: RandomBytes,
): NetworkDraft {
  if (purpose === 'staff') return NEW_NETWORK;
  if (purpose === 'tills') return { ...NEW_NETWORK, keptApart: true };
  const named = `${siteName} Guests`;
  return {
    ...NEW_NETWORK,
    ssid: byteLength(named) <= SSID_MAX_BYTES ? named : 'Guests',
    passphrase: suggestGuestPassphrase(randomBytes),
    isGuest: true,
    ...(offer.openingHours ? { openingHours: USUAL_HOURS } : {}),
  };
}
