import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { createPairedDevices } from './support/scenarios';
import { chooseRole, getVisibleText, openCamera, pressButtons } from './support/uiActions';

// Without transitions, axe never measures the contrast of a half-faded layer.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectAccessibleScreen(device: Page, visibleText: string) {
  await expect(getVisibleText(device, visibleText)).toBeVisible();
  const { violations } = await new AxeBuilder({ page: device })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `the screen with "${visibleText}"`).toEqual([]);
}

test('the main screens of a Baby Device have no serious axe violation', async ({ addDevice }) => {
  const baby = await addDevice({ permissions: { camera: 'undetermined' } });

  await expectAccessibleScreen(baby, 'What will this phone be?');
  await chooseRole(baby, 'Baby Device');
  await expectAccessibleScreen(baby, 'To see your baby');
  await pressButtons(baby, 'Continue');
  await expectAccessibleScreen(baby, '0.5×');
  await pressButtons(baby, 'Pair');
  await expectAccessibleScreen(baby, 'New PIN');
});

test('the main screens of a Parent Device have no serious axe violation', async ({ addDevice }) => {
  const { parent } = await createPairedDevices(addDevice);
  await parent.bringToFront();

  await pressButtons(parent, 'Add camera');
  await expectAccessibleScreen(parent, 'Enter the 6-digit PIN');
  await pressButtons(parent, 'Back', 'Settings');
  await expectAccessibleScreen(parent, 'This device');
  await pressButtons(parent, 'Back');
  await openCamera(parent, 'Nursery');
  await expectAccessibleScreen(parent, 'Sound on');
  await pressButtons(parent, 'Back');
  await expectAccessibleScreen(parent, 'Listening to Nursery');
  await pressButtons(parent, 'Monitor');
  await expectAccessibleScreen(parent, 'Live');
  await pressButtons(parent, 'Night');
  await expectAccessibleScreen(parent, 'Listening');
});
