// One phone and the app on it, which can be killed, backed up and given a wrong date.
import { openLocalSite } from '@/api/local';
import { POLL_INTERVAL_MS } from '@/constants/timing';
import { labPorts, memoryStore, nodeCrypto } from '@/mocks/nodePorts';
import { withPrefix } from '../faults/faults';

/** Polls are most of a run's cost, so a phone that nobody is looking at skips some. */
const TICKS_PER_POLL = 4;

/** A search for a lost device then tries 30 addresses, from .225, and not 254. */
const withSmallSubnet = withPrefix(27);

export class Handset {
  /** Null while the app is not running. */
  api = null;
  site = null;
  /** The app polls only in the foreground. */
  inForeground = false;
  aheadMs = 0;
  isFull = false;
  /** The app dies after this many more writes to either store. */
  writesLeft = Infinity;
  /** Whether its owner joins the network that a change tells them to. */
  rejoins = true;
  backup = null;
  /** Its last push, as the judge follows it. */
  attempt = null;
  launches = 0;
  ticks = 0;

  constructor(shop, station) {
    this.shop = shop;
    this.station = station;
    this.name = station.name;
    this.install({ storage: [], secrets: [] });
    this.tick();
  }

  /** New stores, so that what a dead app still writes is lost. */
  install({ storage, secrets }) {
    const { lab, clock, seed } = this.shop;
    this.ports = {
      ...labPorts(lab, this.station),
      link: { ...this.station.link, read: () => this.station.link.read().then(withSmallSubnet) },
      clock: { ...clock, now: () => clock.now() + this.aheadMs },
      crypto: nodeCrypto(`${seed} ${this.name} ${this.launches++}`),
      storage: this.fallible(memoryStore(storage)),
      secrets: this.fallible(memoryStore(secrets)),
    };
  }

  fallible(store) {
    const launch = this.launches;
    const set = async (key, value) => {
      if (this.isFull) throw new Error('No space left on device');
      store.entries.set(key, value);
      if (launch === this.launches && --this.writesLeft === 0) this.kill();
    };
    return { ...store, set };
  }

  get contents() {
    return { storage: [...this.ports.storage.entries], secrets: [...this.ports.secrets.entries] };
  }

  adoptApi(api) {
    this.api = api;
    this.site = api.getSite();
    api.onChange(() => this.api === api && this.shop.judge.hear(this));
  }

  async open() {
    this.inForeground = true;
    if (this.api) return;
    this.adoptApi(await openLocalSite(this.ports, this.site));
    this.poll();
  }

  kill() {
    const { api } = this;
    if (!api) return;
    this.shop.note(`${this.name}'s app dies`);
    this.api = null;
    this.install(this.contents);
    api.close().catch(() => {});
  }

  poll() {
    this.api?.getStatus().catch((error) => this.shop.judge.object(`a poll on ${this.name} threw ${error.stack}`));
  }

  tick() {
    const network = this.rejoins && !this.station.joined && this.api?.getPush()?.rejoin?.network;
    if (network && this.station.join(network.ssid, network.passphrase)) this.shop.note(`${this.name} rejoins`);
    if (this.inForeground && ++this.ticks % TICKS_PER_POLL === 0) this.poll();
    this.shop.clock.after(POLL_INTERVAL_MS, () => this.tick());
  }

  /** The owner knows every password, and the provider's Wi-Fi is always there. */
  getOnline() {
    const { lab, provider } = this.shop;
    if (!this.station.canReach(lab.hosts[0])) this.station.join(provider.ssid, provider.key);
  }

  /** How this phone lists a device of the lab. */
  listing(device) {
    return this.api.getDevices().find(({ mac, serial }) => mac === device.id || serial === device.label?.serial);
  }

  get members() {
    return this.shop.lab.devices.filter((device) => this.listing(device));
  }

  get networks() {
    return this.api.getWirelessNetworks();
  }
}
