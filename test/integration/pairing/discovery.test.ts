import { v4 as createUuid } from 'uuid';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { initiateSession } from '../../../src/core/protocol/session/initiateSession';
import { getListenerAddress } from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import {
  advanceTime,
  createHousehold,
  createPairedDevices,
  getMonitor,
  openSingleView,
} from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const UNUSED_HOST = '192.168.1.254';

const testbed = setUpTestbed();

/** Publishes one service for each of `txtRecords`, from a host that runs no app. */
async function publishServices(txtRecords: Record<string, string>[]) {
  const { discovery } = createFakePlatform(testbed.network);
  for (const txt of txtRecords)
    discovery.publish({ instanceName: createUuid(), port: 5_000, txt }, jest.fn());
  await advanceTime(0);
}

function publishAbsentDevices(deviceCount: number, deviceId?: string) {
  return publishServices(
    Array.from({ length: deviceCount }, () => ({
      id: deviceId ?? createUuid(),
      name: 'Absent',
      ip: UNUSED_HOST,
    })),
  );
}

function listDiscoveredNames(parentDevice: TestDevice) {
  return parentDevice.parent.discovery.state.devices.map(({ name }) => name);
}

describe('the Nearby list', () => {
  test('holds two devices with the same name', async () => {
    await testbed.startBaby();
    const parentDevice = await testbed.startParent();
    await testbed.startBaby();

    expect(listDiscoveredNames(parentDevice)).toEqual(['Nursery', 'Nursery']);
  });

  test('takes the IPv4 address from TXT when the system resolves IPv6 only', async () => {
    const parentDevice = await testbed.startParent();
    parentDevice.platform.discovery.resolvesIpv6Only = true;

    const babyDevice = await testbed.startBaby();

    expect(parentDevice.parent.discovery.state.devices).toMatchObject([getListenerAddress(babyDevice)]);
  });

  test('ignores a TXT address beyond the local subnet', async () => {
    const parentDevice = await testbed.startParent();
    parentDevice.platform.discovery.resolvesIpv6Only = true;

    await publishServices([{ id: createUuid(), name: 'Remote', ip: '203.0.113.7' }]);

    expect(listDiscoveredNames(parentDevice)).toEqual([]);
  });

  test('ignores a service without a TXT id', async () => {
    const parentDevice = await testbed.startParent();

    await publishServices([{}, { name: 'No id' }, { id: createUuid(), name: 'Valid' }]);

    expect(listDiscoveredNames(parentDevice)).toEqual(['Valid']);
  });

  test('holds at most 64 devices', async () => {
    const parentDevice = await testbed.startParent();

    await publishAbsentDevices(65);

    expect(listDiscoveredNames(parentDevice)).toHaveLength(64);
  });

  test('counts the outdated advertisements of one device once', async () => {
    const parentDevice = await testbed.startParent();
    await publishAbsentDevices(64, createUuid());

    await testbed.startBaby();

    expect(listDiscoveredNames(parentDevice)).toEqual(['Absent', 'Nursery']);
  });

  test('is empty on another network', async () => {
    const { parentDevice } = await createPairedDevices(testbed);

    testbed.network.moveToOtherNetwork(parentDevice.platform.host);
    await advanceTime(5_000);

    expect(listDiscoveredNames(parentDevice)).toEqual([]);
  });

  test('finds a device whose announcement was lost', async () => {
    const parentDevice = await testbed.startParent();
    parentDevice.platform.host.setBlocked('multicast', true);
    await testbed.startBaby();
    parentDevice.platform.host.setBlocked('multicast', false);

    parentDevice.parent.presence.startProbing('pairing');
    await advanceTime(10_000);

    expect(listDiscoveredNames(parentDevice)).toEqual(['Nursery']);
  });
});

describe('probing', () => {
  test('connects to 8 devices at a time', async () => {
    const parentDevice = await testbed.startParent();
    await publishAbsentDevices(20);

    parentDevice.parent.presence.startProbing('pairing');
    await advanceTime(2_000);

    expect(parentDevice.platform.transport.openSocketCount).toBe(8);
  });

  test('reaches a discovered camera while 15 absent ones time out', async () => {
    const { parentDevice, cameras, getCamera } = await createHousehold(testbed, 16);
    for (const { babyDevice } of cameras.slice(0, 15)) babyDevice.platform.host.setWifiEnabled(false);
    await parentDevice.restart();

    parentDevice.parent.presence.startProbing('cameraList');
    await advanceTime(100);

    expect(parentDevice.parent.presence.state.presenceByDeviceId).toEqual({
      [getCamera(15).babyDevice.app.profile.state.deviceId]: 'none',
    });
  });

  test('follows whether a paired camera is online', async () => {
    const { babyDevice, parentDevice } = await createPairedDevices(testbed);
    const { presence } = parentDevice.parent;
    presence.startProbing('cameraList');
    await advanceTime(0);
    expect(Object.values(presence.state.presenceByDeviceId)).toEqual(['none']);

    babyDevice.platform.host.setWifiEnabled(false);
    await advanceTime(8_000);

    expect(Object.values(presence.state.presenceByDeviceId)).toEqual(['unreachable']);
  });
});

describe('a paired camera', () => {
  async function createUndiscoverableCamera() {
    const devices = await createPairedDevices(testbed);
    devices.parentDevice.platform.host.setBlocked('multicast', true);
    await devices.parentDevice.restart();
    await devices.babyDevice.restart();
    return devices;
  }

  test('is found by its deviceId at a new address, which is saved', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    testbed.network.assignNewAddress(babyDevice.platform.host);

    await openSingleView(parentDevice, cameraId);

    expect(parentDevice.parent.cameras.findById(cameraId)?.lastHost).toBe(babyDevice.platform.host.address);
  });

  test('is found when an outdated advertisement resolves last', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    testbed.network.assignNewAddress(babyDevice.platform.host);
    await advanceTime(0);
    await publishAbsentDevices(1, babyDevice.app.profile.state.deviceId);

    await openSingleView(parentDevice, cameraId);

    expect(getMonitor(parentDevice, cameraId).state.link.status).toBe('live');
  });

  test('is reached at its saved address when discovery fails', async () => {
    const { parentDevice, cameraId } = await createUndiscoverableCamera();

    await openSingleView(parentDevice, cameraId);

    expect(listDiscoveredNames(parentDevice)).toEqual([]);
    expect(getMonitor(parentDevice, cameraId).state.link.status).toBe('live');
  });

  test('is paired again at its saved address when discovery fails', async () => {
    const { babyDevice, parentDevice, cameraId } = await createUndiscoverableCamera();
    const { pin } = babyDevice.baby.pairing.openOffer();
    parentDevice.parent.presence.startProbing('pairing');
    await advanceTime(0);

    expect(await parentDevice.parent.pairing.pairWithPin(pin)).toMatchObject({ status: 'paired', cameraId });
  });

  test('is listed among several open offers when discovery fails', async () => {
    const { parentDevice, cameras } = await createHousehold(testbed, 2);
    parentDevice.platform.host.setBlocked('multicast', true);
    await parentDevice.restart();
    for (const { babyDevice } of cameras) babyDevice.baby.pairing.openOffer();
    parentDevice.parent.presence.startProbing('pairing');
    await advanceTime(0);

    const result = await parentDevice.parent.pairing.pairWithPin('123456');

    expect(result).toMatchObject({ devices: [{ name: 'Room 1' }, { name: 'Room 2' }] });
  });
});

test('keeps one connection when two addresses reach the same camera', async () => {
  const babyDevice = await testbed.startBaby();
  const peer = new RawPeer(testbed.network, babyDevice);
  const sharedSecret = await peer.completePairing();
  const { address, ...target } = peer.createTarget();

  await initiateSession({ ...target, addresses: [address, { ...address }], sharedSecret });
  await advanceTime(0);

  expect(babyDevice.platform.transport.openSocketCount).toBe(1);
});
