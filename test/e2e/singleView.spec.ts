import { expect } from '@playwright/test';
import { MAX_ROOM_NOISE_DB, MAX_SILENCE_DB, measureSpeakerLevelDb } from './support/audio';
import { startCrying } from './support/coreActions';
import { test } from './support/fixtures';
import { expectMagnification, expectMotion, readPicture } from './support/media';
import { createLiveDevices } from './support/scenarios';
import { getCameraVideo, moveZoomSlider, selectOption } from './support/uiActions';

/** So few pixels that WebRTC never scales them down, whatever the load and its bandwidth estimate. */
const NARROW_CAMERA_FORMATS = [480, 720].map((height) => ({ width: height / 10, height, maxFrameRate: 30 }));

test("the Baby Device's picture arrives and moves", async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice);

  await expectMagnification(getCameraVideo(parent), 1);
  await expectMotion(getCameraVideo(parent));
});

test("the parent's speaker plays the sound of the room", async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  await expect.poll(() => measureSpeakerLevelDb(parent)).toBeGreaterThan(MAX_SILENCE_DB);
  expect(await measureSpeakerLevelDb(parent)).toBeLessThan(MAX_ROOM_NOISE_DB);

  await startCrying(baby);

  await expect.poll(() => measureSpeakerLevelDb(parent)).toBeGreaterThan(MAX_ROOM_NOISE_DB);
});

test('sound at the Baby Device raises the alert on the parent', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  await expect(parent.getByTestId('sound-card')).toHaveText(/^Quiet/);

  await startCrying(baby);

  await expect(parent.getByTestId('sound-card')).toHaveText(/^Sound/);
});

test('the 0.5× lens widens the received picture', async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice);
  await expectMagnification(getCameraVideo(parent), 1);

  await selectOption(parent, '0.5×');

  await expectMagnification(getCameraVideo(parent), 0.5);
});

test('the zoom slider enlarges the received picture', async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice, { hasSingleLens: true });
  await expectMagnification(getCameraVideo(parent), 1);

  await moveZoomSlider(parent, 0.3);

  const zoomText = parent.getByText(/^[\d.]+×$/);
  await expect(zoomText).toHaveText(/^2/);
  await expectMagnification(getCameraVideo(parent), parseFloat(await zoomText.innerText()));
});

test('Low quality reduces the received picture from 720p to 480p', async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice, { cameraFormats: NARROW_CAMERA_FORMATS });
  await expect.poll(() => readPicture(getCameraVideo(parent))).toMatchObject({ height: 720 });

  await selectOption(parent, 'Low');

  await expect.poll(() => readPicture(getCameraVideo(parent))).toMatchObject({ height: 480 });
});
