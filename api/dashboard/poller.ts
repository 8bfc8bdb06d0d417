// One poll of a dashboard site. Its parts run side by side, and one that is still reading is not started again.
import { isSiteError, ownerMessage } from '@/types/errors';
import { Presence } from '../Presence';
import type { AlertFeed } from './AlertFeed';
import { deleteLeftDevices } from './deviceActions';
import { clientReader, readDevices, reportReader } from './devices';
import { settlePush } from './pushProgress';
import type { SiteState } from './SiteState';

function oneAtATime(work: () => Promise<unknown>): () => Promise<unknown> {
  let running: Promise<unknown> | null = null;
  return () => (running ??= work().finally(() => (running = null)));
}

/** Returns the poll. What goes wrong shows in the site's status. */
export function createPoller(state: SiteState, alerts: AlertFeed): () => Promise<void> {
  const { clock, link, log } = state.ports;
  const saved = { lastSeen: state.data.lastAnswer, offline: false };
  const presence = new Presence(clock, () => state.update({ offline: true }), saved);
  state.closing.signal.addEventListener('abort', () => presence.stop());

  let firstPage: Promise<void> = Promise.resolve();
  const devices = oneAtATime(async () => {
    let answered = (): void => undefined;
    firstPage = new Promise((resolve) => (answered = resolve));
    const { push, leavingIds } = state.data;
    const rows = await readDevices(state, () => {
      presence.answered();
      state.update({ offline: false, blocked: null, lastAnswer: clock.now() });
      answered();
    });
    // Statuses that were asked for before a push say nothing about it.
    if (push === state.data.push) settlePush(state, rows);
    await deleteLeftDevices(state, leavingIds, rows);
  });
  const templates = oneAtATime(() => state.readTemplates());
  const afterFirstPage = [() => alerts.refresh(), reportReader(state)].map(oneAtATime);
  const clients = oneAtATime(clientReader(state));

  async function readAll(): Promise<unknown[]> {
    const listing = devices();
    await Promise.race([firstPage, listing]);
    // Templates come before alerts, which are cleaned of their passphrases.
    const reading = templates();
    const rest = afterFirstPage.map((read) => reading.then(read, read));
    const results = await Promise.allSettled([listing, reading, ...rest, listing.then(clients)]);
    return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  }

  return async () => {
    if (state.data.blocked === 'signIn') await state.loadLogin();
    if (state.data.blocked === 'signIn' || state.closing.signal.aborted) return;
    const { login } = state;
    presence.asked();
    state.update({ lastAnswer: state.data.lastAnswer ?? clock.now() });
    const onWifi = link.read().then(({ wifi }) => state.update({ onWifi: wifi !== null }));
    const [faults] = await Promise.all([readAll().catch((error: unknown) => [error]), onWifi]);

    if (!state.closing.signal.aborted) for (const fault of faults) log.note('dashboard: poll', fault);
    const stopped = faults.find((fault) => isSiteError(fault, 'signIn', 'certificate'));
    const refused = faults.find((fault) => !isSiteError(fault, 'signIn', 'certificate', 'unreachable'));
    if (stopped || refused) {
      presence.answered();
      state.update({ offline: false });
    }
    if (isSiteError(stopped) && login === state.login)
      state.update({ blocked: stopped.kind === 'signIn' ? 'signIn' : 'certificate' });
    if (!stopped) state.update({ refusal: refused === undefined ? undefined : ownerMessage(refused) });
    // A save that fails is tried again by the next poll.
    await state.save().catch(log.catching('dashboard: saving after a poll'));
  };
}
