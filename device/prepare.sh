#!/bin/sh
# Makes a new OpenWrt device ready for Lanward, and prints its label. Run it on the device, with the rest of this
# folder beside it, over SSH or from /etc/uci-defaults. See docs/equipment.md.

here=$(dirname "$0")
# shellcheck source=programs/common.sh
. "$here/programs/common.sh"

USAGE='Usage: prepare.sh ap|router|extender|switch [--serial SERIAL] [--secret SETUP_PASSWORD_OR_PAIRING_CODE]'

fail() {
	echo "$1" >&2
	exit 1
}

read_arguments() {
	role=${1:-} serial='' secret=''
	case $role in ap | router | extender | switch) shift ;; *) fail "$USAGE" ;; esac
	while [ $# -gt 0 ]; do
		[ -n "${2:-}" ] || fail "$USAGE"
		case $1 in
		--serial) serial=$(printf %s "$2" | tr a-z A-Z) ;;
		--secret) secret=$2 ;;
		*) fail "$USAGE" ;;
		esac
		shift 2
	done
	[ -z "$serial" ] || is_word "$serial" A-Z0-9 6 32 || fail 'A serial is 6 to 32 letters and digits.'
	[ "$role" != extender ] || secret=$(printf %s "$secret" | tr a-z A-Z)
	[ -z "$secret" ] || is_word "$secret" A-Za-z0-9 8 32 || fail 'A secret is 8 to 32 letters and digits.'
}

# False at first boot, when the services start after this script.
is_running() {
	ubus list network >/dev/null 2>&1
}

is_factory_network() {
	case $1 in default_radio*) ;; *) return 1 ;; esac
	[ "$(uci -q get "wireless.$1.ssid")" = OpenWrt ] || [ "$(uci -q get "wireless.$1.disabled")" = 1 ] ||
		[ "$(uci -q get "wireless.$(uci -q get "wireless.$1.device").disabled")" = 1 ]
}

check_device() {
	local network
	for network in $(sections_of wireless wifi-iface | grep -v '^lanward_'); do
		is_factory_network "$network" ||
			fail 'This device has Wi-Fi networks of its own. Add it in the app as it is, or reset it and try again.'
	done
	[ -n "$(lan_bridge)" ] || fail 'This device has no LAN bridge. Reset it and try again.'
	case $role in
	ap | extender) [ -n "$(first_radio)" ] || fail "An $role needs a 2.4 or 5 GHz radio, and this device has none." ;;
	router) uci -q get network.wan >/dev/null || fail 'A router needs a WAN port, and this device has none.' ;;
	esac
	[ "$role" != extender ] || [ -n "$secret" ] || is_running ||
		fail 'At first boot an extender needs --secret, since nobody could read a pairing code that it made up.'
}

# The bridge does not exist yet at first boot. It takes its own setting, or else the address of its first port.
lan_mac() {
	local port section
	port=$(lan_ports | head -n 1)
	{
		uci -q get "network.$(lan_bridge).macaddr"
		for section in $(sections_of network device); do
			[ "$(uci -q get "network.$section.name")" != "$port" ] || uci -q get "network.$section.macaddr"
		done
		cat "$root/sys/class/net/${port%.*}/address"
	} 2>/dev/null | head -n 1 | tr A-Z a-z
}

device_id() {
	local label
	# shellcheck source=/dev/null
	label=$(. "$root/lib/functions.sh" && . "$root/lib/functions/system.sh" && get_mac_label | tr A-Z a-z)
	echo "${label:-$(lan_mac)}"
}

# An interrupted run keeps the label that it began with.
make_label() {
	[ ! -s "$label_file" ] || return 0
	[ -n "$serial" ] || serial=$(echo "$id" | tr -d : | tr a-z A-Z)
	# No characters that are mistaken for each other on paper.
	case $role:$secret in
	extender:) secret=$(tr -dc 'A-HJ-NP-Z2-9' </dev/urandom 2>/dev/null | head -c 8) ;;
	ap: | router:) secret=$(tr -dc 'a-hjkmnp-z2-9' </dev/urandom 2>/dev/null | head -c 12) ;;
	esac
	mkdir -p "${label_file%/*}"
	(umask 077 && printf '%s\n' version=1 "role=$role" "serial=$serial" "secret=$secret" >"$label_file")
}

load_label() {
	local wanted=$role
	# shellcheck source=/dev/null
	. "$label_file"
	[ "$role" = "$wanted" ] || fail "This device was prepared as \"$role\". Reset it to prepare it as \"$wanted\"."
}

take_address_from_router() {
	local option
	uci set network.lan.proto=dhcp
	for option in ipaddr netmask gateway ip6assign; do uci -q delete "network.lan.$option"; done
	uci -q get dhcp.lan >/dev/null || return 0
	for option in ignore=1 ra=disabled dhcpv6=disabled; do uci set "dhcp.lan.$option"; done
}

# Converting the bridge later would drop every client. A swconfig chip has VLANs of another kind.
make_bridge_vlan_ready() {
	local name port
	[ -z "$(vlans_of_lan_bridge)$(sections_of network switch)" ] || return 0
	name=$(uci -q get "network.$(lan_bridge).name")
	put network.lanward_vlan1 bridge-vlan "device=$name" vlan=1
	for port in $(lan_ports); do uci add_list "network.lanward_vlan1.ports=$port:u*"; done
	uci set "network.lan.device=$name.1"
}

write_settings() {
	local network type=$role
	[ "$role" != router ] || type=ap
	uci set "system.@system[0].hostname=lanward-$(echo "$serial" | tr A-Z a-z)"
	# Otherwise each run of a job is a line in the log.
	uci set 'system.@system[0].cronloglevel=9'
	[ "$role" = router ] || take_address_from_router
	# With a fixed MAC an extender keeps its address when its link moves to another radio.
	[ "$role" != extender ] || uci set "network.$(lan_bridge).macaddr=$(lan_mac)"
	make_bridge_vlan_ready
	for network in $(sections_of wireless wifi-iface | grep '^default_radio'); do uci delete "wireless.$network"; done
	open_first_link
	uci commit || return 1
	[ "$role" != extender ] || set_extender_password || return 1
	# Last, because it marks the device as prepared.
	put luci.lanward_device lanward_device version=1 "id=$id" "serial=$serial" "type=$type"
	uci commit luci
}

start_new_settings() {
	reload_services_of system dhcp
	service network restart
}

print_label() {
	printf '\nModel: %s\nSerial: %s\n' "$(model_name)" "$serial"
	if [ "$role" = extender ]; then
		printf 'Pairing code: %s\nQR code: SN=%s;PC=%s;M=%s\n' "$secret" "$serial" "$secret" "$(model_name)"
	elif uci -q get wireless.lanward_setup >/dev/null; then
		printf 'Setup Wi-Fi: %s\nWi-Fi password: %s\n' "$(setup_ssid)" "$secret"
		printf 'QR code: WIFI:T:WPA;S:%s;P:%s;;\n' "$(setup_ssid)" "$secret"
	fi
	case $role in
	router) printf '\nReady. Connect its WAN port to your internet line.\n' ;;
	extender) printf '\nReady. Unplug its network cable, and scan the label in the app.\n' ;;
	*) printf '\nReady. Connect one of its LAN ports to your router.\n' ;;
	esac
}

read_arguments "$@"
[ -f "$root/usr/lib/rpcd/luci.so" ] || fail 'This needs OpenWrt 24.10 or later with LuCI, as in the release images.'
if uci -q get luci.lw_site >/dev/null; then
	echo 'This device belongs to a site, so nothing was changed.'
	exit 0
fi

prepared=$(uci -q get luci.lanward_device)
if [ -z "$prepared" ]; then
	check_device
	id=$(device_id)
	is_word "$id" 0-9a-f: 17 17 || fail "Could not read this device's MAC address."
	make_label
fi
load_label
sh "$here/install.sh" || fail "Could not install the helpers. The device's storage may be full."
[ -n "$prepared" ] || write_settings || fail "Could not save the settings. The device's storage may be full."
"$programs/announce"
if is_running; then
	service cron restart
	"$programs/packages"
	[ -n "$prepared" ] || later 3 start_new_settings
fi
print_label
