// A device is its certificate, never its address: one that goes quiet is looked for again.
import { withDeadline } from '@/api/clock';
import { DISCOVERY_LIMIT_MS, MINUTE, SECOND } from '@/constants/timing';
import { addressesToScan, inSameSubnet } from '@/domain/address';
import { isSiteError } from '@/types/errors';
import { memberEdited } from '../state/members';
import type { LocalSite } from './LocalSite';
import { searchHosts, type Host } from './search';

const WRITE_REST_MS = 20 * SECOND;
const LONGEST_REST_MS = 16 * MINUTE;

export function followHost(site: LocalSite, { pin, address }: Host): void {
  const member = site.data.roster.members.find((one) => one.pin === pin);
  if (member && member.address !== address) site.store.apply(memberEdited(member.id, { address }));
}

export class Relocator {
  private running: Promise<void> | null = null;
  private lastSearchAt = -Infinity;
  private restUntil = -Infinity;
  private restMs = MINUTE;

  constructor(private readonly site: LocalSite) {}

  /** Moves every member that it finds. Callers share the search that is under way. */
  search(): Promise<void> {
    this.running ??= this.searchOnce()
      .catch(this.site.ports.log.catching('search for devices'))
      .finally(() => (this.running = null));
    return this.running;
  }

  /** For a write that keeps asking while it waits. */
  readonly searchNowAndThen = (): void => {
    if (this.site.ports.clock.elapsed() >= this.lastSearchAt + WRITE_REST_MS) void this.search();
  };

  /** For polls: a device that stays dead is looked for less and less often. */
  searchWhileMissing(anyMissing: boolean): void {
    if (!anyMissing) [this.restUntil, this.restMs] = [-Infinity, MINUTE];
    else if (this.site.ports.clock.elapsed() >= this.restUntil) {
      this.restUntil = this.site.ports.clock.elapsed() + this.restMs;
      this.restMs = Math.min(this.restMs * 2, LONGEST_REST_MS);
      void this.search();
    }
  }

  /** Tries once more after a search. `work` must be safe to repeat. */
  async withSecondTry<Result>(work: (isSecond: boolean) => Promise<Result>): Promise<Result> {
    try {
      return await work(false);
    } catch (error) {
      if (!isSiteError(error, 'unreachable', 'certificate')) throw error;
      this.site.ports.log.note('first try', error);
      await this.search();
      return work(true);
    }
  }

  private async searchOnce(): Promise<void> {
    const { ports, data, signal: closing } = this.site;
    const { wifi } = await ports.link.read();
    if (!wifi) return;
    this.lastSearchAt = this.site.ports.clock.elapsed();
    // Away from the site, the phone's Wi-Fi is someone else's and is not scanned.
    const isOnSite = data.roster.members.some(({ address }) =>
      inSameSubnet(address.replace(/:.*/, ''), wifi.address, wifi.prefix),
    );
    const addresses = isOnSite ? addressesToScan(wifi) : [];
    await withDeadline(ports.clock, DISCOVERY_LIMIT_MS, closing, (signal) =>
      searchHosts(ports, { addresses, signal, onHost: (host) => followHost(this.site, host) }),
    );
  }
}
