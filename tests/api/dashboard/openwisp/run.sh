#!/usr/bin/env bash
# Installs a released OpenWISP, serves it on loopback, runs a command (by default the tests) and stops it again.
set -euo pipefail
cd "$(dirname "$0")/../../../.."
here=tests/api/dashboard/openwisp
venv=.venv-dashboard

packages=(influxdb libgdal32 libsqlite3-mod-spatialite python3-venv curl)
if [ "$(dpkg-query -W -f '${db:Status-Status}\n' "${packages[@]}" 2>/dev/null | grep -cx installed)" != ${#packages[@]} ]; then
  if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
    echo "This needs Debian 12 and: sudo apt-get install ${packages[*]}" >&2
    exit 1
  fi
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${packages[@]}" >/dev/null
fi

# Debian's own Python, because SpatiaLite needs an sqlite3 module that can load extensions.
if ! cmp -s $here/requirements.txt $venv/requirements.txt; then
  /usr/bin/python3 -m venv --clear $venv
  $venv/bin/pip install --quiet --no-deps --no-compile -r $here/requirements.txt
  cp $here/requirements.txt $venv/
fi

OPENWISP_WORK_DIR=$(mktemp -d)
started=()
stop() {
  kill "${started[@]}" 2>/dev/null || true
  wait
  rm -rf "$OPENWISP_WORK_DIR"
}
trap stop EXIT

read -r INFLUX_PORT backup_port OPENWISP_PORT < <($venv/bin/python -c '
import socket
print(*(held.getsockname()[1] for held in [socket.create_server(("127.0.0.1", 0)) for _ in range(3)]))')
export OPENWISP_WORK_DIR INFLUX_PORT OPENWISP_PORT

# serve NAME PORT COMMAND...
serve() {
  local log="$OPENWISP_WORK_DIR/$1.log"
  "${@:3}" >"$log" 2>&1 &
  started+=($!)
  for _ in $(seq 600); do
    curl --silent --noproxy '*' --max-time 60 --output /dev/null "http://127.0.0.1:$2/ping" && return
    kill -0 $! 2>/dev/null || break
    sleep 1
  done
  echo "$1 did not start:" >&2
  tail -n 40 "$log" >&2
  exit 1
}

cat >"$OPENWISP_WORK_DIR/influxdb.conf" <<END
reporting-enabled = false
reporting-disabled = true
bind-address = "127.0.0.1:$backup_port"
[meta]
dir = "$OPENWISP_WORK_DIR/meta"
[data]
dir = "$OPENWISP_WORK_DIR/data"
wal-dir = "$OPENWISP_WORK_DIR/wal"
[monitor]
store-enabled = false
[http]
bind-address = "127.0.0.1:$INFLUX_PORT"
log-enabled = false
END
serve InfluxDB "$INFLUX_PORT" influxd -config "$OPENWISP_WORK_DIR/influxdb.conf"
serve OpenWISP "$OPENWISP_PORT" $venv/bin/python $here/serve.py

[ $# -gt 0 ] || set -- npx jest --config $here/jest.config.js --runInBand
"$@"
