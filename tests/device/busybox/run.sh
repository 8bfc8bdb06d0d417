#!/bin/sh
set -eu
for tool in shellcheck busybox; do
	command -v $tool >/dev/null || { echo "Install $tool first." >&2 && exit 1; }
done
shellcheck device/*.sh device/programs/* device/hooks/* tests/device/busybox/run.sh tests/device/busybox/standIns/*
jest --config tests/device/busybox/jest.config.js
