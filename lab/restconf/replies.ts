// What a Catalyst 9300 stack reports, after Cisco's published models. Nothing here was recorded from a real stack.

export interface StackUnit {
  unit: number;
  priority: number;
  role: 'active' | 'standby' | 'member';
  serial: string;
  mac: string;
  /** Taken at the next restart. */
  nextUnit: number;
}

export interface StackState {
  /** In cable order: each is cabled to the next, and the last to the first. */
  units: StackUnit[];
  /** The cable from the last switch to the first is broken. */
  ringOpen: boolean;
  unsavedConfig: boolean;
  /** Releases before 17.4 do not report unsaved configuration. */
  release: '17.3.8' | '17.15.6';
  startedAt: number;
}

const MODEL = 'C9300-24P';
const FRONT_PORTS = [1, 2, 3, 4];

function stackPorts({ units, ringOpen }: StackState, index: number): object[] {
  return [1, -1].map((step, port) => {
    const closesRing = units[index + step] === undefined;
    const down = closesRing && ringOpen ? 'link-down' : null;
    const state = units.length === 1 ? 'link-no-cable' : (down ?? 'link-up');
    const neighbour = state === 'link-up' ? units.at((index + step) % units.length)?.unit : 0;
    return { 'port-num': port + 1, 'port-state': state, 'switch-nbr-port': neighbour };
  });
}

export const containersOf = (state: StackState, now: number): Record<string, object> => ({
  'Cisco-IOS-XE-stack-oper:stack-oper-data': {
    'stack-node': state.units.map((member, index) => ({
      'chassis-number': member.unit,
      priority: member.priority,
      role: `role-${member.role}`,
      'node-state': 'state-ready',
      'serial-number': member.serial,
      'mac-address': member.mac,
      'stack-ports': stackPorts(state, index),
    })),
  },
  'Cisco-IOS-XE-device-hardware-oper:device-hardware-data': {
    'device-hardware': {
      'device-inventory': state.units.map(({ serial }) => ({
        'hw-type': 'hw-type-chassis',
        'part-number': `${MODEL}  `,
        'serial-number': serial,
      })),
      'device-system-data': {
        'current-time': new Date(now).toISOString(),
        'boot-time': new Date(state.startedAt).toISOString(),
        'software-version': `Cisco IOS Software [IOSXE], Version ${state.release}, RELEASE SOFTWARE`,
        'last-reboot-reason': 'Reload Command',
        ...(state.release !== '17.3.8' && { 'unsaved-config': state.unsavedConfig }),
      },
    },
  },
  'Cisco-IOS-XE-process-cpu-oper:cpu-usage': { 'cpu-utilization': { 'five-seconds': 3, 'one-minute': 2 } },
  'Cisco-IOS-XE-memory-oper:memory-statistics': {
    'memory-statistic': [{ name: 'Processor', 'total-memory': '1300000000', 'used-memory': '325000000' }],
  },
  'Cisco-IOS-XE-interfaces-oper:interfaces': {
    interface: [
      ...state.units.flatMap(({ unit }) => FRONT_PORTS.map((port) => `GigabitEthernet${unit}/0/${port}`)),
      'Vlan1',
    ].map((name) => ({
      name,
      'oper-status': name.endsWith('1') ? 'if-oper-state-ready' : 'if-oper-state-lower-layer-down',
      speed: '1000000000',
    })),
  },
});
