// What a change would do on a dashboard site. Planning only reads.
import { describeChanges, mustJoinAgain, warnAbout } from '@/domain/describeChange';
import { editConfig } from '@/domain/editConfig';
import { admits, isOnAir, lacksPassphrase } from '@/domain/networks';
import type { WifiClient } from '@/types/client';
import type { SiteChange, SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { WirelessNetwork } from '@/types/network';
import type { ChangePlan, PhoneCut } from '@/types/push';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted, toHex } from '@/utils/text';
import { isInService, readDevices } from './devices';
import { readOwnTemplate } from './readTemplates';
import { renderTemplate, TEMPLATE_NAME, type TemplateBody } from './renderTemplate';
import { deviceRow, OPENWRT_BACKEND, type DeviceRow, type TemplateRow } from './replies';
import type { SiteState } from './SiteState';

export type Work =
  | { kind: 'edit'; before: SiteConfig; after: SiteConfig; read: TemplateRow | undefined; body: TemplateBody | null }
  | { kind: 'rename'; deviceId: string; from: string; to: string }
  | { kind: 'resend'; continuesPush: boolean };

export interface Planned {
  plan: ChangePlan;
  work: Work;
}

const HOST_NAME = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?(\.[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?)*$/i;

const nameFault = (message: string): SiteError => new SiteError('field', message, 'name');

function toPlan(state: SiteState, changes: string[], rows: DeviceRow[], more?: Partial<ChangePlan>): ChangePlan {
  const devices = rows.map(({ id, name }) => ({ deviceId: id, name, unavailable: null }));
  return { id: state.ports.crypto.uuid(), changes, devices, clientsDropped: 0, warnings: [], phoneCut: null, ...more };
}

export async function planChange(state: SiteState, change: SiteChange): Promise<Planned> {
  const { clock, crypto } = state.ports;
  switch (change.kind) {
    case 'setChannels':
      throw new SiteError('unsupported', 'Channels are set in the dashboard, on each device’s own page.');
    case 'takeOver':
    case 'giveBack':
      throw new SiteError('unsupported', 'That network comes from another template. Change it on the dashboard.');
    case 'renameDevice':
      return planRename(state, change.deviceId, change.name.trim());
    case 'retry':
    case 'repair': {
      const rows = (await readDevices(state)).filter((row) => isInService(row) && change.deviceIds.includes(row.id));
      const names = listInWords(rows.map(({ name }) => name));
      const plan = toPlan(state, rows.length > 0 ? [`Send the site’s settings to ${names} again.`] : [], rows);
      return { plan, work: { kind: 'resend', continuesPush: change.kind === 'retry' } };
    }
    case 'undo':
      return planUndo(state);
    default: {
      const newId = (): string => toHex(crypto.randomBytes(4));
      return planEdit(state, (config) =>
        editConfig(config, change, { siteId: state.site.id, now: clock.now(), newId }),
      );
    }
  }
}

async function planUndo(state: SiteState): Promise<Planned> {
  const undo = state.data.push?.undo;
  if (!undo) throw new SiteError('refused', 'There is no change to undo.');
  const planned = await ('config' in undo
    ? planEdit(state, () => undo.config)
    : planRename(state, undo.deviceId, undo.name));
  // Judged by what this plan has just read, since a poll may be late.
  const { work } = planned;
  if (isSame(work.kind === 'edit' ? work.before : work.kind === 'rename' && work.from, undo.left)) return planned;
  throw new SiteError(
    'refused',
    'The site has been changed since. Check its settings, and make the change again if you need it.',
  );
}

async function planRename(state: SiteState, deviceId: string, name: string): Promise<Planned> {
  if (name.length > 64 || !HOST_NAME.test(name))
    throw nameFault('The dashboard takes only letters, digits and dashes in a name, such as Front-desk.');
  const rows = await readDevices(state);
  const row = rows.find(({ id }) => id === deviceId);
  if (!row) throw new SiteError('refused', 'That device is no longer on the dashboard.');
  if (rows.some((other) => other !== row && other.name.toLowerCase() === name.toLowerCase()))
    throw nameFault('Another device of this site has that name. Choose a different one.');
  const changes = row.name === name ? [] : [`Rename ${quoted(row.name)} to ${quoted(name)}.`];
  const plan = toPlan(state, changes, changes.length > 0 && row.config ? [row] : []);
  return { plan, work: { kind: 'rename', deviceId, from: row.name, to: name } };
}

async function planEdit(state: SiteState, edit: (config: SiteConfig) => SiteConfig): Promise<Planned> {
  const now = state.ports.clock.now();
  const [read, rows, { wifi }] = await Promise.all([
    state.readTemplates(),
    readDevices(state),
    state.ports.link.read(),
  ]);
  const before = { details: state.data.config.details, ...readOwnTemplate(read, state.site.id) };
  const after = edit(before);
  const keyless = after.networks.find(lacksPassphrase);
  if (keyless) throw new SiteError('refused', `Open ${quoted(keyless.ssid)} and give it a Wi-Fi password first.`);
  refuseWhatItCannotDeliver(after);
  const [old, wanted] = [renderTemplate(before, now), renderTemplate(after, now)];
  const body = isSame(old, wanted) ? null : wanted;

  const reachesDevices = body !== null && !isSame(body.config, read?.config);
  const inService = reachesDevices ? rows.filter(isInService) : [];
  const targets = await carriersOf(state, read, inService);
  const namesOf = (some: DeviceRow[]): string => listInWords(some.map(({ name }) => name));
  const leftOut = namesOf(inService.filter((row) => !targets.includes(row)));
  const offline = namesOf(targets.filter((row) => row.monitoring.status === 'critical'));
  const editedThere = body && read && !isSame(withoutSwitches(read.config), withoutSwitches(old.config));
  const taken = state.data.otherNetworks.find(({ ssid }) => hasNetwork(after, ssid) && !hasNetwork(before, ssid));
  const rulesDiffer = before.allowedOnly !== after.allowedOnly || !isSame(before.clientRules, after.clientRules);
  const unruled = rulesDiffer && listInWords(state.data.otherNetworks.map(({ ssid }) => quoted(ssid)));
  const warnings = [
    ...warnAbout(before, after),
    leftOut && `This will not reach ${leftOut}: the dashboard does not give them the template “${TEMPLATE_NAME}”.`,
    offline && `Offline now: ${offline}. The change waits on the dashboard until then.`,
    editedThere &&
      `This also replaces edits made to the template “${TEMPLATE_NAME}”, on the dashboard or by another version of Lanward.`,
    taken && `Another template also has a network called ${quoted(taken.ssid)}, so both would be on air.`,
    unruled && `Rules do not apply on ${unruled}, which Lanward does not manage.`,
    !isSame(before.details, after.details) &&
      'The site’s name, country and time zone are kept on this phone. The devices keep what the dashboard gives them.',
  ].filter((warning): warning is string => Boolean(warning));

  const broken = before.networks.filter((network) => isOnAir(network, now) && !survives(network, after, now));
  const dropped = state.data.clients.filter((client) => isDropped(client, broken, after));
  const rejoined = broken.filter((old) => after.networks.some((one) => one.id === old.id && mustJoinAgain(old, one)));
  const plan = toPlan(state, describeChanges(before, after), targets, {
    warnings,
    clientsDropped: dropped.length,
    clientsStranded: dropped.filter(({ ssid }) => rejoined.some((network) => network.ssid === ssid)).length,
    phoneCut: wifi && reachesDevices ? phoneCut(broken, dropped, before, after) : null,
  });
  return { plan, work: { kind: 'edit', before, after, read, body } };
}

/** No screen offers these here, but a site file may hold them. Dropping either quietly would weaken the site. */
function refuseWhatItCannotDeliver({ networks }: SiteConfig): void {
  const refuse = (network: WirelessNetwork, what: string, key: string): SiteError =>
    new SiteError(
      'unsupported',
      `${quoted(network.ssid)} ${what}, which Lanward cannot do through a dashboard. Import the file into a local site, or take "${key}" out of it.`,
    );
  for (const network of networks) {
    if (network.keptApart) throw refuse(network, 'is kept apart', 'keptApart');
    if (network.openingHours) throw refuse(network, 'has opening hours', 'openingHours');
  }
}

/** A new template goes to every OpenWrt device. After that, an administrator can take it off some. */
async function carriersOf(state: SiteState, own: TemplateRow | undefined, rows: DeviceRow[]): Promise<DeviceRow[]> {
  if (!own || rows.length === 0) return rows.filter((row) => row.config?.backend === OPENWRT_BACKEND);
  const carriers = await state.client.list(deviceRow, 'controller/device/', { config__templates: own.id });
  const ids = new Set(carriers.map(({ id }) => id));
  return rows.filter(({ id }) => ids.has(id));
}

const hasNetwork = (config: SiteConfig, name: string): boolean => config.networks.some(({ ssid }) => ssid === name);

/** Time alone changes `disabled`, and a newer app changes its files. Neither is an edit. */
const withoutSwitches = (config: unknown): unknown =>
  JSON.parse(JSON.stringify(config, (name, value: unknown) => (['disabled', 'files'].includes(name) ? 0 : value)));

function survives(old: WirelessNetwork, after: SiteConfig, now: number): boolean {
  const joining = ({ ssid, security, passphrase, vlan, isGuest }: WirelessNetwork): unknown[] => [
    ssid,
    security,
    passphrase,
    vlan,
    isGuest,
  ];
  const network = after.networks.find(({ id }) => id === old.id);
  if (!network || !isOnAir(network, now)) return false;
  return isSame(joining(old), joining(network)) && old.bands.every((band) => network.bands.includes(band));
}

function isDropped({ ssid, mac }: WifiClient, broken: WirelessNetwork[], after: SiteConfig): boolean {
  const network = after.networks.find((one) => one.ssid === ssid);
  return broken.some((one) => one.ssid === ssid) || (network !== undefined && !admits(after, network, mac));
}

/** The dashboard cannot tell which client this phone is, or whether it is at the site at all. */
function phoneCut(
  broken: WirelessNetwork[],
  dropped: WifiClient[],
  before: SiteConfig,
  after: SiteConfig,
): PhoneCut | null {
  const restricted = after.allowedOnly && !before.allowedOnly ? after.networks.filter((one) => !one.isGuest) : [];
  const names = [...new Set([...broken, ...restricted, ...dropped].map(({ ssid }) => quoted(ssid)))];
  if (names.length === 0) return null;
  const next = after.networks.find((one) => one.enabled && broken.some(({ id }) => id === one.id));
  return {
    certain: false,
    message: `If this phone is on ${listInWords(names)}, it may lose its Wi-Fi when the devices pick the change up. They keep the change either way, and you can reach the dashboard from any other connection.`,
    rejoin: next ? { ssid: next.ssid, security: next.security, passphrase: next.passphrase } : null,
  };
}
