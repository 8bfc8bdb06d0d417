import { createLanTransport } from './lanTransport';
import { askPreview } from './web/previewSocket';

export const transport = createLanTransport({
  probe: (call) => askPreview('probe', call),
  request: (request) => askPreview('request', request),
  cancel: (id) => askPreview('cancel', id),
});
