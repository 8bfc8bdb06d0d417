// procd and the init scripts.
import type { LabServices, ServiceAction, ServiceName } from '../../types/network';
import type { Device } from '../Device';

export interface Service {
  readonly running: boolean;
  start(): void;
  stop(): void;
  reload(): void;
}

const START_ORDER: Record<ServiceName, number> = {
  log: 12,
  dnsmasq: 19,
  firewall: 19,
  network: 20,
  odhcpd: 35,
  cron: 50,
  uhttpd: 50,
  sysntpd: 98,
};
const RELOADED_BY: Record<string, ServiceName[]> = { dhcp: ['dnsmasq', 'odhcpd'], firewall: ['firewall'] };

function plainService(onStop?: () => void): Service {
  const service = {
    running: false,
    start: () => void (service.running = true),
    reload: () => service.start(),
    stop() {
      service.running = false;
      onStop?.();
    },
  };
  return service;
}

function servicesOf(device: Device): Record<ServiceName, Service> {
  const { netifd, cron, dhcp, firewall, time } = device;
  return {
    log: plainService(() => device.systemLog.clear()),
    dnsmasq: dhcp.dnsmasq,
    firewall,
    network: {
      get running() {
        return !netifd.down;
      },
      start: () => netifd.down && netifd.restart(),
      stop: () => netifd.stop(),
      reload: () => netifd.reload(),
    },
    odhcpd: dhcp.odhcpd,
    cron: {
      get running() {
        return cron.running;
      },
      start: () => cron.restart(),
      stop: () => cron.stop(),
      reload: () => cron.restart(),
    },
    uhttpd: plainService(),
    sysntpd: time,
  };
}

export class Services implements LabServices {
  /** Those that this device has, in the order that they start. */
  readonly names: ServiceName[];
  private readonly services: Record<ServiceName, Service>;
  private disabled = new Set<ServiceName>();

  constructor(private readonly device: Device) {
    const lacking = device.board.type === 'switch' ? ['dnsmasq', 'odhcpd'] : [];
    this.names = (Object.keys(START_ORDER) as ServiceName[]).filter((name) => !lacking.includes(name));
    this.services = servicesOf(device);
    this.reset();
  }

  /** procd waits this long before it tells a service that its file changed. */
  get triggerMs(): number {
    return Math.round((this.device.world.reloadMs * 2) / 3);
  }

  startPosition(name: ServiceName): number {
    return START_ORDER[name];
  }

  isRunning(name: ServiceName): boolean {
    return this.services[name].running;
  }

  isEnabled(name: ServiceName): boolean {
    return this.names.includes(name) && !this.disabled.has(name);
  }

  run(name: ServiceName, action: ServiceAction): void {
    const service = this.services[name];
    if (action === 'enable') this.disabled.delete(name);
    if (action === 'disable') this.disabled.add(name);
    if (action === 'reload') service.reload();
    if (action === 'stop' || action === 'restart') service.stop();
    if (action === 'start' || action === 'restart') service.start();
  }

  configChanged(config: string): void {
    if (config === 'network' || config === 'wireless') this.device.netifd.reloadLater();
    for (const name of RELOADED_BY[config] ?? [])
      this.device.after(this.triggerMs, () => this.isRunning(name) && this.services[name].reload());
  }

  boot(alreadyUp: boolean): void {
    if (this.isEnabled('network')) this.device.netifd.start(alreadyUp);
    for (const name of this.names) if (name !== 'network' && this.isEnabled(name)) this.services[name].start();
  }

  halt(): void {
    for (const name of this.names.toReversed()) this.services[name].stop();
  }

  reset(): void {
    this.disabled = new Set(this.device.spec.servicesOff);
  }
}
