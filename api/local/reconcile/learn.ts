// The devices hold the truth: what another phone wrote there, and confirmed, becomes this phone's view too.
import { sealedKey, unsealedKey } from '@/api/openwrt/plan/keySeals';
import { heldLinkPassphrase, linkSsid } from '@/api/openwrt/plan/links';
import { rosterSumOf } from '@/api/openwrt/plan/recordSections';
import { hasSilentNetwork } from '@/api/openwrt/read/onAir';
import { markersOf, readRoster, readSettings, requireKnownVersion, rosterSum } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { isRecordConfirmed } from '@/api/openwrt/transaction/confirm';
import { standingOf } from '@/domain/revisions';
import { linkIdOf, mergeRosters } from '@/domain/roster';
import type { Roster, Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import type { LocalSite } from '../device/LocalSite';
import { keysLearned, rosterLearned, settingsLearned } from '../state/learning';
import { linkKeyKnown } from '../state/members';

/** A key without an id can be told from a stale one only by the change that the device holds. */
export function keyHeldFor({ sections }: Snapshot, network: WirelessNetwork, settings: Settings): string {
  const keyId = settings.keyIds[network.id];
  if (keyId) return sealedKey(sections, network, keyId);
  return standingOf(markersOf(sections), settings) === 'current' ? unsealedKey(sections, network) : '';
}

export function learnKeys(site: LocalSite, snapshots: Snapshot[]): void {
  const id = linkIdOf(site.data.roster);
  if (id !== '' && site.linkPassphrase === '') {
    const passphrase = snapshots.map(({ sections }) => heldLinkPassphrase(sections, linkSsid(id))).find(Boolean);
    if (passphrase) site.store.apply(linkKeyKnown(id, passphrase));
  }
  site.store.apply(
    keysLearned((network, settings) => {
      const [key = '', other] = new Set(snapshots.flatMap((snapshot) => keyHeldFor(snapshot, network, settings) || []));
      return other === undefined ? key : '';
    }),
  );
}

/** What the device's record has that this phone lacks. Throws for a newer app's record. */
function newsOn(site: LocalSite, deviceId: string, snapshot: Snapshot): { settings?: Settings; roster?: Roster } {
  const { sections } = snapshot;
  requireKnownVersion(sections);
  const markers = markersOf(sections);
  // What became of this phone's own write is for that write to find out.
  if (markers[0]?.recordId !== site.settings.recordId || site.isUnresolved(deviceId)) return {};
  const { roster } = site.data;
  const theirs = rosterSum(sections) === rosterSumOf(roster) ? null : readRoster(sections);
  // A power cut keeps a change that was never confirmed. One that does not work is known by its silence.
  const isAhead = standingOf(markers, site.settings) === 'ahead' && !hasSilentNetwork(snapshot);
  return {
    settings: (isAhead && readSettings(sections, site.id)) || undefined,
    roster: theirs && mergeRosters(roster, theirs) !== roster ? theirs : undefined,
  };
}

export function hasNews(site: LocalSite, deviceId: string, snapshot: Snapshot): boolean {
  const { settings, roster } = newsOn(site, deviceId, snapshot);
  return settings !== undefined || roster !== undefined;
}

/** False when the device is in the middle of a change, which may yet be undone. `reading` is from a new session. */
export async function learnFrom(site: LocalSite, deviceId: string, reading: Reading): Promise<boolean> {
  if (reading.session.handedOver || reading.snapshot.hasDraft) return false;
  const { settings, roster } = newsOn(site, deviceId, reading.snapshot);
  if ((settings || roster) && !(await isRecordConfirmed(site.connection(deviceId), reading))) return false;
  if (roster) site.store.apply(rosterLearned(roster));
  if (settings) site.store.apply(settingsLearned(settings));
  if (site.find(deviceId)) site.seen.set(deviceId, reading.snapshot);
  learnKeys(site, [...site.seen.values()]);
  return true;
}
