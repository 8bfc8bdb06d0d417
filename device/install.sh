#!/bin/sh
# Installs the helpers in this folder, or brings older ones up to date. prepare.sh runs it, and so does the app, through
# cron. It changes no setting, and a run that was cut short is finished by the next.

here=$(dirname "$0")
# shellcheck source=programs/common.sh
. "$here/programs/common.sh"

USAGE_CRON_LINE='*/10 * * * * /usr/libexec/lanward/usage record # lanward-usage'
staging=$programs.new

# Lines of: mode, file, destination.
files() {
	local program
	for program in "$here"/programs/*; do echo "755 programs/${program##*/} /usr/libexec/lanward/${program##*/}"; done
	echo '755 hooks/undo /etc/init.d/lanward-undo'
	echo '644 acl.json /usr/share/rpcd/acl.d/lanward.json'
	is_prepared || return 0
	echo '755 hooks/boot /etc/init.d/lanward'
	echo '644 hooks/link-up /etc/hotplug.d/iface/90-lanward'
}

stage() {
	mkdir -p "$staging/programs" "$staging/hooks" || return 1
	files | while read -r mode file _; do
		cp "$here/$file" "$staging/$file" && chmod "$mode" "$staging/$file" || exit 1
	done
}

put_in_place() {
	files | while read -r _ file destination; do
		mkdir -p "$root${destination%/*}" && mv "$staging/$file" "$root$destination" || exit 1
	done
}

start_at_boot() {
	mkdir -p "$root/etc/rc.d" && ln -sf ../init.d/lanward-undo "$root/etc/rc.d/S09lanward-undo" || return 1
	! is_prepared || ln -sf ../init.d/lanward "$root/etc/rc.d/S79lanward"
}

keep_through_upgrades() {
	mkdir -p "$root/lib/upgrade/keep.d" && echo "$INSTALLED" | tr ' ' '\n' >"$root/lib/upgrade/keep.d/lanward"
}

record_usage() {
	is_prepared || return 0
	mkdir -p "${crontab%/*}" && touch "$crontab" || return 1
	[ -z "$(tail -c 1 "$crontab")" ] || echo >>"$crontab"
	grep -q '# lanward-usage$' "$crontab" || echo "$USAGE_CRON_LINE" >>"$crontab"
}

# Any session may list a folder, so the version is a file's name. It comes last, because it says that all is there.
stamp_version() {
	sync
	rm -f "$programs"/version-*
	touch "$programs/version-$(cat "$here/version.json")" && sync
}

umask 022
rm -rf "$staging"
# Everything is in flash before anything is replaced, so a device without room stays as it was.
stage && sync && put_in_place && start_at_boot && keep_through_upgrades && record_usage && stamp_version
failed=$?
rm -rf "$staging"
exit $failed
