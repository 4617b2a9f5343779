import { expect } from '@playwright/test';
import { pairDevices, watchCamera } from './support/coreActions';
import { test } from './support/fixtures';
import { expectMotion, getReceptionStats } from './support/media';
import { createLiveDevices, startDevice } from './support/scenarios';
import {
  getCameraRow,
  getCameraVideo,
  getViewerIndicator,
  getVisibleText,
  openCamera,
  pressControl,
} from './support/uiActions';

test('two parents watch one camera', async ({ addDevice }) => {
  const { baby, parent: firstParent } = await createLiveDevices(addDevice, { hasUi: true });
  const secondParent = await startDevice(addDevice, 'parent', 'Bedroom', { isPremium: true });
  await pairDevices(baby, secondParent);

  await openCamera(secondParent, 'Nursery');

  await Promise.all([firstParent, secondParent].map((parent) => expectMotion(getCameraVideo(parent))));
  await expect(getViewerIndicator(baby)).toHaveText('2 watching · Kitchen, Bedroom');
});

test('a fifth viewer is refused with a message that says why', async ({ addDevice }) => {
  const [baby, fifthParent, ...viewers] = await Promise.all([
    startDevice(addDevice, 'baby', 'Nursery'),
    startDevice(addDevice, 'parent', 'Parent 5', { isPremium: true }),
    ...['Parent 1', 'Parent 2', 'Parent 3', 'Parent 4'].map((name) =>
      startDevice(addDevice, 'parent', name, { isPremium: true, hasUi: false }),
    ),
  ]);
  for (const viewer of viewers) await watchCamera(viewer, await pairDevices(baby, viewer));
  await pairDevices(baby, fifthParent);

  await pressControl(getCameraRow(fifthParent, 'Nursery'));

  await expect(
    getVisibleText(fifthParent, '4 parents are already watching. You’ll join when one stops'),
  ).toBeVisible();
  expect(await getReceptionStats(fifthParent)).toMatchObject({ byteCount: 0 });
  await expect(getViewerIndicator(baby)).toHaveText('4 watching · Parent 1, Parent 2, Parent 3, Parent 4');
});
