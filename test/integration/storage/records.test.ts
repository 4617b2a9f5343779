import {
  advanceTime,
  createLiveDevices,
  createPairedDevices,
  getMonitor,
  openSingleView,
  pairDevices,
  recordNotices,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

function getPairingState(device: TestDevice) {
  return device.app.profile.state.role === 'baby'
    ? device.baby.pairedParents.state
    : device.parent.cameras.state;
}

/** Returns each stored pairing of `device`, with its secret. */
function readPairings({ platform }: TestDevice) {
  return ['pairedCamera', 'pairedParent']
    .flatMap((table) => platform.database.execute(`SELECT * FROM ${table}`))
    .map((row) => ({ row, secret: platform.secretStore.entries.get(String(row.sharedSecretRef)) }));
}

function listOrphanedSecretRefs(device: TestDevice) {
  const usedRefs = [
    device.app.profile.state.identityKeyPrivateRef,
    ...getPairingState(device).devices.map(({ sharedSecretRef }) => sharedSecretRef),
  ];
  return [...device.platform.secretStore.entries.keys()].filter((secretRef) => !usedRefs.includes(secretRef));
}

// A store with no writes left is in the state that a stop at that step leaves. With Infinity, only the other fails.
const WRITE_LIMITS = [
  { databaseWriteCount: 0, secretWriteCount: 0 },
  { databaseWriteCount: 1, secretWriteCount: 0 },
  { databaseWriteCount: 1, secretWriteCount: 1 },
  { databaseWriteCount: 0, secretWriteCount: Infinity },
  { databaseWriteCount: Infinity, secretWriteCount: 0 },
];

describe.each(WRITE_LIMITS)(
  'with $databaseWriteCount database writes and $secretWriteCount secret writes left',
  ({ databaseWriteCount, secretWriteCount }) => {
    /** Returns a `device` of `role` that has one pairing, and the two ends of a second one. */
    async function createDevices(role: string) {
      const paired = await createPairedDevices(testbed);
      const babyDevice = role === 'baby' ? paired.babyDevice : await testbed.startBaby();
      const parentDevice = role === 'parent' ? paired.parentDevice : await testbed.startParent();
      return { babyDevice, parentDevice, device: role === 'baby' ? babyDevice : parentDevice };
    }

    function limitWrites({ platform }: TestDevice) {
      platform.database.remainingWriteCount = databaseWriteCount;
      platform.secretStore.remainingWriteCount = secretWriteCount;
    }

    test.each(['baby', 'parent'])('pairing leaves the %s consistent and able to pair again', async (role) => {
      const { babyDevice, parentDevice, device } = await createDevices(role);
      const [otherPairing] = readPairings(device);
      limitWrites(device);

      await parentDevice.parent.pairing.pairWithPin(babyDevice.baby.pairing.openOffer().pin);
      await device.restart();
      await pairDevices(babyDevice, parentDevice);

      const newSecrets = [babyDevice, parentDevice].map(
        (pairedDevice) => readPairings(pairedDevice).at(-1)?.secret,
      );
      expect(readPairings(device)).toEqual([
        otherPairing,
        { row: expect.anything(), secret: expect.any(String) },
      ]);
      expect(newSecrets[0]).toBe(newSecrets[1]);
      expect(listOrphanedSecretRefs(device)).toEqual([]);
    });

    test.each(['baby', 'parent'])(
      'deleting leaves the %s consistent with the reported result',
      async (role) => {
        const { babyDevice, parentDevice, device } = await createDevices(role);
        const [otherPairing] = readPairings(device);
        await pairDevices(babyDevice, parentDevice);
        const recordId = String(getPairingState(device).devices[1]?.id);
        limitWrites(device);

        const isDeleted = await (role === 'baby'
          ? device.baby.viewers.unpairParent(recordId)
          : device.parent.monitoring.deleteCamera(recordId));
        await device.restart();

        expect(readPairings(device)).toEqual(isDeleted ? [otherPairing] : [otherPairing, expect.anything()]);
        expect(listOrphanedSecretRefs(device)).toEqual([]);
      },
    );
  },
);

describe('a failed write', () => {
  test.each([
    ['parentDevice', 'database', 'saveFailed'],
    ['parentDevice', 'secretStore', 'saveFailed'],
    ['babyDevice', 'database', 'remoteSaveFailed'],
    ['babyDevice', 'secretStore', 'remoteSaveFailed'],
  ] as const)("to %s's %s fails pairing with %s", async (deviceName, storeName, reason) => {
    const devices = { babyDevice: await testbed.startBaby(), parentDevice: await testbed.startParent() };
    const { pin } = devices.babyDevice.baby.pairing.openOffer();
    devices[deviceName].platform[storeName].remainingWriteCount = 0;

    expect(await devices.parentDevice.parent.pairing.pairWithPin(pin)).toEqual({ status: 'failed', reason });
    expect(readPairings(devices[deviceName])).toEqual([]);
  });

  test('keeps the previous name and raises a notice', async () => {
    const { parentDevice, cameraId } = await createPairedDevices(testbed);
    const notices = recordNotices(parentDevice);
    parentDevice.platform.database.remainingWriteCount = 0;

    parentDevice.parent.cameras.renameCamera(cameraId, 'Crib');

    expect(parentDevice.parent.cameras.state.devices).toMatchObject([{ name: 'Nursery' }]);
    expect(notices).toEqual([{ type: 'saveFailed' }]);
  });

  test('of the last seen time raises one notice, not one each minute', async () => {
    const { parentDevice } = await createLiveDevices(testbed);
    const notices = recordNotices(parentDevice);
    parentDevice.platform.database.remainingWriteCount = 0;

    await advanceTime(2 * 60_000);

    expect(notices).toEqual([{ type: 'saveFailed' }]);
  });

  test('does not prevent monitoring', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    for (const { platform } of [babyDevice, parentDevice]) platform.database.remainingWriteCount = 0;
    testbed.network.assignNewAddress(babyDevice.platform.host);

    await openSingleView(parentDevice, cameraId);

    expect(getMonitor(parentDevice, cameraId).state.link.status).toBe('live');
  });
});

test('pairing again repairs a parent that stopped before pairingComplete', async () => {
  const babyDevice = await testbed.startBaby();
  const parentDevice = await testbed.startParent();
  const removeTap = testbed.network.tapTcp(({ bytes }) => {
    if (babyDevice.baby.pairing.state.offer.status === 'paired') parentDevice.kill();
    return bytes;
  });
  await parentDevice.parent.pairing.pairWithPin(babyDevice.baby.pairing.openOffer().pin);
  removeTap();
  await parentDevice.restart();
  expect([babyDevice, parentDevice].map((device) => readPairings(device).length)).toEqual([1, 0]);

  const cameraId = await pairDevices(babyDevice, parentDevice);
  await openSingleView(parentDevice, cameraId);

  expect(readPairings(babyDevice)).toHaveLength(1);
  expect(getMonitor(parentDevice, cameraId).state.link.status).toBe('live');
});

describe('secrets', () => {
  test.each(['babyDevice', 'parentDevice'] as const)("never reach %s's database file", async (deviceName) => {
    const device = (await createPairedDevices(testbed))[deviceName];

    device.kill();

    const file = Buffer.from(device.platform.database.file ?? []);
    const secrets = [...device.platform.secretStore.entries.values()];
    expect(file.includes(device.app.profile.state.identityKeyPublic)).toBe(true);
    expect(secrets.map((secret) => file.includes(secret) || file.includes(secret, 0, 'hex'))).toEqual([
      false,
      false,
    ]);
  });

  test('that are lost leave each camera listed, asking to pair again', async () => {
    const { parentDevice, cameraId } = await createPairedDevices(testbed);
    parentDevice.platform.secretStore.entries.clear();

    await parentDevice.restart();

    expect(getPairingState(parentDevice)).toMatchObject({
      devices: [{ id: cameraId }],
      idsWithoutSecret: [cameraId],
    });
  });

  test('that the Baby Device cannot read for a while delete no pairing', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    await babyDevice.restart();
    babyDevice.platform.secretStore.isReadable = false;
    await openSingleView(parentDevice, cameraId);
    const { link } = getMonitor(parentDevice, cameraId).state;
    expect(link).toMatchObject({ status: 'connecting', hint: null });

    babyDevice.platform.secretStore.isReadable = true;
    await advanceTime(3_000);

    expect(link.status).toBe('live');
  });
});

test.each(["'); DROP TABLE pairedCamera;--", '"?1" :name $id %_\\', '007', 'null', '{"type":"bye"}'])(
  'the name %s stays text in every record',
  async (name) => {
    const { babyDevice, parentDevice } = await createPairedDevices(testbed, {
      baby: { name },
      parent: { name },
    });

    for (const device of [babyDevice, parentDevice]) {
      await device.restart();
      expect([device.app.profile.state, ...getPairingState(device).devices]).toMatchObject([
        { name },
        { name },
      ]);
    }
  },
);
