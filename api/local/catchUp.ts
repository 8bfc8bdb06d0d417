// The devices hold the truth: what another phone wrote there becomes this phone's view too.
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { heldLinkPassphrase, linkSsid } from '@/api/openwrt/plan/links';
import { heldPassphrase } from '@/api/openwrt/plan/networks';
import { markersOf, readRecord } from '@/api/openwrt/read/siteRecord';
import type { UciSection } from '@/api/openwrt/uci';
import { lacksPassphrase } from '@/domain/networks';
import { standingOf } from '@/domain/revisions';
import { linkIdOf, mergeRosters } from '@/domain/roster';
import type { Settings } from '@/types/localSite';
import type { LocalSite } from './LocalSite';

/** The record has no secrets, so passphrases are read from the networks themselves. */
export function withHeldPassphrases(settings: Settings, held: UciSection[]): Settings {
  const { networks } = settings.config;
  if (!networks.some((network) => lacksPassphrase(network) && heldPassphrase(held, network) !== '')) return settings;
  const filled = networks.map((network) =>
    lacksPassphrase(network) ? { ...network, passphrase: heldPassphrase(held, network) } : network,
  );
  return { ...settings, config: { ...settings.config, networks: filled } };
}

export function learnSecrets(site: LocalSite, held: UciSection[]): void {
  const id = linkIdOf(site.data.roster);
  const passphrase = id !== '' && site.linkPassphrase === '' ? heldLinkPassphrase(held, linkSsid(id)) : '';
  if (passphrase !== '') site.update({ link: { id, passphrase } });
  const settings =
    standingOf(markersOf(held), site.settings) === 'current' ? withHeldPassphrases(site.settings, held) : site.settings;
  if (settings !== site.settings) site.update({ settings });
}

/** A change that still awaits its confirmation may yet be undone, so nothing is taken from a device in that state. */
export function catchUp(site: LocalSite, { session, snapshot: { sections } }: Reading): void {
  const record = session.handedOver ? null : readRecord(sections, site.id);
  if (record?.settings.recordId !== site.settings.recordId) return;
  const roster = mergeRosters(site.data.roster, record.roster);
  if (roster !== site.data.roster) site.update({ roster });

  // The fate of this phone's own change is the journal's to settle.
  const isOurs = record.settings.changeId === site.data.journal?.after.changeId;
  if (!isOurs && standingOf(markersOf(sections), site.settings) === 'ahead')
    site.update({ settings: withHeldPassphrases(record.settings, sections) });
  learnSecrets(site, sections);
}
