import { createCamera } from '../../../dev/fakes/media/cameraTables';
import {
  advanceTime,
  createLiveDevices,
  getMonitor,
  openSingleView,
  pairDevices,
  recordNotices,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

function getOpenCamera({ platform }: TestDevice) {
  if (!platform.capture.camera) throw new Error('no camera is open');
  return platform.capture.camera;
}

async function createTwoViewers() {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  const otherDevice = await testbed.startParent({ isPremium: true });
  const cameraId = await pairDevices(babyDevice, otherDevice);
  await openSingleView(otherDevice, cameraId);
  return { babyDevice, monitor, otherMonitor: getMonitor(otherDevice, cameraId) };
}

test.each([
  { quality: 'low', height: 480, frameRate: 15 },
  { quality: 'medium', height: 720, frameRate: 24 },
  { quality: 'high', height: 1080, frameRate: 30 },
] as const)(
  'quality $quality delivers $height lines at $frameRate fps',
  async ({ quality, height, frameRate }) => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);

    monitor.settings.controls.requestSettings({ quality });
    await advanceTime(0);

    expect(getOpenCamera(babyDevice).constraints).toMatchObject({ height, frameRate });
    expect(parentDevice.platform.webRtc.getReception().videoHeight).toBe(height);
  },
);

test('an unsupported quality is confirmed as the highest supported one', async () => {
  const cameras = [createCamera({ formats: [{ width: 1280, height: 720, maxFrameRate: 30 }] })];
  const { monitor } = await createLiveDevices(testbed, { baby: { cameras } });
  monitor.settings.controls.requestSettings({ quality: 'low' });
  await advanceTime(0);

  monitor.settings.controls.requestSettings({ quality: 'high' });
  await advanceTime(0);

  expect(monitor.state.settings.confirmed?.quality).toBe('medium');
});

test('a request for a missing lens returns an error, and the control reverts', async () => {
  const { parentDevice, monitor } = await createLiveDevices(testbed, { baby: { cameras: [createCamera()] } });
  const notices = recordNotices(parentDevice);

  monitor.settings.controls.requestSettings({ lens: '3' });
  await advanceTime(0);

  expect(notices).toEqual([{ type: 'settingsReverted', reason: 'lensUnavailable' }]);
  expect(monitor.state.settings).toMatchObject({
    confirmed: { lens: '1', availableLenses: ['1'] },
    controls: { pendingSettings: null },
  });
});

test('a change that the camera rejects leaves video running with the previous settings', async () => {
  const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
  getOpenCamera(babyDevice).isRejectingChanges = true;

  monitor.settings.controls.requestSettings({ lens: '2' });
  await advanceTime(0);

  expect(monitor.state.settings.confirmed?.lens).toBe('1');
  expect(parentDevice.platform.webRtc.getReception().isVideoFlowing).toBe(true);
});

test('a change of lens keeps the zoom', async () => {
  const babyDevice = await testbed.startBaby();

  for (const changes of [{ zoom: 2 }, { lens: '0.5' }] as const) {
    babyDevice.baby.cameraControls.requestSettings(changes);
    await advanceTime(0);
  }

  expect(getOpenCamera(babyDevice)).toMatchObject({ zoom: 2, constraints: { deviceId: 'back-ultra-wide' } });
});

test('a slider drag applies its first and latest values, not a queue', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  const setZoom = jest.spyOn(getOpenCamera(babyDevice), 'setZoom');

  for (const zoom of [1.5, 2, 2.5, 3]) monitor.settings.controls.requestSettings({ zoom });
  await advanceTime(0);

  expect(setZoom.mock.calls).toEqual([[1.5], [3]]);
});

test('settings survive a restart', async () => {
  const babyDevice = await testbed.startBaby();
  await babyDevice.baby.camera.applySettings({ lens: '2', zoom: 1.5, quality: 'high' });

  await babyDevice.restart();

  expect(getOpenCamera(babyDevice)).toMatchObject({
    zoom: 1.5,
    constraints: { deviceId: 'back-telephoto', height: 1080 },
  });
});

test('a change on the Baby Device reaches every viewer', async () => {
  const { babyDevice, monitor, otherMonitor } = await createTwoViewers();

  babyDevice.baby.cameraControls.requestSettings({ lens: '2' });
  await advanceTime(0);

  expect([monitor, otherMonitor].map(({ state }) => state.settings.confirmed?.lens)).toEqual(['2', '2']);
});

test('simultaneous changes by two viewers leave all devices with the later one', async () => {
  const { babyDevice, monitor, otherMonitor } = await createTwoViewers();

  monitor.settings.controls.requestSettings({ zoom: 2 });
  otherMonitor.settings.controls.requestSettings({ zoom: 3 });
  await advanceTime(0);

  expect(getOpenCamera(babyDevice).zoom).toBe(3);
  expect([monitor, otherMonitor].map(({ state }) => state.settings.confirmed?.zoom)).toEqual([3, 3]);
});

test('a camera that cannot be opened is tried again after 5 s', async () => {
  const { baby, platform } = await testbed.startBaby();
  platform.capture.isOpenFailing.camera = true;
  baby.camera.restartCapture();
  await advanceTime(0);
  expect(baby.camera.state.cameraState).toBe('unavailable');

  platform.capture.isOpenFailing.camera = false;
  await advanceTime(5_000);

  expect(baby.camera.state.cameraState).toBe('active');
});

test('a camera that was unavailable returns with the selected lens', async () => {
  const { baby, platform } = await testbed.startBaby();
  await baby.camera.applySettings({ lens: '2', zoom: 1, quality: 'medium' });
  platform.capture.isOpenFailing.camera = true;
  baby.camera.restartCapture();
  await advanceTime(5_000);

  platform.capture.isOpenFailing.camera = false;
  await advanceTime(5_000);

  expect(baby.camera.state).toMatchObject({ cameraState: 'active', settings: { lens: '2' } });
});

test('a selected lens that no longer opens falls back to 1×', async () => {
  const { baby, platform } = await testbed.startBaby();
  await baby.camera.applySettings({ lens: '2', zoom: 1, quality: 'medium' });
  const openCamera = platform.capture.openCamera.bind(platform.capture);
  jest.spyOn(platform.capture, 'openCamera').mockImplementation((constraints) => {
    platform.capture.isOpenFailing.camera = constraints.deviceId === 'back-telephoto';
    return openCamera(constraints);
  });

  baby.camera.restartCapture();
  await advanceTime(5_000);

  expect(baby.camera.state).toMatchObject({ cameraState: 'active', settings: { lens: '1' } });
});

test('a microphone fault ends although the peer connection that measured it has failed', async () => {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  const { capture, host } = babyDevice.platform;
  capture.setMicrophoneCondition('taken');
  await advanceTime(2_000);
  host.setBlocked('udp', true);
  await advanceTime(16_000);
  host.setBlocked('udp', false);

  capture.setMicrophoneCondition('working');
  await advanceTime(15_000);

  expect(monitor.state.link.status).toBe('live');
});
