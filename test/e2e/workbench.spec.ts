import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { expectMotion } from './support/media';
import { chooseRole, getCameraVideo, openCamera, pairByPin, pressButtons } from './support/uiActions';

function getDeviceAddress(page: Page, name: string) {
  return page
    .getByTitle(name)
    .evaluate((iframe: HTMLIFrameElement) => iframe.contentWindow?.device.platform.host.address);
}

test.use({ viewport: { width: 1280, height: 800 } });
test.beforeEach(({ page }) => page.goto('/'));

test('the dev page leads from two new devices to live video', async ({ page }) => {
  const baby = page.getByTitle('Device 1').contentFrame();
  const parent = page.getByTitle('Device 2').contentFrame();

  await chooseRole(parent, 'Parent Device');
  await pressButtons(parent, 'Continue');
  await chooseRole(baby, 'Baby Device');
  await pressButtons(baby, 'Continue');
  await pairByPin(baby, parent, 'Nursery');
  await openCamera(parent, 'Nursery');

  await expectMotion(getCameraVideo(parent));
});

test('the dev page adds a third device', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a device' }).click();

  await expect(
    page.getByRole('group', { name: 'Device 3' }).getByRole('switch', { name: 'Cry' }),
  ).toBeEnabled();
});

test('a control of the dev page affects its own device only', async ({ page }) => {
  await page.getByRole('group', { name: 'Device 2' }).getByRole('switch', { name: 'No Wi-Fi' }).click();

  await expect(async () => {
    expect(await getDeviceAddress(page, 'Device 1')).toBe('192.168.1.11');
    expect(await getDeviceAddress(page, 'Device 2')).toBeNull();
  }).toPass();
});
