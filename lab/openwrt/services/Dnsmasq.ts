import { forward } from '../../net/routing';
import type { NameAnswer, Resolver } from '../../net/types';
import type { Device } from '../Device';
import { isSet, ofType, textOf, wordsOf, type Section } from '../uci/package';
import { odhcpdIsMain, poolsOf, type ServedPool } from './pools';
import type { Service } from './Services';

const CACHE_MS = 300_000;

interface Instance {
  section: Section;
  pid: number;
  servesDns: boolean;
  pools: ServedPool[];
  /** It restarts only when this changes. */
  signature: string;
  /** When each name was last looked up outside. */
  cache: Map<string, number>;
}

function listensOn({ section }: Instance, name: string): boolean {
  const only = wordsOf(section, 'interface');
  return (
    (only.length === 0 || only.includes(name) || name === 'loopback') &&
    !wordsOf(section, 'notinterface').includes(name)
  );
}

export class Dnsmasq implements Service {
  running = false;
  instances: Instance[] = [];
  private lastPid = 1700;

  constructor(private readonly device: Device) {}

  /** A pool is in the log even where nothing listens for its clients. */
  get pools(): ServedPool[] {
    return this.instances.flatMap((instance) => instance.pools.filter((pool) => listensOn(instance, pool.interface)));
  }

  start(): void {
    const { flash, spec, services } = this.device;
    const dhcp = flash.read('dhcp');
    const leavesDhcp = odhcpdIsMain(dhcp) && services.isEnabled('odhcpd');
    const sections = ofType(dhcp, 'dnsmasq').filter((section) => !isSet(section, 'disabled'));
    this.running = true;
    this.use(
      sections.map((section) => {
        const servesDns = ['', '53'].includes(textOf(section, 'port'));
        const pools = (leavesDhcp ? [] : poolsOf(this.device, dhcp, spec.strictPools === true, servesDns))
          .filter((pool) => ['', section.name].includes(textOf(pool.section, 'instance')))
          .filter((pool) => !this.yieldsToRival(pool));
        const signature = JSON.stringify([[...section.options], pools.map((pool) => ({ ...pool, section: null }))]);
        const kept = this.instances.find((instance) => instance.signature === signature);
        return kept ?? { section, pid: (this.lastPid += 193), servesDns, pools, signature, cache: new Map() };
      }),
    );
  }

  stop(): void {
    this.running = false;
    this.use([]);
  }

  reload(): void {
    this.start();
  }

  resolverAt(address: string): Resolver | null {
    const { name = '' } = this.device.netifd.interfaces.all.find((live) => live.address === address) ?? {};
    const instance = this.instances.find((it) => it.servesDns && listensOn(it, name));
    return instance ? (asked, depth) => this.resolve(instance, asked, depth) : null;
  }

  /** The script looks for another server once, before it first serves an interface. */
  private yieldsToRival(pool: ServedPool): boolean {
    const { world, netifd, node } = this.device;
    const live = netifd.interfaces.named(pool.interface);
    const isServed = this.instances.some(({ pools }) => pools.some((it) => it.interface === pool.interface));
    if (!live || isServed || isSet(pool.section, 'force')) return false;
    if (world.fabric.segmentAt(live.point).dhcpServers.every(({ server }) => server.node === node)) return false;
    this.device.log(
      `dnsmasq: found already running DHCP-server on interface '${live.netdev}' refusing to start, use 'option force 1' to override`,
    );
    return true;
  }

  private resolve(instance: Instance, name: string | null, depth: number): NameAnswer {
    const { world, node } = this.device;
    const now = world.clock.now();
    if (name === 'localhost') return 'found';
    if (name !== null && now - (instance.cache.get(name) ?? -Infinity) < CACHE_MS) return 'cached';
    const answer = forward(world.fabric, node, this.upstreamOf(instance), name, depth);
    if (name !== null && answer === 'found') instance.cache.set(name, now);
    return answer;
  }

  private upstreamOf({ section }: Instance): string[] {
    const { interfaces } = this.device.netifd;
    const given = wordsOf(section, 'server').filter((server) => !server.startsWith('/'));
    return [
      ...given.map((server) => server.replace(/#.*/, '')),
      ...(isSet(section, 'noresolv') ? [] : interfaces.nameServers()),
    ].filter((server) => !interfaces.all.some(({ address }) => address === server));
  }

  private use(instances: Instance[]): void {
    const ended = this.instances.filter((instance) => !instances.includes(instance));
    const begun = instances.filter((instance) => !this.instances.includes(instance));
    if (ended.length + begun.length === 0) return;
    this.instances = instances;
    this.device.world.fabric.changed();
    // Inside procd's jail it is always process 1. The lab jails it before 25.12, so that both kinds of log are met.
    const log = ({ pid }: Instance, line: string, part = ''): void =>
      this.device.log(`dnsmasq${part}[${this.device.board.release === '25.12' ? pid : 1}]: ${line}`);
    for (const instance of ended) log(instance, 'exiting on receipt of SIGTERM');
    for (const instance of begun) {
      log(instance, 'started, version 2.91 cachesize 1000');
      for (const { range } of instance.pools) log(instance, `DHCP, IP range ${range}`, '-dhcp');
      for (const server of this.upstreamOf(instance)) log(instance, `using nameserver ${server}#53`);
    }
  }
}
