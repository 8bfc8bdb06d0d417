// The rules that are loaded. With none, every packet passes and none is masqueraded.
import { inRange, inSubnet } from '../../net/addresses';
import type { Leg, Packet } from '../../net/types';
import type { Device } from '../Device';
import type { Service } from '../services/Services';
import { readRuleset, type Rule, type Ruleset, type Zone } from './ruleset';

const VERDICTS = ['accept', 'reject', 'drop'];

const holdsPort = (ranges: string[], port = NaN): boolean =>
  ranges.length === 0 ||
  ranges
    .map((range) => range.split(/[-:]/).map(Number))
    .some(([first = 0, last = first]) => port >= first && port <= last);

export class Firewall implements Service {
  loaded: Ruleset | null = null;

  constructor(private readonly device: Device) {}

  get running(): boolean {
    return this.loaded !== null;
  }

  start(): void {
    if (!this.loaded) this.load();
  }

  stop(): void {
    this.loaded = null;
    this.device.world.fabric.changed();
  }

  /** fw4 refuses to reload what is not loaded. */
  reload(): void {
    if (this.loaded) this.load();
  }

  /** Zones match the kernel's devices, so two interfaces on one device share a zone. */
  netdevsOf({ networks, devices }: Zone): string[] {
    const { interfaces } = this.device.netifd;
    return [...devices, ...networks.flatMap((name) => interfaces.named(name)?.netdev || [])];
  }

  passes(from: Leg | null, to: Leg | null, packet: Packet): boolean {
    if (!this.loaded) return true;
    const { rules, defaults } = this.loaded;
    const [source, destination] = [this.zoneOf(from), this.zoneOf(to)];
    const fits = (wanted: string, leg: Leg | null, zone?: Zone): boolean =>
      leg ? wanted === '*' || wanted === zone?.name : wanted === '';
    const rule = rules.find(
      (it) =>
        fits(it.src, from, source) &&
        (fits(it.dest, to, destination) || (!from && it.dest === '')) &&
        VERDICTS.includes(it.target) &&
        this.matches(it, packet),
    );
    if (rule) return rule.target === 'accept';
    if (!to) return (source ?? defaults).input === 'accept';
    if (!from) return (destination ?? defaults).output === 'accept';
    return (source && source === destination ? source : defaults).forward === 'accept';
  }

  masquerades(to: Leg, packet: Packet): boolean {
    const zones = ['*', this.zoneOf(to)?.name];
    const rule = this.loaded?.nat.find((it) => zones.includes(it.src) && this.matches(it, packet));
    return rule !== undefined && rule.target !== 'accept';
  }

  private load(): void {
    this.loaded = readRuleset(this.device.flash.read('firewall'));
    this.device.world.fabric.changed();
  }

  private zoneOf(leg: Leg | null): Zone | undefined {
    if (!leg) return undefined;
    const netdev = this.device.netifd.interfaces.named(leg.name)?.netdev ?? '';
    const fits = (name: string): boolean =>
      /[+*]$/.test(name) ? netdev.startsWith(name.slice(0, -1)) : name === netdev;
    return this.loaded?.zones.find((zone) => zone.networks.includes(leg.name) || this.netdevsOf(zone).some(fits));
  }

  private matches({ family, protos, ports, sources, destinations }: Rule, packet: Packet): boolean {
    return (
      family !== (packet.destination.includes(':') ? 'ipv4' : 'ipv6') &&
      protos.some((proto) => proto === 'all' || proto === 'any' || proto.includes(packet.proto)) &&
      holdsPort(ports, packet.port) &&
      this.holds(sources, packet.source) &&
      this.holds(destinations, packet.destination)
    );
  }

  /** An entry is a range or an interface's name, and "!" leaves it out. No entries hold every address. */
  private holds(entries: string[], address: string): boolean {
    const has = (entry: string): boolean => {
      if (address.includes(':')) return entry.startsWith('fe80:');
      const live = this.device.netifd.interfaces.named(entry);
      return live?.address ? inSubnet(address, live.address, live.prefix) : inRange(address, entry);
    };
    const wanted = entries.filter((entry) => !entry.startsWith('!'));
    if (entries.some((entry) => entry.startsWith('!') && has(entry.slice(1)))) return false;
    return wanted.length === 0 || wanted.some(has);
  }
}
