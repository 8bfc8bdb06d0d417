import { NEW_NETWORK } from '@/domain/networks';
import type { SiteAlert } from '@/types/alert';
import type { WifiClient } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import type { Device, DeviceDetail, DeviceType } from '@/types/device';
import type { SignIn, Site } from '@/types/site';

const siteId = 'fake-site';
const details = { name: 'Corner Shop', country: 'GB', timeZone: 'Europe/London' };

export const FAKE_SITE: Site = { ...details, id: siteId, mode: 'local', createdAt: '2027-01-04T09:00:00Z' };
export const FAKE_ADMIN: SignIn = { username: 'owner', password: 'fake-admin-password' };

export const FAKE_CONFIG: SiteConfig = {
  details,
  networks: [{ ...NEW_NETWORK, id: 'shop', siteId, ssid: 'Shop-WiFi', passphrase: 'fake-wifi-password' }],
  clientRules: [],
  allowedOnly: false,
};

const device = (number: number, type: DeviceType, name: string): Device => ({
  id: `device-${number}`,
  siteId,
  type,
  name,
  model: `Fake ${type}`,
  serial: `FAKE000${number}`,
  mac: `00:00:5e:00:53:0${number}`,
  ip: `192.168.1.${number}`,
  firmware: '1.0',
  status: 'online',
  lastSeen: null,
  family: 'prepared',
});

export const FAKE_DEVICES = [device(1, 'ap', 'Front'), device(2, 'ap', 'Stockroom'), device(3, 'switch', 'Switch')];

export const FAKE_DETAIL: DeviceDetail = {
  uptimeSeconds: 3600,
  cpuPercent: 5,
  memory: null,
  ports: [],
  radios: [],
  events: [],
};

export const FAKE_CLIENTS: WifiClient[] = [
  { mac: '00:00:5e:00:53:a1', name: 'Till', ip: null, ssid: 'Shop-WiFi', deviceId: 'device-1', isThisPhone: false },
];

export const FAKE_ALERTS: SiteAlert[] = [
  {
    id: 'alert-1',
    siteId,
    severity: 'info',
    message: 'Front restarted.',
    time: FAKE_SITE.createdAt,
    acknowledged: false,
  },
];
