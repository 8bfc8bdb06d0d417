// The device ends guest access and pairing by itself, through one cron line that stock grants allow.

/** On a wifi-iface: the epoch second at which the job turns it off. */
export const DEADLINE_OPTION = 'lanward_until';
export const CRONTAB_PATH = '/etc/crontabs/root';

export const EXPIRY_MARK = '# lanward-expiry';

// `ubus call network reload` and not `reload_config`, which can skip the reload and leave the network on air.
export const EXPIRY_CRON_LINE = [
  '* * * * * now=$(date +%s); ended=;',
  `for s in $(uci -q show wireless | sed -n "s/^wireless\\.\\([A-Za-z0-9_]*\\)\\.${DEADLINE_OPTION}=.*/\\1/p"); do`,
  `[ "$(uci -q get wireless.$s.${DEADLINE_OPTION})" -le "$now" ] && [ "$(uci -q get wireless.$s.disabled)" != 1 ]`,
  '&& uci set wireless.$s.disabled=1 && ended=1; done;',
  `[ -z "$ended" ] || { uci commit wireless && ubus call network reload; } ${EXPIRY_MARK}`,
].join(' ');

/** The owner's own lines stay as they are. */
export function crontabWithJob(crontab: string, wanted: boolean): string {
  const lines = crontab === '' ? [] : crontab.replace(/\n$/, '').split('\n');
  if (wanted ? lines.includes(EXPIRY_CRON_LINE) : !crontab.includes(EXPIRY_MARK)) return crontab;
  const kept = lines.filter((line) => !line.endsWith(EXPIRY_MARK));
  return [...kept, ...(wanted ? [EXPIRY_CRON_LINE] : [])].map((line) => `${line}\n`).join('');
}
