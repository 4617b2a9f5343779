import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';

function getDeviceAddress(page: Page, name: string) {
  return page
    .getByTitle(name)
    .evaluate((iframe: HTMLIFrameElement) => iframe.contentWindow?.device.platform.host.address);
}

test.use({ viewport: { width: 1280, height: 800 } });
test.beforeEach(({ page }) => page.goto('/'));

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
