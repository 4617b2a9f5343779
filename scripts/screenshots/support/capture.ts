import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { applyVariant, PHONE, VARIANTS } from './variants';

/** Exceeds the app's longest transition. */
const TRANSITION_DELAY_MS = 400;

export async function waitForText(device: Page, text: string | RegExp): Promise<void> {
  // A page that is not in front draws almost no frames.
  await device.bringToFront();
  await expect(device.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Writes `<name>.png` once `device` shows `expectedText`. */
export async function captureState(device: Page, name: string, expectedText: string | RegExp): Promise<void> {
  await waitForText(device, expectedText);
  await saveScreenshot(device, `${name}.png`);
}

/** Like `captureState`, and also writes `<variant>/<name>.png` for each size, font scale and language. */
export async function captureVariants(
  device: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await captureState(device, name, expectedText);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(device, variant);
    await saveScreenshot(device, `${variantName}/${name}.png`);
  }
  await applyVariant(device, PHONE);
}

export async function saveScreenshot(device: Page, relativePath: string): Promise<void> {
  await device.waitForTimeout(TRANSITION_DELAY_MS);
  await device.screenshot({ path: path.join(String(process.env.SCREENSHOT_DIRECTORY), relativePath) });
}
