// What an OpenWISP server holds, and how it and its devices' agents move with time.
import { randomBytes, randomUUID } from 'node:crypto';
import type { LabClock } from '../types/wire';
import { renderFiles } from './render';
import type { DashboardUser, ManagedDevice, Notice, Organization, Template } from './types';

const AGENT_INTERVAL_MS = 120_000;
/** With SSH, the server wakes the agent at once. */
const WOKEN_AGENT_MS = 3000;

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export class Controller {
  readonly organizations: Organization[] = [];
  readonly users: DashboardUser[] = [];
  devices: ManagedDevice[] = [];
  templates: Template[] = [];
  /** Newest first. */
  readonly notices: Notice[] = [];
  signInsLeft = 20;
  /** As a Docker install's web address, which serves everything but `users/`. */
  isWebDomain = false;
  /** How long the background task takes to mark devices after a template is saved. */
  taskDelayMs = 500;
  private taskDueAt: number | null = null;
  private enrolled = 0;

  constructor(readonly clock: LabClock) {}

  addOrganization(name: string): Organization {
    const organization = { id: randomUUID(), name };
    this.organizations.push(organization);
    return organization;
  }

  addUser(user: Omit<DashboardUser, 'token'>): void {
    this.users.push({ ...user, token: randomBytes(20).toString('hex') });
  }

  addDevice(organization: Organization, name: string, more: Partial<ManagedDevice> = {}): ManagedDevice {
    const number = ++this.enrolled;
    const defaults = this.templates.filter((template) => template.default && template.organization === organization.id);
    const device: ManagedDevice = {
      id: randomUUID(),
      key: randomBytes(16).toString('hex'),
      name,
      organization: organization.id,
      mac: `02:00:5E:10:${number.toString(16).toUpperCase().padStart(4, '0').replace(/^../, '$&:')}`,
      ip: `10.8.${number >> 8}.${number & 255}`,
      hasRadios: true,
      health: 'ok',
      config: { status: 'applied', error_reason: '', templates: defaults.map(({ id }) => id), context: {}, config: {} },
      agent: 'applies',
      ssh: 'works',
      clients: 0,
      report: null,
      rendered: {},
      changedAt: this.clock.now(),
      startedAt: this.clock.now() - 3 * 86_400_000,
      ...more,
    };
    device.rendered = this.render(device);
    this.devices.push(device);
    return device;
  }

  /** `words` follow the device's name. */
  notify(device: ManagedDevice, level: Notice['level'], words: string, at = this.clock.now(), description = ''): void {
    const link = `<a href="https://example.com/admin/config/device/${device.id}/change/">${device.name}</a>`;
    const message = `<p>The device ${link} ${escapeHtml(words)}</p>`;
    const notice = { id: randomUUID(), deviceId: device.id, level, message, description, at, unread: true };
    const older = this.notices.findIndex((other) => other.at <= at);
    this.notices.splice(older < 0 ? this.notices.length : older, 0, notice);
  }

  render({ config, name, key }: ManagedDevice): Record<string, string> {
    const templates = this.templates.filter(({ id }) => config?.templates.includes(id));
    const variables = Object.assign({}, ...templates.map((one) => one.default_values), { name, key }, config?.context);
    return renderFiles([...templates.map((template) => template.config), config?.config ?? {}], variables);
  }

  markIfChanged(device: ManagedDevice, at = this.clock.now()): void {
    const rendered = this.render(device);
    if (!device.config || device.health === 'deactivated') return;
    if (JSON.stringify(rendered) === JSON.stringify(device.rendered)) return;
    Object.assign(device, { rendered, changedAt: at });
    Object.assign(device.config, { status: 'modified', error_reason: '' });
  }

  templateSaved(template: Template, isNew: boolean): void {
    if (isNew && template.default)
      for (const { config, organization } of this.devices)
        if (organization === template.organization) config?.templates.push(template.id);
    this.taskDueAt ??= this.clock.now() + this.taskDelayMs;
  }

  /** A report names no configuration. While a device is being deactivated, even an error counts as done. */
  agentReports(device: ManagedDevice, status: 'applied' | 'error', reason = ''): void {
    if (!device.config) return;
    if (device.config.status === 'deactivating') {
      device.config.status = 'deactivated';
      return;
    }
    Object.assign(device.config, { status, error_reason: reason });
    if (status === 'error') this.notify(device, 'error', 'has encountered an error in its configuration.');
  }

  /** Does what has fallen due since the last request, so that the lab needs no timers. */
  catchUp(): void {
    const now = this.clock.now();
    if (this.taskDueAt !== null && this.taskDueAt <= now) {
      for (const device of this.devices) this.markIfChanged(device, this.taskDueAt);
      this.taskDueAt = null;
    }
    for (const device of this.devices) {
      const waiting = device.config?.status === 'modified' || device.config?.status === 'deactivating';
      const dueAt = device.changedAt + (device.ssh === 'works' ? WOKEN_AGENT_MS : AGENT_INTERVAL_MS);
      if (!waiting || now < dueAt || device.agent === 'silent' || device.health === 'critical') continue;
      if (device.agent === 'applies') this.agentReports(device, 'applied');
      else this.agentReports(device, 'error', 'Configuration test failed! Restoring previous backup');
    }
  }
}
