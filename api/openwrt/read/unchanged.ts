// When a poll's small reading shows that the last whole one still holds.
import { isSame } from '@/utils/isSame';
import { oncePer } from '@/utils/oncePer';
import { judgeAir } from './onAir';
import type { Snapshot } from './snapshot';

/** What it shows of the radios cannot change without a trace in the files or the links. */
export const isSteady = oncePer(
  (whole: Snapshot): boolean => whole.configStamp !== '' && !whole.hasDraft && judgeAir(whole).state !== 'starting',
);

const traces = ({ configStamp, links, interfaces }: Snapshot): unknown => [
  configStamp,
  Object.entries(links).map(([name, { ifindex, master, link }]) => [name, ifindex, master, link?.carrier]),
  interfaces?.map((live) => [live.interface, live.route, live['ipv4-address']]),
];

export const isStillAsRead = (whole: Snapshot, polled: Snapshot): boolean => isSame(traces(whole), traces(polled));
