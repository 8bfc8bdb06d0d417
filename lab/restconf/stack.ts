// A Cisco switch stack that answers RESTCONF. New numbers and roles wait for a restart, as on the real thing.
import type { LabHost } from '../types/equipment';
import type { HostReply, HostRequest } from '../types/wire';
import type { Lab } from '../types/world';
import { containersOf, type StackState, type StackUnit } from './replies';

export const STACK_ADDRESS = '192.168.1.30';
export const STACK_LOGIN = { username: 'netadmin', password: 'stack-lab-1' };

export interface LabStack extends StackState {
  host: LabHost;
  login: typeof STACK_LOGIN;
}

type Input = Record<string, unknown>;

const MEDIA_TYPE = 'application/yang-data+json';
const RESTART_MS = 120_000;
const DAY_MS = 86_400_000;

const reply = (status: number, body?: object): HostReply => ({
  status,
  headers: { 'content-type': MEDIA_TYPE },
  body: body ? JSON.stringify(body) : '',
});

const failure = (status: number, tag: string, message?: string): HostReply =>
  reply(status, {
    'ietf-restconf:errors': { error: [{ 'error-type': 'application', 'error-tag': tag, 'error-message': message }] },
  });

function inputOf(body: string, module: string): Input | undefined {
  try {
    return (JSON.parse(body) as Record<string, Input>)[`${module}:input`];
  } catch {
    return undefined;
  }
}

function elect(units: StackUnit[]): void {
  const ranked = [...units].sort((one, other) => other.priority - one.priority || one.mac.localeCompare(other.mac));
  for (const member of units) member.role = (['active', 'standby'] as const)[ranked.indexOf(member)] ?? 'member';
}

function changeMember({ units }: StackState, input: Input): HostReply {
  const member = units.find(({ unit }) => unit === input['switch-number-drop-node-name']);
  if (!member || 'priority' in input === 'renumber' in input) return failure(400, 'malformed-message');
  const [value, most] = 'priority' in input ? [input.priority, 15] : [input.renumber, 16];
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 1 || value > most)
    return failure(400, 'invalid-value', `"${String(value)}" is out of range.`);
  member['priority' in input ? 'priority' : 'nextUnit'] = value;
  return reply(204);
}

export function addSwitchStack(lab: Lab, { name = 'stack', address = STACK_ADDRESS, size = 3 } = {}): LabStack {
  const { clock } = lab;
  const tag = Number(address.split('.').at(-1)).toString(16).padStart(2, '0');
  const units = Array.from({ length: size }, (_, index): StackUnit => {
    const unit = index + 1;
    const [serial, mac] = [`LAB9300${tag.toUpperCase()}0${unit}`, `02:00:5e:93:${tag}:0${unit}`];
    return { unit, nextUnit: unit, priority: [15, 14][index] ?? 1, role: 'member', serial, mac };
  });
  elect(units);

  /** The model gives the reply a `result` and not its wording, so these words are the lab's own. */
  function restart({ force }: Input): HostReply {
    const answer = (result: string): HostReply => reply(200, { 'Cisco-IOS-XE-rpc:output': { result } });
    if (stack.unsavedConfig && force !== true) return answer('Configuration is not saved. Reload aborted');
    clock.after(1000, () => stack.host.powerOff());
    clock.after(RESTART_MS, () => {
      for (const member of units) member.unit = member.nextUnit;
      elect(units);
      stack.startedAt = clock.now();
      stack.host.powerOn();
    });
    return answer('Reloading');
  }

  function handle({ method, path, headers, body }: HostRequest): HostReply {
    const credential = Buffer.from(`${stack.login.username}:${stack.login.password}`).toString('base64');
    if (!path.startsWith('/restconf/')) return { status: 404, headers: {}, body: 'Not Found' };
    if (headers.authorization !== `Basic ${credential}`) return failure(401, 'access-denied');
    if (headers.accept !== MEDIA_TYPE) return failure(406, 'invalid-value');

    const name = path.replace(/^\/restconf\/(data|operations)\//, '');
    const container = containersOf(stack, clock.now())[name];
    if (method === 'GET' && container) return reply(200, { [name]: container });
    if (method !== 'POST') return failure(404, 'invalid-value', 'uri keypath not found');
    if (headers['content-type'] !== MEDIA_TYPE) return failure(415, 'invalid-value');
    const input = inputOf(body, name.replace(/:.*/, ''));
    if (!input) return failure(400, 'malformed-message');
    if (name === 'Cisco-IOS-XE-switch-rpc:switch') return changeMember(stack, input);
    return name === 'Cisco-IOS-XE-rpc:reload' ? restart(input) : failure(404, 'invalid-value', 'uri keypath not found');
  }

  const stack: LabStack = {
    units,
    ringOpen: false,
    unsavedConfig: false,
    release: '17.15.6',
    startedAt: clock.now() - 12 * DAY_MS,
    login: { ...STACK_LOGIN },
    host: lab.addHost({ name, address, handle }),
  };
  return stack;
}
