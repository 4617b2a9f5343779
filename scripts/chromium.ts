import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const CHROMIUM_ARGUMENTS = [
  // On a host with no network, WebRTC connects only with these three.
  '--allow-loopback-in-peer-connection',
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const executables = CHROMIUM_PATH ? [String(CHROMIUM_PATH)] : EXECUTABLES;
  for (const executable of executables) {
    const executablePath = which.sync(executable, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${executables.join(', ')}). Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.`,
  );
}

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: [...CHROMIUM_ARGUMENTS, ...extraArguments] };
}
