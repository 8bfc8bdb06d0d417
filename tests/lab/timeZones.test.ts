import { tzOffset } from '@date-fns/tz';
import { timeZoneTable, wallClock } from '@/lab/openwrt/rpc/timeZones';

const HOUR = 3_600_000;

test.each([
  'Europe/London',
  'Europe/Athens',
  'Atlantic/Azores',
  'America/Chicago',
  'America/St_Johns',
  'America/Santiago',
  'Asia/Jerusalem',
  'Asia/Kolkata',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
])('a device in %s changes its clocks when the world does', (zone) => {
  const { tzstring } = timeZoneTable('25.12')[zone];
  const wrong = [];
  for (let time = Date.UTC(2027, 0, 1); time < Date.UTC(2028, 0, 1); time += HOUR) {
    const isWeekend = [5, 6, 0].includes(new Date(time).getUTCDay());
    if (isWeekend && wallClock(tzstring, time) - time !== tzOffset(zone, new Date(time)) * 60_000) wrong.push(time);
  }
  expect(wrong).toEqual([]);
});
