import { formatInZone } from './time';

function scaled(amount: number, units: string[]): string {
  let step = 0;
  while (step < units.length - 1 && amount / 1000 ** step >= 999.5) step += 1;
  const figure = amount / 1000 ** step;
  return `${step > 0 && figure < 9.95 ? figure.toFixed(1) : Math.round(figure)} ${units[step]}`;
}

export const bytesInWords = (bytes: number): string => scaled(bytes, ['B', 'kB', 'MB', 'GB', 'TB']);

/** In bits, as internet plans are sold. */
export const rateInWords = (bytesPerSecond: number): string =>
  scaled(bytesPerSecond * 8, ['bps', 'kbps', 'Mbps', 'Gbps']);

/** The two largest units: "3 d 4 h", "2 h 5 min", "40 s". */
export function durationInWords(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  if (hours > 0) return `${hours} h ${minutes % 60} min`;
  return minutes > 0 ? `${minutes} min` : `${Math.floor(seconds)} s`;
}

/** "14:05" on the site's today, and "14:05 on 3 Jan" on any other day. */
export function momentInWords(time: string | number, timeZone: string, now: number): string {
  const today = formatInZone(time, timeZone, 'yyyy-MM-dd') === formatInZone(now, timeZone, 'yyyy-MM-dd');
  return formatInZone(time, timeZone, today ? 'HH:mm' : "HH:mm 'on' d MMM");
}

/** Minutes and seconds, such as 2:05. */
export function formatCountdown(leftMs: number): string {
  const seconds = Math.floor(leftMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
