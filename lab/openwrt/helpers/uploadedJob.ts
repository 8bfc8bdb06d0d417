// The cron line that runs an upload once. The lab runs no shell: it knows the script by the command that ends it.
import type { Device } from '../Device';

export const UPLOADS_FOLDER = '/etc/luci-uploads';
export const ONCE_MARK = '# lanward-once';
const SCRIPT = `${UPLOADS_FOLDER}/lanward.sh`;
/** Long enough for a power cut to fall inside it. The line is then still there at the next start. */
const RUN_MS = 2000;

export function runUploadedJob(device: Device): void {
  const { files, helpers, cron } = device;
  device.missingFolders.delete(UPLOADS_FOLDER);
  const script = files.get(SCRIPT) ?? '';
  device.after(RUN_MS, () => {
    const version = /^cat >version\.json <<.*\n(\d+)$/m.exec(script)?.[1];
    if (version && script.endsWith('\nsh ./install.sh\n')) helpers.install(Number(version));
    if (script.endsWith('\nsh ./programs/uninstall\n')) helpers.uninstall();
    files.delete(SCRIPT);
    cron.removeLine(ONCE_MARK);
  });
}
