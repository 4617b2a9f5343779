#!/usr/bin/env bash
# Runs the network tests in new user, network, mount and PID namespaces. Arguments go to Jest.
# No packet can leave the namespaces, and every process in them ends when this script does.
set -euo pipefail
cd "$(dirname "$0")/../.."
PATH="$PATH:/usr/sbin:/sbin"

exit_with_error() {
  echo "test:network: $1" >&2
  exit 1
}

require_command() {
  command -v "$1" >/dev/null || exit_with_error "$1 was not found. On Debian it is in the package $2."
}

[[ $(uname) == Linux ]] || exit_with_error "these tests need Linux network namespaces, and this system is $(uname)."
require_command unshare util-linux
require_command setpriv util-linux
require_command ip iproute2
require_command nft nftables
require_command dbus-daemon dbus
require_command avahi-daemon avahi-daemon
require_command avahi-browse avahi-utils

unshare_options=(--map-root-user --net --mount --pid --mount-proc --kill-child)
unshare "${unshare_options[@]}" true ||
  exit_with_error 'this user cannot create namespaces. Allow unprivileged user namespaces, or run as root.'

# The private /run holds the namespace names, Avahi's files, each device's state and the tools' caches.
# The shell stays as process 1, which ignores signals, so that Ctrl-C reaches Jest.
NETWORK_TESTS_ISOLATED=1 TMPDIR=/run setpriv --pdeathsig KILL unshare "${unshare_options[@]}" \
  sh -ec 'mount -t tmpfs tmpfs /run; "$@"; exit' sh \
  node_modules/.bin/jest --config test/network/jest.config.js "$@"
