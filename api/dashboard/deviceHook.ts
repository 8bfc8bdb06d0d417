// A script that OpenWISP's agent runs on the device, after it writes a configuration and before it reloads.
// It does what a template cannot: a template's file replaces the whole crontab, and cannot tell which radio is which.
import { CRONTAB_PATH, EXPIRY_CRON_LINE, EXPIRY_MARK } from '../openwrt/plan/expiryJob';

export const HOOK_PATH = '/etc/hotplug.d/openwisp/90-lanward';

/** On a wifi-iface: the band, as uci spells it, of the radio that it belongs on. */
export const BAND_OPTION = 'lanward_band';

const PLACE_ON_RADIOS = String.raw`having() { uci -q show wireless | sed -n "s/^wireless\.\([A-Za-z0-9_]*\)\.$1.*/\1/p"; }
if [ -n "$(having band=)" ]; then
  for iface in $(having ${BAND_OPTION}=); do
    radio=$(having "band='$(uci -q get "wireless.$iface.${BAND_OPTION}")'" | head -n 1)
    if [ -n "$radio" ]; then uci set "wireless.$iface.device=$radio"; else uci set "wireless.$iface.disabled=1"; fi
  done
  uci commit wireless
fi`;

/** The job also runs at once, since the agent has just turned back on a network whose time may be up. */
export const deviceHook = (hasDeadline: boolean): string => `# Written by Lanward.
[ "$ACTION" = pre-reload ] || exit 0
${PLACE_ON_RADIOS}
job=$(cat <<'END'
${hasDeadline ? EXPIRY_CRON_LINE : ''}
END
)
crontab=${CRONTAB_PATH}
if [ "$(grep -s '${EXPIRY_MARK}$' $crontab)" != "$job" ]; then
  { grep -sv '${EXPIRY_MARK}$' $crontab; [ -z "$job" ] || printf '%s\\n' "$job"; } >$crontab.lanward
  mv $crontab.lanward $crontab
  /etc/init.d/cron restart
fi
eval "$(printf '%s\\n' "$job" | cut -d ' ' -f 6-)"
`;
