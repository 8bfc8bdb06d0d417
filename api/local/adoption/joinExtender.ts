// One try at pairing: open the extender's pairing network, claim it there, move it to the site's link, and only then
// close the first.
import { radioFor, uplinkSsid } from '@/api/openwrt/plan/links';
import { defaultName } from '@/api/openwrt/read/identity';
import { EXTENDER_LIMIT_MS } from '@/constants/timing';
import { failureOf, Refusal } from '@/domain/failureWords';
import { linkIdOf } from '@/domain/roster';
import type { AdoptionStep } from '@/types/adoption';
import { SiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { Pairing } from '@/types/localSite';
import { toHex } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import { learnKeys } from '../reconcile/learn';
import {
  extenderForgotten,
  linkKeyKnown,
  memberEdited,
  pairingEnded,
  pairingFailed,
  pairingStarted,
} from '../state/members';
import type { Adopter } from './Adopter';
import { enrol, type Newcomer } from './enrol';
import { findExtender, pairingSecrets } from './findExtender';
import { closePairing, openPairing } from './pairingNetwork';

export interface Joining {
  site: LocalSite;
  adopter: Adopter;
  pairing: Pairing;
  parentIds: () => string[];
  /** Ends the wait for the extender. Whoever aborts it sees to the pairing network. */
  signal: AbortSignal;
  /** From here on it is seen through. */
  onFound: () => void;
}

export const pairingName = (site: LocalSite, { deviceId, name, serial }: Pairing): string =>
  name ?? site.find(deviceId)?.name ?? defaultName('extender', serial);

export function failPairing(site: LocalSite, adopter: Adopter, pairing: Pairing, failure: Failure): void {
  const name = pairingName(site, pairing);
  site.store.apply(pairingFailed(pairing.deviceId, failure));
  adopter.states.set(pairing.deviceId, { name, state: 'failed', step: 'awaitingExtender', failure });
}

/** A link's id stands for one key. Two phones with different keys for it would overwrite each other's for ever. */
function linkFor(site: LocalSite, deviceId: string): string {
  learnKeys(site, [...site.seen.values()]);
  if (site.linkPassphrase !== '') return linkIdOf(site.data.roster);
  if (site.data.roster.members.some(({ id, linkId }) => linkId && id !== deviceId))
    throw new SiteError(
      'refused',
      'This phone does not know the key that your other extenders use. Check that every access point is on, then try again.',
    );
  const { crypto } = site.ports;
  const linkId = toHex(crypto.randomBytes(6));
  site.store.apply(linkKeyKnown(linkId, toHex(crypto.randomBytes(16))));
  return linkId;
}

function enrolExtender({ site, pairing, parentIds }: Joining, found: Newcomer): Promise<void> {
  const has5 = (id: string): boolean => [site.seen.get(id) ?? []].flat().some((parent) => radioFor(parent, '5'));
  const uplinkBand = radioFor(found.snapshot, '5') && parentIds().some(has5) ? '5' : '2.4';
  const linkId = linkFor(site, pairing.deviceId);
  return enrol(site, found, { id: pairing.deviceId, name: pairing.name, uplinkBand, linkId });
}

/** It was heard on 2.4 GHz, which reaches further. One that did move must keep the link that it moved to. */
async function fallBackIfStillPairing(site: LocalSite, deviceId: string, pairingSsid: string): Promise<void> {
  const { snapshot } = await site.connection(deviceId).open();
  if (uplinkSsid(snapshot.sections) === pairingSsid && site.member(deviceId).uplinkBand !== '2.4')
    site.store.apply(memberEdited(deviceId, { uplinkBand: '2.4' }));
}

function absenceOf(site: LocalSite, { deviceId, serial }: Pairing): Failure {
  if (site.find(deviceId)?.serial === serial) return { code: 'notBack' };
  return { code: site.data.forgottenExtenders?.includes(serial) ? 'notReset' : 'neverJoined' };
}

/** Never rejects. */
export async function joinExtender(joining: Joining): Promise<void> {
  const { site, adopter, pairing, parentIds, signal } = joining;
  const { deviceId, serial } = pairing;
  const { clock, crypto, log } = site.ports;
  const show = (step: AdoptionStep): void => {
    if (!signal.aborted) adopter.states.set(deviceId, { name: pairingName(site, pairing), state: 'running', step });
  };
  const giveUpAt = clock.elapsed() + EXTENDER_LIMIT_MS;
  try {
    const { ssid, passphrase, firstPassword } = await pairingSecrets(crypto, pairing);
    const open = (): Promise<void> => openPairing(site, parentIds(), { serial, ssid, passphrase });
    await site.store.saved();
    await open();

    show('awaitingExtender');
    const found = await findExtender(site, pairing, firstPassword, giveUpAt - clock.elapsed(), signal);
    if (signal.aborted || site.signal.aborted) return;
    if (!found) throw new Refusal('unreachable', absenceOf(site, pairing));
    joining.onFound();
    site.store.apply(extenderForgotten(serial, false));
    const failedToMove = found === 'member' && Boolean(site.record(deviceId).adoption?.failure);
    if (found !== 'member') await enrolExtender(joining, found);

    const beforeSettings = async (): Promise<void> => {
      if (failedToMove) await fallBackIfStillPairing(site, deviceId, ssid);
      await open();
    };
    await adopter.adopt(deviceId, { beforeSettings });
    const failure = site.record(deviceId).adoption?.failure;
    if (site.signal.aborted) return;
    // The pairing network stays for a while, as its way back.
    if (failure) return site.store.apply(pairingFailed(deviceId, failure));
    site.store.apply(pairingEnded(deviceId));
  } catch (error) {
    log.note(`pair ${deviceId}`, error);
    if (signal.aborted || site.signal.aborted) return;
    failPairing(site, adopter, pairing, failureOf(error));
  }
  await closePairing(site, parentIds());
}

export function startPairing(site: LocalSite, adopter: Adopter, pairing: Pairing): void {
  site.store.apply(pairingStarted({ ...pairing, failure: null }));
  adopter.states.set(pairing.deviceId, {
    name: pairingName(site, pairing),
    state: 'running',
    step: 'preparingParents',
  });
}
