import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Null when the owner cancels. Any type is offered, since mail and chat apps mislabel JSON files. */
export async function pickTextFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  // Only a browser sets `file`, and only a phone can open the path.
  const file = asset.file ?? new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
