// OpenWrt 24.10's netifd tracks a radio's networks by position, and never forgets that a position had a VLAN list. When
// a network without one takes that position, it reads freed memory. So links go first, and never lose their list.
import type { Snapshot } from '../read/snapshot';
import { radiosOf, wifiOf } from '../read/wifi';
import { isOwned, isTrue, type UciSection } from '../uci';
import { wirelessAfter, type Operation } from './operations';

const hasVlanList = (wifi: UciSection | undefined): boolean => wifi?.options.network_vlan !== undefined;

const isAffected = ({ firmware }: Snapshot): boolean => firmware.startsWith('OpenWrt 24.');

const networksOn = (sections: UciSection[], radio: UciSection): UciSection[] =>
  wifiOf(sections).filter(({ options }) => options.device === radio.name);

/** To follow `operations`. */
export function linkOrderOperations(snapshot: Snapshot, operations: Operation[]): Operation[] {
  if (!isAffected(snapshot)) return [];
  const after = wirelessAfter(snapshot.sections, operations);
  return radiosOf(after).flatMap((radio) =>
    networksOn(after, radio)
      .filter((wifi, position) => position > 0 && isOwned(wifi) && hasVlanList(wifi))
      .map(({ name }): Operation => ({ part: 'links', config: 'wireless', name, action: 'moveFirst' })),
  );
}

/** True when a link is moved or removed. Only a restart, in place of the reload, is then safe. */
export function vacatesLinkPosition(snapshot: Snapshot, operations: Operation[]): boolean {
  if (!isAffected(snapshot) || !wifiOf(snapshot.sections).some(hasVlanList)) return false;
  const after = wirelessAfter(snapshot.sections, operations);
  const running = (sections: UciSection[], radio: UciSection): UciSection[] =>
    networksOn(sections, radio).filter(({ options }) => !isTrue(options.disabled));
  return radiosOf(after).some((radio) => {
    const before = running(snapshot.sections, radio);
    return running(after, radio).some((wifi, position) => hasVlanList(before[position]) && !hasVlanList(wifi));
  });
}
