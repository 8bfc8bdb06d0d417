import type { Phone } from './Phone';
import type { Announcement, LabMdns } from './types/wire';
import type { World } from './World';

const FIRST_ANSWER_MS = 200;
const LATER_ANSWERS_MS = 1000;

/** Each browse hears a prepared device once, and again if its record changes. */
export function mdnsBrowser(world: World, phone: Phone): LabMdns {
  function audible(): Announcement[] {
    if (world.mdns === 'off') return [];
    return world.devices.flatMap((device) => {
      // Multicast crosses no router.
      if (!device.preparation || phone.segment !== device.shopSegment || !phone.canReach(device)) return [];
      const linkLocal = `fe80::${device.id.slice(-5).replace(':', '')}`;
      const addresses = world.mdns === 'linkLocalOnly' ? [linkLocal] : [linkLocal, device.address];
      return [{ addresses, port: 443, txt: { ...device.preparation.announced } }];
    });
  }

  return {
    browse(onService) {
      const heard = new Set<string>();
      let stopped = false;
      const listen = (): void => {
        cancel = world.clock.after(LATER_ANSWERS_MS, listen);
        for (const service of audible()) {
          const record = JSON.stringify(service);
          if (!stopped && !heard.has(record)) onService(service);
          heard.add(record);
        }
      };
      let cancel = world.clock.after(FIRST_ANSWER_MS, listen);
      return () => {
        stopped = true;
        cancel();
      };
    },
  };
}
