import { getListenerAddress, openQrOffer, submitIncorrectPins } from '../../support/pairingScenarios';
import { advanceTime } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const CODE_EXPIRED = { status: 'failed', reason: 'offerExpired' };

const testbed = setUpTestbed();

async function startWithQrCode() {
  const babyDevice = await testbed.startBaby();
  const parentDevice = await testbed.startParent();
  return { babyDevice, parentDevice, pairing: parentDevice.parent.pairing, ...openQrOffer(babyDevice) };
}

function changeFields(qrCode: string, changes: object) {
  return JSON.stringify({ ...JSON.parse(qrCode), ...changes });
}

test('encodes v, id, name, host, port, nonce and pk', async () => {
  const { babyDevice, qrCode } = await startWithQrCode();

  expect(JSON.parse(qrCode)).toEqual({
    v: 1,
    id: babyDevice.app.profile.state.deviceId,
    name: 'Nursery',
    ...getListenerAddress(babyDevice),
    nonce: expect.stringMatching(/^[0-9a-f]{64}$/),
    pk: babyDevice.app.profile.state.identityKeyPublic,
  });
});

test('pairs on a network that blocks multicast', async () => {
  const parentDevice = await testbed.startParent();
  parentDevice.platform.host.setBlocked('multicast', true);
  const { qrCode } = openQrOffer(await testbed.startBaby());

  await parentDevice.parent.pairing.pairWithQrCode(qrCode);

  expect(parentDevice.parent.cameras.state.devices).toMatchObject([{ name: 'Nursery' }]);
});

test('pairs devices whose names have the greatest length in bytes', async () => {
  const name = '🧸'.repeat(30);
  const { parent } = await testbed.startParent({ name });

  await parent.pairing.pairWithQrCode(openQrOffer(await testbed.startBaby({ name })).qrCode);

  expect(parent.cameras.state.devices).toMatchObject([{ name }]);
});

test('pairs when the scanner decodes the name with another character set', async () => {
  const name = '赤ちゃんの部屋のカメラ'.repeat(2);
  const { parent } = await testbed.startParent();
  const { qrCode } = openQrOffer(await testbed.startBaby({ name }));

  await parent.pairing.pairWithQrCode(Buffer.from(qrCode).toString('latin1'));

  expect(parent.cameras.state.devices).toMatchObject([{ name }]);
});

test('resolves id by discovery when host is out of date', async () => {
  const { babyDevice, pairing, qrCode } = await startWithQrCode();
  testbed.network.assignNewAddress(babyDevice.platform.host);
  await advanceTime(0);

  expect(await pairing.pairWithQrCode(qrCode)).toMatchObject({ status: 'paired' });
});

test('updates the displayed code when the address changes', async () => {
  const { babyDevice, qrCode } = await startWithQrCode();

  testbed.network.assignNewAddress(babyDevice.platform.host);
  await advanceTime(0);

  const expectedCode = changeFields(qrCode, { host: babyDevice.platform.host.address });
  expect(babyDevice.baby.pairing.state.offer).toMatchObject({ qrCode: expectedCode });
});

test('refuses a code after 5 minutes', async () => {
  const { pairing, qrCode } = await startWithQrCode();
  await advanceTime(5 * 60_000);

  expect(await pairing.pairWithQrCode(qrCode)).toEqual(CODE_EXPIRED);
});

test.each(['openOffer', 'closeOffer'] as const)('refuses a code from before %s', async (method) => {
  const { babyDevice, pairing, qrCode } = await startWithQrCode();
  babyDevice.baby.pairing[method]();

  expect(await pairing.pairWithQrCode(qrCode)).toEqual(CODE_EXPIRED);
});

test('refuses the code of a locked offer', async () => {
  const { parentDevice, pairing, pin, qrCode } = await startWithQrCode();
  await submitIncorrectPins(parentDevice, pin, 5);

  expect(await pairing.pairWithQrCode(qrCode)).toEqual(CODE_EXPIRED);
});

test('refuses a code that another parent has used', async () => {
  const { pairing, qrCode } = await startWithQrCode();
  await (await testbed.startParent()).parent.pairing.pairWithQrCode(qrCode);

  expect(await pairing.pairWithQrCode(qrCode)).toEqual(CODE_EXPIRED);
});

test('stores nothing when the identity key differs from pk', async () => {
  const { babyDevice, parentDevice, pairing, qrCode } = await startWithQrCode();

  await pairing.pairWithQrCode(changeFields(qrCode, { pk: 'ab'.repeat(32) }));

  expect(parentDevice.parent.cameras.state.devices).toEqual([]);
  expect(babyDevice.baby.pairedParents.state.devices).toEqual([]);
});

test.each(['203.0.113.7', '192.168.2.10', '2001:db8::1', 'camera.example'])(
  'never connects to the non-local host %s',
  async (host) => {
    const { babyDevice, parentDevice, pairing, qrCode } = await startWithQrCode();
    babyDevice.kill();
    await advanceTime(0);
    const connect = jest.spyOn(parentDevice.platform.transport, 'connect');

    const result = await pairing.pairWithQrCode(changeFields(qrCode, { host }));

    expect(result.status).toBe('failed');
    expect(connect).not.toHaveBeenCalled();
  },
);

test.each([
  'https://example.com/menu',
  'WIFI:S:Home;T:WPA;P:secret;;',
  '',
  'null',
  '123456',
  '{"v":2,"ticket":7}',
])('reports %j as the code of another app', async (text) => {
  const { parent } = await testbed.startParent();

  expect(await parent.pairing.pairWithQrCode(text)).toEqual({ status: 'failed', reason: 'foreignCode' });
});

test('reports the code of a newer version, whatever its other fields hold', async () => {
  const { pairing, qrCode } = await startWithQrCode();

  const result = await pairing.pairWithQrCode(changeFields(qrCode, { v: 2, nonce: undefined, host: [] }));

  expect(result).toEqual({ status: 'failed', reason: 'newerCode' });
});

test('does not pair without Wi-Fi', async () => {
  const { parentDevice, pairing, qrCode } = await startWithQrCode();
  parentDevice.platform.host.setWifiEnabled(false);
  await advanceTime(0);

  expect(await pairing.pairWithQrCode(qrCode)).toEqual({ status: 'failed', reason: 'noWifi' });
});
