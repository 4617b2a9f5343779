import {
  advanceTime,
  closeLiveViews,
  createHousehold,
  createLiveDevices,
  createPairedDevices,
  openGrid,
  openSingleView,
  setForeground,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();
const WATCHED = { isAudible: true, isVideoFlowing: true };
const AUDIO_ONLY = { isAudible: true, isVideoFlowing: false };
const STOPPED = { isAudioFlowing: false, isVideoFlowing: false };

test('receives nothing from a camera that is paired and not opened', async () => {
  const { parentDevice } = await createPairedDevices(testbed);

  await advanceTime(2_000);

  expect(parentDevice.platform.webRtc.getReception()).toMatchObject(STOPPED);
});

test('receives sound and no video after Listen', async () => {
  const { parentDevice, cameraId } = await createPairedDevices(testbed);

  parentDevice.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(1_000);

  expect(parentDevice.platform.webRtc.getReception()).toMatchObject(AUDIO_ONLY);
});

test.each<[string, (device: TestDevice) => unknown]>([
  ['the user goes back', closeLiveViews],
  ['the screen turns off', (device) => setForeground(device, false)],
  [
    'another screen covers it',
    ({ parent: { liveView } }) => liveView.setScreens({ ...liveView.state, isCovered: true }),
  ],
])('keeps the sound of Single View, and stops its video, when %s', async (_, hideView) => {
  const { parentDevice } = await createLiveDevices(testbed);

  await hideView(parentDevice);
  await advanceTime(1_000);

  expect(parentDevice.platform.webRtc.getReception()).toMatchObject(AUDIO_ONLY);
});

describe('the grid', () => {
  async function createOpenGrid(cameraCount: number) {
    const household = await createHousehold(testbed, cameraCount);
    household.parentDevice.parent.liveView.setTileHeight(240);
    await openGrid(household.parentDevice);
    return { ...household, ...household.parentDevice.parent };
  }

  test('receives each camera at the size of a tile', async () => {
    const { listReceptions } = await createOpenGrid(2);

    expect(listReceptions()).toMatchObject([{ videoHeight: 240 }, { videoHeight: 240 }]);
  });

  test('under Single View receives one camera at full size, and the sound of all', async () => {
    const { liveView, getCamera, listReceptions } = await createOpenGrid(2);

    liveView.setScreens({ isGridOpen: true, singleCameraId: getCamera(1).cameraId, isCovered: false });
    await advanceTime(0);

    expect(listReceptions()).toMatchObject([AUDIO_ONLY, { videoHeight: 720 }]);
  });

  test('shares its connections with Single View', async () => {
    const { parentDevice, getCamera } = await createOpenGrid(2);

    await openSingleView(parentDevice, getCamera(1).cameraId);
    await openGrid(parentDevice);

    expect(parentDevice.platform.webRtc.connections).toHaveLength(2);
  });

  test('keeps the sound of a camera that loses its tile to a smaller size', async () => {
    const { grid, listReceptions } = await createOpenGrid(2);

    grid.setSize(1);
    await advanceTime(0);

    expect(listReceptions()).toMatchObject([WATCHED, AUDIO_ONLY]);
  });

  test('shows every camera again after it shrinks and grows', async () => {
    const { grid, listReceptions } = await createOpenGrid(2);
    grid.setSize(1);

    grid.setSize(4);
    await advanceTime(0);

    expect(listReceptions()).toMatchObject([WATCHED, WATCHED]);
  });

  test('gives a new tile to a monitored camera before any other', async () => {
    const { grid, getCamera, listReceptions } = await createOpenGrid(3);
    grid.setSize(2);
    grid.assignTile(1, getCamera(2).cameraId);
    await advanceTime(1_000);
    grid.setSize(1);

    grid.setSize(2);
    await advanceTime(0);

    expect(listReceptions()).toMatchObject([WATCHED, STOPPED, WATCHED]);
  });

  test('on going back, stops a camera that lost its tile before it was live', async () => {
    const { parentDevice, getCamera } = await createHousehold(testbed, 2);
    getCamera(1).babyDevice.kill();
    await openGrid(parentDevice);
    parentDevice.parent.grid.setSize(1);
    await advanceTime(0);

    await closeLiveViews(parentDevice);

    expect(parentDevice.parent.monitoring.state.monitors.map(({ cameraId }) => cameraId)).toEqual([
      getCamera(0).cameraId,
    ]);
  });

  test('stops the camera of a cleared tile', async () => {
    const { grid, listReceptions } = await createOpenGrid(2);

    grid.assignTile(0, null);
    await advanceTime(0);

    expect(listReceptions()).toMatchObject([STOPPED, WATCHED]);
  });

  test('stops the camera of a replaced tile', async () => {
    const { grid, getCamera, listReceptions } = await createOpenGrid(3);
    grid.setSize(2);

    grid.assignTile(0, getCamera(2).cameraId);
    await advanceTime(1_000);

    expect(listReceptions()).toMatchObject([STOPPED, WATCHED, WATCHED]);
  });

  test('swaps two tiles with no reconnect', async () => {
    const { parentDevice, grid, getCamera } = await createOpenGrid(2);

    grid.assignTile(0, getCamera(1).cameraId);
    await advanceTime(1_000);

    expect(grid.state.slots).toEqual([getCamera(1).cameraId, getCamera(0).cameraId]);
    expect(parentDevice.platform.webRtc.connections).toHaveLength(2);
  });

  test('does not restart a camera that the user stopped', async () => {
    const { monitoring, getCamera, listReceptions } = await createOpenGrid(2);

    monitoring.stopMonitoring(getCamera(0).cameraId);
    await advanceTime(2_000);

    expect(listReceptions()).toMatchObject([STOPPED, WATCHED]);
  });

  test('empties the tile of a deleted camera', async () => {
    const { grid, monitoring, getCamera } = await createOpenGrid(2);
    grid.setSize(2);

    await monitoring.deleteCamera(getCamera(0).cameraId);
    await advanceTime(0);

    expect(grid.state.slots).toEqual([null, getCamera(1).cameraId]);
  });

  test('keeps its layout after a restart', async () => {
    const { parentDevice, grid, getCamera } = await createOpenGrid(1);
    const { cameraId } = getCamera(0);
    grid.setSize(4);
    grid.assignTile(2, cameraId);

    await parentDevice.restart();

    expect(parentDevice.parent.grid.state).toEqual({ size: 4, slots: [null, null, cameraId, null] });
  });
});

describe('after a restart', () => {
  test('the monitored cameras resume, and a stopped one does not', async () => {
    const { parentDevice, getCamera, listReceptions } = await createHousehold(testbed, 2);
    await openGrid(parentDevice);
    parentDevice.parent.monitoring.stopMonitoring(getCamera(0).cameraId);

    await parentDevice.restart();
    await advanceTime(1_000);

    expect(listReceptions()).toMatchObject([STOPPED, AUDIO_ONLY]);
  });

  test('a locked view reopens locked, with its video', async () => {
    const { parentDevice, cameraId } = await createLiveDevices(testbed);
    parentDevice.parent.liveView.lock();

    await parentDevice.restart();
    await advanceTime(1_000);

    expect(parentDevice.parent.liveView.state).toMatchObject({ isLocked: true, singleCameraId: cameraId });
    expect(parentDevice.platform.webRtc.getReception()).toMatchObject(WATCHED);
  });

  test('a view that was unlocked stays closed', async () => {
    const { parentDevice } = await createLiveDevices(testbed);
    parentDevice.parent.liveView.lock();
    parentDevice.parent.liveView.unlock();

    await parentDevice.restart();

    expect(parentDevice.parent.liveView.state).toMatchObject({ isLocked: false, singleCameraId: null });
  });
});

test('keeps the lock when the user leaves the app and returns', async () => {
  const { parentDevice } = await createLiveDevices(testbed);
  parentDevice.parent.liveView.lock();

  await setForeground(parentDevice, false);
  await setForeground(parentDevice, true);

  expect(parentDevice.parent.liveView.state.isLocked).toBe(true);
});
