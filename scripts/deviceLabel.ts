// The printable label, from what device/prepare.sh prints.
import { qrDrawing } from '@/utils/qrDrawing';

const PRINTED_FIELDS = ['Model', 'Serial', 'Setup Wi-Fi', 'Wi-Fi password', 'Pairing code'];

const STYLE = `
  .label { display: flex; align-items: center; gap: 2mm; width: 85mm; padding: 2mm; border: 0.2mm dashed #000;
    font: 8pt sans-serif; color: #000; background: #fff; }
  svg { flex: none; width: 36mm; }
  h1 { margin: 0; font-size: 10pt; }
  dl { margin: 0; }
  dt { margin-top: 1mm; }
  dd { margin: 0; font: bold 10pt monospace; overflow-wrap: anywhere; }`;

const escaped = (text: string): string => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function qrPicture(payload: string): string {
  const { side, path } = qrDrawing(payload);
  return `<svg viewBox="0 0 ${side} ${side}" role="img" aria-label="QR code" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

/** Null when the output holds no label. */
export function labelPage(output: string): { serial: string; html: string } | null {
  const fields = new Map(Array.from(output.matchAll(/^([^:\r\n]+): (.+)$/gm), ([, name, value]) => [name, value]));
  const serial = fields.get('Serial');
  // It becomes part of a file name.
  if (!serial || !/^[A-Z0-9]+$/.test(serial)) return null;
  const payload = fields.get('QR code');
  const rows = PRINTED_FIELDS.flatMap((name) => {
    const value = fields.get(name);
    return value ? [`<dt>${name}</dt><dd>${escaped(value)}</dd>`] : [];
  });
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Label for ${serial}</title>
<style>${STYLE}</style>
<div class="label">${payload ? qrPicture(payload) : ''}<div><h1>Lanward</h1><dl>${rows.join('')}</dl></div></div>
</html>
`;
  return { serial, html };
}
