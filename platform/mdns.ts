// react-native-zeroconf runs one scan for the whole app, so every browser shares it.
import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { MdnsBrowser, MdnsService } from '@/api/ports';
import { SECOND } from '@/constants/timing';
import { log } from './log';

/** Android's resolver can stall without a word, and neither system reports a changed TXT record twice. */
const RESCAN_MS = 8 * SECOND;

const zeroconf = new Zeroconf();
const browsers = new Set<{ onService(service: MdnsService): void }>();
let rescans: ReturnType<typeof setInterval> | undefined;

zeroconf.on('resolved', ({ addresses = [], port, txt = {} }: Service) => {
  for (const browser of [...browsers]) browser.onService({ addresses, port, txt });
});

zeroconf.on('error', log.catching('browsing'));

// Both systems end the running scan when a new one starts.
const scan = (): void => zeroconf.scan('lanward', 'tcp', 'local.');

export const mdns: MdnsBrowser = {
  browse(onService) {
    const browser = { onService };
    browsers.add(browser);
    clearInterval(rescans);
    rescans = setInterval(scan, RESCAN_MS);
    scan();
    return () => {
      if (!browsers.delete(browser) || browsers.size > 0) return;
      clearInterval(rescans);
      zeroconf.stop();
    };
  },
};
