// The shell text that carries the helpers to a device. LuCI's grants let root write an upload and the crontab, but run
// nothing, so cron does the running.
import { CRONTAB_PATH } from '../plan/expiryJob';
import bundle from './bundle.json';

const UPLOADS = '/etc/luci-uploads';
export const SCRIPT_PATH = `${UPLOADS}/lanward.sh`;
const ONCE = 'lanward-once';
const END_OF_FILE = 'LANWARD_END_OF_FILE';

// It removes itself last, so after a power cut it runs again. cron ends a line at its first #.
export const ONCE_CRON_LINE = [
  `* * * * * mkdir -p ${UPLOADS}; sh ${SCRIPT_PATH} >/dev/null 2>&1; rm -f ${SCRIPT_PATH};`,
  `sed -i '/${ONCE}$/d' ${CRONTAB_PATH};`,
  `[ -s ${CRONTAB_PATH} ] || { rm ${CRONTAB_PATH}; service cron restart; } # ${ONCE}`,
].join(' ');

export const awaitsUpload = (crontab: string): boolean => crontab.includes(`# ${ONCE}\n`);

/** Unpacks into RAM and runs `entry` last, so a script that arrived in part does nothing. */
export const uploadScript = (entry: 'install.sh' | 'programs/uninstall'): string =>
  [
    `trap 'rm -rf "$folder"' EXIT\n`,
    'folder=$(mktemp -d) && cd "$folder" && mkdir hooks programs || exit 1\n',
    ...Object.entries(bundle).map(
      ([path, text]) => `cat >${path} <<'${END_OF_FILE}' || exit 1\n${text}${END_OF_FILE}\n`,
    ),
    `sh ./${entry}\n`,
  ].join('');
