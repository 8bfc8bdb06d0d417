// The world of one run: its equipment, its phones, and an account of all that happens.
import { createFinder, createLocalSite } from '@/api/local';
import { createLab, createManualClock } from '@/lab';
import { setUpSite } from '@/mocks/labSite';
import { isSiteError } from '@/types/errors';
import { withoutGuard } from '../shop';
import { Handset } from './Handset';
import { Judge } from './Judge';

export const OFFICE_WIFI = { ssid: 'Back-Office', key: 'ledger-and-stock' };

const EXTRAS = [
  { name: 'back', release: '25.12' },
  { name: 'office', prepared: false, password: 'office-admin-1', inUse: OFFICE_WIFI },
  { name: 'switch', type: 'switch' },
  { name: 'extender', type: 'extender' },
];

export class Shop {
  clock = createManualClock();
  lab = createLab({ clock: this.clock, roundTripMs: 20, reloadMs: 1000 });
  provider = this.lab.addProviderRouter();
  /** Never removed or reset, so that the site always has a device that every phone knows. */
  anchor = this.lab.addDevice({ name: 'front', address: this.freeAddress() });
  judge = new Judge(this);
  phones = [];
  trace = [];
  startedAt = this.clock.now();
  count = 0;

  constructor(seed) {
    this.seed = seed;
  }

  async open({ below }) {
    this.lab.serveVlan(20);
    const chosen = 1 + below(2 ** EXTRAS.length - 1);
    for (const spec of EXTRAS.filter((_, position) => chosen & (1 << position)))
      this.lab.addDevice({ ...spec, address: this.freeAddress() });
    // A power cut then keeps an unconfirmed change, as it does on a stock device.
    if (below(3) === 0) withoutGuard('front')(this.lab);
    this.note(`devices: ${this.lab.devices.map(({ name }) => name).join(', ')}`);
    const phone = new Handset(this, this.lab.phone);
    phone.getOnline();
    phone.adoptApi(await setUpSite(this.lab, phone.ports));
    this.phones.push(phone);
    for (const { label } of this.lab.devices.filter(({ spec }) => spec.type === 'extender'))
      await phone.api.addExtender({ serial: label.serial, pairingCode: label.pairingCode });
    for (let others = below(3); others > 0; others -= 1) await this.addPhone(this.anchor);
  }

  /** It opens the site from one device, or gives up where that device holds none. */
  async addPhone(device) {
    const phone = new Handset(this, this.lab.addPhone(`phone${this.next()}`));
    phone.getOnline();
    const finder = createFinder(phone.ports);
    const { id } = await finder.findByAddress(device.address);
    const { site } = await finder.unlock(id, device.password ?? '');
    if (!site) return;
    const api = await createLocalSite(phone.ports, { details: site.details, admin: null, finder });
    await api.joinExisting(id);
    phone.adoptApi(api);
    this.phones.push(phone);
    this.note(`${phone.name} opens the site from ${device.name}`);
  }

  /** A number that this run has not used, of a fixed width so that no text made from one contains another. */
  next() {
    this.count += 1;
    return String(this.count).padStart(4, '0');
  }

  /** One of those that phones search. It may be one that another device has just given up. */
  freeAddress(start = 0) {
    const addresses = Array.from({ length: 8 }, (_, index) => `192.168.1.${225 + ((start + index) % 8)}`);
    return addresses.find((address) => !this.lab.hosts.some((host) => host.address === address));
  }

  newSecret() {
    return `hush-${this.next()}`;
  }

  wait(seconds) {
    return new Promise((resolve) => this.clock.after(seconds * 1000, resolve));
  }

  note(line) {
    this.trace.push(`${((this.clock.now() - this.startedAt) / 1000).toFixed(1).padStart(8)}  ${line}`);
  }

  /** What the owner is told of `work`: a result or an error, or neither when the app dies first. */
  async told(phone, what, work) {
    const { api } = phone;
    if (!api) return {};
    this.note(`${phone.name}: ${what}`);
    try {
      const result = await work(api);
      return phone.api === api ? { result, succeeded: true } : {};
    } catch (error) {
      if (phone.api !== api) return {};
      if (!isSiteError(error)) this.judge.object(`${what} threw ${error.stack}`);
      this.note(`${phone.name} is told: ${error.message} (${error.kind})`);
      return { error };
    }
  }
}
