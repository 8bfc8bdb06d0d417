// What an OpenWrt device gives to a tech-support dump. Logins (rpcd), certificates and key files are never read.
import { z } from 'zod';
import type { DumpParts } from '@/api/dumps';
import { dataOf, STATUS, succeeded, type UbusCall, type UbusReader, type UbusReply } from '../rpc/ubus';

const LOG_LINES = 2000;

const PARTS: Record<string, UbusCall> = {
  board: ['system', 'board'],
  system: ['system', 'info'],
  hardware: ['luci-rpc', 'getBoardJSON'],
  interfaces: ['network.interface', 'dump'],
  ports: ['luci-rpc', 'getNetworkDevices'],
  radios: ['luci-rpc', 'getWirelessDevices'],
  log: ['log', 'read', { lines: LOG_LINES, stream: false }],
  'kernel log': ['file', 'exec', { command: '/bin/dmesg', params: ['-r'] }],
  ...Object.fromEntries(
    ['network', 'wireless', 'dhcp', 'firewall', 'system'].map((config) => [
      `${config} settings`,
      ['uci', 'get', { config }] as const,
    ]),
  ),
};

/** Stock 24.10 grants the log only this way. */
const LOG_AS_TEXT: UbusCall = ['file', 'exec', { command: '/usr/libexec/syslog-wrapper' }];

const radiosSchema = z.record(
  z.string(),
  z.object({ interfaces: z.array(z.object({ ifname: z.string().optional() })).default([]) }),
);

function whyMissing({ status }: UbusReply): string {
  if (status === STATUS.denied || status === STATUS.noAccess) return 'The device does not allow reading this.';
  return status === STATUS.notFound ? 'The device does not have this.' : `The device answered with error ${status}.`;
}

async function readNamed(read: UbusReader, calls: Record<string, UbusCall>): Promise<Record<string, UbusReply>> {
  const names = Object.keys(calls);
  const replies = names.length > 0 ? await read(Object.values(calls)) : [];
  return Object.fromEntries(replies.map((reply, index) => [names[index], reply]));
}

export async function readDumpParts(read: UbusReader): Promise<DumpParts> {
  const first = await readNamed(read, PARTS);
  const ifnames = Object.values(dataOf(first.radios, radiosSchema) ?? {})
    .flatMap((radio) => radio.interfaces)
    .flatMap(({ ifname }) => ifname ?? []);
  const second = await readNamed(read, {
    ...(succeeded(first.log) ? {} : { log: LOG_AS_TEXT }),
    ...Object.fromEntries(
      ifnames.map((device) => [`clients of ${device}`, ['iwinfo', 'assoclist', { device }] as const]),
    ),
  });

  const dump: DumpParts = { parts: {}, skipped: {} };
  for (const [name, reply] of Object.entries({ ...first, ...second })) {
    if (succeeded(reply)) dump.parts[name] = reply.data;
    else dump.skipped[name] = whyMissing(reply);
  }
  return dump;
}
