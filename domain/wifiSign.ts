// A page to print and put on the counter. It is one portrait sheet of A4 or Letter, and loads nothing.
import { escapeUTF8 as escaped } from 'entities/escape';
import type { NetworkDraft } from '@/types/network';
import { qrDrawing } from '@/utils/qrDrawing';
import { capitalised } from '@/utils/text';
import { hoursInWords } from './openingHours';
import { wifiQrPayload } from './wifiQr';

// A typewriter face tells 0 from O, and pre-wrap keeps every space of a name.
const STYLE = `
@page { margin: 12mm }
body { margin: 0; padding: 4% 8%; font: 16pt system-ui, sans-serif; color: #000; text-align: center }
h1 { margin: 0; font-size: 40pt }
p { margin: 4pt 0; overflow-wrap: anywhere }
svg { display: block; width: 85mm; max-width: 100%; margin: 4mm auto 0 }
dl { margin: 4mm 0 0 }
dt { margin-top: 4mm; font-size: 13pt }
dd { margin: 0; font: bold 22pt Menlo, monospace; white-space: pre-wrap; overflow-wrap: anywhere }
dd.words { font: 13pt system-ui, sans-serif }`;

export function wifiSign(network: NetworkDraft, siteName: string): string {
  const { side, path } = qrDrawing(wifiQrPayload(network));
  const title = network.isGuest ? 'Guest Wi-Fi' : 'Wi-Fi';
  const fact = (label: string, value: string, kind = 'exact'): string =>
    `<dt>${label}</dt><dd class="${kind}">${escaped(value)}</dd>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>${STYLE}</style>
<p>${escaped(siteName)}</p>
<h1>${title}</h1>
<svg role="img" aria-label="QR code" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${path}"/></svg>
<p>Point your phone’s camera at the code to join.</p>
<dl>
${fact('Network', network.ssid)}
${network.security === 'open' ? fact('Password', 'None needed', 'words') : fact('Password', network.passphrase)}
${network.openingHours ? fact('Hours', capitalised(hoursInWords(network.openingHours)), 'words') : ''}
</dl>
</html>
`;
}
