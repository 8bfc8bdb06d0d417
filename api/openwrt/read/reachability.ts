// Asking a device to look up a name and to ping, through the programs that LuCI's Diagnostics page is granted.
import { execReply } from '../rpc/replies';
import { dataOf, type UbusCall, type UbusReply } from '../rpc/ubus';
import { ofType, words, type UciSection } from '../uci';
import { defaultRouteOf } from './layout';
import type { Snapshot } from './snapshot';
import { PROBE_PREFIX } from './wiring';

/** How long each of these calls waits for an answer. */
export const ANSWER_WAIT_S = 2;

/** Where every OpenWrt device fetches its packages. */
const PACKAGE_HOST = 'downloads.openwrt.org';
const OUTSIDE_NAME = /^[a-z0-9][a-z0-9.-]*\.(?!lan$|local$|internal$|arpa$)[a-z]{2,}$/i;

/** The app has no service of its own, so it asks for a name that the device uses anyway. */
export const outsideNameOf = (sections: UciSection[]): string =>
  ofType(sections, 'system', 'timeserver')
    .flatMap(({ options }) => words(options.server))
    .find((name) => OUTSIDE_NAME.test(name)) ?? PACKAGE_HOST;

export const isIpv4 = (address: string): boolean => !address.includes(':');

/** The server that the device itself asks, or else its router. */
export function ownResolver({ interfaces = [] }: Snapshot): string | undefined {
  const waysOut = interfaces.filter((live) => !live.interface.startsWith(PROBE_PREFIX) && defaultRouteOf(live));
  return waysOut.flatMap((live) => live['dns-server']).find(isIpv4) ?? defaultRouteOf(waysOut[0])?.nexthop;
}

export const lookUpCall = (name: string, server: string): UbusCall => [
  'file',
  'exec',
  { command: '/usr/bin/nslookup', params: ['-type=a', `-timeout=${ANSWER_WAIT_S}`, '-retry=1', name, server] },
];

/** `from` is one of the device's addresses or network devices. */
export const pingCall = (target: string, from?: string): UbusCall => [
  'file',
  'exec',
  { command: '/bin/ping', params: ['-c', '1', '-W', String(ANSWER_WAIT_S), ...(from ? ['-I', from] : []), target] },
];

export interface LookUp {
  /** The server said something, if only that it cannot help. */
  wasHeard: boolean;
  addresses: string[];
}

/** Undefined when the device would not run it. */
export function toLookUp(reply: UbusReply | undefined): LookUp | undefined {
  const stdout = dataOf(reply, execReply)?.stdout;
  if (stdout === undefined) return undefined;
  // The server's own address comes with its port.
  const addresses = [...stdout.matchAll(/^Address(?: \d+)?:\s+(\d+\.\d+\.\d+\.\d+)$/gm)].map(([, ip = '']) => ip);
  return { wasHeard: /^Server:/m.test(stdout), addresses };
}

export const wasAnswered = (ping: UbusReply | undefined): boolean => dataOf(ping, execReply)?.code === 0;

/** The address that answered, which a ping by name does not otherwise tell. */
export const answeredBy = (ping: UbusReply | undefined): string | undefined =>
  /bytes from (\d+\.\d+\.\d+\.\d+)/.exec(dataOf(ping, execReply)?.stdout ?? '')?.[1];
