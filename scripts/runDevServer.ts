import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import getPort from 'get-port';
import { getChromiumLaunchOptions } from './chromium';
import { spawnExpo } from './spawnExpo';

const PREFERRED_PORT = 8081;
const POLL_INTERVAL_MS = 250;
/** The default window is too narrow for two phones side by side, and a phone has no scrollbars. */
const WINDOW_ARGUMENTS = ['--window-size=1280,900', '--start-maximized', '--hide-scrollbars'];

function hasDisplay(): boolean {
  return process.platform !== 'linux' || Boolean(process.env.DISPLAY) || Boolean(process.env.WAYLAND_DISPLAY);
}

function isServing(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

async function openInChromium(url: string): Promise<void> {
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(WINDOW_ARGUMENTS), headless: false });
  const page = await browser.newPage({ viewport: null });
  await page.goto(url, { waitUntil: 'commit' });
}

async function runDevServer(): Promise<void> {
  const port = await getPort({ port: PREFERRED_PORT });
  const url = `http://localhost:${port}`;
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], 'inherit');
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => expo.kill());
  process.on('exit', () => expo.kill());

  while (!(await isServing(url))) await sleep(POLL_INTERVAL_MS);
  console.log(`\nThe devices are at ${url}\n`);
  if (!hasDisplay()) return;
  await openInChromium(url).catch((error: unknown) => {
    console.warn(`${String(error)}\nOpen ${url} in a browser.`);
  });
}

void runDevServer();
