import { setWifiEnabled, startCrying } from '../../../test/e2e/support/coreActions';
import { waitForNewFrame } from '../../../test/e2e/support/media';
import { startDevice } from '../../../test/e2e/support/scenarios';
import { getCameraRow, getCameraVideo, openCamera, pressButtons } from '../../../test/e2e/support/uiActions';
import { addCamera, setTcpBlocked } from '../support/arrangements';
import { captureState, captureVariants, waitForText } from '../support/capture';
import { test } from '../support/fixtures';

test('night mode', async ({ addDevice, context }) => {
  await context.clock.install({ time: '2027-01-09T02:14' });
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  const baby = await addCamera(addDevice, parent, 'Nursery');
  await openCamera(parent, 'Nursery');
  await pressButtons(parent, 'Night');
  await captureVariants(parent, 'night-quiet', 'Nursery is quiet');
  await pressButtons(parent, 'Lock');
  await captureState(parent, 'night-locked', 'Hold to unlock');
  await startCrying(baby);
  await waitForText(parent, 'Sound from Nursery');
  await waitForNewFrame(getCameraVideo(parent));
  await captureState(parent, 'night-sound', 'Sound from Nursery');
  await setWifiEnabled(baby, false);
  await captureState(parent, 'night-fault', 'You can’t hear Nursery');
  await captureState(parent, 'night-alarm', 'Please check on your baby');
});

test('Activity', async ({ addDevice, context }) => {
  await context.clock.install({ time: '2027-01-08T19:40' });
  const parent = await startDevice(addDevice, 'parent', 'Bedroom phone');
  await addCamera(addDevice, parent, 'Nursery');
  await setTcpBlocked(parent, true);
  await getCameraRow(parent, 'Nursery').click();
  await parent.getByTestId('sound-card').click();
  await captureState(parent, 'activity-not-heard', 'Activity begins as soon as');
  await setTcpBlocked(parent, false);
  await captureState(parent, 'activity-empty', 'Nothing to report yet');

  // Real audio cannot be fast-forwarded, so the night's samples are recorded directly.
  await parent.evaluate(() => {
    const soundLevelsByMinute: Record<number, number> = {
      80: 0.5,
      81: 0.3,
      394: 0.7,
      395: 1,
      396: 0.6,
      661: 0.8,
    };
    const gapMinute = 498;
    const activity = window.device.parent.monitoring.listMonitors()[0]?.sound.activity;
    for (let minute = 0; minute < 670; minute += 1 / 60) {
      const level = soundLevelsByMinute[Math.floor(minute)];
      const silenceType = Math.floor(minute) === gapMinute ? 'gap' : 'quiet';
      activity?.record(Date.now() + minute * 60_000, level ? 'sound' : silenceType, level ?? 0);
    }
  });
  await context.clock.setSystemTime('2027-01-09T06:52');
  await captureVariants(parent, 'activity-full-night', /· 11 h/);
});
