// The browser's cache storage stands in for the phone's files, and a download for its share sheet.
import type { FileStore } from '@/api/ports';
import { askPreview } from './web/previewSocket';

const FOLDER = '/files/';

export const files: FileStore = {
  async write(name, text) {
    const path = FOLDER + encodeURIComponent(name);
    await (await caches.open(FOLDER)).put(path, new Response(text));
    return path;
  },
};

export async function shareFile(path: string): Promise<void> {
  const file = await caches.match(path);
  if (!file) throw new Error('The file is gone');
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([await file.blob()], { type: 'application/octet-stream' }));
  anchor.download = decodeURIComponent(path.slice(FOLDER.length));
  anchor.click();
  await askPreview('open', 'shareSheet');
  URL.revokeObjectURL(anchor.href);
}
