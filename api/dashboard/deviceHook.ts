// A script that OpenWISP's agent runs on the device: after it writes a download and before it reloads, and again after
// a rollback. It does what a template cannot, which neither sees the radios nor adds a line to a file.
import { CRONTAB_PATH, DEADLINE_OPTION, EXPIRY_CRON_LINE, EXPIRY_MARK, HOURS_OPTION } from '../openwrt/plan/expiryJob';
import { DORMANT_OPTION } from '../openwrt/read/wifi';
import { OWNED_PREFIX } from '../openwrt/uci';

export const HOOK_PATH = '/etc/hotplug.d/openwisp/90-lanward';
/** Where the agent unpacks its latest download. */
export const DOWNLOAD_PATH = '/etc/openwisp/remote';

/** On a wifi-iface: the band, as uci spells it, of the radio that it belongs on. */
export const BAND_OPTION = 'lanward_band';

const HELPERS = String.raw`having() { uci -q show wireless | sed -nr "s/^wireless\.([A-Za-z0-9_]*)\.$1.*/\1/p"; }
downloaded() { uci -q -c ${DOWNLOAD_PATH}/etc/config "$@"; }
is_off() { case $("$@") in 1|true|yes|on) ;; *) false ;; esac; }`;

/**
 * The agent removes only what its previous download held, and a rollback does not bring that copy back. So without this,
 * a network that was deleted in a change that rolled back would stay on air for good.
 */
const DROP_LEFTOVERS = String.raw`ours() { sed -nr 's/^([a-z]+\.${OWNED_PREFIX}[A-Za-z0-9_.]*)=.*/\1/p'; }
drop_leftovers() {
  for config in wireless network dhcp firewall; do
    wanted=" $(downloaded show $config | ours | tr '\n' ' ')"
    for name in $(uci -q show $config | ours); do
      case $wanted in *" $name "*) ;; *) uci -q delete "$name" ;; esac
    done
    uci -q commit $config
  done
}`;

/**
 * A new 24.10 device has its radios off. One is turned on for a network that needs it, unless the dashboard itself turns
 * it off, and the device's own networks that were silent on it stay so.
 */
const PLACE_ON_RADIOS = String.raw`radio_for() {
  radios=$(having "band='$1'")
  for one in $radios; do is_off uci -q get wireless.$one.disabled || { echo $one; return; }; done
  for one in $radios; do is_off downloaded get wireless.$one.disabled || { echo $one; return; }; done
}
switch_on() {
  is_off uci -q get wireless.$1.disabled || return
  for other in $(having "device='$1'"); do
    downloaded get wireless.$other >/dev/null || is_off uci -q get wireless.$other.disabled ||
      { uci set wireless.$other.disabled=1; uci set wireless.$other.${DORMANT_OPTION}=1; }
  done
  uci set wireless.$1.disabled=0
}
place_on_radios() {
  for iface in $(having ${BAND_OPTION}=); do
    radio=$(radio_for "$(uci -q get wireless.$iface.${BAND_OPTION})")
    [ -n "$radio" ] || { uci delete wireless.$iface; continue; }
    uci set wireless.$iface.device=$radio
    is_off uci -q get wireless.$iface.disabled && ! uci -q get wireless.$iface.${HOURS_OPTION} >/dev/null || switch_on $radio
  done
  uci commit wireless
}`;

/**
 * A rollback leaves the crontab alone, so the job goes by the networks that the device holds now. It also runs at once,
 * since the agent may have just turned back on a network whose time is up.
 */
const KEEP_JOB = String.raw`job=$(cat <<'END'
${EXPIRY_CRON_LINE}
END
)
[ -n "$(having '(${DEADLINE_OPTION}|${HOURS_OPTION})=')" ] || job=
crontab=${CRONTAB_PATH}
if [ "$(grep -s '${EXPIRY_MARK}$' $crontab)" != "$job" ]; then
  { grep -sv '${EXPIRY_MARK}$' $crontab; [ -z "$job" ] || printf '%s\n' "$job"; } >$crontab.lanward
  mv $crontab.lanward $crontab
  /etc/init.d/cron restart
fi
eval "$(printf '%s\n' "$job" | cut -d ' ' -f 6-)"`;

/** After a rollback the download is the one that failed, so nothing is compared with it. */
export const DEVICE_HOOK = `# Written by Lanward.
[ "$ACTION" = pre-reload ] || [ "$ACTION" = config-restored ] || exit 0
${HELPERS}
${DROP_LEFTOVERS}
${PLACE_ON_RADIOS}
if [ "$ACTION" = pre-reload ]; then
  [ ! -f ${DOWNLOAD_PATH}${HOOK_PATH} ] || drop_leftovers
  [ -z "$(having band=)" ] || place_on_radios
fi
${KEEP_JOB}
`;
