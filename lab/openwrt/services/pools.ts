// The pools of the dhcp file, as the init scripts read them.
import { hostIn } from '../../net/addresses';
import type { Pool } from '../../net/types';
import type { Device } from '../Device';
import { isSet, ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';

const SECONDS: Record<string, number> = { m: 60, h: 3600, d: 86_400, w: 604_800 };

export interface ServedPool extends Pool {
  interface: string;
  section: Section;
  /** As dnsmasq logs it. */
  range: string;
}

/** `needsOption` is for the servers that skip a pool without `dhcpv4 'server'`. */
export function poolsOf(device: Device, dhcp: Package, needsOption: boolean, servesDns: boolean): ServedPool[] {
  return ofType(dhcp, 'dhcp').flatMap((section) => {
    const live = device.netifd.interfaces.named(textOf(section, 'interface'));
    const mode = textOf(section, 'dhcpv4') || (needsOption ? 'disabled' : 'server');
    const limit = Number(textOf(section, 'limit') || 150);
    if (!live?.address || live.proto !== 'static' || isSet(section, 'ignore') || mode !== 'server') return [];
    if (!(limit > 0) || live.prefix > 30) return [];
    const { address, prefix } = live;
    const start = Number(textOf(section, 'start') || 100);
    const time = textOf(section, 'leasetime') || '12h';
    const option = (code: string): string[] | undefined =>
      wordsOf(section, 'dhcp_option')
        .map((entry) => entry.split(','))
        .find(([first]) => first === code)
        ?.slice(1);
    return [
      {
        ...{ interface: live.name, section, start, limit },
        gateway: (option('3') ?? [address])[0] ?? null,
        dns: option('6') ?? (servesDns ? [address] : []),
        seconds: parseInt(time, 10) * (SECONDS[time.slice(-1)] ?? 1) || 43_200,
        range: `${hostIn(address, prefix, start)} -- ${hostIn(address, prefix, start + limit - 1)}, lease time ${time}`,
      },
    ];
  });
}

export const odhcpdIsMain = (dhcp: Package): boolean => isSet(dhcp.get('odhcpd'), 'maindhcp');
