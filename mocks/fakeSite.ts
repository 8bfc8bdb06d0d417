// An in-memory SiteApi for tests of screens: fixed devices, and faults that a test can switch on at any time.
import { sleep, systemClock } from '@/api/clock';
import { namedWrites } from '@/api/namedWrites';
import type { SiteApi } from '@/api/SiteApi';
import {
  unsupported,
  withoutAdoption,
  withoutAwaitedClients,
  withoutSiteRecord,
  withoutStacks,
} from '@/api/unsupported';
import { OFFLINE_AFTER_MS, POLL_INTERVAL_MS, REQUEST_TIMEOUT_MS } from '@/constants/timing';
import type { Device } from '@/types/device';
import { SiteError } from '@/types/errors';
import type { OtherNetwork } from '@/types/network';
import type { PushReport } from '@/types/push';
import type { SiteStatus } from '@/types/status';
import { keepIfSame } from '@/utils/isSame';
import { toIso } from '@/utils/time';
import { FAKE_ADMIN, FAKE_ALERTS, FAKE_CLIENTS, FAKE_DETAIL, FAKE_DEVICES, FAKE_SITE } from './fakeData';
import { FakeWrites } from './fakeWrites';

interface FakeFaults {
  /** Each of these devices answers that many polls, then no more. */
  dropAfterPolls?: Record<string, number>;
  delayMs?: number;
  /** Nothing answers, so each call fails after the request timeout. */
  timeOut?: boolean;
  /** Every call is refused, as by a 401, until the right password is entered. */
  refuseSignIn?: boolean;
}

const MISSED_POLLS_MAX = OFFLINE_AFTER_MS / POLL_INTERVAL_MS;
const NO_OTHER_NETWORKS: OtherNetwork[] = [];
const LOGIN = { username: FAKE_ADMIN.username, editable: false };
const FIXED = 'These devices cannot do that.';

export function createFakeSite(faults: FakeFaults = {}, clock = systemClock): SiteApi & { faults: FakeFaults } {
  const listeners = new Set<() => void>();
  const closing = new AbortController();
  const missedPolls = new Map<string, number>();
  const pushes = new Map<string, Promise<PushReport>>();
  let polls = 0;
  let devices = FAKE_DEVICES;
  let alerts = FAKE_ALERTS;
  let status: SiteStatus = { clientCount: null, samples: [], offlineSince: null, blocked: null, measuredAt: null };

  const isDropped = (deviceId: string): boolean => polls >= (faults.dropAfterPolls?.[deviceId] ?? Infinity);
  const writes = new FakeWrites(FAKE_DEVICES, isDropped);
  const notify = (): void => listeners.forEach((listener) => listener());

  async function answers(): Promise<boolean> {
    const waitMs = faults.timeOut ? REQUEST_TIMEOUT_MS : faults.delayMs;
    if (waitMs) await sleep(clock, waitMs, closing.signal);
    return !faults.timeOut;
  }

  async function request<Result>(reply: () => Result): Promise<Result> {
    if (!(await answers())) throw new SiteError('unreachable', 'The site did not answer. Check the Wi-Fi, then retry.');
    try {
      if (faults.refuseSignIn) throw new SiteError('signIn', 'The admin password was refused. Sign in again.');
      return reply();
    } finally {
      status = { ...status, blocked: faults.refuseSignIn ? 'signIn' : null };
      notify();
    }
  }

  async function getStatus(): Promise<SiteStatus> {
    const answered = await answers();
    const now = toIso(clock.now());
    const polled = devices.map((device): Device => {
      const missed = answered && !isDropped(device.id) ? 0 : (missedPolls.get(device.id) ?? 0) + 1;
      missedPolls.set(device.id, missed);
      const lastSeen = missed === 0 ? now : device.lastSeen;
      return { ...device, lastSeen, status: missed < MISSED_POLLS_MAX ? 'online' : 'offline' };
    });
    devices = keepIfSame(devices, polled);
    polls += 1;
    status = keepIfSame(status, {
      ...status,
      clientCount: answered ? FAKE_CLIENTS.length : status.clientCount,
      offlineSince: devices.every((device) => device.status === 'offline') ? (status.offlineSince ?? now) : null,
      blocked: faults.refuseSignIn ? 'signIn' : null,
    });
    notify();
    return status;
  }

  const push: SiteApi['push'] = async (plan) => {
    if (!pushes.has(plan.id)) {
      if (writes.report?.running) throw new SiteError('busy', 'Another change is under way. Wait for it to finish.');
      writes.start(plan);
      const finished = answers().then((answered) => writes.finish(plan, answered));
      pushes.set(plan.id, finished.finally(notify));
      notify();
    }
    return pushes.get(plan.id) as Promise<PushReport>;
  };

  const close = async (): Promise<void> => closing.abort();

  return {
    faults,
    abilities: {
      adoption: false,
      stacks: false,
      appUsage: false,
      locate: false,
      adminPassword: false,
      history: false,
      keptApart: true,
      openingHours: true,
      serverAlerts: false,
    },
    ...withoutAdoption(FIXED),
    ...withoutAwaitedClients,
    ...withoutStacks(FIXED),
    ...namedWrites((change) => request(() => writes.plan(change, clock.now()))),
    getSite: () => FAKE_SITE,
    getLogin: () => LOGIN,
    async signIn({ password }) {
      if (password !== FAKE_ADMIN.password) throw new SiteError('signIn', 'That password is wrong. Try again.');
      faults.refuseSignIn = false;
      await request(() => undefined);
    },
    getStatus,
    getLastStatus: () => status,
    getDevices: () => devices,
    getClients: () => FAKE_CLIENTS,
    getAlerts: () => alerts,
    ackAlert: (alertId) =>
      request(() => {
        alerts = alerts.map((alert) => (alert.id === alertId ? { ...alert, acknowledged: true } : alert));
      }),
    getDeviceDetail: () => request(() => FAKE_DETAIL),
    getAppUsage: unsupported(FIXED),
    requestDump() {
      throw new SiteError('unsupported', FIXED);
    },
    getDump: () => null,
    getConfig: () => writes.config,
    getWirelessNetworks: () => writes.config.networks,
    getOtherNetworks: () => NO_OTHER_NETWORKS,
    push,
    ...withoutSiteRecord,
    getPush: () => writes.report,
    dismissPush() {
      writes.report &&= { ...writes.report, dismissed: true };
      notify();
    },
    carriesPhone: () => false,
    reboot: unsupported(FIXED),
    locate: unsupported(FIXED),
    removeDevice: unsupported(FIXED),
    forgetDevice: unsupported(FIXED),
    changeAdminPassword: unsupported(FIXED),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close,
    erase: close,
  };
}
