import { createCamera } from '../../../dev/fakes/media/cameraTables';
import {
  advanceTime,
  createLiveDevices,
  createPairedDevices,
  openSingleView,
  recordNotices,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

test('adopts the settings of the Baby Device when the user opens the camera', async () => {
  const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
  babyDevice.baby.cameraControls.requestSettings({ zoom: 2 });
  await advanceTime(0);

  await openSingleView(parentDevice, cameraId);

  expect(babyDevice.platform.capture.camera?.zoom).toBe(2);
  expect(parentDevice.parent.cameras.findById(cameraId)?.settings.zoom).toBe(2);
});

test('stores a change that was made on the Baby Device', async () => {
  const { babyDevice, parentDevice, cameraId } = await createLiveDevices(testbed);

  babyDevice.baby.cameraControls.requestSettings({ quality: 'low' });
  await advanceTime(0);
  babyDevice.kill();
  await parentDevice.restart();

  expect(parentDevice.parent.cameras.findById(cameraId)?.settings.quality).toBe('low');
});

test('restores its saved settings after an automatic reconnect', async () => {
  const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
  monitor.settings.controls.requestSettings({ zoom: 2 });
  await advanceTime(0);
  parentDevice.platform.host.setWifiEnabled(false);
  await advanceTime(7_000);
  babyDevice.baby.cameraControls.requestSettings({ zoom: 3 });
  await advanceTime(0);

  parentDevice.platform.host.setWifiEnabled(true);
  await advanceTime(1_000);

  expect(babyDevice.platform.capture.camera?.zoom).toBe(2);
});

describe('a remote control', () => {
  test('is pending until the Baby Device confirms it', async () => {
    const { monitor } = await createLiveDevices(testbed);
    const { state, controls } = monitor.settings;

    controls.requestSettings({ lens: '0.5' });
    expect(state).toMatchObject({ confirmed: { lens: '1' }, controls: { pendingSettings: { lens: '0.5' } } });
    await advanceTime(0);

    expect(state).toMatchObject({ confirmed: { lens: '0.5' }, controls: { pendingSettings: null } });
  });

  test('reverts, with a notice, for a missing lens', async () => {
    const { parentDevice, monitor } = await createLiveDevices(testbed, {
      baby: { cameras: [createCamera()] },
    });
    const notices = recordNotices(parentDevice);

    monitor.settings.controls.requestSettings({ lens: '0.5' });
    await advanceTime(0);

    expect(monitor.state.settings).toMatchObject({
      confirmed: { lens: '1' },
      controls: { pendingSettings: null },
    });
    expect(notices).toEqual([{ type: 'settingsReverted', reason: 'lensUnavailable' }]);
  });

  test('reverts, with a notice, when no reply arrives', async () => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    const notices = recordNotices(parentDevice);
    babyDevice.platform.host.setBlocked('tcp', true);

    monitor.settings.controls.requestSettings({ zoom: 2 });
    await advanceTime(5_000);

    expect(monitor.state.settings.controls.pendingSettings).toBeNull();
    expect(notices).toEqual([{ type: 'settingsReverted', reason: 'notConnected' }]);
  });

  test('sends the first and the latest value of a drag', async () => {
    const { babyDevice, monitor } = await createLiveDevices(testbed);
    const applySettings = jest.spyOn(babyDevice.baby.camera, 'applySettings');

    for (const zoom of [1.5, 2, 2.5, 3]) monitor.settings.controls.requestSettings({ zoom });
    await advanceTime(0);

    expect(applySettings.mock.calls.map(([{ zoom }]) => zoom)).toEqual([1.5, 3]);
  });
});

describe('Light', () => {
  test('sets three levels of brightness on the Baby Device, and turns off', async () => {
    const { babyDevice, monitor } = await createLiveDevices(testbed);
    const results = [];

    for (const level of [1, 2, 3, 0] as const) {
      monitor.setNightLightLevel(level);
      await advanceTime(0);
      results.push([
        monitor.state.link.deviceStatus?.nightLightLevel,
        babyDevice.platform.display.brightness,
      ]);
    }

    expect(results).toEqual([
      [1, 0.2],
      [2, 0.55],
      [3, 1],
      [0, null],
    ]);
  });

  test('gives a notice when the camera is not connected', async () => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    const notices = recordNotices(parentDevice);
    babyDevice.kill();
    await advanceTime(0);

    monitor.setNightLightLevel(1);

    expect(notices).toEqual([{ type: 'settingsReverted', reason: 'notConnected' }]);
  });
});
