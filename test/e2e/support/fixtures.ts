import { test as baseTest, expect, type Frame, type Page } from '@playwright/test';
import { type DeviceOptionsInput, formatDeviceUrl } from '../../../dev/browser/deviceOptions';
import { TIMER_POLLING } from './coreActions';

/** Keeps encoding cheap. Pass `cameraFormats: undefined` for a phone's own formats. */
const SMALL_CAMERA_FORMATS = [{ width: 320, height: 180, maxFrameRate: 10 }];

export type TestDeviceOptions = Omit<DeviceOptionsInput, 'deviceNumber'>;
export type AddDevice = (options?: TestDeviceOptions) => Promise<Page>;
export type AddDeviceFrame = (hostPage: Page, options?: TestDeviceOptions) => Promise<Frame>;

interface Fixtures {
  /** Opens a device in its own page, on one network with the test's other devices. `reload` restarts its app. */
  addDevice: AddDevice;
  /** Opens a device in an iframe. It reuses the compiled code of `hostPage`, and so starts four times faster. */
  addDeviceFrame: AddDeviceFrame;
  /** Loads the device that has the next free number. */
  loadDevice: (frame: Frame, options?: TestDeviceOptions) => Promise<void>;
  /** Errors and warnings of every page. The test fails unless this ends empty. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.APP_URL,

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

  loadDevice: async ({ baseURL }, provide) => {
    let deviceCount = 0;
    await provide(async (frame, options) => {
      const path = formatDeviceUrl({
        deviceNumber: ++deviceCount,
        cameraFormats: SMALL_CAMERA_FORMATS,
        ...options,
      });
      await frame.goto(new URL(path, baseURL).href);
      await frame.waitForFunction(
        () => window.device.startup.state.phase.name !== 'loading',
        null,
        TIMER_POLLING,
      );
    });
  },

  addDevice: async ({ context, loadDevice }, provide) => {
    await provide(async (options) => {
      const page = await context.newPage();
      await loadDevice(page.mainFrame(), options);
      return page;
    });
  },

  addDeviceFrame: async ({ loadDevice }, provide) => {
    await provide(async (hostPage, options) => {
      const iframe = await hostPage.evaluateHandle(() =>
        document.body.appendChild(document.createElement('iframe')),
      );
      const frame = await iframe.contentFrame();
      if (!frame) throw new Error('the iframe has no content frame');
      await loadDevice(frame, options);
      return frame;
    });
  },
});
