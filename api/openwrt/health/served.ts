// Whether the networks that a device serves itself are still kept apart, and still lead out.
import { oncePer } from '@/utils/oncePer';
import type { PathFault } from '@/types/health';
import { layoutOf, poolOn } from '../read/layout';
import { lookUpCall, outsideNameOf, pingCall, toLookUp, wasAnswered } from '../read/reachability';
import { RULESET_CALL, toRuleset } from '../read/ruleset';
import type { Snapshot } from '../read/snapshot';
import { isSwitchedOn, wifiOf } from '../read/wifi';
import { wiringOf, type Attachment } from '../read/wiring';
import { serviceReply } from '../rpc/replies';
import { dataOf, succeeded, type UbusCall } from '../rpc/ubus';
import { isOwned, words, type UciSection } from '../uci';
import type { Check } from './Check';

export interface ServedFault {
  /** Undefined for guests. */
  vlan: number | undefined;
  fault: PathFault;
}

/** Guests count only while they are switched on here. A VLAN may have its clients on other devices. */
export const servedInterfaces = oncePer((sections: UciSection[]): Attachment[] => {
  const inUse = wifiOf(sections).flatMap((wifi) => (isSwitchedOn(sections, wifi) ? words(wifi.options.network) : []));
  return wiringOf(sections).attachments.filter(
    ({ section, addresses, vlan, name }) =>
      isOwned(section) && addresses.length > 0 && (vlan !== undefined || inUse.includes(name)),
  );
});

/** `outsideHost` is one that answers the shop's own network. Without it, the way out is not tried. */
export function servedCheck(snapshot: Snapshot, outsideHost: string | undefined): Check<ServedFault[]> | undefined {
  const { sections } = snapshot;
  if (servedInterfaces(sections).length === 0) return undefined;
  const { dhcpServer = 'dnsmasq', firewallAdmitsAdmin } = layoutOf(snapshot);
  const firewall: UbusCall = ['rc', 'list', { name: 'firewall', skip_running_check: true }];
  const server: UbusCall = ['rc', 'list', { name: dhcpServer }];
  const paths = servedInterfaces(sections).map((served) => {
    const [gateway = ''] = served.addresses;
    const lookUp = lookUpCall(outsideHost ? outsideNameOf(sections) : 'localhost', gateway);
    return { served, lookUp, ping: outsideHost ? pingCall(outsideHost, gateway) : undefined };
  });

  return {
    calls: [RULESET_CALL, firewall, server, ...paths.flatMap(({ lookUp, ping }) => [lookUp, ping])],
    read(replyTo) {
      const ruleset = toRuleset(replyTo(RULESET_CALL));
      const startsByItself = dataOf(replyTo(firewall), serviceReply)?.firewall?.enabled !== false;
      const isListed = dataOf(replyTo(server), serviceReply)?.[dhcpServer]?.running !== false;

      function faultOf({ served, lookUp, ping }: (typeof paths)[number]): PathFault | undefined {
        const { name } = served;
        const names = toLookUp(replyTo(lookUp));
        if (ruleset?.isLoaded === false)
          return !firewallAdmitsAdmin
            ? 'firewallWouldLockOut'
            : startsByItself
              ? 'firewallStopped'
              : 'firewallDisabled';
        // An answer outweighs `rc list`, which only asks the init script.
        const isServing = isListed || (dhcpServer === 'dnsmasq' && names?.wasHeard === true);
        const walls = served.vlan === undefined ? [`${name}_private`] : [`${name}_private`, `${name}_in`];
        if (ruleset?.enforces(name, walls) === false) return 'notKeptApart';
        if (!isServing || !poolOn(sections, served) || (!ping && names?.wasHeard === false)) return 'noAddress';
        // The device's own ping is not forwarded, so only the rules show that its clients' packets would be.
        if (ruleset?.enforces(name, [`${name}_out`]) === false) return 'noWayOut';
        if (succeeded(replyTo(ping)) && !wasAnswered(replyTo(ping))) return 'noWayOut';
        return ping && names?.addresses.length === 0 ? 'noNames' : undefined;
      }
      return paths.flatMap((path) => {
        const fault = faultOf(path);
        return fault ? [{ vlan: path.served.vlan, fault }] : [];
      });
    },
  };
}
