import type { PhoneLink } from '@/api/ports';
import { askPreview } from './web/previewSocket';

export const link: PhoneLink = {
  read: () => askPreview('readLink'),
  askPermission: () => askPreview('askPermission'),
};
