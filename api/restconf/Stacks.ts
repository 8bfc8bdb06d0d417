// The switch stacks of one site. Each has its own address, certificate and sign-in, kept only on this phone.
import { validated } from '@/domain/editConfig';
import { deviceNameSchema, type Device, type DeviceDetail, type DeviceProblem } from '@/types/device';
import { isSiteError, SiteError } from '@/types/errors';
import type { SignIn } from '@/types/site';
import { stackEditSchema, type StackEdit, type StackMember, type SwitchStack } from '@/types/stack';
import { isSame, keepIfSame } from '@/utils/isSame';
import type { DeviceDump } from '../dumps';
import type { Ports } from '../ports';
import type { SavedDocument } from '../SavedDocument';
import { changeMember, memberToEdit, readParts, restartStack } from './actions';
import { memberAlerts, type StackAlert } from './alerts';
import { basicCredential, connect, type Restconf } from './client';
import { contactStack, enrol } from './enrol';
import { CONTAINERS, toDetail, toHardware, toStackReading } from './replies';
import { toDevice, toSwitchStack, withReading, type SavedStack } from './savedStack';
import { StackWatch } from './StackWatch';

export interface StacksHost {
  ports: Ports;
  siteId: string;
  onChange: () => void;
  raise: (alert: StackAlert) => void;
}

const PROBLEMS = {
  signIn: 'The stack no longer takes its saved password. Add it again with its current one.',
  certificate: 'The stack’s certificate has changed, so nothing is sent to it. If you expected that, add it again.',
};

export class Stacks {
  private devices: Device[] = [];
  private members: StackMember[] = [];
  private readonly watches = new Map<string, StackWatch>();
  private readonly polling = new Set<string>();
  private readonly closing = new AbortController();

  constructor(
    private readonly host: StacksHost,
    private readonly document: SavedDocument<SavedStack[]>,
    private stacks: SavedStack[],
  ) {
    this.derive();
  }

  getDevices = (): Device[] => this.devices;

  getStackMembers = (): StackMember[] => this.members;

  secrets = (): string[] => this.stacks.flatMap(({ access }) => [access.password, basicCredential(access)]);

  addStack = async (address: string, signIn: SignIn): Promise<Device> => {
    const { ports, siteId } = this.host;
    const contact = await contactStack(ports, address, signIn, this.closing.signal);
    const stack = { ...enrol(contact, this.stacks, ports.crypto.uuid()), lastSeen: ports.clock.now() };
    await this.commit([...this.stacks.filter(({ id }) => id !== stack.id), stack]);
    this.watchOf(stack).answered();
    return toDevice(stack, siteId);
  };

  getStack = (deviceId: string): Promise<SwitchStack> =>
    this.ask(deviceId, async (restconf) => {
      const { parts } = await readParts(restconf, this.host.ports.log, ['hardware']);
      const { firmware, modelsBySerial } = toHardware(parts.hardware);
      if (parts.hardware) this.note(deviceId, { firmware, modelsBySerial });
      return toSwitchStack(await this.refresh(deviceId, restconf));
    });

  setStackMember = (deviceId: string, serial: string, wanted: StackEdit): Promise<string> =>
    this.ask(deviceId, async (restconf) => {
      const edit = validated(stackEditSchema, wanted);
      const member = memberToEdit(await this.refresh(deviceId, restconf), serial, edit);
      const outcomes: string[] = [];
      if (edit.priority !== member.priority) {
        const said = await changeMember(restconf, member, 'priority', edit.priority);
        const { priority } = memberToEdit(await this.refresh(deviceId, restconf), serial, edit);
        outcomes.push(
          priority === edit.priority
            ? `Priority is now ${priority}. It decides which switch is active after the next restart.${said}`
            : `Priority ${edit.priority} was sent, but the switch still reports ${priority}. Check after its next restart.${said}`,
        );
      }
      if (edit.unit !== (member.pendingUnit ?? member.unit)) {
        const said = await changeMember(restconf, member, 'unit', edit.unit);
        const pendingUnit = edit.unit === member.unit ? null : edit.unit;
        const members = this.find(deviceId).members.map((one) =>
          one.serial === serial ? { ...one, pendingUnit } : one,
        );
        await this.commit(this.stacksWith(deviceId, { members }));
        outcomes.push(
          pendingUnit
            ? `It becomes unit ${pendingUnit} after a restart. Port settings stay with the old number.${said}`
            : `It stays unit ${member.unit}.${said}`,
        );
      }
      return outcomes.join('\n') || 'Nothing needed changing.';
    });

  /** One request per stack. A refused password is not tried again, since switches lock out repeated tries. */
  poll = async (siteAnswers = true): Promise<void> => {
    const askable = this.stacks.filter(({ problem }) => problem?.kind !== 'signIn');
    await Promise.allSettled(
      askable.map(async (stack) => {
        this.watchOf(stack).asked(siteAnswers);
        if (this.polling.has(stack.id)) return;
        this.polling.add(stack.id);
        await this.ask(stack.id, (restconf) => this.refresh(stack.id, restconf)).finally(() =>
          this.polling.delete(stack.id),
        );
      }),
    );
  };

  getDeviceDetail = (deviceId: string): Promise<DeviceDetail> =>
    this.ask(deviceId, async (restconf) =>
      toDetail((await readParts(restconf, this.host.ports.log, ['hardware', 'processor', 'memory', 'ports'])).parts),
    );

  collectDump = async (deviceId: string, signal: AbortSignal): Promise<DeviceDump> => ({
    name: this.find(deviceId).name,
    ...(await this.ask(
      deviceId,
      (restconf) => readParts(restconf, this.host.ports.log, ['stack', 'hardware', 'processor', 'memory', 'ports']),
      signal,
    )),
  });

  rename = async (deviceId: string, name: string): Promise<void> =>
    this.commit(this.stacksWith(deviceId, { name: validated(deviceNameSchema, name) }));

  reboot = (deviceId: string): Promise<string> =>
    this.ask(deviceId, (restconf) => restartStack(restconf, this.host.ports.log));

  forget = async (deviceId: string): Promise<void> => {
    await this.commit(this.stacks.filter(({ id }) => id !== deviceId));
    this.watches.get(deviceId)?.stop();
  };

  close = async (): Promise<void> => {
    this.closing.abort();
    for (const watch of this.watches.values()) watch.stop();
    if (this.stacks.length > 0) await this.document.save(this.stacks);
  };

  private find(deviceId: string): SavedStack {
    const stack = this.stacks.find(({ id }) => id === deviceId);
    if (!stack) throw new SiteError('refused', 'That switch stack is no longer in this site. Go back to Devices.');
    return stack;
  }

  /** A stack's refusal must not send the owner to the site's login, so it never rejects as "signIn". */
  private async ask<Result>(
    deviceId: string,
    work: (restconf: Restconf) => Promise<Result>,
    signal = this.closing.signal,
  ): Promise<Result> {
    const { access, problem } = this.find(deviceId);
    if (problem?.kind === 'signIn') throw new SiteError('refused', problem.message);
    try {
      return await work(connect(this.host.ports, access, signal));
    } catch (error) {
      this.host.ports.log.note(`asking stack ${deviceId}`, error);
      if (!isSiteError(error, 'signIn', 'certificate')) throw error;
      const kind = error.kind === 'signIn' ? 'signIn' : 'certificate';
      if (this.find(deviceId).access === access) this.flag(deviceId, { kind, message: PROBLEMS[kind] });
      throw new SiteError(kind === 'signIn' ? 'refused' : kind, PROBLEMS[kind]);
    }
  }

  private async refresh(deviceId: string, restconf: Restconf): Promise<SavedStack> {
    const reading = toStackReading(await restconf.read(CONTAINERS.stack));
    const before = this.find(deviceId);
    const stack = withReading(before, reading);
    if (this.watchOf(stack).answered())
      this.host.raise({ deviceId, severity: 'info', message: `${stack.name} is back online` });
    for (const alert of memberAlerts(before, stack)) this.host.raise(alert);
    this.note(deviceId, {
      ...stack,
      lastSeen: this.host.ports.clock.now(),
      offline: false,
      outage: false,
      problem: undefined,
    });
    return this.find(deviceId);
  }

  private flag(deviceId: string, problem: DeviceProblem): void {
    const stack = this.find(deviceId);
    this.watchOf(stack).stop();
    if (stack.problem?.kind === problem.kind) return;
    this.note(deviceId, { problem });
    const message = `${stack.name} ${problem.kind === 'signIn' ? 'refuses its password' : 'has a different certificate'}`;
    this.host.raise({ deviceId, severity: 'critical', message, detail: problem.message });
  }

  private watchOf(stack: SavedStack): StackWatch {
    const { id: deviceId } = stack;
    const onOffline = (): void => this.note(deviceId, { offline: true, outage: this.find(deviceId).outage ?? false });
    const onOutage = (): void => {
      this.note(deviceId, { offline: true, outage: true });
      const message = `${this.find(deviceId).name} is offline`;
      this.host.raise({ deviceId, severity: 'critical', message, detail: 'Check its power and cables.' });
    };
    const watch = this.watches.get(deviceId) ?? new StackWatch(this.host.ports.clock, stack, { onOffline, onOutage });
    this.watches.set(deviceId, watch);
    return watch;
  }

  private stacksWith(deviceId: string, change: Partial<SavedStack>): SavedStack[] {
    const changed = { ...this.find(deviceId), ...change };
    return this.stacks.map((stack) => (stack.id === deviceId ? changed : stack));
  }

  /** For what was seen: the next poll sees it again, so a failed save loses nothing. */
  private note(deviceId: string, change: Partial<SavedStack>): void {
    const before = this.find(deviceId);
    this.show(this.stacksWith(deviceId, change));
    if (!isSame(before, { ...this.find(deviceId), lastSeen: before.lastSeen }))
      this.document.save(this.stacks).catch(this.host.ports.log.catching('saving the stacks'));
  }

  /** For what the owner asked: a failed save is reported. */
  private async commit(stacks: SavedStack[]): Promise<void> {
    this.show(stacks);
    await this.document.save(stacks);
  }

  private show(stacks: SavedStack[]): void {
    this.stacks = stacks;
    this.derive();
    this.host.onChange();
  }

  private derive(): void {
    const devices = this.stacks.map((stack) => toDevice(stack, this.host.siteId));
    const members = this.stacks.flatMap(({ id, members: units }) =>
      units.map(({ unit, role, priority }) => ({ deviceId: id, unit, role, priority })),
    );
    this.devices = keepIfSame(this.devices, devices);
    this.members = keepIfSame(this.members, members);
  }
}
