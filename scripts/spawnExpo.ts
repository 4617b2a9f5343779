import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  // Prevents a DevTools download and Expo's own mDNS advertisement.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI on the dev entry point. */
export function spawnExpo(cliArguments: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.join(__dirname, '../dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio,
  });
}
