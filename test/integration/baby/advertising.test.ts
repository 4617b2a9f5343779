import { probeDevice } from '../../../src/core/protocol/pairing/requestPairingStatus';
import { getListenerAddress } from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import { advanceTime, createPairedDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const testbed = setUpTestbed();

test('advertises its port with the TXT record id, name, v and ip', async () => {
  const { app, platform } = await testbed.startBaby();

  const txt = { id: app.profile.state.deviceId, name: 'Nursery', v: '1', ip: platform.host.address };
  expect(platform.discovery.listAdvertisements()).toEqual([
    { instanceName: expect.stringContaining(txt.id), port: platform.transport.listeningPorts[0], txt },
  ]);
});

test('advertises a new name', async () => {
  const { babyDevice, parentDevice } = await createPairedDevices(testbed);

  babyDevice.app.profile.setName('Crib');
  await advanceTime(0);

  expect(parentDevice.parent.discovery.state.devices).toMatchObject([{ name: 'Crib' }]);
});

test('replaces a publication that never answers after 10 s', async () => {
  const babyDevice = await testbed.startBaby();
  const { discovery } = babyDevice.platform;
  discovery.isPublishFailing = true;
  babyDevice.app.profile.setName('Crib');
  await advanceTime(0);
  discovery.isPublishFailing = false;

  await advanceTime(10_000);

  expect(discovery.listAdvertisements()).toMatchObject([{ txt: { name: 'Crib' } }]);
  expect(discovery.publicationCount).toBe(1);
});

test('takes another port when its saved port is occupied, and keeps that one', async () => {
  const babyDevice = await testbed.startBaby();
  const { port: firstPort } = getListenerAddress(babyDevice);
  babyDevice.platform.transport.occupiedPorts.add(firstPort);
  babyDevice.platform.transport.failListeners();
  await advanceTime(2_000);
  const { port: secondPort } = getListenerAddress(babyDevice);

  await babyDevice.restart();

  expect(secondPort).not.toBe(firstPort);
  expect(babyDevice.platform.transport.listeningPorts).toEqual([secondPort]);
});

test.each([
  [
    'a suspension',
    ({ platform }: TestDevice, isActive: boolean) => platform.lifecycle.setForeground(isActive),
  ],
  ['a Wi-Fi outage', ({ platform }: TestDevice, isActive: boolean) => platform.host.setWifiEnabled(isActive)],
])('listens on the same port after %s stopped its listener with no event', async (_cause, setActive) => {
  const babyDevice = await testbed.startBaby();
  const { port } = getListenerAddress(babyDevice);
  setActive(babyDevice, false);
  await advanceTime(0);
  babyDevice.platform.transport.failListeners({ isReported: false });

  setActive(babyDevice, true);
  await advanceTime(0);

  expect(babyDevice.platform.transport.listeningPorts).toEqual([port]);
});

test('closes a connection from beyond the local subnet', async () => {
  const babyDevice = await testbed.startBaby();
  babyDevice.platform.localNetwork.prefixLength = 32;
  await babyDevice.app.network.refreshAddresses();
  await advanceTime(0);

  const probe = probeDevice(new RawPeer(testbed.network, babyDevice).createTarget());

  await expect(probe).rejects.toThrow('connection was closed by the remote device');
});
