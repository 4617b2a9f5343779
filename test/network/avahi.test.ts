import { randomUUID } from 'node:crypto';
import { setUpNetwork } from './support/setUpNetwork';
import { startAvahi } from './support/startAvahi';

const network = setUpNetwork();

test("Avahi resolves the Baby Device's advertisement with its TXT record", async () => {
  const baby = network.startBaby('Nursery');
  const expectedPort = await baby.waitForPort();
  const avahi = await startAvahi(network.addHost());

  const browser = avahi.startClient('avahi-browse', '--resolve', '--parsable', '_nursery._tcp');
  const [instanceName = '', , , , address, port, txt] = (await browser.waitForLine('=;wlan0;IPv4;')).split(
    ';',
  );

  const deviceId = instanceName.replace(/^nursery-(.{36})-.{4}$/, '$1');
  expect({ address, port: Number(port), txt: txt?.split(' ').sort() }).toEqual({
    address: baby.host.address,
    port: expectedPort,
    txt: [`"id=${deviceId}"`, `"ip=${baby.host.address}"`, '"name=Nursery"', '"v=1"'],
  });
});

test('the Parent Device lists a camera that Avahi publishes', async () => {
  const parent = network.startParent();
  const host = network.addHost();
  const avahi = await startAvahi(host);
  const deviceId = randomUUID();
  const name = 'Bébé 🌙';

  const txt = [`id=${deviceId}`, `name=${name}`, 'v=1', `ip=${host.address}`];
  avahi.startClient('avahi-publish', '--service', 'camera', '_nursery._tcp', '4000', ...txt);

  expect(await parent.waitForDiscoveredDevice()).toEqual({ deviceId, name, host: host.address, port: 4000 });
});
