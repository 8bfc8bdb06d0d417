// A site on one of the devices that owners really have, with the phone left on the owner's own Wi-Fi.
import { setUpSite } from '@/mocks/labSite';
import { labPorts } from '@/mocks/nodePorts';
import { ownersSite } from '../../../lab/sites';
import { ownerOf, SHOP_WIFI } from '../shop';

export const GUESTS = { kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } };
export const ONLINE = { dns: true, internet: true };
export const ONLINE_AND_APART = { ...ONLINE, lan: false, adminPage: false };

export async function adoptOwners(site, spec = {}, prepare = (_lab) => {}) {
  const { clock, lab, device } = ownersSite(site, spec, { roundTripMs: 20 });
  prepare(lab);
  const ports = labPorts(lab);
  const owner = ownerOf({ clock, lab, ports }, await clock.run(setUpSite(lab, ports, { stay: true })));
  return { owner, lab, device, reach: (ssid = SHOP_WIFI.ssid) => lab.visit(device, ssid).reach() };
}

/** What the last push says of its first device. */
export const resultOf = (owner) => owner.api.getPush().devices[0];

export const probesOn = (device) => Object.keys(device.saved('network')).filter((name) => name.includes('probe'));
