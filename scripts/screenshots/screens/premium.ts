import { startDevice } from '../../../test/e2e/support/scenarios';
import { getVisibleText, pressButtons } from '../../../test/e2e/support/uiActions';
import { captureState, captureVariants } from '../support/capture';
import { test } from '../support/fixtures';

test('purchase', async ({ addDevice }) => {
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await pressButtons(parent, 'Settings');
  await getVisibleText(parent, 'Premium').click();
  await captureVariants(parent, 'premium-offer', 'Unlock once');

  await parent.evaluate(() => (window.device.platform.premiumStore.isPurchaseRefused = true));
  await pressButtons(parent, 'Buy Premium');
  await captureState(parent, 'premium-failed', 'The purchase wasn’t completed');

  await parent.evaluate(() => {
    window.device.platform.premiumStore.buy = () =>
      new Promise((resolve) => window.addEventListener('purchase', () => resolve(true)));
  });
  await pressButtons(parent, 'Buy Premium');
  await captureState(parent, 'premium-in-progress', 'Buying');
  await parent.dispatchEvent('body', 'purchase');
  await captureState(parent, 'premium-owned', 'Thank you');
});
