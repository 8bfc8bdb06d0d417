// On OpenWrt 25.12 every client of a radio is dropped when its first network comes or goes. So guests that the device
// switches by itself must not be first. 24.10 switches any network alone.
import type { Snapshot } from '../read/snapshot';
import { radiosOf, wifiOf } from '../read/wifi';
import { isOwned, isTrue, type UciSection } from '../uci';
import { isTimed } from './expiryJob';
import { GUEST } from './guestSections';
import { wirelessAfter, type Operation } from './operations';

const isTimedGuest = (wifi: UciSection): boolean => wifi.options.network === GUEST && isTimed(wifi);

/** To follow `operations`. It only goes along with a change to the Wi-Fi, so the order alone is never drift. */
export function guestOrderOperations({ firmware, sections }: Snapshot, operations: Operation[]): Operation[] {
  const isJobsWork = (operation: Operation): boolean =>
    operation.action === 'edit' &&
    Object.keys(operation.set).join() === 'disabled' &&
    sections.some((held) => held.name === operation.name && isTimedGuest(held));
  const changesWifi = operations.some(
    (one) => one.config === 'wireless' && one.part === 'settings' && !isJobsWork(one),
  );
  if (!changesWifi || firmware.startsWith('OpenWrt 24.')) return [];

  const after = wirelessAfter(sections, operations);
  return radiosOf(after).flatMap((radio): Operation[] => {
    const [first, ...later] = wifiOf(after).filter(
      (wifi) => wifi.options.device === radio.name && (isTimedGuest(wifi) || !isTrue(wifi.options.disabled)),
    );
    const steady = first && isTimedGuest(first) && later.find((wifi) => isOwned(wifi) && !isTimed(wifi));
    return steady ? [{ part: 'settings', config: 'wireless', name: steady.name, action: 'moveFirst' }] : [];
  });
}
