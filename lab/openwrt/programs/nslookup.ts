// BusyBox's nslookup. Every outside name exists, and has the same address.
import { isIpv4, OUTSIDE_HOST } from '../../net/addresses';
import { askServer, isFound } from '../../net/routing';
import type { Program } from '../../types/equipment';
import type { Device } from '../Device';

const NO_SERVER = ';; connection timed out; no servers could be reached\n\n';
const COMPLAINTS: Record<string, string> = {
  closed: 'nslookup: read: Connection refused\n',
  noRoute: 'nslookup: write: Network is unreachable\n',
};

/** /etc/resolv.conf, which names the device's own dnsmasq while that serves DNS. */
function ownServers({ dhcp, netifd }: Device): string[] {
  const servers = dhcp.dnsmasq.resolverAt('127.0.0.1') ? [] : netifd.interfaces.nameServers();
  return servers.length > 0 ? servers : ['127.0.0.1'];
}

/** Whether the device's own programs can resolve a name. */
export const lookUp = (device: Device, name: string | null): boolean =>
  ownServers(device).some((server) => isFound(askServer(device.world.fabric, device.node, server, name)));

export const nslookup =
  (device: Device): Program =>
  (args) => {
    const [name, server = ownServers(device)[0] ?? ''] = args.filter((arg) => !arg.startsWith('-'));
    if (name === undefined)
      return { code: 1, stderr: 'Usage: nslookup [-type=QUERY_TYPE] [-debug] HOST [DNS_SERVER]\n' };
    if (!isIpv4(server)) return { code: 1, stderr: `nslookup: bad address '${server}'\n` };
    const answer = askServer(device.world.fabric, device.node, server, name);
    const head = `Server:\t\t${server}\nAddress:\t${server}:53\n\n`;
    if (answer === 'refused') return { code: 1, stdout: `${head}** server can't find ${name}: REFUSED\n\n` };
    if (isFound(answer)) {
      const source = answer === 'cached' ? 'Non-authoritative answer:\n' : '';
      const address = name === 'localhost' ? '127.0.0.1' : OUTSIDE_HOST;
      return { code: 0, stdout: `${head}${source}Name:\t${name}\nAddress: ${address}\n\n` };
    }
    device.delayReply(Number(args.find((arg) => arg.startsWith('-timeout='))?.split('=')[1] ?? 5) * 1000);
    return { code: 1, stdout: NO_SERVER, stderr: COMPLAINTS[answer] };
  };
