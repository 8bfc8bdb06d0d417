// The programs of an unprepared device that LuCI's grants let root run.
import type { Program } from '../types/equipment';
import type { Device } from './Device';
import { listRuleset } from './firewall/nft';
import { nslookup } from './programs/nslookup';
import { ping } from './programs/ping';

const KERNEL_LOG =
  '<6>[    0.000000] Booting Linux on physical CPU 0x0\n<6>[    8.402113] br-lan: port 1 is forwarding\n';

export function stockPrograms(device: Device): [path: string, program: Program][] {
  const reloadCron: Program = () => {
    device.cron.restart();
    return { code: 0 };
  };
  return [
    ['/bin/dmesg', () => ({ code: 0, stdout: KERNEL_LOG })],
    ['/usr/libexec/syslog-wrapper', () => ({ code: 0, stdout: device.systemLog.asText() })],
    ['/etc/init.d/cron', reloadCron],
    ['/bin/ping', ping(device)],
    ['/usr/bin/nslookup', nslookup(device)],
    ['/usr/sbin/nft', () => ({ code: 0, stdout: listRuleset(device.firewall) })],
  ];
}
