// Which devices a change goes to, which of them can take it now, and whether those are enough.
import type { Planned } from '@/api/openwrt/plan/disruption';
import { startsServing } from '@/api/openwrt/plan/keptApart';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import { failureOf, failureWords } from '@/domain/failureWords';
import { gatewayOf, lackingGateway } from '@/domain/gateways';
import { carriedVlan, lacksPassphrase } from '@/domain/networks';
import { SiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { Settings } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import { listInWords } from '@/utils/text';
import { lackedKeys, plannerFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { assess } from '../reconcile/assess';
import type { Checked } from '../reconcile/check';
import type { Intent, SettingsChange } from './nextSettings';

/** Retry of a change that no device kept goes to all of them, so that it is again made on the whole site or not at all. */
export function targetsOf(site: LocalSite, change: SettingsChange): { deviceIds: string[]; areChosen: boolean } {
  const all = site.adopted().map(({ id }) => id);
  if (!('deviceIds' in change)) return { deviceIds: all, areChosen: false };
  const deviceIds = all.filter((id) => change.deviceIds.includes(id));
  if (deviceIds.length === 0)
    throw new SiteError('refused', 'That device is no longer part of this site. Make the change again if you need it.');
  const { journal, changeId } = site.data;
  const { settings, data } = site;
  const after = journal && data.versions[journal.afterId];
  const startsOver =
    change.kind === 'retry'
      ? journal?.afterId !== changeId && (journal?.phoneCut || !isSame(after?.gateways, settings.gateways))
      : lackingGateway(settings, data.roster).length > 0;
  return startsOver ? { deviceIds: all, areChosen: false } : { deviceIds, areChosen: true };
}

export const unavailableAfter = ({ faults }: Checked): Map<string, Failure> =>
  new Map([...faults].map(([id, error]) => [id, failureOf(error)]));

function nothingChanged(site: LocalSite, unavailable: Map<string, Failure>): SiteError {
  const [failure = { code: 'unreachable' }] = unavailable.values();
  const names = [...unavailable].filter(([, { code }]) => code === failure.code).map(([id]) => site.member(id).name);
  const message =
    failure.code === 'unreachable'
      ? `${listInWords(names)} did not answer, so nothing was changed. A device takes a minute or two to start: check its power and cable, then try again.`
      : `${listInWords(names)} cannot take a change now. ${failureWords(failure)}`;
  const kind = failure.code === 'unreachable' ? 'unreachable' : failure.code === 'lacksKey' ? 'refused' : 'busy';
  return new SiteError(kind, message);
}

/** The phone's Wi-Fi is suspected only when nothing at all answers. */
export function requireAnyDevice(site: LocalSite, checked: Checked, areChosen: boolean): void {
  const { readings, faults } = checked;
  if (readings.size > 0 || faults.size === 0) return;
  const telling = [...faults].find(([, { kind }]) => kind !== 'unreachable');
  if (telling?.[1].kind === 'signIn') throw telling[1];
  if (telling) {
    const [id, { kind, message }] = telling;
    throw new SiteError(kind, `${site.member(id).name} cannot take a change now. ${message}`);
  }
  if (site.phoneAddress !== null && (areChosen || faults.size === 1))
    throw nothingChanged(site, unavailableAfter(checked));
  throw new SiteError(
    'unreachable',
    'No device answered, so nothing was changed. Check that this phone is on the site’s Wi-Fi, then try again.',
  );
}

export const suppliesKey = (change: SettingsChange, { before, after }: Intent): boolean =>
  change.kind === 'saveNetwork' &&
  after.config.networks.filter(lacksPassphrase).length < before.config.networks.filter(lacksPassphrase).length;

export function obstacleOn(site: LocalSite, device: Planned, change: SettingsChange, intent: Intent): Failure | null {
  const { deviceId, snapshot, plan } = device;
  const { standing } = assess(site, deviceId, snapshot);
  if (standing === 'cleared') return { code: 'cleared' };
  // One that is still ahead after the check holds a change that could not be learnt.
  const holdsOther = markersOf(snapshot.sections)[0]?.changeId !== intent.after.changeId;
  if ((standing === 'rival' || standing === 'ahead') && holdsOther && change.kind !== 'repair')
    return { code: 'holdsOther' };
  return suppliesKey(change, intent) ? null : lackedKeys(snapshot, intent.after, plan);
}

const onTheAir = ({ config, takenOver, gateways, channels }: Settings): unknown => [
  config.networks,
  config.clientRules.map(({ mac, action }) => mac + action),
  config.allowedOnly,
  config.details.country,
  takenOver,
  gateways,
  channels,
];

/** A device that would get only the record has not failed by being out of reach: it gets that when it returns. */
export function needsOnlyRecord(site: LocalSite, deviceId: string, { after }: Intent): boolean {
  const vlansOf = ({ config }: Settings): number[] => [...new Set(config.networks.map(carriedVlan))].sort();
  const partOf = site.member(deviceId).type === 'switch' ? vlansOf : onTheAir;
  return !site.isUnresolved(deviceId) && isSame(partOf(site.settings), partOf(after));
}

/** The devices that the change concerns. Throws if it concerns only those that cannot take it now. */
export function decidersAmong(
  site: LocalSite,
  available: Planned[],
  unavailable: Map<string, Failure>,
  { after }: Intent,
): Planned[] {
  if (available.length === 0 && unavailable.size > 0) throw nothingChanged(site, unavailable);
  if (isSame(onTheAir(site.settings), onTheAir(after))) return available;
  const newGateways = (after.gateways ?? []).filter((one) => !isSame(one, gatewayOf(site.settings, one.vlan)));
  const needed = [...unavailable].filter(([id]) => newGateways.some(({ served }) => served?.deviceId === id));
  if (needed.length > 0) throw nothingChanged(site, new Map(needed));
  const onRadios = ({ operations }: Planned['plan']): unknown[] =>
    operations.filter(({ config, part }) => config === 'wireless' && part === 'settings');
  const concerned = available.filter(({ deviceId, snapshot, plan }) => {
    const { differs } = assess(site, deviceId, snapshot);
    const owed = differs ? onRadios(plannerFor(site, deviceId, { parts: ['settings'] })(snapshot)) : [];
    return startsServing(plan.operations) || (site.member(deviceId).type !== 'switch' && !isSame(onRadios(plan), owed));
  });
  if (concerned.length > 0) return concerned;
  const missing = new Map([...unavailable].filter(([id]) => site.member(id).type !== 'switch'));
  if (missing.size > 0) throw nothingChanged(site, missing);
  if (available.some(({ deviceId }) => site.member(deviceId).type !== 'switch')) return available;
  const others = site.adopted().filter(({ id, type }) => type !== 'switch' && !unavailable.has(id));
  if (others.length > 0)
    throw new SiteError('refused', 'An access point must take this change first. Retry on one of those.');
  return available;
}
