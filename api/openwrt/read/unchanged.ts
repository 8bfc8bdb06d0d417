// When a poll's small reading shows that the last whole one still holds.
import { MINUTE } from '@/constants/timing';
import { isSame } from '@/utils/isSame';
import { judgeAir } from './onAir';
import type { Snapshot } from './snapshot';

/** What it shows of the radios cannot change without a trace in the files or the links. */
export const isSteady = (whole: Snapshot): boolean =>
  whole.configStamp !== '' && !whole.hasDraft && judgeAir(whole).state !== 'starting';

/** A network that restarts comes back under a new index, or with its carrier's changes counted up. */
export const linkTraces = (links: Snapshot['links']): unknown =>
  Object.entries(links).map(([name, { ifindex, master, link }]) => [
    name,
    ifindex,
    master,
    link?.carrier,
    link?.changes,
  ]);

/** Two saves of one size within a second leave the same stamp, so none may fall in the second of the reading. */
export const wasSavedEarlier = ({ savedAt, clock: { now } }: Snapshot): boolean =>
  now !== undefined && savedAt.every((time) => time < now || time > now + MINUTE);

const traces = ({ configStamp, links, interfaces }: Snapshot): unknown => [
  configStamp,
  linkTraces(links),
  interfaces?.map((live) => [live.interface, live.route, live['ipv4-address']]),
];

export const isStillAsRead = (whole: Snapshot, polled: Snapshot): boolean => isSame(traces(whole), traces(polled));
