// The site as screens see it.
import { failureWords } from '@/domain/failureWords';
import { mergeHistories } from '@/domain/history';
import { isOnAir } from '@/domain/networks';
import { describeProblem } from '@/domain/problemWords';
import type { Device } from '@/types/device';
import type { Failure } from '@/types/failure';
import type { ListedChange } from '@/types/history';
import type { Problem } from '@/types/problem';
import type { AdoptionProgress, OpenSetup } from '@/types/discovery';
import { toIso } from '@/utils/time';
import type { Adopter } from './adoption/Adopter';
import type { DeviceProblems } from './monitor/DeviceProblems';
import { hasOpenSetup } from './reconcile/assess';
import type { HelperInstalls } from './reconcile/HelperInstalls';
import { holdsConversion } from '../openwrt/plan/vlans';
import { networkToJoin } from '../openwrt/plan/disruption';
import { mayAdmitGuests } from '../openwrt/plan/expiryJob';
import { defaultName } from '../openwrt/read/identity';
import type { LocalSite } from './device/LocalSite';
import type { Monitor } from './monitor/Monitor';
import { isOnSetup, placePhone } from './device/phonePlace';

type State = Pick<Device, 'status' | 'problem' | 'problems'>;

function stateWith(status: Device['status'], found: Problem[]): State {
  const problems = found.map(describeProblem);
  return problems.length > 0 ? { status, problem: problems[0], problems } : { status };
}

const adoptionState = (failure: Failure | null): State =>
  failure ? stateWith('error', [{ code: 'adoption', detail: failureWords(failure) }]) : { status: 'adopting' };

function letsGuestsIn(site: LocalSite, deviceId: string): boolean {
  const snapshot = site.seen.get(deviceId);
  const { networks } = site.settings.config;
  if (!snapshot || networks.some((network) => network.isGuest && isOnAir(network, site.now()))) return false;
  return snapshot.sections.some((section) => mayAdmitGuests(section, site.now()));
}

export function listDevices(
  site: LocalSite,
  monitor: Monitor,
  deviceProblems: DeviceProblems,
  helpers: HelperInstalls,
): Device[] {
  const { roster, pairings } = site.data;
  const members = roster.members.map(({ id, type, model, serial, mac, address, name, family }): Device => {
    const { presence, last } = monitor.watch(id);
    const { adoption } = site.record(id);
    const pairing = pairings.find(({ deviceId }) => deviceId === id);
    const problems = adoption ? [] : deviceProblems.of(id);
    const isRefusing = problems[0] !== undefined && problems[0] === site.refusals.get(id);
    const seen = site.seen.get(id);
    return {
      ...{ id, siteId: site.id, type, model, serial, mac, ip: address, name, family },
      ...(last.isRouter && { isRouter: true }),
      firmware: last.firmware || (seen?.firmware ?? ''),
      helpers: helpers.stateOf(id),
      ...(family === 'stock' && seen && holdsConversion(seen) && { keepsVlanSetup: true }),
      ...(letsGuestsIn(site, id) && { letsGuestsIn: true }),
      lastSeen: presence.lastSeen === null ? null : toIso(presence.lastSeen),
      ...(adoption
        ? adoptionState((pairing ?? adoption).failure)
        : stateWith(isRefusing ? 'error' : presence.offline ? 'offline' : 'online', problems)),
    };
  });
  const awaited = pairings
    .filter(({ deviceId }) => !site.find(deviceId))
    .map(({ deviceId: id, serial, model = 'Extender', failure }): Device => ({
      ...{
        id,
        siteId: site.id,
        type: 'extender',
        family: 'prepared',
        name: defaultName('extender', serial),
        model,
        serial,
      },
      ...{ mac: '', ip: '', firmware: '', lastSeen: null, ...adoptionState(failure) },
    }));
  return [...members, ...awaited];
}

/** This run's adoptions, and those that an earlier run left unfinished. */
export const listAdoptions = (devices: Device[], { progress }: Adopter): AdoptionProgress[] =>
  devices.flatMap(({ id: deviceId, name, status, problem }): AdoptionProgress[] => {
    const known = progress.get(deviceId);
    if (known) return [{ ...known, name }];
    if (problem?.kind === 'adoption')
      return [{ deviceId, name, state: 'failed', fraction: 0, message: problem.message }];
    return status === 'adopting' ? [{ deviceId, name, state: 'running', fraction: 0, message: 'Starting' }] : [];
  });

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

export const listHistory = ({ settings, data }: LocalSite): ListedChange[] =>
  mergeHistories(settings.history, data.roster.history).map((entry) => ({
    ...entry,
    byThisPhone: entry.phoneId === data.phoneId,
  }));
