// A new extender seeks a network whose name and key follow from its label. This waits for it to turn up there.
import { withDeadline } from '@/api/clock';
import { probeCertificate } from '@/api/http';
import { Connection } from '@/api/openwrt/Connection';
import { acceptsOnly } from '@/api/openwrt/password';
import type { Snapshot } from '@/api/openwrt/snapshot';
import type { CryptoSource } from '@/api/ports';
import { isLocalAddress, localUrl } from '@/domain/address';
import type { Pairing } from '@/types/localSite';
import { identify } from './identity';
import type { LocalSite } from './LocalSite';
import { PROBE_TIMEOUT_MS, searchHosts, type Host } from './search';

export interface PairingSecrets {
  ssid: string;
  passphrase: string;
  firstPassword: string;
}

/** The same rules as in device/prepare.sh. */
export async function pairingSecrets(crypto: CryptoSource, { serial, pairingCode }: Pairing): Promise<PairingSecrets> {
  const digest = async (text: string, length: number): Promise<string> => (await crypto.sha256(text)).slice(0, length);
  return {
    ssid: `pair-${await digest(`ssid|${serial}`, 12)}`,
    passphrase: await digest(`link|${serial}|${pairingCode}`, 32),
    firstPassword: await digest(`login|${serial}|${pairingCode}`, 20),
  };
}

export type FoundExtender = Host & { snapshot: Snapshot };

/** Only a host that claims the scanned serial, by mDNS or by its DHCP name, is tried with the first password. */
export function findExtender(
  site: LocalSite,
  serial: string,
  firstPassword: string,
  parentIds: string[],
  limitMs: number,
): Promise<FoundExtender | null> {
  const { ports } = site;
  return withDeadline(ports.clock, limitMs, site.signal, (signal) => {
    async function prove(host: Host): Promise<FoundExtender | null> {
      const connection = new Connection(ports, () => ({ ...host, mac: '', passwords: [firstPassword] }), signal);
      const { snapshot } = await connection.open();
      const identity = identify(snapshot);
      const isIt =
        identity.type === 'extender' && identity.serial === serial && (await acceptsOnly(connection, firstPassword));
      return isIt ? { address: host.address, pin: host.pin, snapshot } : null;
    }

    async function leasedHosts(parentId: string): Promise<Host[]> {
      const { snapshot } = await site.connection(parentId).poll();
      const leases = [...snapshot.hosts.values()].filter(
        ({ name }) => name?.split('.')[0] === `lanward-${serial.toLowerCase()}`,
      );
      const addresses = leases.flatMap(({ ipaddrs }) => ipaddrs).filter(isLocalAddress);
      return Promise.all(
        addresses.map(async (address) => ({
          address,
          pin: await probeCertificate(ports, localUrl(address), signal, PROBE_TIMEOUT_MS),
        })),
      );
    }

    return new Promise((resolve) => {
      const proving = new Set<string>();
      async function consider(host: Host): Promise<void> {
        if (proving.has(host.pin)) return;
        proving.add(host.pin);
        const found = await prove(host).catch(() => null);
        proving.delete(host.pin);
        if (found) resolve(found);
      }
      async function keepLooking(): Promise<void> {
        while (!signal.aborted) {
          for (const id of parentIds)
            leasedHosts(id).then(
              (hosts) => hosts.forEach(consider),
              () => undefined,
            );
          await searchHosts(ports, {
            addresses: [],
            signal,
            onHost: (host) => host.txt?.sn === serial && void consider(host),
          });
        }
        resolve(null);
      }
      void keepLooking();
    });
  });
}
