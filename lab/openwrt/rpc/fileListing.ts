import { posix } from 'node:path';
import type { Device } from '../Device';
import type { Package } from '../uci/package';

/** dnsmasq's hook writes it when ntpd first has the time. No reply of ubus tells that. */
const TIME_VALID_FILE = ['/tmp/state/dnsmasqsec', 'ntpd says time is valid\n'] as const;

const sizes = new WeakMap<Package, number>();

/** As uci writes the file. */
function sizeOf(sections: Package): number {
  const lines = (): string[] =>
    [...sections.values()].flatMap(({ name, type, anonymous, options }) => [
      `\nconfig ${type}${anonymous ? '' : ` '${name}'`}`,
      ...[...options].flatMap(([option, value]) =>
        Array.isArray(value) ? value.map((it) => `\tlist ${option} '${it}'`) : `\toption ${option} '${value}'`,
      ),
    ]);
  const size = sizes.get(sections) ?? Buffer.byteLength(`${lines().join('\n')}\n\n`);
  sizes.set(sections, size);
  return size;
}

function entry(name: string, size: number, at: number, inode: number): object {
  const time = Math.floor(at / 1000);
  const owner = { uid: 0, gid: 0, user: 'root', group: 'root' };
  return { name, type: 'file', size, mode: 0o100600, atime: time, mtime: time, ctime: time, inode, ...owner };
}

/** The entries of `file list`. A config file takes two inodes in turn, so two commits in a second can leave no trace. */
export function listFolder({ flash, files, time, services }: Device, path: string): object[] {
  const folder = path.replace(/(.)\/$/, '$1').replace(/^\/var(?=\/|$)/, '/tmp');
  const configs = (folder === '/etc/config' ? [...flash.packages] : []).map(([name, sections], index) => {
    const { at, count } = flash.writesTo(name);
    return entry(name, sizeOf(sections), at, 1000 + index * 2 + (count % 2));
  });
  const isTimeValid = time.synchronised && services.names.includes('dnsmasq');
  const others = [...files, ...(isTimeValid ? [TIME_VALID_FILE] : [])]
    .filter(([file]) => posix.dirname(file) === folder)
    .map(([file, text], index) => entry(posix.basename(file), Buffer.byteLength(text), flash.newestAt, 2000 + index));
  return [...configs, ...others];
}
