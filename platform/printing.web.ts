// expo-print would print the app's own page in a browser, and cannot make a PDF there.
import { download } from './web/download';

export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

export const sharePage = (html: string, name: string): Promise<void> => download(html, `${name}.html`);
