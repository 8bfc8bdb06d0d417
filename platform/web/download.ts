import { askPreview } from './previewSocket';

/** Stands in for the phone's share sheet. */
export async function download(contents: BlobPart, name: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([contents], { type: 'application/octet-stream' }));
  anchor.download = name;
  anchor.click();
  await askPreview('open', 'shareSheet');
  URL.revokeObjectURL(anchor.href);
}
