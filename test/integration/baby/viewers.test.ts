import { listViewerNames } from '../../support/pairingScenarios';
import {
  advanceTime,
  closeLiveViews,
  createLiveDevices,
  getMonitor,
  pairDevices,
} from '../../support/scenarios';
import { setUpTestbed, type DeviceOptions } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const INDICATOR_DELAY_MS = 2_000;

const testbed = setUpTestbed();

/** Pairs a new parent, which then listens to `babyDevice` for 1 s. */
async function addViewer(babyDevice: TestDevice, options: DeviceOptions = {}) {
  const device = await testbed.startParent(options);
  const cameraId = await pairDevices(babyDevice, device);
  device.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(1_000);
  const { connection, state } = getMonitor(device, cameraId);
  return { device, connection, link: state.link };
}

async function startWithTwoParents({ isFirstPremium = false, isSecondPremium = false } = {}) {
  const babyDevice = await testbed.startBaby();
  const first = await addViewer(babyDevice, { name: 'First', isPremium: isFirstPremium });
  const second = await addViewer(babyDevice, { name: 'Second', isPremium: isSecondPremium });
  return { babyDevice, first, second };
}

describe('admission', () => {
  test('refuses a second parent on the free plan, and keeps the first', async () => {
    const { first, second } = await startWithTwoParents();

    expect([first.link.status, second.link.status]).toEqual(['live', 'premiumRequired']);
  });

  test('refuses a second parent after the first has watched for longer than a reservation lasts', async () => {
    const { babyDevice } = await createLiveDevices(testbed);
    await advanceTime(2 * 60_000);

    const second = await addViewer(babyDevice);

    expect(second.link.status).toBe('premiumRequired');
  });

  test('creates no peer connection for a refused parent', async () => {
    const { babyDevice } = await createLiveDevices(testbed);
    const createConnection = jest.spyOn(babyDevice.platform.webRtc, 'createConnection');

    await addViewer(babyDevice);

    expect(createConnection).not.toHaveBeenCalled();
  });

  test.each([{ isFirstPremium: true }, { isSecondPremium: true }])(
    'admits a second parent with %j',
    async (plans) => {
      const { first, second } = await startWithTwoParents(plans);

      expect([first.link.status, second.link.status]).toEqual(['live', 'live']);
    },
  );

  test('refuses a fifth viewer with Premium, and evicts none', async () => {
    const { babyDevice } = await startWithTwoParents({ isFirstPremium: true });
    await addViewer(babyDevice, { name: 'Third' });
    await addViewer(babyDevice, { name: 'Fourth' });

    const fifth = await addViewer(babyDevice, { isPremium: true });

    expect(fifth.link.status).toBe('viewerLimitReached');
    expect(listViewerNames(babyDevice)).toEqual(['First', 'Second', 'Third', 'Fourth']);
  });

  test('evicts no viewer when Premium ends, and admits no further one', async () => {
    const { babyDevice, first } = await startWithTwoParents({ isFirstPremium: true });
    first.device.platform.premiumStore.isOwned = false;
    await first.device.app.plan.refreshStatus();

    await addViewer(babyDevice, { name: 'Third' });

    expect(listViewerNames(babyDevice)).toEqual(['First', 'Second']);
  });

  test('admits a refused parent as soon as it buys Premium', async () => {
    const { babyDevice, second } = await startWithTwoParents();

    await second.device.app.plan.purchase('buy');
    await advanceTime(0);

    expect(listViewerNames(babyDevice)).toEqual(['First', 'Second']);
  });

  test("admits a refused parent's retry after the current viewer buys Premium", async () => {
    const { first, second } = await startWithTwoParents();

    await first.device.app.plan.purchase('buy');
    await advanceTime(3_000);

    expect(second.link.status).toBe('live');
  });

  test("admits a refused parent's retry after the current viewer stops", async () => {
    const { first, second } = await startWithTwoParents();

    first.device.parent.stopAllMonitoring();
    await advanceTime(3_000);

    expect(second.link.status).toBe('live');
  });

  test.each([
    { outcome: 'refuses', elapsedMs: 119_999, expectedNames: [] },
    { outcome: 'admits', elapsedMs: 120_000, expectedNames: ['Second'] },
  ])(
    '$outcome another parent $elapsedMs ms after the viewer dropped',
    async ({ elapsedMs, expectedNames }) => {
      const { babyDevice, first, second } = await startWithTwoParents();
      first.device.kill();
      await advanceTime(elapsedMs);

      second.connection.retryNow();
      await advanceTime(0);

      expect(listViewerNames(babyDevice)).toEqual(expectedNames);
    },
  );

  test('returns the slot to a viewer that dropped', async () => {
    const { babyDevice, first } = await startWithTwoParents();
    first.device.kill();
    await advanceTime(10_000);

    await first.device.restart();

    expect(listViewerNames(babyDevice)).toEqual(['First']);
  });

  test('frees the slot of a parent whose session could not start', async () => {
    const babyDevice = await testbed.startBaby();
    const createConnection = jest
      .spyOn(babyDevice.platform.webRtc, 'createConnection')
      .mockImplementation(() => {
        throw new Error('peer connection could not be created');
      });
    (await addViewer(babyDevice)).device.kill();
    createConnection.mockRestore();
    await advanceTime(120_000);

    await addViewer(babyDevice, { name: 'Second' });

    expect(listViewerNames(babyDevice)).toEqual(['Second']);
  });

  test('replaces the old session of a parent that reconnects', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);
    parentDevice.platform.transport.resetConnections();

    await parentDevice.restart();
    await advanceTime(1_000);

    expect(babyDevice.platform.webRtc.openConnections).toHaveLength(1);
    expect(listViewerNames(babyDevice)).toEqual(['Bedroom phone']);
    expect(parentDevice.platform.webRtc.getReception().isAudioPlaying).toBe(true);
  });
});

describe('the indicator, within 2 s,', () => {
  test('shows a viewer that joins', async () => {
    const babyDevice = await testbed.startBaby();

    await addViewer(babyDevice, { name: 'Kitchen' });

    expect(babyDevice.baby.viewers.state.viewers).toMatchObject([{ parentName: 'Kitchen', status: 'live' }]);
  });

  test('removes a viewer that stops', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);

    parentDevice.parent.stopAllMonitoring();
    await advanceTime(INDICATOR_DELAY_MS);

    expect(listViewerNames(babyDevice)).toEqual([]);
  });

  test('shows a viewer whose heartbeat stops as reconnecting', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);

    parentDevice.platform.host.setWifiEnabled(false);
    await advanceTime(INDICATOR_DELAY_MS);

    expect(babyDevice.baby.viewers.state.viewers).toMatchObject([{ status: 'reconnecting' }]);
  });

  test('distinguishes watching from listening', async () => {
    const { babyDevice, parentDevice } = await createLiveDevices(testbed);
    expect(babyDevice.baby.viewers.state.viewers).toMatchObject([{ isWatching: true }]);

    await closeLiveViews(parentDevice);
    await advanceTime(INDICATOR_DELAY_MS);

    expect(babyDevice.baby.viewers.state.viewers).toMatchObject([{ isWatching: false }]);
  });
});

test('a viewer without heartbeats stays listed for as long as it receives media', async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed);

  parentDevice.platform.host.setBlocked('tcp', true);

  for (let elapsedMs = 0; elapsedMs < 7_000; elapsedMs += 250) {
    await advanceTime(250);
    expect(listViewerNames(babyDevice)).toHaveLength(babyDevice.platform.webRtc.openConnections.length);
  }
  expect(listViewerNames(babyDevice)).toEqual([]);
});

test("hello updates the parent's stored name and plan", async () => {
  const { babyDevice, parentDevice } = await createLiveDevices(testbed, { parent: { isPremium: true } });
  parentDevice.app.profile.setName('Kitchen');

  await parentDevice.restart();

  expect(babyDevice.baby.pairedParents.state.devices).toMatchObject([
    { name: 'Kitchen', parentPremium: true },
  ]);
});
