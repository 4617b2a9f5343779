import { expect } from '@playwright/test';
import { getAlarmPositionSeconds } from './support/audio';
import { setWifiEnabled } from './support/coreActions';
import { test } from './support/fixtures';
import { isSceneOnScreen } from './support/media';
import { createLiveDevices } from './support/scenarios';
import { getVisibleText } from './support/uiActions';

test('a lost Wi-Fi link covers the picture and rings the alarm', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);
  const picture = parent.getByTestId('camera-picture');
  await expect.poll(() => isSceneOnScreen(picture)).toBe(true);
  expect(await getAlarmPositionSeconds(parent)).toBe(0);

  await setWifiEnabled(baby, false);

  await expect(picture).toContainText('Reconnecting…');
  expect(await isSceneOnScreen(picture)).toBe(false);
  await expect(parent.getByTestId('alarm-panel')).toContainText('You can’t hear Nursery');
  await expect.poll(() => getAlarmPositionSeconds(parent)).toBeGreaterThan(0);
});

test('a camera is reconnecting when its media stops and its socket still works', async ({ addDevice }) => {
  const { parent } = await createLiveDevices(addDevice);

  await parent.evaluate(() => window.device.platform.host.setBlocked('udp', true));

  await expect(getVisibleText(parent, 'Reconnecting…')).toBeVisible();
});

test('real WebRTC statistics reveal digital silence', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);

  await baby.evaluate(() => window.device.platform.capture.setMicrophoneCondition('silent'));

  await expect(parent.getByTestId('camera-picture')).toContainText('Microphone off');
});

test('real WebRTC statistics reveal a microphone that delivers no samples', async ({ addDevice }) => {
  const { baby, parent } = await createLiveDevices(addDevice);

  await baby.evaluate(() => window.device.platform.capture.setMicrophoneCondition('taken'));

  await expect(parent.getByTestId('camera-picture')).toContainText('Microphone in use');
});
