// SiteApi for a site whose devices the phone reaches directly.
import { namedWrites } from '@/api/namedWrites';
import type { SiteAbilities, SiteApi } from '@/api/SiteApi';
import { validated } from '@/domain/editConfig';
import { withEdit } from '@/domain/roster';
import type { SiteChange } from '@/types/config';
import { deviceNameSchema } from '@/types/device';
import type { ChangePlan, PushReport } from '@/types/push';
import type { Site } from '@/types/site';
import type { SiteStatus } from '@/types/status';
import { keepIfSame } from '@/utils/isSame';
import { quoted } from '@/utils/text';
import { toIso } from '@/utils/time';
import { adoptingCalls } from './adoptingCalls';
import { listClients } from './monitor/clients';
import { blockOf } from './conditions';
import { deviceCalls } from './deviceCalls';
import type { Engine } from './Engine';
import { mergeOtherNetworks } from '../openwrt/read/otherNetworks';
import { changeAdminPassword, signIn } from './passwords';
import { listAdoptions, listDevices, openSetupOf } from './views';

const ABILITIES: SiteAbilities = {
  adoption: true,
  stacks: true,
  appUsage: true,
  locate: true,
  adminPassword: true,
  serverAlerts: false,
};

export function localSiteApi(engine: Engine, listed: Site, eraseData: () => Promise<void>): SiteApi {
  const { site, monitor, pusher, alerts, stacks } = engine;

  /** Worked out at most once for each change, and the same object while it is equal. */
  function view<Data>(compute: () => Data): () => Data {
    let last: { version: number; data: Data } | undefined;
    return () => {
      if (last?.version !== site.version) last = { version: site.version, data: keepIfSame(last?.data, compute()) };
      return last.data;
    };
  }

  const getSite = view((): Site => ({ ...listed, ...site.settings.config.details }));
  const getDevices = view(() => [...listDevices(site, monitor, engine.conditions), ...stacks.getDevices()]);
  const getClients = view(() => listClients(site, monitor));
  const getPush = view(() => engine.journal.report(pusher.running, () => new Set(getClients().map(({ mac }) => mac))));
  const getLastStatus = view((): SiteStatus => {
    const { offline, lastSeen } = monitor.presence;
    const offlineSince = offline ? toIso(lastSeen ?? Date.parse(listed.createdAt)) : null;
    return {
      clientCount: monitor.clientCount,
      samples: monitor.samples,
      offlineSince,
      blocked: blockOf(site, monitor),
      measuredAt: null,
    };
  });

  /** A name changes no setting, so it stays out of the journal and reaches the devices as upkeep. */
  const renames = new WeakMap<ChangePlan, () => Promise<void>>();
  async function plan(change: SiteChange): Promise<ChangePlan> {
    if (change.kind !== 'renameDevice') return pusher.plan(change, engine.knownDead());
    const { deviceId } = change;
    const name = validated(deviceNameSchema, change.name, 'name');
    const stack = stacks.getDevices().find(({ id }) => id === deviceId);
    const old = (stack ?? site.member(deviceId)).name;
    const changes = name === old ? [] : [`Rename ${quoted(old)} to ${quoted(name)}.`];
    const devices = [{ deviceId, name: old, unavailable: null }];
    const review = { id: site.ports.crypto.uuid(), changes, devices, clientsDropped: 0, warnings: [], phoneCut: null };
    renames.set(review, () => {
      if (stack) return stacks.rename(deviceId, name);
      site.update({ roster: withEdit(site.data.roster, deviceId, { name }) });
      return site.saved();
    });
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
    await (renames.get(review)?.() ?? pusher.push(review));
    const report = getPush();
    monitor.redraw();
    void engine.tend();
    return report?.id === review.id ? report : withoutDevices;
  }

  return {
    ...namedWrites(plan),
    ...adoptingCalls(engine),
    ...deviceCalls(engine, getSite),
    abilities: ABILITIES,
    getSite,
    getDevices,
    getClients,
    getLastStatus,
    getPush,
    push,
    dismissPush: () => engine.journal.dismiss(),
    getStatus: () => engine.poll().then(getLastStatus),
    getConfig: () => site.settings.config,
    getWirelessNetworks: () => site.settings.config.networks,
    getOtherNetworks: view(() =>
      mergeOtherNetworks(
        site.adopted().flatMap(({ id }) => monitor.otherNetworksOn(id)),
        site.settings.config.networks.map(({ ssid }) => ssid),
      ),
    ),
    getAdoptions: view(() => listAdoptions(getDevices(), engine.adopter)),
    getOpenSetup: view(() => openSetupOf(site, monitor)),
    getAlerts: () => alerts.alerts,
    ackAlert: (alertId) => alerts.acknowledge(alertId),
    addStack: stacks.addStack,
    getStack: stacks.getStack,
    setStackMember: stacks.setStackMember,
    getStackMembers: stacks.getStackMembers,
    getLogin: view(() => ({ username: site.settings.adminName, editable: site.adopted().length === 0 })),
    signIn: (typed) => signIn(site, typed, engine.knownDead()),
    changeAdminPassword: (password) => changeAdminPassword(site, password, engine.knownDead()),
    onChange: (listener) => site.onChange(listener),
    close: () => engine.close(),
    erase: () => engine.close().then(eraseData),
  };
}
