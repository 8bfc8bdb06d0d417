// Runs the real check:device command against lab devices that were started from /etc/config files.
// CONFIG_SAMPLES can name a folder of such folders, to try files from real devices too.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createRealTimeClock } from '@/lab';
import { readConfigFolder } from '@/lab/configFolder';
import { labWith } from '../lab/support';

const samples = process.env.CONFIG_SAMPLES;
const folders = [
  'tests/fixtures/openwrt/transcripts/start/config',
  ...(samples ? readdirSync(samples).map((name) => join(samples, name)) : []),
];

test.concurrent.each(folders)('check:device gives its verdict on %s and leaves it as found', async (folder) => {
  const { lab, device } = labWith({ prepared: false, configs: readConfigFolder(folder) }, createRealTimeClock());
  const [files, onAir] = [device.savedFiles(), device.onAir()];
  const served = lab.serve();
  try {
    const { origin } = new URL(await served.route(device.url));
    const child = spawn('node', ['--import', 'tsx', 'scripts/checkDevice.ts', origin]);
    const [output, errors, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
    expect({ code, said: output + errors }).toEqual(
      files.wireless
        ? { code: 0, said: expect.stringContaining('It is on air.') }
        : { code: 1, said: expect.stringContaining('lacks a 2.4 or 5 GHz radio') },
    );
    expect(device.savedFiles()).toEqual(files);
    expect(device.onAir()).toEqual(onAir);
  } finally {
    await served.close();
  }
});
