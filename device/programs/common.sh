# shellcheck disable=SC2034,SC2154
# What the scripts have in common. Tests set LANWARD_ROOT to a pretend device's folder.

root=${LANWARD_ROOT:-}
programs=$root/usr/libexec/lanward
# Sets version, role, serial and secret (the setup Wi-Fi's password, or the pairing code). No grant can read it.
label_file=$root/etc/lanward/label
crontab=$root/etc/crontabs/root
rpcd_files=$root/var/run/rpcd
# The guard's copy of the settings. No backup or firmware upgrade keeps it, so neither can bring an old one back.
undo=$root/etc/lanward-undo
# All that the helpers can add. The programs come last, so that a removal that is cut short can be run again.
INSTALLED='/etc/rc.d/S09lanward-undo /etc/init.d/lanward-undo /etc/rc.d/S79lanward /etc/init.d/lanward /etc/lanward
/etc/hotplug.d/iface/90-lanward /etc/umdns/lanward.json /usr/share/rpcd/acl.d/lanward.json /lib/upgrade/keep.d/lanward
/usr/libexec/lanward'

is_prepared() {
	[ -s "$label_file" ]
}

# is_word TEXT CHARACTERS SHORTEST LONGEST
is_word() {
	[ "$(printf %s "$1" | tr -dc "$2")" = "$1" ] && [ ${#1} -ge "$3" ] && [ ${#1} -le "$4" ]
}

# sections_of CONFIG TYPE
sections_of() {
	uci -q -X show "$1" | sed -n "s/^$1\.\([A-Za-z0-9_]*\)=$2\$/\1/p"
}

# put CONFIG.SECTION TYPE OPTION=VALUE...: writes the section afresh.
put() {
	local section=$1 option
	uci -q delete "$section"
	uci set "$section=$2"
	shift 2
	for option; do uci set "$section.$option"; done
}

# digest TEXT LENGTH
digest() {
	printf %s "$1" | sha256sum | cut -c "1-$2"
}

model_name() {
	tr -d '\n;"\134' <"$root/tmp/sysinfo/model" | cut -c 1-80
}

setup_ssid() {
	echo "Lanward-$(printf %s "$serial" | tail -c 6)"
}

# The 2.4 GHz radio, which reaches furthest and needs no country, or else a 5 GHz one.
first_radio() {
	local band radio
	for band in 2g 5g; do
		for radio in $(sections_of wireless wifi-device); do
			[ "$(uci -q get "wireless.$radio.band")" != $band ] || { echo "$radio" && return; }
		done
	done
}

# The section of the bridge that the LAN is on, directly or through a VLAN.
lan_bridge() {
	local device section
	device=$(uci -q get network.lan.device)
	for section in $(sections_of network device); do
		[ "$(uci -q get "network.$section.type")" = bridge ] || continue
		[ "$(uci -q get "network.$section.name")" != "${device%.*}" ] || { echo "$section" && return; }
	done
}

vlans_of_lan_bridge() {
	local name vlan
	name=$(uci -q get "network.$(lan_bridge).name")
	for vlan in $(sections_of network bridge-vlan); do
		[ "$(uci -q get "network.$vlan.device")" != "$name" ] || echo "$vlan"
	done
}

lan_ports() {
	local section
	for section in $(lan_bridge) $(vlans_of_lan_bridge); do uci -q get "network.$section.ports"; done |
		tr ' ' '\n' | sed 's/:.*//' | awk '$0 != "" && !seen[$0]++'
}

# A cable cannot make a loop with the radio link while its ports are outside the bridge. They stay up, so that the app
# can see a cable.
detach_ports() {
	local port section number=
	for port in $(lan_ports); do
		put "network.lanward_cable$number" interface "device=$port" proto=none
		number=$((${number:-1} + 1))
	done
	for section in $(lan_bridge) $(vlans_of_lan_bridge); do uci -q delete "network.$section.ports"; done
	uci set "network.$(lan_bridge).bridge_empty=1"
}

# An access point's setup network, or an extender's search for its pairing network.
open_first_link() {
	local radio
	radio=$(first_radio)
	[ -n "$radio" ] || return 0
	uci -q delete "wireless.$radio.disabled"
	if [ "$role" = extender ]; then
		detach_ports
		put wireless.lanward_uplink wifi-iface "device=$radio" network=lan mode=sta wds=1 encryption=sae \
			"ssid=pair-$(digest "ssid|$serial" 12)" "key=$(digest "link|$serial|$secret" 32)"
	elif [ "$role" != switch ]; then
		put wireless.lanward_setup wifi-iface "device=$radio" network=lan mode=ap ifname=lwsetup encryption=psk2 \
			"ssid=$(setup_ssid)" "key=$secret"
	fi
}

set_extender_password() {
	local password
	password=$(digest "login|$serial|$secret" 20)
	printf '%s\n%s\n' "$password" "$password" | passwd root >/dev/null 2>&1
}

# Tells procd, as rpcd does. `reload_config` can skip a reload.
reload_services_of() {
	local config
	for config; do ubus call service event "{\"type\":\"config.change\",\"data\":{\"package\":\"$config\"}}"; done
}

# The log holds them, and so do the Wi-Fi daemons' old files and the drafts of changes that were rolled back. The files
# of a radio that serves only the owner's own networks stay.
forget_wifi_passwords() {
	local file
	for file in "$root"/var/run/hostapd-*.conf* "$root"/var/run/wpa_supplicant-*.conf* "$rpcd_files"/uci-*/wireless; do
		case $file in
		*/hostapd-*.conf) grep -Eqs '^(interface|bss)=lw' "$file" ;;
		*/wpa_supplicant-*) is_prepared ;;
		*/wireless) grep -Eqs 'lw_|lanward_' "$file" ;;
		esac && rm -f "$file"
	done
	rm -f "$root"/var/run/hostapd-lw*
	service log restart
}

# later SECONDS COMMAND: lets the caller's reply or SSH session end first.
later() (
	# Before the fork: rpcd never answers if the output is still open at the moment when its program exits.
	exec </dev/null >/dev/null 2>&1
	trap '' HUP
	{ sleep "$1" && "$2"; } &
)
