import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { MINUTE } from '@/constants/timing';

/** The app that it was shared with may still be reading it when the share sheet closes. */
const KEPT_FOR_MS = 5 * MINUTE;

/** iOS rejects when the owner closes the print sheet. */
const isCancelled = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if (!isCancelled(error)) throw error;
  }
}

let removal: ReturnType<typeof setTimeout> | undefined;

/** Shares it as a PDF. The page may hold a password, so the file does not stay. */
export async function sharePage(html: string, name: string): Promise<void> {
  clearTimeout(removal);
  const file = new File(Paths.cache, `${name}.pdf`);
  try {
    await new File((await printToFileAsync({ html })).uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } finally {
    removal = setTimeout(() => file.exists && file.delete(), KEPT_FOR_MS);
  }
}
