// What device/prepare.sh leaves on a device: its label, its settings and its programs.
import { createHash } from 'node:crypto';
import type { DeviceLabel, Program } from '../types/equipment';
import type { Board } from './board';
import type { Device } from './Device';
import { vlansOn } from './network/layout';
import type { Flash } from './uci/Flash';
import { ofType, textOf } from './uci/package';

const RELEASE_DELAY_MS = 2000;
const LOG_RESTART_MS = 17_000;
const ORIGINAL_PREFIX = 'lanward_was_';
const NO_ORIGINAL = '(none)';

const CRONTAB = '*/10 * * * * /usr/libexec/lanward/usage record # lanward-usage\n';

const digest = (text: string, length: number): string =>
  createHash('sha256').update(text).digest('hex').slice(0, length);

/** Its secrets follow from the MAC, so that every run has the same ones. */
function labelFor({ mac, type, model }: Board): DeviceLabel {
  const serial = mac.replaceAll(':', '').toUpperCase();
  if (type === 'switch') return { serial, model };
  if (type === 'extender') {
    const pairingCode = digest(`code|${mac}`, 8).toUpperCase();
    return { serial, model, pairingCode, qr: `SN=${serial};PC=${pairingCode};M=${model}` };
  }
  const setup = { ssid: `Lanward-${serial.slice(-6)}`, key: digest(`setup|${mac}`, 12) };
  return { serial, model, setup, qr: `WIFI:T:WPA;S:${setup.ssid};P:${setup.key};;` };
}

export class Preparation {
  readonly label: DeviceLabel;
  /** The TXT record, which follows uci only when `announce` runs. */
  announced: Record<string, string> = {};

  constructor(private readonly device: Device) {
    this.label = labelFor(device.board);
  }

  get firstPassword(): string | null {
    const { serial, pairingCode } = this.label;
    return pairingCode ? digest(`login|${serial}|${pairingCode}`, 20) : null;
  }

  writeSettings(flash: Flash): void {
    const { board } = this.device;
    const { serial } = this.label;
    flash.edit('luci', 'lanward_device', { version: '1', id: board.mac, serial, type: board.type }, 'lanward_device');
    for (const { name } of ofType(flash.read('system'), 'system'))
      flash.edit('system', name, { hostname: `lanward-${serial.toLowerCase()}`, cronloglevel: '9' });
    if (board.type === 'switch') return;

    if (!board.router) flash.edit('dhcp', 'lan', { ignore: '1', ra: 'disabled', dhcpv6: 'disabled' });
    if (!board.swconfig) {
      const ports = board.lanPorts.map((port) => `${port}:u*`);
      flash.edit('network', 'lanward_vlan1', { device: 'br-lan', vlan: '1', ports }, 'bridge-vlan');
      flash.edit('network', 'lan', { device: 'br-lan.1' });
    }
    for (const section of ofType(flash.read('wireless'), 'wifi-iface'))
      if (textOf(section, 'ssid') === 'OpenWrt') flash.edit('wireless', section.name, null);
    this.openFirstLink(flash);
  }

  installFiles(): void {
    this.device.files.set('/etc/crontabs/root', CRONTAB);
  }

  programs(): [path: string, program: Program][] {
    const jobs = {
      announce: () => this.announce(),
      release: () => this.release(),
    };
    return Object.entries(jobs).map(([name, job]) => [
      `/usr/libexec/lanward/${name}`,
      () => {
        job();
        return { code: 0 };
      },
    ]);
  }

  announce(): void {
    const { flash, board } = this.device;
    const site = flash.read('luci').get('lw_site');
    const identity = { v: '1', id: board.mac, sn: this.label.serial, type: board.type, model: board.model };
    this.announced = { ...identity, ...(site && { site: textOf(site, 'id') }) };
  }

  /** An access point's setup network, or an extender's search for its pairing network. */
  private openFirstLink(flash: Flash): void {
    const radios = ofType(flash.read('wireless'), 'wifi-device');
    const device = ['2g', '5g'].flatMap((band) => radios.filter((radio) => textOf(radio, 'band') === band))[0]?.name;
    if (device === undefined) return;
    const { serial, pairingCode, setup } = this.label;
    const name = setup ? 'lanward_setup' : 'lanward_uplink';
    const pairing = { ssid: `pair-${digest(`ssid|${serial}`, 12)}`, key: digest(`link|${serial}|${pairingCode}`, 32) };
    const link: Record<string, string> = setup
      ? { mode: 'ap', ifname: 'lwsetup', encryption: 'psk2', ...setup }
      : { mode: 'sta', wds: '1', encryption: 'sae', ...pairing };
    if (!setup) this.detachPorts(flash);
    flash.edit('wireless', device, { disabled: null });
    flash.edit('wireless', name, null);
    flash.edit('wireless', name, { device, network: 'lan', ...link }, 'wifi-iface');
  }

  /** Outside the bridge, a cable cannot make a loop with the radio link. */
  private detachPorts(flash: Flash): void {
    const { mac, lanPorts } = this.device.board;
    const network = flash.read('network');
    const bridge = ofType(network, 'device').find((section) => textOf(section, 'name') === 'br-lan');
    flash.edit('network', bridge?.name ?? '', { ports: null, bridge_empty: '1', macaddr: mac });
    for (const { name } of vlansOn(network, 'br-lan')) flash.edit('network', name, { ports: null });
    flash.edit('network', 'lanward_cable', { device: lanPorts[0] ?? '', proto: 'none' }, 'interface');
  }

  private release(): void {
    const { device } = this;
    const { flash } = device;
    device.helpers.guard.copy = null;
    for (const [config, sections] of [...flash.packages]) {
      for (const { name, options } of sections.values()) {
        for (const [option, original] of options) {
          if (!option.startsWith(ORIGINAL_PREFIX)) continue;
          const restored = original === NO_ORIGINAL ? null : original;
          flash.edit(config, name, { [option]: null, [option.slice(ORIGINAL_PREFIX.length)]: restored });
        }
        if (/^(lw_|lanward_probe)/.test(name)) flash.edit(config, name, null);
      }
    }
    this.openFirstLink(flash);
    device.password = this.firstPassword;
    this.announce();
    device.after(RELEASE_DELAY_MS, () => device.netifd.reloadLater());
    device.after(LOG_RESTART_MS, () => device.systemLog.clear());
  }
}
