import { toQR } from 'toqr';

const QUIET_ZONE = 4;

/** A QR code as one SVG path, in a square of `side` modules that includes the blank margin that scanners need. */
export function qrDrawing(text: string): { side: number; path: string } {
  const modules = toQR(new TextEncoder().encode(text));
  const width = Math.sqrt(modules.length);
  const square = (index: number): string =>
    `M${(index % width) + QUIET_ZONE} ${Math.floor(index / width) + QUIET_ZONE}h1v1h-1z`;
  return {
    side: width + 2 * QUIET_ZONE,
    path: Array.from(modules, (dark, index) => (dark ? square(index) : '')).join(''),
  };
}
