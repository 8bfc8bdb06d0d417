// A small OpenWISP, so that dashboard mode can be tried and tested without Python.
import type { HostSpec, LabHost } from '../types/equipment';
import type { Lab } from '../types/world';
import { Controller } from './Controller';
import { serveApi } from './serveApi';
import type { Organization } from './types';

export const DASHBOARD_ADDRESS = 'dashboard.example';
export const DASHBOARD_LOGIN = { username: 'manager', password: 'dashboard-demo' };

const HOUR_MS = 3_600_000;

export interface LabDashboard {
  host: LabHost;
  controller: Controller;
  /** The two organizations that the login manages. */
  cafe: Organization;
  books: Organization;
}

/** It has a self-signed certificate and no devices. */
export function addEmptyDashboard(lab: Lab, spec: Partial<HostSpec> = {}): LabDashboard {
  const controller = new Controller(lab.clock);
  const [cafe, books] = [controller.addOrganization('Harbour Cafe'), controller.addOrganization('Hill Street Books')];
  controller.addOrganization('Another Customer');
  const manager = { ...DASHBOARD_LOGIN, manages: [cafe, books], operator: true, staff: true };
  controller.addUser(manager);
  controller.addUser({ ...manager, username: 'member', manages: [] });
  controller.addUser({ ...manager, username: 'ungrouped', manages: [cafe], operator: false });
  controller.addUser({ ...manager, username: 'not-staff', manages: [cafe], staff: false });
  const host = lab.addHost({
    name: 'dashboard',
    address: DASHBOARD_ADDRESS,
    onInternet: true,
    handle: (request) => serveApi(controller, request),
    ...spec,
  });
  return { host, controller, cafe, books };
}

/** Two sites in use, with a hand-made network and alerts of each level over several days. */
export function addDashboard(lab: Lab): LabDashboard {
  const dashboard = addEmptyDashboard(lab);
  const { controller, cafe, books } = dashboard;
  const encryption = { protocol: 'wpa2_personal', key: 'made-by-hand-1' };
  const wireless = { radio: 'radio0', mode: 'access_point', ssid: 'Back office', encryption };
  controller.templates.push({
    ...{ id: '5b0c1f0e-7a52-4d0c-9a55-0c6d1b7e0001', name: 'Back office Wi-Fi', organization: cafe.id },
    ...{ default: true, notes: '', default_values: {} },
    config: { interfaces: [{ name: 'office0', type: 'wireless', wireless }] },
  });
  const counter = controller.addDevice(cafe, 'Counter', { clients: 7 });
  const terrace = controller.addDevice(cafe, 'Terrace', { clients: 4, health: 'problem' });
  const cellar = controller.addDevice(cafe, 'Cellar-switch', { hasRadios: false });
  const shop = controller.addDevice(books, 'Shop-floor', { clients: 3, ssh: 'none' });
  const stockroom = controller.addDevice(books, 'Stockroom', { health: 'critical' });

  const ago = (hours: number): number => lab.clock.now() - hours * HOUR_MS;
  controller.notify(shop, 'success', 'has registered successfully.', ago(120));
  controller.notify(cellar, 'success', 'has registered successfully.', ago(96));
  controller.notify(counter, 'error', 'has encountered an error in its configuration.', ago(24));
  controller.notify(stockroom, 'warning', 'is not reachable.', ago(1));
  controller.notify(terrace, 'warning', 'is experiencing a peak in memory usage, over 95%.', ago(0));
  controller.notify(counter, 'info', 'is reachable again.', ago(0));
  return dashboard;
}
