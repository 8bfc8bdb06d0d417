import { isOwned, named, text, type UciSection } from '../uci';
import { isSwitchedOn, joinedClients, securityOf } from '../read/wifi';
import type { Planned } from './disruption';
import { wirelessAfter } from './operations';

const joining = (wifi: UciSection): string =>
  [securityOf(wifi), text(wifi.options.ssid), text(wifi.options.key)].join('\n');

/**
 * Clients whose network stays on under another name, password or kind of security, so that they may not come back by
 * themselves. It goes by what each device holds, which also covers one that is only now catching up.
 */
export function strandedClients(planned: Planned[]): { mac: string; wifi: UciSection }[] {
  return planned.flatMap(({ snapshot, plan }) => {
    const after = wirelessAfter(snapshot.sections, plan.operations);
    return joinedClients(snapshot).filter(({ wifi }) => {
      const next = isOwned(wifi) && named(after, 'wireless', wifi.name);
      return next && isSwitchedOn(after, next) && joining(next) !== joining(wifi);
    });
  });
}
