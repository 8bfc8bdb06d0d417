// Draws the app's icons into assets/images. Run it with `node assets/drawIcons.mjs`; CHROME_PATH names the browser.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const GREEN = '#367D39';

// A shield around a Wi-Fi signal, in a 100-unit square.
const mark = (shield, signal, scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${shield}" stroke="${shield}" stroke-width="6" stroke-linejoin="round"
      d="M50 6C60 14 72 18 86 18V50C86 72 70 86 50 94C30 86 14 72 14 50V18C28 18 40 14 50 6Z"/>
    <path fill="none" stroke="${signal}" stroke-width="7.5" stroke-linecap="round"
      d="M27 42A33 33 0 0 1 73 42M37.5 54A18 18 0 0 1 62.5 54"/>
    <circle cx="50" cy="66" r="5.5" fill="${signal}"/>
  </g>`;

const ICONS = [
  { name: 'icon', size: 1024, art: `<rect width="100" height="100" fill="${GREEN}"/>${mark('#FFF', GREEN, 0.68)}` },
  { name: 'adaptive-icon', size: 1024, art: mark(GREEN, '#FFF', 0.5) },
  { name: 'splash-icon', size: 512, art: mark(GREEN, '#FFF', 0.7) },
  { name: 'favicon', size: 64, art: mark(GREEN, '#FFF', 1) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
const page = await browser.newPage();
for (const { name, size, art } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${art}</svg></body>`);
  await page.screenshot({ path: fileURLToPath(new URL(`images/${name}.png`, import.meta.url)), omitBackground: true });
}
await browser.close();
