import { expect } from '@playwright/test';
import { test as deviceTest } from '../../../test/e2e/support/fixtures';
import { installFontScale } from './fontScale';
import { PHONE, setSafeAreaInsets } from './variants';

const CAMERA_FORMATS = [{ width: 848, height: 480, maxFrameRate: 8 }];

/** Its devices have a phone's safe area, an adjustable font scale and a sharper camera. */
export const test = deviceTest.extend({
  addDevice: async ({ addDevice, context }, provide) => {
    await installFontScale(context);
    await provide(async (options) => {
      const device = await addDevice({ cameraFormats: CAMERA_FORMATS, ...options });
      await setSafeAreaInsets(device, PHONE.insets);
      return device;
    });
  },
});

/** Accepts the errors that a provoked failure of `operation` has logged, and no others. */
export function acceptLoggedErrors(consoleProblems: string[], operation: string): void {
  for (const problem of consoleProblems.splice(0)) expect(problem).toContain(operation);
}
