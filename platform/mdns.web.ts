import type { MdnsBrowser } from '@/api/ports';
import { askPreview, onPreviewEvent } from './web/previewSocket';
import { log } from './log';

let lastBrowser = 0;

export const mdns: MdnsBrowser = {
  browse(onService) {
    const id = ++lastBrowser;
    const stopListening = onPreviewEvent('service', ({ browser, service }) => browser === id && onService(service));
    askPreview('browse', id).catch(log.catching('browsing'));
    return () => {
      stopListening();
      askPreview('stopBrowsing', id).catch(log.catching('browsing'));
    };
  },
};
