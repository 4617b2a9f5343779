import { rmSync } from 'node:fs';
import type { Host } from './Host';

/** avahi-daemon requires that the user "avahi" owns its runtime directory, so it runs mapped to that user. */
const DAEMON_COMMAND = [
  ...['unshare', '--map-user=avahi', '--map-group=avahi'],
  ...[
    'avahi-daemon',
    `--file=${__dirname}/avahi-daemon.conf`,
    '--no-drop-root',
    '--no-chroot',
    '--no-rlimits',
  ],
];

/**
 * Starts Avahi with a D-Bus of its own on `host`. Its runtime directory is fixed, so one instance runs at a time.
 */
export async function startAvahi(host: Host) {
  rmSync('/run/avahi-daemon', { recursive: true, force: true });
  const bus = host.startProcess('dbus-daemon', `--config-file=${__dirname}/dbus.conf`, '--print-address');
  const busAddress = await bus.waitUntil('the bus address', () => bus.outputLines[0]);
  const startClient = (...command: string[]) =>
    host.startProcess('env', `DBUS_SYSTEM_BUS_ADDRESS=${busAddress}`, ...command);

  const daemon = startClient(...DAEMON_COMMAND);
  await daemon.waitUntil('start-up', () =>
    daemon.errorLines.some((line) => line.includes('startup complete')),
  );
  return { startClient };
}
