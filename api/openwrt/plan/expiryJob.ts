// The device keeps guests' opening hours, and ends guest access and pairing, through one cron line that stock grants allow.
// The line compares what is with what should be, so a missed minute or a power cut is made good at its next run.
import { SECOND } from '@/constants/timing';
import { isBroadcast } from '@/domain/networks';
import { DAY_MINUTES, edgesOf, isOpenBy, minuteOfWeek } from '@/domain/openingHours';
import type { WirelessNetwork } from '@/types/network';
import type { UbusCall } from '../rpc/ubus';
import { isTrue, named, text, words, type UciOptions, type UciSection } from '../uci';
import { GUEST } from './guestSections';
import { changedOptions, type Operation } from './operations';

/** On a wifi-iface: the epoch second at which the job turns it off. */
export const DEADLINE_OPTION = 'lanward_until';
/** On a wifi-iface: when it opens, closes, opens and so on, each as the weekday (Monday is 1), hour and minute. */
export const HOURS_OPTION = 'lanward_hours';
export const CRONTAB_PATH = '/etc/crontabs/root';

export const EXPIRY_MARK = '# lanward-expiry';
/** Below 9, cron logs each run of the job. It reads the level only when it starts. */
export const LOG_LEVEL_OPTION = 'cronloglevel';
export const RESTART_CRON: UbusCall = ['rc', 'init', { name: 'cron', action: 'restart' }];

// `ubus call network reload` and not `reload_config`, which can skip the reload and leave the network on air.
// cron cuts a line at its first "#". `date` is handed the zone because only some C libraries read it from /etc/TZ.
export const EXPIRY_CRON_LINE = [
  '* * * * * now=$(date +%s); at=$(TZ=$(uci -q get "system.@system[0].timezone") date +%u%H%M); moved=;',
  `for s in $(uci -q show wireless | sed -nr "s/^wireless\\.([A-Za-z0-9_]*)\\.(${DEADLINE_OPTION}|${HOURS_OPTION})=.*/\\1/p"); do`,
  'was=0; [ "$(uci -q get wireless.$s.disabled)" != 1 ] || was=1; off=$was;',
  `edges=$(uci -q get wireless.$s.${HOURS_OPTION}); [ -z "$edges" ] || off=1;`,
  'for edge in $edges; do [ "$edge" -le "$at" ] && off=$((1 - off)); done;',
  `end=$(uci -q get wireless.$s.${DEADLINE_OPTION}); [ -n "$end" ] && [ "$end" -le "$now" ] && off=1;`,
  '[ $off = $was ] || { uci set wireless.$s.disabled=$off && moved=1; }; done;',
  `[ -z "$moved" ] || { uci commit wireless && ubus call network reload; } ${EXPIRY_MARK}`,
].join(' ');

/** The job runs once a minute, and a device's clock may be a little out either way. */
export const JOB_GRACE_MS = 70 * SECOND;

export const toEpochSeconds = (time: number): string => String(Math.ceil(time / SECOND));

const toStamp = (minute: number): number =>
  (Math.floor(minute / DAY_MINUTES) + 1) * 10_000 + Math.floor((minute % DAY_MINUTES) / 60) * 100 + (minute % 60);

/** Whether a network is on now, and what the job needs to carry on from there. It leaves alone one that is turned off. */
export function timedOptions(network: WirelessNetwork, now: number, timeZone: string): UciOptions {
  const { enabled, guestUntil, openingHours } = network;
  return {
    ...(guestUntil ? { [DEADLINE_OPTION]: toEpochSeconds(Date.parse(guestUntil)) } : {}),
    ...(enabled && openingHours ? { [HOURS_OPTION]: edgesOf(openingHours).map(toStamp).join(' ') } : {}),
    // Always written, so that it replaces what the job has set.
    disabled: isBroadcast(network, now, timeZone) ? '0' : '1',
  };
}

export const isTimed = ({ options }: UciSection): boolean => DEADLINE_OPTION in options || HOURS_OPTION in options;

const hasEnded = (options: UciOptions, time: number): boolean => Number(options[DEADLINE_OPTION]) * SECOND <= time;

/** A guest network that is on, or that the job will open again. */
export const mayAdmitGuests = ({ type, options }: UciSection, now: number): boolean =>
  type === 'wifi-iface' &&
  options.network === GUEST &&
  !hasEnded(options, now) &&
  (HOURS_OPTION in options || !isTrue(options.disabled));

/** It has hours or a deadline to keep, and this release's line is not in its crontab. */
export const lacksJob = ({ sections, crontab }: { sections: UciSection[]; crontab?: string }): boolean =>
  crontab !== undefined && crontabWithJob(crontab, true) !== crontab && sections.some(isTimed);

/** Null where the job leaves the network as it is. */
function jobWantsOn(options: UciOptions, time: number, timeZone: string): boolean | null {
  if (hasEnded(options, time)) return false;
  if (!(HOURS_OPTION in options)) return null;
  return isOpenBy(words(options[HOURS_OPTION]).map(Number), toStamp(minuteOfWeek(time, timeZone)));
}

/**
 * Whether a planned operation is one that the device's job makes by itself, and so is no drift. "due" is within the
 * job's minute. "overdue" means that the device's clock is wrong or its job is gone.
 */
export function jobStanding(
  operation: Operation,
  held: UciSection[],
  now: number,
  timeZone: string,
): 'due' | 'overdue' | null {
  if (operation.action !== 'edit' || changedOptions(operation).join() !== 'disabled') return null;
  const options = named(held, operation.config, operation.name)?.options ?? {};
  const wantsOnAt = (time: number): boolean | null => jobWantsOn(options, time, timeZone);
  const wanted = text(operation.set.disabled) !== '1';
  const agreeing = [now - JOB_GRACE_MS, now, now + JOB_GRACE_MS].filter((time) => wantsOnAt(time) === wanted).length;
  if (agreeing === 0) return null;
  return agreeing < 3 ? 'due' : 'overdue';
}

export const setsCronLogLevel = (operation: Operation): boolean => changedOptions(operation).includes(LOG_LEVEL_OPTION);

/** The owner's own lines stay as they are. */
export function crontabWithJob(crontab: string, wanted: boolean): string {
  const lines = crontab === '' ? [] : crontab.replace(/\n$/, '').split('\n');
  if (wanted ? lines.includes(EXPIRY_CRON_LINE) : !crontab.includes(EXPIRY_MARK)) return crontab;
  const kept = lines.filter((line) => !line.endsWith(EXPIRY_MARK));
  return [...kept, ...(wanted ? [EXPIRY_CRON_LINE] : [])].map((line) => `${line}\n`).join('');
}
