// Dashboard mode: SiteApi over the customer's own OpenWISP, where a site is an organization.
import { z } from 'zod';
import type { Site } from '@/types/site';
import { createDumps } from '../dumps';
import type { Ports } from '../ports';
import { SavedDocument } from '../SavedDocument';
import type { SiteAbilities, SiteApi } from '../SiteApi';
import { unsupported, withoutAdoption, withoutAwaitedClients, withoutSiteRecord, withoutStacks } from '../unsupported';
import { AlertFeed } from './AlertFeed';
import { forgetDevice, removeDevice, runCommand } from './deviceActions';
import { readReport } from './devices';
import { collectDump } from './dumpParts';
import { dropLogin } from './logins';
import { createPoller } from './poller';
import { toDetail } from './readings';
import { emptySite, siteDocument } from './savedSite';
import { SiteState } from './SiteState';
import { createViews } from './views';
import { createWrites } from './writes';

export { attachDashboardSites, dashboardSignInSchema, findDashboard, signInToDashboard } from './connect';
export type { DashboardSession, FoundDashboard } from './connect';

const EVENTS_SHOWN = 20;

const ABILITIES: SiteAbilities = {
  adoption: false,
  stacks: false,
  appUsage: false,
  locate: false,
  adminPassword: false,
  keptApart: false,
  openingHours: false,
  history: false,
  serverAlerts: true,
};

/** Works on damaged data too. Nothing changes on the dashboard. */
export async function eraseDashboardSite(ports: Ports, site: Site): Promise<void> {
  await siteDocument(ports, site.id).erase();
  await dropLogin(ports, site.dashboardUrl ?? '', site.id);
}

/** Erases every dashboard site and login among `keys`, for when the list that names them is lost. */
export async function eraseDashboards(ports: Ports, keys: readonly string[]): Promise<void> {
  for (const key of keys.filter((name) => name.startsWith('lanward.dashboard')))
    await new SavedDocument(ports, key, { version: 1, schema: z.unknown() }).erase();
}

export async function openDashboardSite(ports: Ports, site: Site): Promise<SiteApi> {
  const document = siteDocument(ports, site.id);
  const state = new SiteState(ports, site, document, (await document.load()) ?? emptySite(site));
  await state.loadLogin();
  const alerts = new AlertFeed(state);
  const poll = createPoller(state, alerts);
  const views = createViews(state);
  const dumps = createDumps({
    ports,
    site: views.getSite,
    onChange: () => state.changes.raise(),
    secrets: () => state.secrets(),
    nameOf: (deviceId) => views.getDevices().find(({ id }) => id === deviceId)?.name,
    collect: (deviceId, signal) => collectDump(state, deviceId, signal),
  });

  function close(): Promise<void> {
    dumps.close();
    return state.close();
  }

  return {
    abilities: ABILITIES,
    ...views,
    ...createWrites(state),
    ...withoutAdoption('Devices join a dashboard by themselves, once they have its address and shared secret.'),
    ...withoutAwaitedClients,
    ...withoutStacks('OpenWISP does not manage switch stacks. Add the stack to a local site.'),
    ...withoutSiteRecord,
    getAppUsage: unsupported('OpenWISP does not measure application usage.'),
    locate: unsupported('OpenWISP cannot blink a device’s lights.'),
    changeAdminPassword: unsupported('Change your password on the dashboard itself.'),
    requestDump: dumps.requestDump,
    getDump: dumps.getDump,
    getStatus: () => poll().then(views.getLastStatus),
    ackAlert: (alertId) => alerts.acknowledge(alertId),
    async getDeviceDetail(deviceId) {
      const report = await readReport(state, deviceId);
      const events = state.data.alerts.filter((alert) => alert.deviceId === deviceId).slice(0, EVENTS_SHOWN);
      return toDetail(
        report,
        events.map(({ time, message }) => ({ time, message })),
      );
    },
    carriesPhone: (deviceId) => state.data.onWifi && state.data.readings[deviceId]?.hasRadio !== false,
    reboot: async (deviceId) => void (await runCommand(state, deviceId, { type: 'reboot', input: null })),
    removeDevice: (deviceId) => removeDevice(state, deviceId),
    forgetDevice: (deviceId) => forgetDevice(state, deviceId),
    signIn: (signIn) => state.signIn(signIn),
    onChange: state.changes.subscribe,
    close,
    async erase() {
      // A phone too full to save must still be able to erase.
      await close().catch(ports.log.catching('dashboard: saving a site that is being erased'));
      await eraseDashboardSite(ports, site);
    },
  };
}
