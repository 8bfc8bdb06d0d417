import type { GrantFile, Release } from '../../types/equipment';

/** Scope, then object or path, then methods or modes: the `acls` of a sign-in. */
export type Grants = Record<string, Record<string, string[]>>;

const CONFIGS = ['dhcp', 'dropbear', 'firewall', 'luci', 'network', 'system', 'uhttpd', 'wireless'];

/** What LuCI's own files grant. It varies between point releases, so this is the least that each release gives. */
export function luciGrants(release: Release): GrantFile {
  const [newer, hasRc] = [release === '25.12', release !== '23.05'];
  return {
    unauthenticated: { read: { ubus: { session: ['access', 'login'], luci: ['getFeatures'] } } },
    'luci-base': {
      read: {
        ubus: {
          uci: ['changes', 'get'],
          file: ['list', 'read', 'stat'],
          ...(hasRc && { rc: ['list'] }),
          system: ['board', 'info'],
          iwinfo: ['assoclist', 'freqlist', 'info', 'scan'],
          luci: ['getTimezones', 'getLEDs', 'getBuiltinEthernetPorts', ...(newer ? ['getUnixtime'] : [])],
          'luci-rpc': ['getBoardJSON', 'getDHCPLeases', 'getHostHints', 'getNetworkDevices', 'getWirelessDevices'],
          'network.interface': ['dump'],
          ...(newer && { log: ['read'] }),
        },
        uci: CONFIGS,
        file: {
          '/*': ['list'],
          '/etc/board.json': ['read'],
          '/etc/crontabs/root': ['read'],
          '/bin/dmesg -r': ['exec'],
          '/bin/ping': ['exec'],
          '/usr/bin/nslookup': ['exec'],
          '/usr/sbin/nft --terse --json list ruleset': ['exec'],
          ...(!newer && { '/usr/libexec/syslog-wrapper': ['exec'] }),
        },
      },
      write: {
        ubus: {
          uci: ['add', 'apply', 'confirm', 'delete', 'order', 'rename', 'set'],
          file: ['exec', 'remove', 'write'],
          luci: ['setLocaltime', 'setPassword'],
          ...(hasRc && { rc: ['init'] }),
          system: ['reboot'],
        },
        uci: CONFIGS,
        file: {
          '/etc/crontabs/root': ['write'],
          '/etc/luci-uploads/*': ['write'],
          '/etc/init.d/cron reload': ['exec'],
        },
      },
    },
  };
}

function fits(pattern: string, text: string): boolean {
  if (!pattern.endsWith('*')) return pattern === text;
  return text.startsWith(pattern.slice(0, -1));
}

/** `read` and `write` name the groups that a login has. Write access to a group includes reading. */
export function grantsFor(file: GrantFile, read: string[], write: string[]): Grants {
  const grants: Grants = {};
  const add = (scope: string, object: string, modes: string[]): void => {
    const objects = (grants[scope] ??= {});
    objects[object] = [...new Set([...(objects[object] ?? []), ...modes])];
  };
  for (const [group, definition] of Object.entries(file)) {
    for (const mode of ['read', 'write'] as const) {
      const scopes = definition[mode];
      if (!scopes || !(mode === 'read' ? [...read, ...write] : write).some((pattern) => fits(pattern, group))) continue;
      add('access-group', group, [mode]);
      for (const [scope, objects] of Object.entries(scopes)) {
        if (Array.isArray(objects)) for (const object of objects) add(scope, object, [mode]);
        else for (const [object, modes] of Object.entries(objects)) add(scope, object, modes);
      }
    }
  }
  return grants;
}

export const allows = (grants: Grants, scope: string, object: string, mode: string): boolean =>
  Object.entries(grants[scope] ?? {}).some(
    ([pattern, modes]) => fits(pattern, object) && modes.some((granted) => fits(granted, mode)),
  );
