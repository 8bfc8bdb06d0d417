// Packs device/ into the JSON that the app carries, since no bundler imports shell scripts. A test checks that they agree.
import { readFileSync, writeFileSync } from 'node:fs';
import packed from '@/api/openwrt/helpers/bundle.json';
import { helperFiles } from './helperFiles';

const BUNDLE = 'api/openwrt/helpers/bundle.json';

const files = helperFiles();
const text = `${JSON.stringify(files, null, 2)}\n`;
const hidesChange = text !== readFileSync(BUNDLE, 'utf8') && files['version.json'] === packed['version.json'];
if (hidesChange && !process.argv.includes('--unreleased')) {
  console.error(
    'Devices are updated only to a higher version. Raise device/version.json, or add --unreleased if no release has this one.',
  );
  process.exit(1);
}
writeFileSync(BUNDLE, text);
