// Discovery. An unknown device is only ever tried with the empty password, or with one that the owner typed for it.
import { probeCertificate } from '@/api/http';
import { requireLocalAccess } from '@/api/localAccess';
import { readAnnouncement } from '@/api/openwrt/rpc/announcement';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { blinkLights } from '@/api/openwrt/locate';
import { markersOf, requireKnownVersion } from '@/api/openwrt/read/siteRecord';
import { isRecordConfirmed } from '@/api/openwrt/transaction/confirm';
import { busy } from '@/api/openwrt/transaction/stage';
import type { Ports } from '@/api/ports';
import type { DeviceFinder } from '@/api/SiteApi';
import { addressesToScan, localUrl, parseLocalAddress } from '@/domain/address';
import type { DiscoveryOptions, FoundDevice } from '@/types/discovery';
import { isSiteError, SiteError, type SiteErrorKind } from '@/types/errors';
import type { LocalSite } from '../device/LocalSite';
import { followHost } from '../device/Relocator';
import type { Host } from '../device/search';
import { describeFound, type Candidate } from './describeFound';
import { sweep } from './sweep';

const ADD_HTTPS = 'install the luci-ssl package on it, restart it and try again.';
const LACKS_HTTPS = `It does not answer over HTTPS, and Lanward sends no password without that. If its page opens at that address, ${ADD_HTTPS}`;
const SILENT = `It did not answer. Check its power and cable, and that this phone is on the same network. If its page opens only without HTTPS, ${ADD_HTTPS}`;
const LACKS_UBUS =
  'Something is at that address, and it did not answer Lanward. If it is starting, wait a minute. Otherwise it needs OpenWrt with LuCI and the uhttpd-mod-ubus package.';

export class Finder implements DeviceFinder {
  /** The site that devices are being found for. Its own members are followed, not listed. */
  site: LocalSite | null = null;
  private readonly candidates = new Map<string, Candidate>();

  constructor(private readonly ports: Ports) {}

  readonly discover = async ({ onFound, onLookingOn, signal }: DiscoveryOptions): Promise<FoundDevice[]> => {
    const addresses = addressesToScan(await this.requireWifi());
    const listed: string[] = [];
    const found = (): FoundDevice[] => listed.map((pin) => this.describe(pin));
    const meet = async (host: Host, searching: AbortSignal): Promise<boolean> => {
      if (this.isMember(host)) return false;
      await this.tryEmptyPassword(host, searching);
      listed.push(host.pin);
      if (!searching.aborted) onFound(found());
      return true;
    };
    const isAbandoned = (): boolean => this.site?.signal.aborted === true;
    await sweep(this.ports, { addresses, signal, meet, onLookingOn, isAbandoned });
    return found();
  };

  readonly findByAddress = async (typed: string): Promise<FoundDevice> => {
    const address = parseLocalAddress(typed);
    await this.requireWifi();
    const explain =
      (message: string, ...kinds: SiteErrorKind[]) =>
      (error: unknown): never => {
        throw isSiteError(error, ...kinds) ? new SiteError('field', message).because(error.message) : error;
      };
    try {
      const pin = await probeCertificate(this.ports, localUrl(address)).catch(
        explain(/^\s*http:/i.test(typed) ? LACKS_HTTPS : SILENT, 'unreachable'),
      );
      const host = { address, pin };
      if (this.isMember(host))
        throw new SiteError('field', 'That device is already part of this site. Find it under Devices.');
      await this.tryEmptyPassword(host).catch(explain(LACKS_UBUS, 'unreachable'));
      return this.describe(host.pin);
    } catch (error) {
      throw isSiteError(error) ? new SiteError('field', error.message, 'address') : error;
    }
  };

  readonly unlock = async (foundId: string, password: string): Promise<FoundDevice> => {
    const candidate = this.candidate(foundId);
    try {
      candidate.opened = await this.open(candidate, password);
    } catch (error) {
      if (!isSiteError(error, 'signIn')) throw error;
      throw new SiteError('field', 'The device did not accept that password. Check it and try again.', 'password');
    }
    return this.describe(foundId);
  };

  readonly blink = async (foundId: string): Promise<void> => {
    const candidate = this.candidate(foundId);
    if (!candidate.opened) throw new SiteError('refused', 'Enter this device’s password first.');
    await blinkLights(this.connect(candidate, candidate.opened.password), Boolean(candidate.opened.snapshot.helpers));
  };

  candidate(foundId: string): Candidate {
    const candidate = this.candidates.get(foundId);
    if (!candidate) throw new SiteError('refused', 'That device is no longer in the list. Search again.');
    return candidate;
  }

  describe(foundId: string): FoundDevice {
    return describeFound(this.candidate(foundId), this.site);
  }

  private async requireWifi(): Promise<{ address: string; prefix: number }> {
    await requireLocalAccess(this.ports.link);
    const { wifi, mobileData } = await this.ports.link.read();
    if (wifi) return wifi;
    const cause = mobileData ? 'Devices cannot be found over mobile data.' : 'This phone is not on Wi-Fi.';
    throw new SiteError('noWifi', `${cause} Join the Wi-Fi where your devices are, then try again.`);
  }

  private isMember(host: Host): boolean {
    if (!this.site?.data.roster.members.some(({ pin }) => pin === host.pin)) return false;
    followHost(this.site, host);
    return true;
  }

  /** Rejects unless it is an OpenWrt device. One that was unlocked earlier stays so. */
  private async tryEmptyPassword(host: Host, signal?: AbortSignal): Promise<void> {
    const password = this.candidates.get(host.pin)?.opened?.password ?? '';
    const opened = await this.open(host, password, signal).catch((error: unknown) => {
      if (!isSiteError(error, 'signIn')) throw error;
      return undefined;
    });
    const txt = opened ? undefined : await readAnnouncement(this.ports, host, signal);
    this.candidates.set(host.pin, { ...host, txt, opened });
  }

  private async open(host: Host, password: string, signal?: AbortSignal): Promise<Candidate['opened']> {
    const connection = this.connect(host, password, signal);
    const reading = await connection.open();
    const { snapshot } = reading;
    // Raises now, and not while listing, if the record is from a newer app.
    requireKnownVersion(snapshot.sections);
    // A site is never opened from settings that may yet be undone.
    if (markersOf(snapshot.sections).length > 0 && !(await isRecordConfirmed(connection, reading))) throw busy();
    return { password, snapshot };
  }

  private connect({ address, pin }: Host, password: string, signal?: AbortSignal): Connection {
    return new Connection(this.ports, () => ({ address, pin, mac: '', passwords: [password] }), signal);
  }
}
