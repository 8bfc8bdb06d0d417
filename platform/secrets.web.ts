import type { KeyValueStore } from '@/api/ports';
import { askPreview } from './web/previewSocket';

export const secrets: KeyValueStore = {
  get: (key) => askPreview('getSecret', key),
  set: (key, value) => askPreview('setSecret', key, value),
  remove: (key) => askPreview('removeSecret', key),
};
