// Carries out a reviewed plan on the dashboard. Polls then follow each device until it has applied or refused it.
import { MAIN_VLAN } from '@/constants/limits';
import { SECOND } from '@/constants/timing';
import { carriedVlan } from '@/domain/networks';
import { isSiteError, ownerMessage, SiteError } from '@/types/errors';
import type { ChangePlan, PushReport } from '@/types/push';
import { isSame } from '@/utils/isSame';
import { sleep } from '../clock';
import { namedWrites } from '../namedWrites';
import type { SiteApi } from '../SiteApi';
import { devicePath, resendConfig } from './deviceActions';
import { readDevices } from './devices';
import { planChange, type Work } from './planChange';
import { canUndo, settlePush, toReport, WAITING } from './pushProgress';
import { readOwnTemplate } from './readTemplates';
import { TEMPLATE_NAME, type TemplateBody } from './renderTemplate';
import { OPENWRT_BACKEND, type TemplateRow } from './replies';
import type { SavedPush } from './savedSite';
import type { SiteState } from './SiteState';

/** How many times, a second apart, a push looks for the dashboard's background task before it leaves that to polls. */
const QUEUE_LOOKS = 15;
const PLANS_KEPT = 8;

type Writes = ReturnType<typeof namedWrites> & Pick<SiteApi, 'push' | 'getPush' | 'dismissPush'>;

const stale = (): SiteError =>
  new SiteError('refused', 'The site was changed elsewhere after you reviewed this. Save again to review it afresh.');

async function saveTemplate(state: SiteState, read: TemplateRow | undefined, body: TemplateBody): Promise<void> {
  if (!isSame(await state.readTemplates(), read)) throw stale();
  const identity = { name: TEMPLATE_NAME, organization: state.organizationId, backend: OPENWRT_BACKEND };
  const readBack = (): Promise<TemplateRow | undefined> =>
    state.readTemplates().catch(state.ports.log.catching('dashboard: reading a saved template back'));
  const saving = read
    ? state.client.send(`controller/template/${read.id}/`, { method: 'patch', body })
    : state.client.send('controller/template/', {
        method: 'post',
        body: { ...identity, type: 'generic', default: true, ...body },
      });
  try {
    await saving;
  } catch (error) {
    if (!isSiteError(error, 'unreachable')) throw error;
    // Only the reply may have been lost.
    const held = await readBack();
    if (held?.notes === body.notes && isSame(held.config, body.config)) return;
    throw new SiteError(
      'unreachable',
      'The dashboard stopped answering, so the change may or may not be saved. Check the Network tab once it is back.',
    );
  }
  // The change is saved even if this fails, and the next poll reads it.
  await readBack();
}

function sentOnVlans({ data }: SiteState, work: Work): string[] {
  if (work.kind === 'rename') return [];
  const [before, after] =
    work.kind === 'edit' ? [work.before.networks, work.after.networks] : [[], data.config.networks];
  return after
    .filter((network) => network.enabled && carriedVlan(network) !== MAIN_VLAN)
    .filter((network) => !before.some((old) => isSame(old, network)))
    .map(({ ssid }) => ssid);
}

/** Resolves with the push as it stands once the dashboard has it. */
async function send(state: SiteState, plan: ChangePlan, work: Work): Promise<SavedPush> {
  const rows = work.kind === 'edit' && plan.devices.length > 0 ? await readDevices(state) : [];
  const behind = new Set(rows.filter((row) => row.config?.status === 'modified').map(({ id }) => id));
  const devices = plan.devices.map(({ deviceId, name }): SavedPush['devices'][number] => ({
    ...{ deviceId, name, state: 'pending', reason: WAITING },
    // A change to a device itself is marked before the reply.
    ...{ queued: work.kind !== 'edit', wasModified: behind.has(deviceId), sentAt: state.ports.clock.now() },
  }));
  const push = {
    id: plan.id,
    changes: plan.changes,
    devices,
    undo: null,
    dismissed: false,
    onVlans: sentOnVlans(state, work),
  };

  if (work.kind === 'edit') {
    if (work.body) await saveTemplate(state, work.read, work.body);
    // As the next poll will read it, so that only a real edit differs from it.
    const left = { ...work.after, ...readOwnTemplate(work.body ?? work.read, state.site.id) };
    state.update({ config: left });
    return { ...push, undo: { config: work.before, left } };
  }
  if (work.kind === 'rename') {
    const refused = new SiteError('field', 'The dashboard refused that name. Choose a different one.', 'name');
    const faults = { 400: refused, 422: refused };
    await state.client.send(devicePath(work.deviceId), { method: 'patch', body: { name: work.to }, faults });
    state.update({
      deviceRows: state.data.deviceRows.map((row) => (row.id === work.deviceId ? { ...row, name: work.to } : row)),
    });
    return { ...push, undo: { deviceId: work.deviceId, name: work.from, left: work.to } };
  }
  for (const device of devices)
    await resendConfig(state, device.deviceId).catch((error: unknown) => {
      if (isSiteError(error, 'signIn', 'certificate')) throw error;
      state.ports.log.note('dashboard: sending settings again', error);
      Object.assign(device, { state: 'failed', reason: ownerMessage(error), final: true });
    });
  const last = state.data.push;
  if (!last || !work.continuesPush) return push;
  const again = new Map([...last.devices, ...devices].map((device) => [device.deviceId, device]));
  return { ...push, changes: last.changes, undo: last.undo, devices: [...again.values()] };
}

async function watchUntilQueued(state: SiteState): Promise<void> {
  for (let look = 0; look < QUEUE_LOOKS; look++) {
    settlePush(state, await readDevices(state));
    if (!state.data.push?.devices.some((device) => device.state === 'pending' && !device.queued)) return;
    await sleep(state.ports.clock, SECOND, state.closing.signal);
  }
}

export function createWrites(state: SiteState): Writes {
  const planned = new Map<string, Work>();
  let latest: { planId: string; report: Promise<PushReport> } | null = null;

  async function carryOut(plan: ChangePlan, work: Work): Promise<PushReport> {
    state.update({ pushing: true });
    try {
      const push = await send(state, plan, work);
      planned.delete(plan.id);
      state.update({ push });
      await state.save();
      // The dashboard has the change, so losing sight of it here is no failure.
      await watchUntilQueued(state).catch(state.ports.log.catching('dashboard: watching a push'));
      return toReport(state.data.push ?? push, false, canUndo(state.data));
    } catch (error) {
      latest = null;
      throw error;
    } finally {
      state.update({ pushing: false });
      await state.save();
    }
  }

  return {
    ...namedWrites(async (change) => {
      const { plan, work } = await planChange(state, change);
      planned.set(plan.id, work);
      for (const id of [...planned.keys()].slice(0, -PLANS_KEPT)) planned.delete(id);
      return plan;
    }),
    push(plan) {
      if (latest?.planId === plan.id) return latest.report;
      if (state.data.pushing)
        return Promise.reject(new SiteError('busy', 'Another change is being sent. Wait for it, then try again.'));
      const work = planned.get(plan.id);
      if (!work) return Promise.reject(stale());
      latest = { planId: plan.id, report: carryOut(plan, work) };
      return latest.report;
    },
    getPush: state.view(
      (data) => [data.push, data.pushing && data.push?.id === latest?.planId, canUndo(data)],
      (push, running, undoable) => push && toReport(push, running, undoable),
    ),
    dismissPush() {
      const { push } = state.data;
      if (push) state.update({ push: { ...push, dismissed: true } });
    },
  };
}
