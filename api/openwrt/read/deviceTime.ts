// OpenWrt 24.10 grants no call that tells the time, so it is worked out from the wall clock in `system info`.
import { HOUR, MINUTE, SECOND } from '@/constants/timing';
import { timeZoneSchema } from '@/types/fields';
import { inZone } from '@/utils/time';
import { ofType, text, type UciSection } from '../uci';

/** In epoch milliseconds. Undefined under a zone rule that has no name, or within an hour of a change of the clocks. */
export function timeFromWallClock(wallSeconds: number | undefined, sections: UciSection[]): number | undefined {
  const [system] = ofType(sections, 'system', 'system');
  if (wallSeconds === undefined || !system) return undefined;
  const wall = wallSeconds * SECOND;
  const { timezone, zonename } = system.options;
  if (/^(|UTC0?|GMT0?)$/.test(text(timezone))) return wall;
  // LuCI in 24.10 writes "America/New York".
  const zone = timeZoneSchema.safeParse(text(zonename).replaceAll(' ', '_')).data;
  if (!zone) return undefined;
  const behindAt = (time: number): number => inZone(time, zone).getTimezoneOffset() * MINUTE;
  const time = wall + behindAt(wall + behindAt(wall));
  return behindAt(time - HOUR) === behindAt(time + HOUR) ? time : undefined;
}
