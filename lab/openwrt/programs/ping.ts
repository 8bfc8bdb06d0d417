// BusyBox's ping, for one packet.
import { parseArgs } from 'node:util';
import { isIpv4, isPublic, OUTSIDE_HOST } from '../../net/addresses';
import { send } from '../../net/routing';
import type { Program } from '../../types/equipment';
import type { Device } from '../Device';
import { lookUp } from './nslookup';

const LOOK_UP_MS = 5000;
const VALUE = { type: 'string' } as const;
const OPTIONS = { c: VALUE, W: VALUE, w: VALUE, I: VALUE, s: VALUE };

export const ping =
  (device: Device): Program =>
  (args) => {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true, strict: false });
    const [host = ''] = positionals;
    const from = typeof values.I === 'string' ? values.I : undefined;
    const source = from !== undefined && isIpv4(from) ? from : undefined;
    if (!isIpv4(host) && !lookUp(device, host)) {
      device.delayReply(LOOK_UP_MS);
      return { code: 1, stderr: `ping: bad address '${host}'\n` };
    }
    const destination = isIpv4(host) ? host : OUTSIDE_HOST;
    const head = `PING ${host} (${destination})${source ? ` from ${source}` : ''}: 56 data bytes\n`;
    const fail = (reason: string): ReturnType<Program> => ({ code: 1, stdout: head, stderr: `ping: ${reason}\n` });

    const bound = device.netifd.interfaces.all.filter((it) => (source ? it.address : it.netdev) === from);
    const leg = bound.find(({ address }) => address) ?? bound[0];
    if (source && !leg) return fail("can't set multicast source interface");
    if (from !== undefined && !leg) return fail(`can't bind to interface ${from}: No such device`);
    const via = source ? undefined : leg;
    const { left, answered } = send(device.world.fabric, device.node, { source, via, destination, proto: 'icmp' });
    if (!left) return fail('sendto: Network is unreachable');
    const summary = `\n--- ${host} ping statistics ---\n1 packets transmitted, `;
    if (!answered) {
      device.delayReply(Number(values.W ?? values.w ?? 10) * 1000);
      return { code: 1, stdout: `${head}${summary}0 packets received, 100% packet loss\n` };
    }
    const reply = `64 bytes from ${destination}: seq=0 ttl=${isPublic(destination) ? 63 : 64} time=1.202 ms\n`;
    const times = 'round-trip min/avg/max = 1.202/1.202/1.202 ms\n';
    return { code: 0, stdout: `${head}${reply}${summary}1 packets received, 0% packet loss\n${times}` };
  };
