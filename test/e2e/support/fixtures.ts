import { test as baseTest, expect, type Page } from '@playwright/test';
import { type DeviceOptionsInput, formatDeviceUrl } from '../../../dev/browser/deviceOptions';
import { getChromiumLaunchOptions } from '../../../scripts/chromium';
import { TIMER_POLLING } from './coreActions';

/** Keeps encoding cheap. Pass `cameraFormats: undefined` for a phone's own formats. */
const SMALL_CAMERA_FORMATS = [{ width: 320, height: 180, maxFrameRate: 10 }];

export type TestDeviceOptions = Omit<DeviceOptionsInput, 'deviceNumber'>;
export type AddDevice = (options?: TestDeviceOptions) => Promise<Page>;

interface Fixtures {
  /** Opens a device in its own page, on one network with the test's other devices. `reload` restarts its app. */
  addDevice: AddDevice;
  /** Errors and warnings of every page. The test fails unless this ends empty. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.APP_URL,
  launchOptions: [getChromiumLaunchOptions(), { scope: 'worker' }],

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      context.on('weberror', (webError) => problems.push(webError.error().stack || String(webError.error())));
      await provide(problems);
      expect(problems, 'errors and warnings in the console').toEqual([]);
    },
    { auto: true },
  ],

  addDevice: async ({ context }, provide) => {
    let deviceCount = 0;
    await provide(async (options) => {
      const url = formatDeviceUrl({
        deviceNumber: ++deviceCount,
        cameraFormats: SMALL_CAMERA_FORMATS,
        ...options,
      });
      const page = await context.newPage();
      await page.goto(url);
      await page.waitForFunction(
        () => window.device.startup.state.phase.name !== 'loading',
        null,
        TIMER_POLLING,
      );
      return page;
    });
  },
});
