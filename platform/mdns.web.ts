import type { MdnsBrowser } from '@/api/ports';
import { SECOND } from '@/constants/timing';
import { askPreview } from './web/previewSocket';

export const mdns: MdnsBrowser = {
  browse(onService) {
    const reported = new Set<string>();
    let stopped = false;
    async function query(): Promise<void> {
      for (const service of await askPreview('listServices').catch(() => [])) {
        const record = JSON.stringify(service);
        if (stopped || reported.has(record)) continue;
        reported.add(record);
        onService(service);
      }
    }
    const queries = setInterval(query, SECOND);
    void query();
    return () => {
      stopped = true;
      clearInterval(queries);
    };
  },
};
