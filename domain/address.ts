// Local mode speaks only to private, link-local or loopback IPv4 addresses.
import { SCAN_ADDRESSES_MAX } from '@/constants/limits';
import { SiteError } from '@/types/errors';

const LOCAL_RANGES = [
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
  ['169.254.0.0', 16],
  ['127.0.0.0', 8],
] as const;

const HTTP_PORT = 80;
const HTTPS_PORT = 443;

const toNumber = (ip: string): number => ip.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
const toDotted = (value: number): string => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');
const firstOf = (ip: string, prefix: number): number => toNumber(ip) - (toNumber(ip) % 2 ** (32 - prefix));

export const inSameSubnet = (one: string, other: string, prefix: number): boolean =>
  firstOf(one, prefix) === firstOf(other, prefix);

/** Only the plain spelling counts, since a URL parser reads a leading zero as octal. */
const isLocalIp = (ip: string): boolean =>
  toDotted(toNumber(ip)) === ip && LOCAL_RANGES.some(([start, prefix]) => inSameSubnet(ip, start, prefix));

/** A device's address is "ip", or "ip:port" when the port is not 443. */
export const toAddress = (ip: string, port: number): string => (port === HTTPS_PORT ? ip : `${ip}:${port}`);

export const isLocalAddress = (address: string): boolean => isLocalIp(address.replace(/:\d{1,5}$/, ''));

/** Whether an HTTPS address names something on the local network. A public name can lead there too, unseen. */
export function isOnLocalNetwork(url: string): boolean {
  const [, host = ''] = /^https:\/\/(\[[^\]]*\]|[^:/]*)/.exec(url) ?? [];
  return isLocalIp(host) || /^[\w-]+$|\.(local|lan|internal|home\.arpa)$|^\[(f[cd]|fe80)/.test(host);
}

export function localUrl(address: string): string {
  if (!isLocalAddress(address))
    throw new SiteError('refused', 'That address is outside your own network. Use Discover to find the device.');
  return `https://${address}`;
}

/** Takes an address with or without scheme, port and path, as people type or paste it. */
export function parseLocalAddress(typed: string): string {
  const [, host = '', port = HTTPS_PORT] =
    /^(?:https?:\/\/)?([\d.]+|localhost)(?::(\d{1,5}))?(?:[/?#].*)?$/i.exec(
      typed.replace(/\s/g, '').replaceAll(',', '.'),
    ) ?? [];
  const parts = (host.toLowerCase() === 'localhost' ? '127.0.0.1' : host).split('.');
  if (
    parts.length !== 4 ||
    parts.some((part) => part === '' || Number(part) > 255) ||
    Number(port) < 1 ||
    Number(port) > 65535
  )
    throw new SiteError('field', 'Enter the device’s IP address, such as 192.168.1.20.', 'address');
  const ip = parts.map(Number).join('.');
  if (!isLocalIp(ip))
    throw new SiteError(
      'field',
      'That address is on the internet. Enter one on your own network, such as 192.168.1.20.',
      'address',
    );
  // The address of a plain web page names the device, and not the port that the app needs.
  return toAddress(ip, Number(port) === HTTP_PORT ? HTTPS_PORT : Number(port));
}

/** The other hosts of the phone's subnet, or of the 1,024 addresses around it. Its own /24 comes first. */
export function addressesToScan(phone: { address: string; prefix: number }): string[] {
  if (!isLocalIp(phone.address)) return [];
  const prefix = Math.max(phone.prefix, 32 - Math.log2(SCAN_ADDRESSES_MAX));
  const first = firstOf(phone.address, prefix);
  const hosts = Array.from({ length: Math.max(0, 2 ** (32 - prefix) - 2) }, (_, index) => toDotted(first + index + 1));
  const isNear = (ip: string): boolean => inSameSubnet(ip, phone.address, 24);
  return [...hosts.filter(isNear), ...hosts.filter((ip) => !isNear(ip))].filter((ip) => ip !== phone.address);
}
