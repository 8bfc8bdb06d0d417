// What the site's settings become, for each kind of change.
import { shortId } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { describeChanges, warnAbout } from '@/domain/describeChange';
import { editConfig } from '@/domain/editConfig';
import { nextRevision } from '@/domain/revisions';
import type { ConfigEdit, SiteChange, SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { Journal, Settings } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import { quoted } from '@/utils/text';
import type { LocalSite } from '../LocalSite';
import { draftForTakeOver } from '@/api/openwrt/read/otherNetworks';

export type SettingsChange = Exclude<SiteChange, { kind: 'renameDevice' }>;

export interface Intent extends Pick<Journal, 'before' | 'after' | 'undoable' | 'changes'> {
  warnings: string[];
}

export const editedConfig = (site: LocalSite, edit: ConfigEdit): SiteConfig =>
  editConfig(site.settings.config, edit, { siteId: site.id, now: site.now(), newId: () => site.ports.crypto.uuid() });

export const isConfigEdit = (change: SettingsChange): change is ConfigEdit =>
  !['takeOver', 'undo', 'retry', 'repair'].includes(change.kind);

/** True while no one has changed the site since, and some device has, or may have, the change. */
export function canUndo({ settings, data: { journal } }: LocalSite): boolean {
  if (!journal?.undoable) return false;
  const mayBeHeld =
    settings.changeId === journal.before.changeId && journal.devices.some(({ state }) => state === 'unverified');
  return settings.changeId === journal.after.changeId || mayBeHeld;
}

export function intentOf(site: LocalSite, change: SettingsChange, snapshots: Map<string, Snapshot>): Intent {
  const { settings: before, journal } = site.data;
  const unchanged = { before, after: before, undoable: false, changes: [], warnings: [] };
  const next = (): Settings => nextRevision(before, journal?.after, shortId(site.ports.crypto.uuid()));
  function revise(edit: Pick<Settings, 'config' | 'takenOver'>, from = before): Intent {
    if (isSame([edit.config, edit.takenOver], [from.config, from.takenOver])) return unchanged;
    const after = {
      ...next(),
      config: edit.config,
      takenOver: edit.takenOver,
    };
    return {
      before,
      after,
      undoable: true,
      changes: describeChanges(from.config, after.config),
      warnings: warnAbout(from.config, after.config),
    };
  }
  const overtaken = (): SiteError =>
    new SiteError(
      'refused',
      'The site has been changed since. Check its settings, and make the change again if you need it.',
    );

  if (isConfigEdit(change)) return revise({ config: editedConfig(site, change), takenOver: before.takenOver });
  switch (change.kind) {
    case 'takeOver': {
      const { draft, deviceIds } = draftForTakeOver(snapshots, change.ssid);
      const takenOver = [...before.takenOver, ...deviceIds.map((deviceId) => ({ deviceId, ssid: change.ssid }))];
      const changes = [
        `Take over ${quoted(change.ssid)}. It keeps its name and password, and goes on every access point.`,
      ];
      return { ...revise({ config: editedConfig(site, { kind: 'saveNetwork', draft }), takenOver }), changes };
    }
    case 'undo': {
      if (!journal || !canUndo(site)) throw overtaken();
      const intent = revise(journal.before, journal.after);
      const givesBack = journal.after.takenOver.length > journal.before.takenOver.length;
      return {
        ...intent,
        undoable: false,
        changes: [...intent.changes, ...(givesBack ? ['Switch the original network back on.'] : [])],
      };
    }
    case 'retry':
      if (!journal || ![journal.before.changeId, journal.after.changeId].includes(before.changeId)) throw overtaken();
      return {
        before: journal.before,
        after: journal.after,
        undoable: journal.undoable,
        changes: journal.changes,
        warnings: [],
      };
    case 'repair':
      // Catching a device up does not use up the last change's Undo.
      if (journal?.after.changeId === before.changeId)
        return { ...unchanged, before: journal.before, undoable: journal.undoable };
      // A device may still come back with the change that failed. A new revision outranks it.
      return journal?.devices.some(({ deviceId }) => site.isUnsettled(deviceId))
        ? { ...unchanged, after: next() }
        : unchanged;
  }
}
