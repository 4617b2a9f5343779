import {
  advanceTime,
  createHousehold,
  createLiveDevices,
  getMonitor,
  openGrid,
  openSingleView,
  pairDevices,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

async function createThreeCameras(isPremium: boolean) {
  const household = await createHousehold(testbed, 3, { isPremium });
  const listAudibility = () => household.listReceptions().map(({ isAudible }) => isAudible);
  return { ...household, listAudibility };
}

async function buyPremium(parentDevice: TestDevice) {
  await parentDevice.app.plan.purchase('buy');
  await advanceTime(100);
}

async function endPremium(parentDevice: TestDevice) {
  parentDevice.platform.premiumStore.isOwned = false;
  await parentDevice.app.plan.refreshStatus();
  await advanceTime(0);
}

describe('a grid of 3 cameras on the free plan', () => {
  async function createFreeGrid() {
    const household = await createThreeCameras(false);
    await openGrid(household.parentDevice);
    return household;
  }

  test('plays the first 2 tiles', async () => {
    const { listAudibility } = await createFreeGrid();

    expect(listAudibility()).toEqual([true, true, false]);
  });

  test('counts a camera that was already monitored', async () => {
    const { parentDevice, getCamera, listAudibility } = await createThreeCameras(false);
    parentDevice.parent.monitoring.startMonitoring(getCamera(2).cameraId);

    await openGrid(parentDevice);

    expect(listAudibility()).toEqual([true, false, true]);
  });

  test('stops no camera when the third is opened', async () => {
    const { parentDevice, getCamera, listAudibility } = await createFreeGrid();

    await openSingleView(parentDevice, getCamera(2).cameraId);

    expect(listAudibility()).toEqual([true, true, false]);
  });

  test('starts the third when another is stopped', async () => {
    const { parentDevice, getCamera, listAudibility } = await createFreeGrid();

    parentDevice.parent.monitoring.stopMonitoring(getCamera(0).cameraId);
    await advanceTime(100);

    expect(listAudibility()).toEqual([false, true, true]);
  });

  test('does not start the third when all are stopped', async () => {
    const { parentDevice, listAudibility } = await createFreeGrid();

    parentDevice.parent.stopAllMonitoring();
    await advanceTime(1_000);

    expect(listAudibility()).toEqual([false, false, false]);
  });

  test('starts the third at a purchase', async () => {
    const { parentDevice, listAudibility } = await createFreeGrid();

    await buyPremium(parentDevice);

    expect(listAudibility()).toEqual([true, true, true]);
  });

  test('starts the third at a purchase after a restart in the locked view', async () => {
    const { parentDevice, listAudibility } = await createFreeGrid();
    parentDevice.parent.liveView.lock();
    await parentDevice.restart();

    await buyPremium(parentDevice);

    expect(listAudibility()).toEqual([true, true, true]);
  });

  test('does not restart a stopped camera at a purchase', async () => {
    const { parentDevice, getCamera, listAudibility } = await createFreeGrid();
    parentDevice.parent.monitoring.stopMonitoring(getCamera(0).cameraId);

    await buyPremium(parentDevice);

    expect(listAudibility()).toEqual([false, true, true]);
  });
});

test('Premium plays 16 cameras through 9 tiles and Listen', async () => {
  const { parentDevice, cameras, listReceptions } = await createHousehold(testbed, 16, { isPremium: true });

  for (const { cameraId } of cameras.slice(9)) parentDevice.parent.monitoring.startMonitoring(cameraId);
  await openGrid(parentDevice);

  expect(listReceptions().filter(({ isAudible }) => isAudible)).toHaveLength(16);
  expect(listReceptions().filter(({ isVideoFlowing }) => isVideoFlowing)).toHaveLength(9);
});

describe('when Premium ends', () => {
  /** The third camera has been monitored longest. */
  async function createPremiumGrid() {
    const household = await createThreeCameras(true);
    household.parentDevice.parent.monitoring.startMonitoring(household.getCamera(2).cameraId);
    await openGrid(household.parentDevice);
    return household;
  }

  test('the 2 cameras that were monitored longest stay', async () => {
    const { parentDevice, listAudibility } = await createPremiumGrid();

    await endPremium(parentDevice);

    expect(listAudibility()).toEqual([true, false, true]);
  });

  test('the parent gets a chime and the name of the stopped camera', async () => {
    const { parentDevice } = await createPremiumGrid();

    await endPremium(parentDevice);

    expect(parentDevice.platform.audioSession.chimeCount).toBe(1);
    expect(parentDevice.platform.notifier.displayed).toMatchObject([
      { body: 'No longer monitored: Room 2.' },
    ]);
  });

  test('a stopped tile plays again when another camera is stopped', async () => {
    const { parentDevice, getCamera, listAudibility } = await createPremiumGrid();
    await endPremium(parentDevice);

    parentDevice.parent.monitoring.stopMonitoring(getCamera(0).cameraId);
    await advanceTime(100);

    expect(listAudibility()).toEqual([false, true, true]);
  });

  test('every camera stays while the store is unreachable', async () => {
    const { parentDevice, listAudibility } = await createPremiumGrid();
    parentDevice.platform.premiumStore.isReachable = false;

    await endPremium(parentDevice);

    expect(listAudibility()).toEqual([true, true, true]);
  });
});

describe('a second parent on the free plan', () => {
  async function createRefusedParent() {
    const { babyDevice, parentDevice: firstParent } = await createLiveDevices(testbed);
    const secondParent = await testbed.startParent();
    const cameraId = await pairDevices(babyDevice, secondParent);
    await openSingleView(secondParent, cameraId);
    return { firstParent, secondParent, monitor: getMonitor(secondParent, cameraId) };
  }

  test('is refused with premiumRequired', async () => {
    const { secondParent, monitor } = await createRefusedParent();

    expect(monitor.state.link.status).toBe('premiumRequired');
    expect(secondParent.platform.webRtc.getReception().lastAudioPlayedAtMs).toBeNull();
  });

  test('takes over when the first parent stops', async () => {
    const { firstParent, secondParent } = await createRefusedParent();

    firstParent.parent.stopAllMonitoring();
    await advanceTime(15_000);

    expect(secondParent.platform.webRtc.getReception().isAudible).toBe(true);
  });

  test('is admitted at once after its own purchase', async () => {
    const { secondParent } = await createRefusedParent();

    await buyPremium(secondParent);

    expect(secondParent.platform.webRtc.getReception().isAudible).toBe(true);
  });

  test('is admitted after a purchase by the first parent', async () => {
    const { firstParent, secondParent } = await createRefusedParent();

    await buyPremium(firstParent);
    await advanceTime(15_000);

    expect(secondParent.platform.webRtc.getReception().isAudible).toBe(true);
  });
});
