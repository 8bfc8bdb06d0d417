/** The shop's own network, as every scenario has it. */
export const SHOP_SUBNET = { address: '192.168.1.0', prefix: 24 };
export const SHOP_ROUTER = '192.168.1.1';
// From ranges that are kept for documentation.
export const PUBLIC_ADDRESS = '198.51.100.24';
export const LINE_GATEWAY = '198.51.100.1';
export const OUTSIDE_HOST = '203.0.113.10';

const LOCAL_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  '100.64.0.0/10',
  '127.0.0.0/8',
];

const numbers = new Map<string, number>();

function toNumber(address: string): number {
  let number = numbers.get(address);
  if (number === undefined) {
    number = address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
    numbers.set(address, number);
  }
  return number;
}

const toDotted = (value: number): string => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');
const firstOf = (address: string, prefix: number): number =>
  toNumber(address) - (toNumber(address) % 2 ** (32 - prefix));

export const isIpv4 = (text: string): boolean => /^\d{1,3}(\.\d{1,3}){3}$/.test(text);

export const inSubnet = (address: string, subnet: string, prefix: number): boolean =>
  firstOf(address, prefix) === firstOf(subnet, prefix);

export const inShopSubnet = (address: string): boolean => inSubnet(address, SHOP_SUBNET.address, SHOP_SUBNET.prefix);

/** Takes "24" or "255.255.255.0". */
export const prefixOf = (mask: string): number =>
  isIpv4(mask) ? toNumber(mask).toString(2).replaceAll('0', '').length : Number(mask);

export const netmaskOf = (prefix: number): string => toDotted(2 ** 32 - 2 ** (32 - prefix));

/** A range is an address, alone or with a prefix or a netmask. */
export function inRange(address: string, range: string): boolean {
  const [start = '', mask = '32'] = range.split('/');
  return isIpv4(start) && inSubnet(address, start, prefixOf(mask));
}

export const isPublic = (address: string): boolean => !LOCAL_RANGES.some((range) => inRange(address, range));

export const hostNumberOf = (address: string): number => toNumber(address) % 256;

export const hostIn = (subnet: string, prefix: number, hostNumber: number): string =>
  toDotted(firstOf(subnet, prefix) + hostNumber);
