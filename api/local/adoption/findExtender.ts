// A new extender seeks a network whose name and key follow from its label. This waits for it to turn up there.
import { withDeadline } from '@/api/clock';
import { readAnnouncement } from '@/api/openwrt/rpc/announcement';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { acceptsOnly } from '@/api/openwrt/rpc/password';
import type { CryptoSource } from '@/api/ports';
import { addressesToScan } from '@/domain/address';
import { isSiteError } from '@/types/errors';
import type { Pairing } from '@/types/localSite';
import { identify } from '@/api/openwrt/read/identity';
import { Refusal } from '@/domain/failureWords';
import type { LocalSite } from '../device/LocalSite';
import { followHost } from '../device/Relocator';
import { searchHosts, type Host } from '../device/search';
import type { Newcomer } from './enrol';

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

/** "member" is the one that the site already has, with the certificate that it had. */
type Found = Newcomer | 'member';

/** Only a host that announces the scanned serial is tried with the first password. */
async function prove(
  { ports }: LocalSite,
  host: Host,
  serial: string,
  password: string,
  signal: AbortSignal,
): Promise<Newcomer | null> {
  if ((host.txt ?? (await readAnnouncement(ports, host, signal))).sn !== serial) return null;
  const connection = new Connection(ports, () => ({ ...host, mac: '', passwords: [password] }), signal);
  const { snapshot } = await connection.open();
  const identity = identify(snapshot);
  const isIt = identity.type === 'extender' && identity.serial === serial && (await acceptsOnly(connection, password));
  return isIt ? { address: host.address, pin: host.pin, password, snapshot } : null;
}

/** Null when the time is up, or `stop` aborts. */
export function findExtender(
  site: LocalSite,
  { deviceId, serial }: Pairing,
  firstPassword: string,
  limitMs: number,
  stop: AbortSignal,
): Promise<Found | null> {
  const { ports } = site;
  const member = site.find(deviceId);
  const ownPin = member?.serial === serial ? member.pin : undefined;
  const met = new Set(site.data.roster.members.map(({ pin }) => pin));

  const search = (signal: AbortSignal): Promise<Found | null> =>
    new Promise((resolve, reject) => {
      function consider(host: Host): void {
        if (host.pin === ownPin) {
          followHost(site, host);
          return resolve('member');
        }
        if (met.has(host.pin)) return;
        met.add(host.pin);
        prove(site, host, serial, firstPassword, signal).then(
          (found) => found && resolve(found),
          (error: unknown) => {
            ports.log.note('try a host as the extender', error);
            if (isSiteError(error, 'unreachable')) met.delete(host.pin);
            // It is on the site's network, and has another password than its label gives.
            if (isSiteError(error, 'signIn')) reject(new Refusal('refused', { code: 'notReset' }));
          },
        );
      }
      async function keepLooking(): Promise<void> {
        while (!signal.aborted && !site.signal.aborted) {
          const { wifi } = await ports.link.read();
          const addresses = [...(ownPin && member ? [member.address] : []), ...(wifi ? addressesToScan(wifi) : [])];
          await searchHosts(ports, { addresses, signal, onHost: consider });
        }
      }
      keepLooking()
        .catch(ports.log.catching('search for the extender'))
        .finally(() => resolve(null));
    });
  return withDeadline(ports.clock, limitMs, stop, search);
}
