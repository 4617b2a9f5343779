import { listPairingSecretRefs, listViewerNames } from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import {
  advanceTime,
  createLiveDevices,
  createPairedDevices,
  openSingleView,
  pairDevices,
  unpairAllParents,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

describe('deleting a camera', () => {
  test('removes its record and secret', async () => {
    const { parentDevice, cameraId } = await createPairedDevices(testbed);
    const otherCameraId = await pairDevices(await testbed.startBaby(), parentDevice);

    await parentDevice.parent.monitoring.deleteCamera(cameraId);
    await parentDevice.restart();

    expect(parentDevice.parent.cameras.state.devices).toMatchObject([{ id: otherCameraId }]);
    expect(listPairingSecretRefs(parentDevice)).toEqual([`pairing.${otherCameraId}`]);
  });

  test('ends its live session', async () => {
    const { babyDevice, parentDevice, cameraId } = await createLiveDevices(testbed);

    await parentDevice.parent.monitoring.deleteCamera(cameraId);
    await advanceTime(0);

    expect(parentDevice.platform.webRtc.openConnections).toHaveLength(0);
    expect(listViewerNames(babyDevice)).toEqual([]);
  });

  test('makes a connected Baby Device delete its own secret', async () => {
    const { babyDevice, parentDevice, cameraId } = await createLiveDevices(testbed);

    await parentDevice.parent.monitoring.deleteCamera(cameraId);
    await advanceTime(0);

    expect(listPairingSecretRefs(babyDevice)).toEqual([]);
  });
});

describe('unpairing a parent', () => {
  test('removes its record and secret', async () => {
    const { babyDevice } = await createPairedDevices(testbed);

    await unpairAllParents(babyDevice);
    await babyDevice.restart();

    expect(babyDevice.baby.pairedParents.state.devices).toEqual([]);
    expect(listPairingSecretRefs(babyDevice)).toEqual([]);
  });

  test('ends its live session', async () => {
    const { babyDevice } = await createLiveDevices(testbed);

    await unpairAllParents(babyDevice);

    expect(babyDevice.platform.webRtc.openConnections).toHaveLength(0);
  });

  test('reports the status unpaired to it', async () => {
    const { babyDevice, monitor } = await createLiveDevices(testbed);

    await unpairAllParents(babyDevice);

    expect(monitor.state.link.status).toBe('unpaired');
  });

  test('refuses its next connection', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);

    await unpairAllParents(babyDevice);
    await openSingleView(parentDevice, cameraId);

    expect(listViewerNames(babyDevice)).toEqual([]);
  });

  test('refuses a hello whose handshake ended before', async () => {
    const babyDevice = await testbed.startBaby();
    const peer = new RawPeer(testbed.network, babyDevice);
    const channel = await peer.openChannel(await peer.completePairing());

    await unpairAllParents(babyDevice);
    channel.send({ type: 'hello', deviceId: peer.identity.deviceId, name: 'Late', premium: true });
    await advanceTime(0);

    expect(listViewerNames(babyDevice)).toEqual([]);
  });
});
