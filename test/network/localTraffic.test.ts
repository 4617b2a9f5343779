import { EXTERNAL_ADDRESSES } from './support/Router';
import { setUpNetwork } from './support/setUpNetwork';

const network = setUpNetwork();

test('pairing, streaming and reconnecting send nothing beyond the local subnet and mDNS', async () => {
  const { baby, parent } = await network.startLiveDevices();

  network.router.dropPackets();
  await baby.waitForViewers('none');
  network.router.clearFaults();
  await parent.waitUntilLive();

  expect([baby.host.countExternalPackets(), parent.host.countExternalPackets()]).toEqual([0, 0]);
});

test.each(Object.entries(EXTERNAL_ADDRESSES))('the counter counts one external %s packet', (_, address) => {
  const host = network.addHost();

  host.runCommand('bash', '-c', `echo probe > /dev/udp/${address}/9`);

  expect(host.countExternalPackets()).toBe(1);
});
