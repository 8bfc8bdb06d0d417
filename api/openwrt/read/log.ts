// The device's log. Lines can hold passphrases, so they are redacted before anything shows or keeps them.
import { execReply, logReply } from '../rpc/replies';
import { dataOf, type UbusCall, type UbusReply } from '../rpc/ubus';

export interface LogLine {
  time: number | null;
  message: string;
}

/** Stock 24.10 grants only the second, and 25.12 only the first. */
export const LOG_CALLS: UbusCall[] = [
  ['log', 'read', { lines: 200, stream: false, oneshot: true }],
  ['file', 'exec', { command: '/usr/libexec/syslog-wrapper' }],
];

/** Oldest first. */
export function toLog([structured, plain]: UbusReply[]): LogLine[] {
  const entries = dataOf(structured, logReply)?.log;
  if (entries) return entries.map(({ msg, time }) => ({ time, message: msg }));
  const lines = dataOf(plain, execReply)?.stdout.split('\n') ?? [];
  return lines.filter(Boolean).map((message) => ({ time: null, message }));
}

const CAUSES = [
  [/DFS-CAC-START/, 'radar'],
  [/INVALID_WPA_PSK/, 'passphrase'],
  [/add_iface failed|errors found in configuration|Interface initialization failed|Failed to add new bss/, 'refused'],
  [/DFS-CAC-COMPLETED|ACS-STARTED/, null],
] as const;

export type SilenceCause = (typeof CAUSES)[number][1];

/** Why a radio is silent, going by the latest line that tells. */
export function causeOfSilence(log: LogLine[]): SilenceCause {
  const causes = log.flatMap(({ message }) => CAUSES.filter(([pattern]) => pattern.test(message)));
  return causes.at(-1)?.[1] ?? null;
}
