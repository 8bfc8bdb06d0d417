// The one interface through which screens reach a site, in either mode.
//
// Getters that return at once answer from what the phone last saw. They return the same object until it changes, and
// `onChange` fires when any of them may have. Everything else rejects only with a SiteError.
import type { SiteAlert } from '@/types/alert';
import type { AwaitedClient, RuleDraft, WifiClient } from '@/types/client';
import type { ChannelChoice, ChannelClash, TunedBand } from '@/types/channels';
import type { GuestAccess, NetworkEdit, SiteChange, SiteConfig } from '@/types/config';
import type { Device, DeviceDetail } from '@/types/device';
import type {
  AdoptionOptions,
  AdoptionProgress,
  DiscoveryOptions,
  ExtenderCode,
  ExtenderOptions,
  FoundDevice,
  OpenSetup,
} from '@/types/discovery';
import type { SupportDump } from '@/types/dump';
import type { ListedChange } from '@/types/history';
import type { OtherNetwork, TakenOverNetwork, WirelessNetwork } from '@/types/network';
import type { ChangePlan, PushReport } from '@/types/push';
import type { SignIn, Site } from '@/types/site';
import type { StackEdit, StackMember, SwitchStack } from '@/types/stack';
import type { SiteStatus } from '@/types/status';
import type { AppUsageReport, UsageWindow } from '@/types/usage';

/** What this site can do, so that screens need not ask for its mode. Calls outside it reject as "unsupported". */
export interface SiteAbilities {
  /** False where devices enrol themselves: Discover then explains how. Covers extenders and setup networks too. */
  adoption: boolean;
  stacks: boolean;
  appUsage: boolean;
  locate: boolean;
  adminPassword: boolean;
  history: boolean;
  /** It can serve a network that is kept apart. */
  keptApart: boolean;
  /** Its devices are on the site's time, and so can keep guests' opening hours. */
  openingHours: boolean;
  /** Alerts come from a server that watches all the time, and show under the Time and Severity tabs. */
  serverAlerts: boolean;
}

/** Finding devices. It needs no site, so the setup wizard uses it before there is one. */
export interface DeviceFinder {
  /**
   * Resolves with the first sweep that finds anything. Late devices reach `onFound` for up to 30 s, or until it is
   * aborted. Rejects as "permission" or "noWifi" before any scan starts.
   */
  discover(options: DiscoveryOptions): Promise<FoundDevice[]>;
  /** Takes an address as people type it. Faults show against the field "address". */
  findByAddress(address: string): Promise<FoundDevice>;
  /** Signs in to a device with the password that it has now. A wrong one shows against the field "password". */
  unlock(foundId: string, password: string): Promise<FoundDevice>;
  /** Blinks the lights of a found device whose access is "new". */
  blink(foundId: string): Promise<void>;
}

interface Monitoring {
  /** Polls the site. Resolves when every request has ended, and reports through `onChange` as replies arrive. */
  getStatus(): Promise<SiteStatus>;
  getLastStatus(): SiteStatus;
  getDevices(): Device[];
  getClients(): WifiClient[];
  /** Clients that have not come back since one of this phone's changes, until they do or are dismissed. */
  getAwaitedClients(): AwaitedClient[];
  dismissAwaitedClients(macs: string[]): void;
  /** Newest first. */
  getAlerts(): SiteAlert[];
  ackAlert(alertId: string): Promise<void>;
  getDeviceDetail(deviceId: string): Promise<DeviceDetail>;
  getAppUsage(window: UsageWindow): Promise<AppUsageReport>;
  /** Starts a dump, whose progress shows in `getDump`. */
  requestDump(deviceIds: string[]): SupportDump;
  getDump(dumpId: string): SupportDump | null;
}

/** Every write is planned, reviewed by the owner, then pushed. Planning changes nothing. */
interface Configuring {
  getConfig(): SiteConfig;
  getWirelessNetworks(): WirelessNetwork[];
  getOtherNetworks(): OtherNetwork[];
  getTakenOver(): TakenOverNetwork[];
  plan(change: SiteChange): Promise<ChangePlan>;
  saveWirelessNetwork(edit: NetworkEdit): Promise<ChangePlan>;
  setClientRule(rule: RuleDraft): Promise<ChangePlan>;
  setGuest(access: GuestAccess): Promise<ChangePlan>;
  /** Progress shows in `getPush`. The same plan twice pushes once; another plan meanwhile rejects as "busy". */
  push(plan: ChangePlan): Promise<PushReport>;
  /** Survives a restart of the app. The next poll carries on with an interrupted push. */
  getPush(): PushReport | null;
  dismissPush(): void;
  /** The last 20 changes by any phone, newest first. Empty where the site's abilities leave it out. */
  getHistory(): ListedChange[];
}

interface Adopting extends DeviceFinder {
  /** Progress shows in `getAdoptions`. Resolves when each device is online or has failed. */
  adopt(foundIds: string[], options?: AdoptionOptions): Promise<AdoptionProgress[]>;
  /** Resolves once the device has them, in about a minute. If it stops answering, a later poll finishes the install. */
  installHelpers(deviceId: string): Promise<void>;
  /** Lists the extender as adopting at once, and resolves when it is online or has failed. */
  addExtender(code: ExtenderCode, options?: ExtenderOptions): Promise<AdoptionProgress>;
  /** Makes this site, which has no devices yet, the one that an unlocked "otherSite" device holds. */
  joinExisting(foundId: string): Promise<void>;
  retryAdoption(deviceId: string): Promise<AdoptionProgress>;
  /** Several at once, in an order that keeps this phone connected for longest. */
  retryAdoptions(deviceIds: string[]): Promise<AdoptionProgress[]>;
  /** The latest adoptions and pairings, and every one that is unfinished. */
  getAdoptions(): AdoptionProgress[];
  /** Null once every setup network is closed. A poll closes them as soon as it sees the phone on another network. */
  getOpenSetup(): OpenSetup | null;
  /** For when the owner says that they have joined. Rejects as "refused" if the phone is seen on a setup network. */
  closeSetupNetworks(): Promise<void>;
}

interface DeviceActions {
  /** Whether restarting or removing this device would, or might, cut this phone's link. */
  carriesPhone(deviceId: string): boolean;
  /** A switch stack resolves with its answer, which may be that it declines. */
  reboot(deviceId: string): Promise<string | void>;
  locate(deviceId: string): Promise<void>;
  /**
   * Takes the site's settings and secrets off a device. A stock device needs a password to be left with. Resolves with
   * words for the owner if something had to stay.
   */
  removeDevice(deviceId: string, leavePassword?: string): Promise<string | void>;
  /** Drops a dead device from the site without reaching it. */
  forgetDevice(deviceId: string): Promise<void>;
}

/** A channel is changed like any other setting, by a plan. */
interface Tuning {
  /** A scan takes several seconds, during which the radio's clients lose packets. */
  getChannelChoices(deviceId: string, band: TunedBand, options?: { scan?: boolean }): Promise<ChannelChoice[]>;
  /** Null when no overlap could be mended, or the owner has chosen to leave it. */
  getChannelClash(): ChannelClash | null;
  dismissClash(): void;
}

interface Stacking {
  addStack(address: string, signIn: SignIn): Promise<Device>;
  getStack(deviceId: string): Promise<SwitchStack>;
  /** Resolves with what happens next, in the owner's words. */
  setStackMember(deviceId: string, serial: string, edit: StackEdit): Promise<string>;
  /** The members of every stack, as last seen. */
  getStackMembers(): StackMember[];
}

export interface SiteApi extends Monitoring, Configuring, Adopting, DeviceActions, Tuning, Stacking {
  readonly abilities: SiteAbilities;
  getSite(): Site;
  /** `editable` is false where the password alone signs in. */
  getLogin(): { username: string; editable: boolean };
  /** A wrong password rejects as "signIn". */
  signIn(signIn: SignIn): Promise<void>;
  /** Resolves with the names of devices that were not reached. They get the password when they next answer. */
  changeAdminPassword(password: string): Promise<string[]>;
  onChange(listener: () => void): () => void;
  /** Stops every timer and request, and saves. */
  close(): Promise<void>;
  /** Closes the site and removes its data and secrets from this phone. The equipment keeps running. */
  erase(): Promise<void>;
}
