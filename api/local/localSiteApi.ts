// SiteApi for a site whose devices the phone reaches directly.
import { namedWrites } from '@/api/namedWrites';
import type { SiteAbilities, SiteApi } from '@/api/SiteApi';
import { listTakenOver } from '@/domain/takenOver';
import type { SiteChange } from '@/types/config';
import type { ChangePlan, PushReport } from '@/types/push';
import type { Site } from '@/types/site';
import type { SiteStatus } from '@/types/status';
import { keepIfSame } from '@/utils/isSame';
import { toIso } from '@/utils/time';
import { adoptingCalls } from './adoptingCalls';
import { listAwaitedClients, listClients } from './monitor/clients';
import { planRename } from './change/rename';
import { reportOf } from './change/report';
import { deviceCalls } from './deviceCalls';
import type { Scheduler } from './Scheduler';
import { mergeOtherNetworks } from '../openwrt/read/otherNetworks';
import { listAdoptions } from './adoptionViews';
import { channelCalls } from './channelCalls';
import { changeAdminPassword } from './reconcile/adminPassword';
import { signIn } from './reconcile/signIn';
import { clientsAccountedFor } from './state/awaited';
import { reportDismissed } from './state/changes';
import { listDevices, listHistory, openSetupOf } from './views';

const ABILITIES: SiteAbilities = {
  adoption: true,
  stacks: true,
  appUsage: true,
  locate: true,
  adminPassword: true,
  openingHours: true,
  history: true,
  keptApart: true,
  serverAlerts: false,
};

export function localSiteApi(scheduler: Scheduler, listed: Site, eraseData: () => Promise<void>): SiteApi {
  const { site, monitor, changes, problems, alerts, stacks } = scheduler;

  /** Worked out at most once for each change, and the same object while it is equal. */
  function view<Data>(compute: () => Data): () => Data {
    let last: { version: number; data: Data } | undefined;
    return () => {
      const version = site.changes.version();
      if (last?.version !== version) last = { version, data: keepIfSame(last?.data, compute()) };
      return last.data;
    };
  }

  const getSite = view((): Site => ({ ...listed, ...site.settings.config.details }));
  const getDevices = view(() => [...listDevices(site, monitor, problems, scheduler.helpers), ...stacks.getDevices()]);
  const getClients = view(() => listClients(site, monitor));
  const getPush = view(() => reportOf(site, changes, () => new Set(getClients().map(({ mac }) => mac))));
  const getLastStatus = view((): SiteStatus => {
    const { offline, lastSeen } = monitor.presence;
    const offlineSince = offline ? toIso(lastSeen ?? Date.parse(listed.createdAt)) : null;
    return {
      clientCount: monitor.clientCount,
      samples: monitor.samples,
      offlineSince,
      blocked: problems.block(),
      health: monitor.health.report(),
      measuredAt: null,
    };
  });

  const channels = channelCalls(site);

  const renames = new WeakMap<ChangePlan, () => Promise<void>>();
  async function plan(change: SiteChange): Promise<ChangePlan> {
    if (change.kind !== 'renameDevice') return changes.plan(change, scheduler.knownDead());
    const { review, rename } = planRename(site, stacks, change);
    renames.set(review, rename);
    return review;
  }

  async function push(review: ChangePlan): Promise<PushReport> {
    const withoutDevices = {
      id: review.id,
      changes: review.changes,
      running: false,
      devices: [],
      rejoin: null,
      missingClients: [],
      canUndo: false,
      dismissed: false,
    };
    if (review.changes.length === 0) return withoutDevices;
    await (renames.get(review)?.() ?? changes.push(review));
    const report = getPush();
    monitor.redraw();
    scheduler.saveLog();
    void scheduler.finishOwedWrites();
    return report?.id === review.id ? report : withoutDevices;
  }

  return {
    ...namedWrites(plan),
    ...adoptingCalls(scheduler),
    ...deviceCalls(scheduler, getSite),
    ...channels,
    getChannelClash: view(channels.getChannelClash),
    abilities: ABILITIES,
    getSite,
    getDevices,
    getClients,
    getAwaitedClients: view(() => listAwaitedClients(site, monitor)),
    dismissAwaitedClients: (macs) => site.store.apply(clientsAccountedFor(macs)),
    getLastStatus,
    getPush,
    push,
    dismissPush: () => site.store.apply(reportDismissed()),
    getTakenOver: view(() => listTakenOver(site.settings, site.data.roster)),
    getHistory: view(() => listHistory(site)),
    getStatus: () => scheduler.poll().then(getLastStatus),
    getConfig: () => site.settings.config,
    getWirelessNetworks: () => site.settings.config.networks,
    getOtherNetworks: view(() =>
      mergeOtherNetworks(
        site.adopted().flatMap(({ id }) => monitor.otherNetworksOn(id)),
        site.settings.config.networks,
      ),
    ),
    getAdoptions: view(() => listAdoptions(site, getDevices(), scheduler.adopter.states)),
    getOpenSetup: view(() => openSetupOf(site, monitor)),
    getAlerts: () => alerts.alerts,
    ackAlert: (alertId) => alerts.acknowledge(alertId),
    addStack: stacks.addStack,
    getStack: stacks.getStack,
    setStackMember: stacks.setStackMember,
    getStackMembers: stacks.getStackMembers,
    getLogin: view(() => ({ username: site.settings.adminName, editable: site.adopted().length === 0 })),
    signIn: (typed) => signIn(site, typed, scheduler.knownDead()),
    async changeAdminPassword(password) {
      const missed = await changeAdminPassword(site, scheduler.relocator, password, scheduler.knownDead());
      // The record then says that the site's password has changed, which other phones go by.
      await scheduler.finishOwedWrites();
      return missed;
    },
    onChange: (listener) => site.changes.subscribe(() => site.signal.aborted || listener()),
    close: () => scheduler.close(),
    erase: () => scheduler.close().then(eraseData),
  };
}
