// The browser's cache storage stands in for the phone's files, and a download for its share sheet.
import type { FileStore } from '@/api/ports';
import { download } from './web/download';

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
  await download(await file.blob(), decodeURIComponent(path.slice(FOLDER.length)));
}
