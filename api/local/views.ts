// The site as screens see it.
import { failureWords } from '@/domain/failureWords';
import { mergeHistories } from '@/domain/history';
import { isOnAir } from '@/domain/networks';
import { describeProblem } from '@/domain/problemWords';
import type { Device } from '@/types/device';
import type { Failure } from '@/types/failure';
import type { ListedChange } from '@/types/history';
import type { Problem } from '@/types/problem';
import type { OpenSetup } from '@/types/discovery';
import { oncePer } from '@/utils/oncePer';
import { toIso } from '@/utils/time';
import { pairingName } from './adoption/joinExtender';
import type { DeviceProblems } from './monitor/DeviceProblems';
import { hasOpenSetup } from './reconcile/assess';
import type { HelperInstalls } from './reconcile/HelperInstalls';
import { holdsConversion } from '../openwrt/plan/vlans';
import { networkToJoin } from '../openwrt/plan/disruption';
import { mayAdmitGuests } from '../openwrt/plan/expiryJob';
import type { UciSection } from '../openwrt/uci';
import type { LocalSite } from './device/LocalSite';
import type { Monitor } from './monitor/Monitor';
import { isOnSetup, placePhone } from './device/phonePlace';

type State = Pick<Device, 'status' | 'problem' | 'problems'>;

function stateWith(status: Device['status'], found: Problem[], type?: Device['type']): State {
  const problems = found.map((problem) => describeProblem(problem, type));
  return problems.length > 0 ? { status, problem: problems[0], problems } : { status };
}

const adoptionState = (failure: Failure | null): State =>
  failure ? stateWith('error', [{ code: 'adoption', detail: failureWords(failure) }]) : { status: 'adopting' };

/** A device has hundreds of sections, and every reply lists the devices again. */
const guestSections = oncePer((sections: UciSection[]) => sections.filter((section) => mayAdmitGuests(section, 0)));

export function listDevices(
  site: LocalSite,
  monitor: Monitor,
  deviceProblems: DeviceProblems,
  helpers: HelperInstalls,
): Device[] {
  const { roster, pairings } = site.data;
  const now = site.now();
  const guestsAreOff = !site.settings.config.networks.some((network) => network.isGuest && isOnAir(network, now));
  const members = roster.members.map(({ id, type, model, serial, mac, address, name, family }): Device => {
    const { presence, last } = monitor.watch(id);
    const adoption = pairings.find(({ deviceId }) => deviceId === id) ?? site.record(id).adoption;
    const problems = adoption ? [] : deviceProblems.of(id);
    const isRefusing = problems[0] !== undefined && problems[0] === site.refusals.get(id);
    const seen = site.seen.get(id);
    const letsGuestsIn = guestsAreOff && seen && guestSections(seen.sections).some((one) => mayAdmitGuests(one, now));
    return {
      ...{ id, siteId: site.id, type, model, serial, mac, ip: address, name, family },
      ...(last.isRouter && { isRouter: true }),
      firmware: last.firmware || (seen?.firmware ?? ''),
      helpers: helpers.stateOf(id),
      ...(family === 'stock' && seen && holdsConversion(seen) && { keepsVlanSetup: true }),
      ...(letsGuestsIn && { letsGuestsIn }),
      ...(monitor.restarts.isRestarting(id) && { restarting: true }),
      lastSeen: presence.lastSeen === null ? null : toIso(presence.lastSeen),
      ...(adoption
        ? adoptionState(adoption.failure)
        : stateWith(isRefusing ? 'error' : presence.offline ? 'offline' : 'online', problems, type)),
    };
  });
  const awaited = pairings
    .filter(({ deviceId }) => !site.find(deviceId))
    .map((pairing): Device => ({
      ...{ id: pairing.deviceId, siteId: site.id, type: 'extender', family: 'prepared', serial: pairing.serial },
      ...{ name: pairingName(site, pairing), model: pairing.model ?? 'Extender' },
      ...{ mac: '', ip: '', firmware: '', lastSeen: null, ...adoptionState(pairing.failure) },
    }));
  return [...members, ...awaited];
}

export function openSetupOf(site: LocalSite, monitor: Monitor): OpenSetup | null {
  const isOpen = site.adopted().some(({ id }) => {
    const snapshot = site.seen.get(id);
    const { last, presence } = monitor.watch(id);
    if (presence.offline && !monitor.presence.offline) return false;
    return snapshot ? hasOpenSetup(snapshot) : last.problems.some(({ code }) => code === 'setupOpen');
  });
  if (!isOpen) return null;
  const phone = placePhone(site);
  return { join: networkToJoin(site.settings.config, phone, site.now()), phoneIsOnSetup: isOnSetup(phone) };
}

/** Restarting a switch, or the parent of the phone's extender, can cut the phone off just as its own access point can. */
export function carriesPhone(site: LocalSite, deviceId: string): boolean {
  const { macs, on } = placePhone(site);
  const type = site.find(deviceId)?.type ?? 'switch';
  return (
    macs.length === 0 ||
    on.some((link) => link.deviceId === deviceId || (type === 'ap' && site.find(link.deviceId)?.type === 'extender'))
  );
}

export function listHistory({ settings, data }: LocalSite): ListedChange[] {
  const { journal, versions, changeId, roster, phoneId } = data;
  const before = journal?.afterId === changeId ? versions[journal.beforeId] : undefined;
  const lastPush = before && settings.history.find(({ id }) => !before.history.some((entry) => entry.id === id));
  return mergeHistories(settings.history, roster.history).map((entry) => ({
    ...entry,
    byThisPhone: entry.phoneId === phoneId,
    isLastPush: entry === lastPush,
  }));
}
