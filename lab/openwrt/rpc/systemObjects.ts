// The objects that describe and run the device: system, luci, rc and log.
import type { ServiceAction } from '../../types/network';
import type { Device } from '../Device';
import { ofType, textOf } from '../uci/package';
import { asText, asWhole, INVALID_ARGUMENT, NOT_FOUND, OK, type Method, type UbusObjects } from './call';
import { timeZoneTable, wallClock } from './timeZones';

const FIRMWARE = {
  '23.05': { version: '23.05.5', revision: 'r24106-10cc5fcd00', kernel: '5.15.167' },
  '24.10': { version: '24.10.2', revision: 'r28739-d9340319c6', kernel: '6.6.93' },
  '25.12': { version: '25.12.3', revision: 'r32912-6639b15f62', kernel: '6.12.85' },
};
const RC_ACTIONS: ServiceAction[] = ['start', 'stop', 'restart', 'reload', 'enable', 'disable'];
const SET_PASSWORD_MS = 1000;
const SHUTDOWN_MS = 500;

/** LuCI's own methods refuse arguments that they do not know. */
const taking =
  (names: string[], method: Method): Method =>
  (args, session) =>
    Object.keys(args).every((name) => names.includes(name)) ? method(args, session) : INVALID_ARGUMENT;

function systemObject(device: Device): UbusObjects[string] {
  const setting = (option: string): string => textOf(ofType(device.flash.read('system'), 'system')[0], option);
  const { version, revision, kernel } = FIRMWARE[device.board.release];
  return {
    board: () => ({
      kernel,
      hostname: setting('hostname') || 'OpenWrt',
      system: 'ARMv8 Processor rev 4',
      model: device.board.model,
      board_name: device.board.boardName,
      rootfs_type: 'squashfs',
      release: {
        distribution: 'OpenWrt',
        version,
        revision,
        target: device.board.type === 'switch' ? 'realtek/rtl838x' : 'mediatek/filogic',
        description: `OpenWrt ${version} ${revision}`,
      },
    }),
    info: () => ({
      localtime: Math.floor(wallClock(setting('timezone'), device.now()).getTime() / 1000),
      uptime: Math.floor(device.uptimeMs / 1000),
      load: [5280, 3168, 1024],
      memory: {
        total: 251_658_240,
        free: 150_994_944,
        shared: 364_544,
        buffered: 0,
        available: 163_577_856,
        cached: 27_848_704,
      },
      root: { total: 96_880, free: 96_412, used: 468, avail: 91_572 },
      tmp: { total: 122_880, free: 122_524, used: 356, avail: 122_524 },
      swap: { total: 0, free: 0 },
    }),
    reboot() {
      device.after(SHUTDOWN_MS, () => device.reboot());
      return OK;
    },
  };
}

function luciObject(device: Device): UbusObjects[string] {
  const { board } = device;
  const led = { triggers: ['none', 'timer', 'heartbeat', 'default-on', 'netdev'], active_trigger: 'none' };
  return {
    setPassword: taking(['username', 'password'], ({ username, password }) => {
      if (typeof password !== 'string') return INVALID_ARGUMENT;
      device.passwordsReceived.push(password);
      device.blockFor(SET_PASSWORD_MS);
      const result = username === 'root' && !password.includes('\n');
      if (result) device.password = password;
      return { result };
    }),
    setLocaltime: taking(['localtime'], (args) => {
      const localtime = asWhole(args.localtime);
      if (localtime === undefined) return INVALID_ARGUMENT;
      device.time.setTo(localtime * 1000);
      return { result: localtime };
    }),
    [board.release === '25.12' ? 'getUnixtime' : 'getLocaltime']: () => ({ result: Math.floor(device.now() / 1000) }),
    getFeatures: taking([], () => {
      const wifi = device.netifd.radios.length > 0;
      const daemon = { cli: false, '11ac': true, '11ax': true, '11r': true, eap: false, mesh: false, wps: false };
      const hostapd = { ...daemon, sae: board.wpa3, owe: board.wpa3 };
      const base = { firewall4: true, dnsmasq: {}, ipv6: true, swconfig: board.swconfig, wifi };
      return { ...base, ...(wifi && { hostapd, wpasupplicant: hostapd }) };
    }),
    getTimezones: taking([], () => timeZoneTable(board.release)),
    getLEDs: taking([], () => ({ 'green:status': { ...led, brightness: 1, max_brightness: 1 } })),
    getBuiltinEthernetPorts: taking([], () => ({
      result: [
        ...board.lanPorts.map((port) => ({ role: 'lan', device: port })),
        ...(board.wanPort ? [{ role: 'wan', device: board.wanPort }] : []),
      ],
    })),
  };
}

function rcObject({ services }: Device): UbusObjects[string] {
  return {
    list: (args) =>
      Object.fromEntries(
        services.names
          .filter((name) => name === (asText(args.name) ?? name))
          .map((name) => {
            // The firewall has no process, so a healthy one looks the same as one that was stopped.
            const running = name !== 'firewall' && services.isRunning(name);
            const entry = { start: services.startPosition(name), enabled: services.isEnabled(name) };
            return [name, args.skip_running_check === true ? entry : { ...entry, running }];
          }),
      ),
    init(args) {
      if (typeof args.name !== 'string' || typeof args.action !== 'string') return INVALID_ARGUMENT;
      const name = services.names.find((it) => it === args.name);
      const action = RC_ACTIONS.find((it) => it === args.action);
      if (!name) return NOT_FOUND;
      if (!action) return INVALID_ARGUMENT;
      services.run(name, action);
      return OK;
    },
  };
}

export const systemObjects = (device: Device): UbusObjects => ({
  system: systemObject(device),
  luci: luciObject(device),
  rc: rcObject(device),
  // A stream, which is the default, goes to a pipe that HTTP never sees.
  log: { read: (args) => (args.stream === false ? { log: device.systemLog.latest(asWhole(args.lines)) } : OK) },
});
