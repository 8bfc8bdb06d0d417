import type { LabDevice } from './types/equipment';
import type { Lab, LabOptions } from './types/world';
import { World } from './World';

export interface SiteSize {
  accessPoints: number;
  switches?: number;
  extenders?: number;
  clients?: number;
}

export const createLab = (options: LabOptions): Lab => new World(options);

function joinSetupNetwork(lab: Lab, { label }: LabDevice): void {
  if (label?.setup) lab.phone.join(label.setup.ssid, label.setup.key);
}

function addShopClients(lab: Lab, counter: LabDevice, floor: LabDevice): void {
  lab.addClient({ name: 'Till', near: counter });
  lab.addClient({ name: 'Card-Reader', near: counter });
  lab.addClient({ name: 'Receipt-Printer', near: counter, wpa3: false });
  lab.addClient({ name: 'Shop-Laptop', near: floor });
  lab.addClient({ name: 'Staff-Phone', near: floor, privateMac: true });
}

/** Four new, prepared devices, and a stock access point that is already in use. */
export function smallShop(options: LabOptions): Lab {
  const lab = createLab(options);
  const router = lab.addDevice({ name: 'router', router: true });
  const floor = lab.addDevice({ name: 'floor', release: '25.12' });
  lab.addDevice({ name: 'switch', type: 'switch' });
  const extender = lab.addDevice({ name: 'extender', type: 'extender' });
  const office = lab.addDevice({
    name: 'office',
    prepared: false,
    model: 'Lab AP-120',
    password: 'office-admin-1',
    inUse: { ssid: 'Back-Office', key: 'ledger-and-stock' },
  });
  addShopClients(lab, router, floor);
  lab.addClient({ name: 'Terrace-Speaker', near: extender });
  lab.addClient({ name: 'Office-PC', near: office });
  joinSetupNetwork(lab, router);
  return lab;
}

/** The commonest shop: the internet provider's router and one new access point. */
export function providerShop(options: LabOptions): Lab {
  const lab = createLab(options);
  lab.addProviderRouter();
  const accessPoint = lab.addDevice({ name: 'ap' });
  addShopClients(lab, accessPoint, accessPoint);
  joinSetupNetwork(lab, accessPoint);
  return lab;
}

/** New, prepared devices of both releases in turn, with the clients spread evenly over the access points. */
export function largeSite(options: LabOptions, size: SiteSize): Lab {
  const lab = createLab(options);
  const { ssid, key } = lab.addProviderRouter();
  const addMany = (type: 'ap' | 'switch' | 'extender', count = 0): LabDevice[] =>
    Array.from({ length: count }, (_, index) =>
      lab.addDevice({ name: `${type}${index + 1}`, type, release: index % 2 ? '25.12' : '24.10' }),
    );
  const accessPoints = addMany('ap', size.accessPoints);
  addMany('switch', size.switches);
  addMany('extender', size.extenders);
  for (let index = 0; index < (size.clients ?? 0); index++)
    lab.addClient({ name: `Client-${index + 1}`, near: accessPoints[index % accessPoints.length] });
  lab.phone.join(ssid, key);
  return lab;
}
