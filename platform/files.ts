import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStore } from '@/api/ports';

export const files: FileStore = {
  async write(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};

/** Opens the share sheet for a path that `files.write` returned. */
export const shareFile = (path: string): Promise<void> => shareAsync(path);
