// Which found devices a new site can start from, and in what order.
import type { FoundDevice } from '@/types/discovery';
import { listInWords, quoted } from '@/utils/text';

export const canAdopt = (device: FoundDevice): boolean => device.access === 'new';

/** A device that already serves someone, or that lost its certificate, is only ever adopted on purpose. */
export const isUnused = (device: FoundDevice): boolean => canAdopt(device) && !device.inUse && !device.replacesDeviceId;

/** Why setup cannot go on with these devices, or null. */
export function selectionFault(chosen: FoundDevice[]): string | null {
  if (chosen.length === 0) return 'Tick the devices that you want to set up.';
  if (chosen.some((device) => device.type === 'ap')) return null;
  return 'Tick an access point too: a switch cannot broadcast Wi-Fi. If none is listed, plug one in and search again.';
}

/** An extender depends on another device for its link, so it is never primary. Access points come first. */
export const primaryChoices = (chosen: FoundDevice[]): FoundDevice[] =>
  (['ap', 'switch'] as const).flatMap((type) => chosen.filter((device) => device.type === type));

/** The primary, then the rest. A primary that has since been unticked gives way to the first choice. */
export function adoptionOrder(chosen: FoundDevice[], primaryId: string | null): FoundDevice[] {
  const choices = primaryChoices(chosen);
  const primary = choices.find((device) => device.id === primaryId) ?? choices[0];
  return primary ? [primary, ...chosen.filter((device) => device !== primary)] : chosen;
}

/** For each of `ssids` that a chosen device already broadcasts by itself. */
export const twinNetworkWarnings = (chosen: FoundDevice[], ssids: string[]): string[] =>
  ssids.flatMap((ssid) => {
    const names = chosen.filter((device) => device.ssids?.includes(ssid)).map(({ name }) => name);
    return names.length > 0
      ? `There is already a ${quoted(ssid)} on ${listInWords(names)}. After setup, Lanward offers to take it over, so that only one password works.`
      : [];
  });
