// What the site's settings become, for each kind of change.
import { draftForTakeOver } from '@/api/openwrt/read/otherNetworks';
import { shortId } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { describeChanges, warnAbout } from '@/domain/describeChange';
import { editConfig } from '@/domain/editConfig';
import { lackingGateway } from '@/domain/gateways';
import { mergeHistories } from '@/domain/history';
import { keyIdsFor } from '@/domain/keys';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { canStandIn, standInFor } from '@/domain/takenOver';
import { nextRevision } from '@/domain/revisions';
import type { RuleDraft } from '@/types/client';
import type { ConfigEdit, SiteChange, SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { Journal, Settings } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import { unresolvedOn, versionOf } from '../state/selectors';
import { channelChange, describeChannels } from './channelChange';
import { arrangeGateways, type Arrangement } from './gateways';

export type SettingsChange =
  | Exclude<SiteChange, { kind: 'renameDevice' }>
  /** The second half of a change that was reviewed with an alternative. */
  | { kind: 'otherwise'; intent: Intent };

export interface Intent extends Pick<Journal, 'undoable' | 'changes'> {
  before: Settings;
  after: Settings;
  warnings: string[];
  /** A change that devices in doubt must give up, should they turn out to hold it. */
  withdraws?: string;
  /** The same settings under a later revision than that change's, in case another phone finds it on a device first. */
  outranking?: Settings;
  otherwise?: Arrangement['otherwise'];
}

type Content = Pick<Settings, 'config'> & Partial<Pick<Settings, 'takenOver' | 'standIns' | 'gateways' | 'channels'>>;

export const editedConfig = (site: LocalSite, edit: ConfigEdit): SiteConfig =>
  editConfig(site.settings.config, edit, { siteId: site.id, now: site.now(), newId: () => site.ports.crypto.uuid() });

export const isConfigEdit = (change: SettingsChange): change is ConfigEdit =>
  !['setChannels', 'takeOver', 'giveBack', 'undo', 'retry', 'repair', 'otherwise'].includes(change.kind);

/** True while no one has changed the site since, and some device has, or may have, the change. */
export function canUndo({ data }: LocalSite): boolean {
  const { journal, changeId } = data;
  if (!journal?.undoable) return false;
  return (
    changeId === journal.afterId || (changeId === journal.beforeId && unresolvedOn(data, journal.afterId).length > 0)
  );
}

const allowing = (site: LocalSite, allow?: RuleDraft[]): SiteConfig =>
  editedConfig(site, { kind: 'setAllowedOnly', allowedOnly: site.settings.config.allowedOnly, allow });

const overtaken = (): SiteError =>
  new SiteError(
    'refused',
    'The site has been changed since. Check its settings, and make the change again if you need it.',
  );

const unchanged = ({ settings }: LocalSite): Intent => ({
  before: settings,
  after: settings,
  undoable: false,
  changes: [],
  warnings: [],
});

/** `keysFrom` are the settings that the content's keys, and so their ids, come from. */
function revise(site: LocalSite, content: Content, changes: string[], keysFrom = site.settings): Intent {
  const before = site.settings;
  const newId = (): string => shortId(site.ports.crypto.uuid());
  const after: Settings = {
    ...nextRevision(before, Object.values(site.data.versions), newId()),
    ...content,
    keyIds: keyIdsFor(content.config.networks, keysFrom, newId),
    history: mergeHistories([site.historyEntry(...changes)], before.history),
  };
  return { before, after, undoable: true, changes, warnings: warnAbout(before.config, after.config) };
}

function arranged(site: LocalSite, { config, gateways, changes, warnings, otherwise }: Arrangement): Intent {
  const { settings } = site;
  if (isSame([config, gateways], [settings.config, settings.gateways])) return unchanged(site);
  const intent = revise(site, { config, gateways }, [...describeChanges(settings.config, config), ...changes]);
  return { ...intent, warnings: [...intent.warnings, ...warnings], otherwise };
}

function takeOver(
  site: LocalSite,
  { ssid, allow }: Extract<SiteChange, { kind: 'takeOver' }>,
  snapshots: Map<string, Snapshot>,
): Intent {
  const { draft, deviceIds } = draftForTakeOver(snapshots, ssid);
  const rules = allowing(site, allow);
  const hasStandIn = site.settings.config.networks.some((one) => one.ssid === ssid && canStandIn(one));
  const { networks } = hasStandIn ? rules : editedConfig(site, { kind: 'saveNetwork', draft });
  const config = { ...rules, networks };
  const takenOver = [...site.settings.takenOver, ...deviceIds.map((deviceId) => ({ deviceId, ssid }))];
  const standIns = { ...site.settings.standIns, [ssid]: config.networks.find((one) => one.ssid === ssid)?.id ?? '' };
  return revise(site, { config, takenOver, standIns }, [
    hasStandIn
      ? `Switch off the older ${quoted(ssid)}. Yours takes its place, and only its password works.`
      : `Take over ${quoted(ssid)}. It keeps its name and password, and goes on every access point.`,
    ...describeChanges(site.settings.config, rules),
  ]);
}

function giveBack(site: LocalSite, ssid: string): Intent {
  const { settings } = site;
  const names = settings.takenOver
    .filter((one) => one.ssid === ssid)
    .flatMap(({ deviceId }) => site.find(deviceId)?.name ?? []);
  if (names.length === 0) throw overtaken();
  const standIn = standInFor(settings, ssid);
  const config = standIn ? editedConfig(site, { kind: 'deleteNetwork', id: standIn.id }) : settings.config;
  const { [ssid]: _returned, ...standIns } = settings.standIns ?? {};
  const content = { config, standIns, takenOver: settings.takenOver.filter((one) => one.ssid !== ssid) };
  const intent = revise(site, content, [
    `Give back ${quoted(ssid)}: switch the original on again on ${listInWords(names)}.`,
    ...(standIn ? [`Take Lanward’s ${quoted(standIn.ssid)} off every access point.`] : []),
  ]);
  return {
    ...intent,
    warnings: ['The original has the password that it had when you took it over, and your blocks do not cover it.'],
  };
}

/** After the secure store is emptied, a key is known again only if some device still holds it. */
function requireKeys(site: LocalSite, { config, keyIds }: Settings): void {
  const lost = config.networks.filter(({ id, ...network }) => {
    const present = site.settings.config.networks.find((one) => one.id === id);
    const staysUnknown = present !== undefined && lacksPassphrase(present) && site.settings.keyIds[id] === keyIds[id];
    return lacksPassphrase(network) && !staysUnknown;
  });
  if (lost.length > 0)
    throw new SiteError(
      'refused',
      `This phone no longer has that password for ${listInWords(lost.map(({ ssid }) => quoted(ssid)))}. Enter it on the Network tab instead.`,
    );
}

function undo(site: LocalSite, isInTouch: boolean): Intent {
  const { data, settings } = site;
  if (!data.journal || !canUndo(site)) throw overtaken();
  const { beforeId, afterId } = data.journal;
  const inDoubt = unresolvedOn(data, afterId).map((id) => site.member(id).name);
  const withdrawal =
    inDoubt.length > 0 ? [`Put the old settings back on ${listInWords(inDoubt)} when it answers.`] : [];
  const withdraws = inDoubt.length > 0 ? afterId : undefined;
  if (data.changeId !== afterId) {
    // A phone that no device answers might outrank a change that it has not heard of.
    const outranking = isInTouch
      ? nextRevision(settings, Object.values(data.versions), shortId(site.ports.crypto.uuid()))
      : undefined;
    return { ...unchanged(site), changes: withdrawal, withdraws, outranking };
  }

  const old = versionOf(data, beforeId);
  const { takenOver, standIns, gateways, channels } = old;
  requireKeys(site, old);
  // Guest access whose time has passed meanwhile does not come back.
  const networks = old.config.networks.map(({ guestUntil, ...network }) =>
    guestUntil && !isOnAir({ enabled: true, guestUntil }, site.now())
      ? { ...network, enabled: false }
      : { ...network, ...(guestUntil && { guestUntil }) },
  );
  const presentKey = (id: string): string | undefined =>
    settings.config.networks.find((one) => one.id === id)?.passphrase;
  const rekeyed = networks.filter(
    ({ id, passphrase }) => passphrase && presentKey(id) && presentKey(id) !== passphrase,
  );
  const keysAside = networks.map((one) =>
    rekeyed.includes(one) ? { ...one, passphrase: presentKey(one.id) ?? '' } : one,
  );
  const changes = [
    ...describeChanges(settings.config, { ...old.config, networks: keysAside }),
    ...describeChannels(site, settings, { ...settings, channels }),
    ...rekeyed.map(({ ssid }) => `Go back to the earlier password for ${quoted(ssid)}.`),
    ...(settings.takenOver.length > old.takenOver.length ? ['Switch the original network back on.'] : []),
    ...(settings.takenOver.length < takenOver.length ? ['Switch the original network off again.'] : []),
    ...(isSame(settings.config, old.config) && !isSame(settings.gateways, gateways)
      ? ['Go back to the earlier gateway.']
      : []),
  ];
  const ended = networks.filter(({ enabled }, index) => !enabled && old.config.networks[index]?.enabled);
  const staysOff = ended.map(({ ssid }) => `${quoted(ssid)} stays off, because its time limit has passed.`);
  if (changes.length === 0 && staysOff.length > 0)
    throw new SiteError('refused', `${staysOff.join(' ')} Turn it on under Access control if you need it.`);
  const intent = revise(
    site,
    { config: { ...old.config, networks }, takenOver, standIns, gateways, channels },
    changes,
    old,
  );
  return {
    ...intent,
    undoable: false,
    changes: [...changes, ...withdrawal],
    warnings: [...intent.warnings, ...staysOff],
    withdraws,
  };
}

export function intentOf(site: LocalSite, change: SettingsChange, snapshots: Map<string, Snapshot>): Intent {
  const { data, settings } = site;
  const { journal } = data;
  if (isConfigEdit(change)) return arranged(site, arrangeGateways(site, editedConfig(site, change), snapshots));
  switch (change.kind) {
    case 'setChannels': {
      const { channels, changes, warnings } = channelChange(site, change.moves, snapshots);
      if (changes.length === 0) return unchanged(site);
      return { ...revise(site, { config: settings.config, channels }, changes), warnings };
    }
    case 'takeOver':
      return takeOver(site, change, snapshots);
    case 'giveBack':
      return giveBack(site, change.ssid);
    case 'undo':
      return undo(site, snapshots.size > 0);
    case 'retry': {
      if (!journal || ![journal.beforeId, journal.afterId].includes(data.changeId)) throw overtaken();
      const [before, after] = [versionOf(data, journal.beforeId), versionOf(data, journal.afterId)];
      requireKeys(site, after);
      return { before, after, undoable: journal.undoable, changes: journal.changes, warnings: [] };
    }
    case 'otherwise': {
      const { after, otherwise: gateways, ...intent } = change.intent;
      const { revision, changeId, ancestors } = nextRevision(
        settings,
        Object.values(data.versions),
        shortId(site.ports.crypto.uuid()),
      );
      return { ...intent, after: { ...after, revision, changeId, ancestors, gateways } };
    }
    case 'repair':
      if (lackingGateway(settings, data.roster).length > 0)
        return arranged(site, arrangeGateways(site, settings.config, snapshots, { mendsAll: true }));
      // Catching a device up does not use up the last change's Undo.
      return journal?.afterId === data.changeId
        ? { ...unchanged(site), before: versionOf(data, journal.beforeId), undoable: journal.undoable }
        : unchanged(site);
  }
}
