// The site as screens see it.
import type { Device, DeviceProblem } from '@/types/device';
import type { AdoptionProgress, OpenSetup } from '@/types/discovery';
import { toIso } from '@/utils/time';
import type { Adopter } from './adoption/Adopter';
import type { Conditions } from './conditions';
import { hasOpenSetup } from './assess';
import { networkToJoin } from '../openwrt/plan/disruption';
import { defaultName } from '../openwrt/read/identity';
import type { LocalSite } from './LocalSite';
import type { Monitor } from './monitor/Monitor';
import { isOnSetup, placePhone } from './device/phonePlace';

const adoptionState = (failure: string | null): Pick<Device, 'status' | 'problem'> =>
  failure === null ? { status: 'adopting' } : { status: 'error', problem: { kind: 'adoption', message: failure } };

export function listDevices(site: LocalSite, monitor: Monitor, conditions: Conditions): Device[] {
  const { roster, pairings } = site.data;
  const members = roster.members.map(({ id, type, model, serial, mac, address, name, family }): Device => {
    const { presence, last } = monitor.watch(id);
    const { adoption } = site.notes(id);
    const pairing = pairings.find(({ deviceId }) => deviceId === id);
    const problem: DeviceProblem | undefined = (!adoption && conditions.problemOf(id)) || undefined;
    const isRefusing = problem?.kind === 'signIn' || problem?.kind === 'certificate';
    return {
      ...{ id, siteId: site.id, type, model, serial, mac, ip: address, name, family },
      firmware: last.firmware || (site.seen.get(id)?.firmware ?? ''),
      lastSeen: presence.lastSeen === null ? null : toIso(presence.lastSeen),
      ...(adoption
        ? adoptionState((pairing ?? adoption).failure)
        : { status: isRefusing ? 'error' : presence.offline ? 'offline' : 'online', problem }),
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
    return snapshot ? hasOpenSetup(snapshot) : last.problem?.kind === 'setupOpen';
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
