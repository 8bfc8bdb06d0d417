// A device's log as its recent events: dated, the common ones in the owner's words, and their chatter left out.
import { SECOND } from '@/constants/timing';
import { redactText } from '@/domain/redact';
import type { DeviceDetail } from '@/types/device';
import { toIso } from '@/utils/time';
import type { LogLine } from './log';

const EVENTS_MAX = 30;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** How logread begins a line: "Mon Jan 11 09:00:00 2027 daemon.notice ", on the device's wall clock. */
const STAMP = /^\w{3} (\w{3}) +(\d+) (\d\d):(\d\d):(\d\d) (\d{4}) \w+\.\w+ /;

/** The steps of a join or a restart, which end in a line below. */
const CHATTER =
  /IEEE 802\.11: (authenticated|associated|disassociated|deauthenticated)|key handshake completed|EAPOL-4WAY-HS-COMPLETED|RADIUS: starting accounting|DHCP(DISCOVER|OFFER|REQUEST)\(|crond\[\d+\]: USER |^dnsmasq\S*: (using|read)|: interface state /;

const PLAIN_WORDS: [RegExp, string][] = [
  [/AP-STA-CONNECTED (\S+)/, 'Client $1 joined the Wi-Fi.'],
  [/AP-STA-DISCONNECTED (\S+)/, 'Client $1 left the Wi-Fi.'],
  [/AP-STA-POSSIBLE-PSK-MISMATCH (\S+)/, 'Client $1 tried a wrong Wi-Fi password.'],
  [/DHCPACK\(\S+\) (\S+) \S+ (\S+)/, '$2 was given the address $1.'],
  [/DHCPACK\(\S+\) (\S+) (\S+)/, 'Client $2 was given the address $1.'],
  [/(\S+): AP-ENABLED/, 'A Wi-Fi network went on air ($1).'],
  [/(\S+): AP-DISABLED/, 'A Wi-Fi network went off air ($1).'],
  [/Wireless device '(.+)' is now (up|down)/, 'A radio is $2 ($1).'],
  [/Restart interface for phy (\S+)/, 'A radio restarted ($1).'],
  [/Set new config for phy (\S+):/, 'A radio was given its settings ($1).'],
  [/DFS-CAC-START/, 'A radio began its check for radar, and is silent until that ends.'],
  [/DFS-CAC-COMPLETED/, 'A radio finished its check for radar.'],
  [/DFS-RADAR-DETECTED/, 'A radio heard radar, and must leave its channel.'],
  [/Network device '((?:lan|wan|eth)\d*)' link is (up|down)/, 'The link on port $1 is $2.'],
  [/Interface '(.+)' is now (up|down)/, 'The connection “$1” is $2.'],
  [/firewall: Reloading firewall/, 'The firewall loaded its rules again.'],
  [/auth succeeded for '.*' from (\S+):\d+/, 'Someone at $1 signed in over SSH.'],
  [/luci: accepted login on .* from (\S+)/, 'Someone at $1 signed in to its admin page.'],
  [/luci: failed login on .* from (\S+)/, 'Someone at $1 failed to sign in to its admin page.'],
  [/procd: - init complete -/, 'It finished starting.'],
];

/** One moment, by the phone's clock and as the device's wall clock reads in seconds. */
export interface Moment {
  now: number;
  wallClock: number | undefined;
}

/** A line's age on the device's own clock needs neither its time zone nor that clock to be right. */
function dated(line: LogLine, { now, wallClock }: Moment): LogLine {
  const [stamp, month = '', ...parts] = STAMP.exec(line.message) ?? [];
  if (!stamp || wallClock === undefined) return line;
  const [day, hour, minute, second, year = 0] = parts.map(Number);
  const age = wallClock * SECOND - Date.UTC(year, MONTHS.indexOf(month), day, hour, minute, second);
  return { time: now - Math.max(0, age), message: line.message.slice(stamp.length) };
}

function inPlainWords(message: string): string {
  for (const [pattern, words] of PLAIN_WORDS) {
    const found = pattern.exec(message)?.[0];
    if (found) return found.replace(pattern, words);
  }
  return message;
}

/** Newest first. */
export const toEvents = (log: LogLine[], moment: Moment, secrets: string[]): DeviceDetail['events'] =>
  log
    .map((line) => dated(line, moment))
    .map(({ time, message }) => ({ time, message: redactText(message, secrets) }))
    .filter(({ message }) => message !== '' && !CHATTER.test(message))
    .slice(-EVENTS_MAX)
    .map(({ time, message }) => ({ time: time === null ? null : toIso(time), message: inPlainWords(message) }))
    .reverse();
