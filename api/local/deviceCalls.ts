// The SiteApi calls that read or act on single devices. A switch stack has a driver of its own.
import { awaitWave } from '@/api/clock';
import { createDumps } from '@/api/dumps';
import { readDetail, type CpuTicks } from '@/api/openwrt/read/detail';
import { readDumpParts } from '@/api/openwrt/read/dumpParts';
import { blinkLights } from '@/api/openwrt/locate';
import { layoutOf } from '@/api/openwrt/read/layout';
import { succeeded } from '@/api/openwrt/rpc/ubus';
import { createUsageReader } from '@/api/openwrt/read/usage';
import type { SiteApi } from '@/api/SiteApi';
import { SiteError } from '@/types/errors';
import type { Site } from '@/types/site';
import type { Scheduler } from './Scheduler';
import { clearDevice } from './adoption/removeDevice';
import { quoted } from '@/utils/text';
import { withAirFacts } from './channelCalls';
import { extenderForgotten, memberRemoved, pairingEnded } from './state/members';
import { carriesPhone } from './views';

type DeviceCall =
  | 'getDeviceDetail'
  | 'getAppUsage'
  | 'requestDump'
  | 'getDump'
  | 'carriesPhone'
  | 'reboot'
  | 'locate'
  | 'removeDevice'
  | 'forgetDevice';

export const isStack = ({ stacks }: Scheduler, deviceId: string): boolean =>
  stacks.getDevices().some(({ id }) => id === deviceId);

export function deviceCalls(scheduler: Scheduler, getSite: () => Site): Pick<SiteApi, DeviceCall> {
  const { site, stacks, monitor } = scheduler;
  const cpuTicks = new Map<string, CpuTicks | undefined>();
  const readUsage = createUsageReader(site.id, site.ports);

  function secrets(): string[] {
    const { password, link, versions, devices, pairings } = site.data;
    const networks = Object.values(versions).flatMap(({ config }) => config.networks);
    return [
      password,
      ...[link, ...networks].map(({ passphrase }) => passphrase),
      ...Object.values(devices).flatMap(({ otherPasswords }) => otherPasswords.map((other) => other.password)),
      ...pairings.map(({ pairingCode }) => pairingCode),
      ...stacks.secrets(),
    ].filter(Boolean);
  }

  const dumps = createDumps({
    ports: site.ports,
    site: getSite,
    onChange: () => site.changed(),
    secrets,
    nameOf: (deviceId) => (site.find(deviceId) ?? stacks.getDevices().find(({ id }) => id === deviceId))?.name,
    collect: async (deviceId, signal) =>
      isStack(scheduler, deviceId)
        ? stacks.collectDump(deviceId, signal)
        : { name: site.member(deviceId).name, ...(await readDumpParts(site.connection(deviceId).ask)) },
  });
  site.signal.addEventListener('abort', dumps.close);

  async function forgetDevice(deviceId: string): Promise<void> {
    if (isStack(scheduler, deviceId)) return stacks.forget(deviceId);
    const name = site.find(deviceId)?.name;
    await site.store.commit(
      name === undefined
        ? pairingEnded(deviceId)
        : memberRemoved(deviceId, site.historyEntry(`Remove ${quoted(name)} from the site.`)),
    );
    scheduler.pairer.cancel(deviceId);
    monitor.redraw();
    void scheduler.finishOwedWrites();
  }

  return {
    requestDump: dumps.requestDump,
    getDump: dumps.getDump,
    async forgetDevice(deviceId) {
      const member = site.find(deviceId);
      await forgetDevice(deviceId);
      if (member?.type === 'extender') site.store.apply(extenderForgotten(member.serial));
    },
    carriesPhone: (deviceId) => carriesPhone(site, deviceId),

    async getDeviceDetail(deviceId) {
      if (isStack(scheduler, deviceId)) return stacks.getDeviceDetail(deviceId);
      const connection = site.connection(site.member(deviceId).id);
      const snapshot = site.seen.get(deviceId) ?? (await connection.poll()).snapshot;
      const { detail, ticks } = await readDetail(
        connection.ask,
        snapshot,
        secrets(),
        site.ports.clock,
        cpuTicks.get(deviceId),
      );
      cpuTicks.set(deviceId, ticks);
      return withAirFacts(site, deviceId, snapshot, detail);
    },

    async getAppUsage(window) {
      const sources = site
        .adopted()
        .filter(({ family, type }) => family === 'prepared' && type !== 'switch')
        .map(async ({ id, name }, position) => {
          const { offline } = monitor.watch(id).presence;
          const connection = site.connection(id);
          const snapshot =
            site.seen.get(id) ??
            (offline ? undefined : await connection.poll().catch(site.ports.log.catching(`read ${id}`)))?.snapshot;
          const read: typeof connection.ask = (calls) =>
            awaitWave(site.ports.clock, position).then(() => connection.ask(calls));
          return { name, offline, isRouter: snapshot !== undefined && layoutOf(snapshot).isRouter, read };
        });
      return readUsage(await Promise.all(sources), window);
    },

    async reboot(deviceId) {
      if (isStack(scheduler, deviceId)) return stacks.reboot(deviceId);
      const connection = site.connection(site.member(deviceId).id);
      await site.withDevice(deviceId, async () => {
        const session = await connection.signIn();
        // A restart now would make an unconfirmed change permanent.
        if (session.handedOver)
          throw new SiteError('busy', 'It is in the middle of a change. Try again in a few minutes.');
        // It often goes down before it can answer.
        const [reply] =
          (await connection
            .send(session, [['system', 'reboot']], 3000)
            .catch(site.ports.log.catching('reply to a restart'))) ?? [];
        if (reply && !succeeded(reply))
          throw new SiteError('refused', 'It refused to restart. Unplug it for ten seconds instead.');
      });
      monitor.restarts.asked(deviceId);
    },

    async locate(deviceId) {
      if (isStack(scheduler, deviceId))
        throw new SiteError(
          'unsupported',
          'Lanward cannot make a switch stack’s lights flash. Look for its serial number instead.',
        );
      const hasHelpers = site.member(deviceId).family === 'prepared' || Boolean(site.seen.get(deviceId)?.helpers);
      await site.withDevice(deviceId, () => blinkLights(site.connection(deviceId), hasHelpers));
    },

    async removeDevice(deviceId, leavePassword) {
      const caveat = site.find(deviceId) && (await clearDevice(site, scheduler.helpers, deviceId, leavePassword));
      await forgetDevice(deviceId);
      return caveat;
    },
  };
}
