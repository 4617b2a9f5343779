import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PHONE_PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

/** Runs an executable of the `expo` package offline, and resolves with its standard output. */
export async function runExpoCli(
  executableName: 'cli' | 'autolinking',
  args: string[],
  workingDirectory = PROJECT_DIRECTORY,
): Promise<string> {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', executableName);
  const { stdout } = await promisify(execFile)(process.execPath, [executablePath, ...args], {
    cwd: workingDirectory,
    // Jest sets NODE_ENV to "test", which changes the output of Babel plugins.
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' },
  });
  return stdout;
}
