// Devices as owners really have them, from the files in tests/fixtures/sites.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createLab, createManualClock } from '@/lab';
import { readConfigFolder } from '@/lab/configFolder';

const FOLDER = join(__dirname, '../fixtures/sites');
export const SITES = readdirSync(FOLDER);
export const OFFICE = { ssid: 'Office', key: 'office-pass-1' };

/** What the files cannot say. */
const FACTS = {
  'dumb-ap-services-off': { servicesOff: ['firewall', 'dnsmasq', 'odhcpd'] },
  'openwrt-23-05': { release: '23.05' },
};

/** A stock device with "Office" on air and the phone on it, behind the provider's router unless it is the router. */
export function ownersSite(site, spec = {}, options = {}) {
  const clock = options.clock ?? createManualClock();
  const lab = createLab({ ...options, clock });
  const configs = { ...readConfigFolder(join(FOLDER, site)), ...spec.configs };
  const whole = { name: 'ap', prepared: false, inUse: OFFICE, ...FACTS[site], ...spec, configs };
  if (!createLab({ clock: createManualClock() }).addDevice(whole).wanCabled) lab.addProviderRouter();
  const device = lab.addDevice(whole);
  lab.phone.join(OFFICE.ssid, OFFICE.key);
  return { clock, lab, device };
}
