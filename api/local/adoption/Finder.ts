// Discovery. An unknown device is only ever tried with the empty password, or with one that the owner typed for it.
import { withDeadline } from '@/api/clock';
import { probeCertificate } from '@/api/http';
import { readAnnouncement } from '@/api/openwrt/rpc/announcement';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { blinkLights } from '@/api/openwrt/locate';
import { layoutOf } from '@/api/openwrt/read/layout';
import { markersOf, readRecord, requireKnownVersion } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { NO_HELPERS } from '@/api/openwrt/helpers/version';
import { clientNetworks, isForSetup } from '@/api/openwrt/read/wifi';
import { isRecordConfirmed } from '@/api/openwrt/transaction/confirm';
import { busy } from '@/api/openwrt/transaction/stage';
import type { Ports } from '@/api/ports';
import type { DeviceFinder } from '@/api/SiteApi';
import { DISCOVERY_LIMIT_MS } from '@/constants/timing';
import { addressesToScan, localUrl, parseLocalAddress } from '@/domain/address';
import { deviceTypeSchema } from '@/types/device';
import type { DiscoveryOptions, FoundDevice } from '@/types/discovery';
import { isSiteError, SiteError, type SiteErrorKind } from '@/types/errors';
import { defaultName, identify } from '@/api/openwrt/read/identity';
import type { LocalSite } from '../device/LocalSite';
import { followHost } from '../device/Relocator';
import { PROBE_TIMEOUT_MS, searchHosts, type Host } from '../device/search';

export interface Candidate extends Host {
  /** Set once the device has accepted a password. */
  opened?: { password: string; snapshot: Snapshot };
}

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

  readonly discover = async ({ onFound, signal: cancelled }: DiscoveryOptions): Promise<FoundDevice[]> => {
    const addresses = addressesToScan(await this.requireWifi());
    const met = new Set<string>();
    const listed = new Set<string>();
    const found = (): FoundDevice[] =>
      [...listed].filter((pin) => this.candidates.has(pin)).map((pin) => this.describe(pin));

    await withDeadline(this.ports.clock, DISCOVERY_LIMIT_MS, cancelled, async (signal) => {
      const meet = async (host: Host): Promise<void> => {
        if (this.isMember(host)) return;
        if (met.has(host.pin)) return;
        met.add(host.pin);
        try {
          await this.tryEmptyPassword(host, signal);
          listed.add(host.pin);
          if (!signal.aborted) onFound(found());
        } catch (error) {
          this.ports.log.note('meet a host', error);
          if (isSiteError(error, 'unreachable')) met.delete(host.pin);
        }
      };
      // Later passes are for devices that are still starting, or slow to shake hands.
      for (
        let probeTimeoutMs = PROBE_TIMEOUT_MS;
        listed.size === 0 && !signal.aborted;
        probeTimeoutMs = 2 * PROBE_TIMEOUT_MS
      ) {
        const meetings: Promise<void>[] = [];
        await searchHosts(this.ports, {
          addresses,
          signal,
          probeTimeoutMs,
          onHost: (host) => meetings.push(meet(host)),
        });
        await Promise.all(meetings);
      }
    });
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
    const { pin: id, address: ip, txt, opened } = this.candidate(foundId);
    const belongsElsewhere = (recordId: string | undefined): boolean =>
      Boolean(recordId) && recordId !== this.site?.settings.recordId;
    if (!opened) {
      const type = deviceTypeSchema.safeParse(txt?.type).data ?? null;
      const name = type ? defaultName(type, txt?.sn ?? '') : 'OpenWrt device';
      const access = belongsElsewhere(txt?.site) ? 'otherSite' : 'needsPassword';
      return { id, ip, name, type, model: txt?.model ?? null, serial: txt?.sn ?? null, access, inUse: false };
    }

    const { name, type, family, model, serial, mac } = identify(opened.snapshot);
    const replaces = this.site?.data.roster.members.find((member) => mac !== '' && member.mac === mac);
    const inUse = clientNetworks(opened.snapshot).some(({ wifi }) => !isForSetup(wifi));
    const { isRouter } = layoutOf(opened.snapshot);
    const lacksHelpers = family === 'stock' && opened.snapshot.helpers === NO_HELPERS;
    const device = {
      id,
      ip,
      name: replaces?.name ?? name,
      type,
      isRouter,
      model,
      serial: serial || null,
      inUse,
      ...(lacksHelpers && { lacksHelpers }),
    };
    const record = readRecord(opened.snapshot.sections, '');
    if (!record || !belongsElsewhere(record.settings.recordId))
      return { ...device, access: 'new', replacesDeviceId: replaces?.id };
    const devices = record.roster.members.map((member) => ({
      name: member.name,
      type: member.type,
      model: member.model,
      ip: member.address,
    }));
    const { recordId, config } = record.settings;
    return { ...device, access: 'otherSite', site: { recordId, details: config.details, devices } };
  }

  private async requireWifi(): Promise<{ address: string; prefix: number }> {
    if ((await this.ports.link.askPermission()) === 'denied')
      throw new SiteError(
        'permission',
        'Lanward needs local network access to find your devices. Allow it in the phone’s settings.',
      );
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
