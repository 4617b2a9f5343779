import { v4 as createUuid } from 'uuid';
import { listPairingSecretRefs, listViewerNames } from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import {
  advanceTime,
  createLiveDevices,
  createPairedDevices,
  getMonitor,
  openSingleView,
  pairDevices,
  unpairAllParents,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

/** Copies the one record of `table` under new ids, which is much faster than pairing each device. */
async function fillTable(device: TestDevice, table: 'pairedCamera' | 'pairedParent', recordCount: number) {
  const { database } = device.platform;
  database.execute(`CREATE TEMPORARY TABLE template AS SELECT * FROM ${table}`);
  for (let index = 1; index < recordCount; index += 1) {
    database.execute('UPDATE template SET id = ?1, remoteDeviceId = ?1, sharedSecretRef = ?1', [
      createUuid(),
    ]);
    database.execute(`INSERT INTO ${table} SELECT * FROM template`);
  }
  await device.restart();
}

function submitNewPin(babyDevice: TestDevice, parentDevice: TestDevice) {
  const { pin } = babyDevice.baby.pairing.openOffer();
  return parentDevice.parent.pairing.pairWithPin(pin, babyDevice.app.profile.state.deviceId);
}

describe('limits', () => {
  test.each([false, true])('refuses a 17th camera when isPremium is %s', async (isPremium) => {
    const { parentDevice } = await createPairedDevices(testbed, { parent: { isPremium } });
    await fillTable(parentDevice, 'pairedCamera', 16);
    const newDevice = await testbed.startBaby();

    expect(await submitNewPin(newDevice, parentDevice)).toEqual({
      status: 'failed',
      reason: 'cameraLimitReached',
    });
    expect(newDevice.baby.pairedParents.state.devices).toEqual([]);
  });

  test('gives the 16th record to one of two cameras that are submitted together', async () => {
    const { parentDevice } = await createPairedDevices(testbed);
    await fillTable(parentDevice, 'pairedCamera', 15);
    const newDevices = [await testbed.startBaby(), await testbed.startBaby()];

    await Promise.all(newDevices.map((newDevice) => submitNewPin(newDevice, parentDevice)));

    expect(parentDevice.parent.cameras.state.devices).toHaveLength(16);
  });

  test('refuses a 17th parent with parentLimitReached on both devices', async () => {
    const { babyDevice } = await createPairedDevices(testbed);
    await fillTable(babyDevice, 'pairedParent', 15);
    await pairDevices(babyDevice, await testbed.startParent());

    const result = await submitNewPin(babyDevice, await testbed.startParent());

    expect(result).toEqual({ status: 'failed', reason: 'parentLimitReached' });
    expect(babyDevice.baby.pairing.state.offer).toEqual({ status: 'parentLimitReached' });
  });
});

describe('pairing again', () => {
  test("keeps the camera's record, name and view", async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    const { cameras } = parentDevice.parent;
    cameras.renameCamera(cameraId, 'Crib');
    cameras.updateView(cameraId, { rotation: 90 });

    await pairDevices(babyDevice, parentDevice);

    expect(cameras.state.devices).toMatchObject([{ id: cameraId, name: 'Crib', view: { rotation: 90 } }]);
    expect(babyDevice.baby.pairedParents.state.devices).toHaveLength(1);
  });

  test('works with 16 records on both devices', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    await fillTable(parentDevice, 'pairedCamera', 16);
    await fillTable(babyDevice, 'pairedParent', 16);

    expect(await submitNewPin(babyDevice, parentDevice)).toEqual({
      status: 'paired',
      cameraId,
      isNew: false,
    });
  });

  test('brings an unpaired camera back to live', async () => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    await unpairAllParents(babyDevice);

    await pairDevices(babyDevice, parentDevice);
    await advanceTime(1_000);

    expect(monitor.state.link.status).toBe('live');
  });

  test('keeps the new secret when a retry is still reading the deleted one', async () => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    await unpairAllParents(babyDevice);
    const slowRead = new Promise<null>((resolve) => setTimeout(() => resolve(null), 100));
    jest.spyOn(parentDevice.platform.secretStore, 'get').mockReturnValueOnce(slowRead);
    monitor.connection.retryNow();

    await Promise.all([pairDevices(babyDevice, parentDevice), advanceTime(1_000)]);

    expect(listPairingSecretRefs(parentDevice)).toHaveLength(1);
  });

  test('leaves a camera as it is when another key claims its deviceId', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    const secretsBefore = [...parentDevice.platform.secretStore.entries];
    const otherDevice = await testbed.startBaby();
    otherDevice.platform.database.execute('UPDATE deviceProfile SET deviceId = ?', [
      babyDevice.app.profile.state.deviceId,
    ]);
    babyDevice.kill();
    await otherDevice.restart();

    expect(await pairDevices(otherDevice, parentDevice)).not.toBe(cameraId);
    expect([...parentDevice.platform.secretStore.entries]).toEqual(expect.arrayContaining(secretsBefore));
  });

  test('leaves a parent paired when another key claims its deviceId', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    const peer = new RawPeer(testbed.network, babyDevice);
    peer.identity.deviceId = parentDevice.app.profile.state.deviceId;

    await peer.completePairing();
    await openSingleView(parentDevice, cameraId);

    expect(listViewerNames(babyDevice)).toEqual(['Bedroom phone']);
  });
});

describe('a lost identity key', () => {
  async function loseIdentityKey(device: TestDevice) {
    device.platform.secretStore.entries.delete(device.app.profile.state.identityKeyPrivateRef);
    await device.restart();
  }

  test('gives the device a new deviceId, and keeps its role and name', async () => {
    const babyDevice = await testbed.startBaby();
    const previousDeviceId = babyDevice.app.profile.state.deviceId;

    await loseIdentityKey(babyDevice);

    expect(babyDevice.app.profile.state.deviceId).not.toBe(previousDeviceId);
    expect(babyDevice.app.profile.state).toMatchObject({ role: 'baby', name: 'Nursery' });
  });

  test('makes a parent that still has its shared secret ask to pair again', async () => {
    const { parentDevice, cameraId } = await createPairedDevices(testbed);
    await loseIdentityKey(parentDevice);

    await openSingleView(parentDevice, cameraId);

    expect(getMonitor(parentDevice, cameraId).state.link.status).toBe('unpaired');
  });
});
