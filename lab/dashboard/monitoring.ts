// What the lab's managed devices report about themselves.
import { networksOn } from './render';
import type { ManagedDevice, NetJson } from './types';

const REPORT_SECONDS = 300;
const MEGABYTE = 1024 * 1024;

interface ReportedInterface {
  wireless?: { ssid: string; clients: { mac: string }[] };
}

function radio(device: ManagedDevice, uptime: number): NetJson {
  // It swells and fades, and never runs backwards.
  const traffic = Math.round(device.clients * 40_000 * (uptime + 400 * Math.sin(uptime / 500)));
  const clients = Array.from({ length: device.clients }, (_, index) => ({
    mac: `a4:83:e7:${device.mac.slice(-5).toLowerCase()}:${index.toString(16).padStart(2, '0')}`,
  }));
  const ssid = networksOn(device.rendered)[0] ?? 'Back office';
  return {
    name: 'phy1-ap0',
    type: 'wireless',
    up: true,
    // The monitoring agent gives an access point's counters as its clients see them.
    statistics: { rx_bytes: traffic, tx_bytes: Math.round(traffic / 8) },
    wireless: { ssid, mode: 'access_point', channel: 36, frequency: 5180, clients },
  };
}

export function lastReport(device: ManagedDevice, now: number): NetJson | null {
  if (device.report || device.health === 'unknown') return device.report;
  const silentSince = device.health === 'critical' ? device.changedAt - 3_600_000 : now;
  const localTime = Math.floor(silentSince / 1000 / REPORT_SECONDS) * REPORT_SECONDS;
  const uptime = Math.max(0, localTime - Math.floor(device.startedAt / 1000));
  const ports = (device.hasRadios ? ['eth0'] : ['lan1', 'lan2', 'lan3', 'lan4']).map((name, index) => ({
    ...{ name, type: 'ethernet', up: index < 3 },
    ...(index < 3 ? { speed: '1000F' } : {}),
  }));
  const memory = { total: 256 * MEGABYTE, free: 150 * MEGABYTE, buffered: 4 * MEGABYTE, cached: 30 * MEGABYTE };
  return {
    type: 'DeviceMonitoring',
    general: { local_time: localTime, uptime },
    resources: { cpus: 2, load: [0.18, 0.12, 0.1], memory },
    interfaces: [...ports, ...(device.hasRadios ? [radio(device, uptime)] : [])],
  };
}

export function openSessions(device: ManagedDevice, now: number): NetJson[] {
  const interfaces = (lastReport(device, now)?.interfaces ?? []) as ReportedInterface[];
  return interfaces.flatMap(({ wireless }) =>
    (wireless?.clients ?? []).map(({ mac }) => ({
      device: device.name,
      ssid: wireless?.ssid,
      client: { mac_address: mac.toUpperCase() },
    })),
  );
}

export const commandOutput = (device: ManagedDevice, command: string): string =>
  ({
    logread: `daemon.info openwisp: Configuration applied successfully\ndaemon.info hostapd: phy1-ap0: AP-ENABLED\n`,
    dmesg: '[    0.000000] Booting Linux on physical CPU 0x0\n',
    'ubus call system board': JSON.stringify({ hostname: device.name, release: { distribution: 'OpenWrt' } }),
  })[command] ?? '';
