import { expect } from '@playwright/test';
import { listCameraStatuses, pairDevices, startRole } from './support/coreActions';
import { type AddDevice, type AddDeviceFrame, test } from './support/fixtures';
import { expectMotion } from './support/media';
import { startDevice } from './support/scenarios';
import { getCameraVideo, openGrid } from './support/uiActions';

const BABY_OPTIONS = { hasUi: false, cameraFormats: [{ width: 160, height: 90, maxFrameRate: 5 }] };

/** Returns a Premium parent and the ids of its cameras, which share two pages. */
async function createHousehold(addDevice: AddDevice, addDeviceFrame: AddDeviceFrame, cameraCount: number) {
  const [parent, firstPage, secondPage] = await Promise.all([
    startDevice(addDevice, 'parent', 'Kitchen', { isPremium: true }),
    addDevice(BABY_OPTIONS),
    addDevice(BABY_OPTIONS),
  ]);
  const frames = await Promise.all(
    Array.from({ length: cameraCount - 2 }, (_, index) =>
      addDeviceFrame(index % 2 === 0 ? firstPage : secondPage, BABY_OPTIONS),
    ),
  );
  const cameraIds: string[] = [];
  for (const [index, baby] of [firstPage, secondPage, ...frames].entries()) {
    await startRole(baby, 'baby', `Room ${index + 1}`);
    cameraIds.push(await pairDevices(baby, parent));
  }
  return { parent, cameraIds };
}

test('9 tiles play', async ({ addDevice, addDeviceFrame }) => {
  const { parent } = await createHousehold(addDevice, addDeviceFrame, 9);

  await openGrid(parent, 9);

  await Promise.all(Array.from({ length: 9 }, (_, index) => expectMotion(getCameraVideo(parent).nth(index))));
  await expect(parent.getByTestId('picture-cover')).toHaveCount(0);
});

test('16 cameras are live on one Premium parent', async ({ addDevice, addDeviceFrame }) => {
  const { parent, cameraIds } = await createHousehold(addDevice, addDeviceFrame, 16);
  await parent.evaluate((cameraIdsWithoutTile) => {
    for (const cameraId of cameraIdsWithoutTile) window.device.parent.monitoring.startMonitoring(cameraId);
  }, cameraIds.slice(9));

  await openGrid(parent, 9);

  await expect(parent.getByTestId('monitoring-bar')).toContainText('Listening to 7 cameras');
  await expect.poll(() => listCameraStatuses(parent)).toEqual(Array(16).fill('live'));
  await expect
    .poll(() => parent.evaluate(() => window.device.platform.speaker.listAudibleTracks().length))
    .toBe(16);
});
