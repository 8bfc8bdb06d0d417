// A new extender seeks a network whose name and key follow from its label. This waits for it to turn up there.
import { withDeadline } from '@/api/clock';
import { readAnnouncement } from '@/api/openwrt/rpc/announcement';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { acceptsOnly } from '@/api/openwrt/rpc/password';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { CryptoSource } from '@/api/ports';
import { addressesToScan } from '@/domain/address';
import { isSiteError } from '@/types/errors';
import type { Pairing } from '@/types/localSite';
import { identify } from '@/api/openwrt/read/identity';
import type { LocalSite } from '../device/LocalSite';
import { searchHosts, type Host } from '../device/search';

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

/** Only a host that announces the scanned serial is tried with the first password. */
export function findExtender(
  site: LocalSite,
  serial: string,
  firstPassword: string,
  limitMs: number,
): Promise<FoundExtender | null> {
  const { ports } = site;
  return withDeadline(ports.clock, limitMs, site.signal, (signal) => {
    async function prove(host: Host): Promise<FoundExtender | null> {
      if ((host.txt ?? (await readAnnouncement(ports, host, signal))).sn !== serial) return null;
      const connection = new Connection(ports, () => ({ ...host, mac: '', passwords: [firstPassword] }), signal);
      const { snapshot } = await connection.open();
      const identity = identify(snapshot);
      const isIt =
        identity.type === 'extender' && identity.serial === serial && (await acceptsOnly(connection, firstPassword));
      return isIt ? { address: host.address, pin: host.pin, snapshot } : null;
    }

    return new Promise((resolve) => {
      const met = new Set(site.data.roster.members.map(({ pin }) => pin));
      function consider(host: Host): void {
        if (met.has(host.pin)) return;
        met.add(host.pin);
        prove(host).then(
          (found) => found && resolve(found),
          (error: unknown) => {
            ports.log.note('try a host as the extender', error);
            if (isSiteError(error, 'unreachable')) met.delete(host.pin);
          },
        );
      }
      async function keepLooking(): Promise<void> {
        while (!signal.aborted) {
          const { wifi } = await ports.link.read();
          await searchHosts(ports, { addresses: wifi ? addressesToScan(wifi) : [], signal, onHost: consider });
        }
        resolve(null);
      }
      void keepLooking();
    });
  });
}
