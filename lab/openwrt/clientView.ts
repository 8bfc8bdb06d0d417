// A device's networks as a client meets them.
import { Beacon } from '../air/Beacon';
import type { AirNetwork, GuestReach } from '../types/equipment';
import type { Device } from './Device';

export function onAir(device: Device): AirNetwork[] {
  const { fabric } = device.world;
  const links = device.netifd.radios.flatMap((radio) => radio.audibleLinks);
  return links.flatMap(({ end, plan: { ifname } }) => {
    if (!(end instanceof Beacon)) return [];
    const { section, ssid, security: encryption, key, network, macfilter, maclist, joinable } = end.settings;
    const carriesTraffic = fabric.segmentAt(end.point).dhcpServers.length > 0 && device.shopSegment.onCable;
    const stations = [...end.stations].map(({ mac }) => mac);
    const settings = { ssid, encryption, key, network, macfilter, maclist };
    return [{ section, ifname, band: end.band, ...settings, joinable, carriesTraffic, stations }];
  });
}

export function guestReach(device: Device, ssid: string): GuestReach {
  const { world } = device;
  const guest = world.visit(device, ssid);
  const { internet, lan, adminPage } = guest.reach();
  const bands = device.netifd.beacons().flatMap(({ settings, band }) => (settings.ssid === ssid ? [band] : []));
  const otherGuests = bands.some((band) => guest.canReach(world.visit(device, ssid, band)));
  return { internet, lan, adminPage, otherGuests };
}
