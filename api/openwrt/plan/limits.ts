// Where a device's hardware, or a network of its owner's, will fall short of a plan.
import type { Band } from '@/types/network';
import type { Planned } from './disruption';
import { readRadios } from '../read/radios';
import type { Snapshot } from '../read/snapshot';
import { isSwitchedOn, joinedClients, servesClients, wifiOf } from '../read/wifi';
import { isOwned, isTrue, text, type UciSection } from '../uci';
import { wirelessAfter } from './operations';

const ROAMING_OPTIONS = ['ieee80211r', 'ieee80211k', 'bss_transition'];

/** The radios to which the plan adds more networks than their chip can carry. */
export function crowdedRadios(planned: Planned): { band: Band | null; networksMax: number }[] {
  const { snapshot } = planned;
  return readRadios(snapshot).flatMap(({ name, band, networksMax }) => {
    if (networksMax === undefined) return [];
    const [before = 0, after = 0] = [
      snapshot.sections,
      wirelessAfter(planned.snapshot.sections, planned.plan.operations),
    ].map(
      (sections) =>
        wifiOf(sections).filter((wifi) => wifi.options.device === name && isSwitchedOn(sections, wifi)).length,
    );
    return after > networksMax && after > before ? [{ band, networksMax }] : [];
  });
}

const roamsAs = (sections: UciSection[], ssid: string): boolean =>
  wifiOf(sections).some(
    (wifi) =>
      wifi.options.ssid === ssid &&
      servesClients(wifi) &&
      isSwitchedOn(sections, wifi) &&
      ROAMING_OPTIONS.some((option) => isTrue(wifi.options[option])),
  );

/** Whether a network has fast roaming on this device now, and whether it will under its new name. */
export const fastRoaming = (planned: Planned, ssid: string, newSsid: string): { had: boolean; has: boolean } => ({
  had: roamsAs(planned.snapshot.sections, ssid),
  has: roamsAs(wirelessAfter(planned.snapshot.sections, planned.plan.operations), newSsid),
});

/** The names of the networks that a client is on, and that no rule of the app's covers. */
export const uncoveredNetworksOf = (snapshot: Snapshot, mac: string): string[] =>
  joinedClients(snapshot)
    .filter((client) => client.mac === mac && !isOwned(client.wifi))
    .map(({ wifi }) => text(wifi.options.ssid));
