import assert from 'node:assert';
import { randomBytes } from '@noble/hashes/utils.js';
import type { TcpChunk } from '../../../dev/fakes/FakeNetwork';
import { encodeFrame } from '../../../src/core/protocol/channel/framing';
import { encodeJson } from '../../../src/core/protocol/channel/json';
import { ConnectionError, REJECTION_CODES } from '../../../src/core/protocol/errors';
import { parseQrCode } from '../../../src/core/protocol/messages/qrCode';
import {
  createIncorrectPin,
  getListenerAddress,
  listViewerNames,
  openQrOffer,
} from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import { advanceTime, createLiveDevices, createPairedDevices, openSingleView } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

function flipLastBit(bytes: Uint8Array) {
  return bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte));
}

/** Changes the last hex digit of a plaintext frame, which stays valid JSON, or the last bit of an encrypted one. */
function alterFrame(bytes: Uint8Array) {
  const text = Buffer.from(bytes).toString('latin1');
  if (!text.includes('{"type":')) return flipLastBit(bytes);
  const alteredText = text.replace(/[0-9a-f](?="}$)/, (digit) => (digit === '0' ? '1' : '0'));
  return Uint8Array.from(Buffer.from(alteredText, 'latin1'));
}

/** Alters the chunk at `alteredIndex`, counted from now in both directions. */
function alterChunk(alteredIndex: number) {
  let index = 0;
  testbed.network.tapTcp(({ bytes }) => (index++ === alteredIndex ? alterFrame(bytes) : bytes));
}

test.each(['pin', 'qr'])(
  'traffic of %s pairing and a session holds no PIN, nonce, secret or SDP',
  async (mode) => {
    const babyDevice = await testbed.startBaby();
    const parentDevice = await testbed.startParent();
    const { pairing } = parentDevice.parent;
    const { pin, qrCode } = openQrOffer(babyDevice);
    const parsedCode = parseQrCode(qrCode);
    const chunks = testbed.network.recordTcp();

    const result = await (mode === 'pin' ? pairing.pairWithPin(pin) : pairing.pairWithQrCode(qrCode));
    assert(result.status === 'paired' && parsedCode.status === 'valid');
    await openSingleView(parentDevice, result.cameraId);

    const secrets = [
      parsedCode.code.nonce,
      ...babyDevice.platform.secretStore.entries.values(),
      ...parentDevice.platform.secretStore.entries.values(),
    ];
    const forbiddenValues = [
      ...[pin, 'm=audio', 'candidate', 'Bedroom phone'].map((text) => Buffer.from(text)),
      ...secrets.map((hex) => Buffer.from(hex, 'hex')),
    ];
    const traffic = decodeTraffic(chunks);
    expect(parentDevice.platform.webRtc.getReception().isAudioPlaying).toBe(true);
    expect(traffic.includes('pairingStatus')).toBe(true);
    expect(forbiddenValues.filter((value) => traffic.includes(value))).toEqual([]);
  },
);

/** Joins `chunks`, with each hex string of the plaintext frames replaced by its bytes. */
function decodeTraffic(chunks: TcpChunk[]) {
  const text = Buffer.concat(chunks.map(({ bytes }) => bytes)).toString('latin1');
  return Buffer.from(
    text.replace(/[0-9a-f]{12,}/g, (hex) => Buffer.from(hex, 'hex').toString('latin1')),
    'latin1',
  );
}

test('20 parallel attempts get 5 guesses', async () => {
  const babyDevice = await testbed.startBaby();
  const { pin } = babyDevice.baby.pairing.openOffer();

  const errors = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      new RawPeer(testbed.network, babyDevice).pairWithPin(createIncorrectPin(pin, index)).catch(String),
    ),
  );

  expect(
    errors.filter((error) => error === 'Error: connection rejected with code incorrectPin'),
  ).toHaveLength(5);
  expect(babyDevice.baby.pairing.state.offer).toEqual({ status: 'locked' });
});

const PAIRING_FRAMES = [
  'connect',
  'pairingStatus',
  'pakeShare 1',
  'pakeShare 2',
  'handshake 1',
  'handshake 2',
  'handshake 3',
];

test.each(PAIRING_FRAMES)('pairing with an altered %s frame stores no parent', async (frameName) => {
  const babyDevice = await testbed.startBaby();
  alterChunk(PAIRING_FRAMES.indexOf(frameName));

  await expect(new RawPeer(testbed.network, babyDevice).completePairing()).rejects.toThrow(ConnectionError);

  expect(babyDevice.baby.pairedParents.state.devices).toEqual([]);
});

const SESSION_FRAMES = ['connect', 'handshake 1', 'handshake 2', 'hello'];

test.each(SESSION_FRAMES)('a session with an altered %s frame gets no media', async (frameName) => {
  const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
  const createConnection = jest.spyOn(babyDevice.platform.webRtc, 'createConnection');
  alterChunk(SESSION_FRAMES.indexOf(frameName));

  parentDevice.parent.monitoring.startMonitoring(cameraId);
  await advanceTime(999);
  expect(createConnection).not.toHaveBeenCalled();

  // The first retry is not altered.
  await advanceTime(1);
  expect(createConnection).toHaveBeenCalledTimes(1);
});

test('an altered frame ends a live session and its media', async () => {
  const { babyDevice } = await createLiveDevices(testbed);
  const { host } = getListenerAddress(babyDevice);

  testbed.network.tapTcp(({ destinationAddress, bytes }) =>
    destinationAddress === host ? flipLastBit(bytes) : bytes,
  );
  await advanceTime(500);

  expect(babyDevice.platform.webRtc.openConnections).toHaveLength(0);
});

test('a repeated frame ends a live session and its media', async () => {
  const { babyDevice } = await createLiveDevices(testbed);

  testbed.network.tapTcp(({ bytes }) => Uint8Array.from([...bytes, ...bytes]));
  await advanceTime(500);

  expect(babyDevice.platform.webRtc.openConnections).toHaveLength(0);
});

test('an unknown device gets no media', async () => {
  const { babyDevice } = await createPairedDevices(testbed);

  const channel = new RawPeer(testbed.network, babyDevice).openChannel(randomBytes(32));

  await expect(channel).rejects.toMatchObject({ code: 'unknownKey' });
  expect(babyDevice.platform.webRtc.openConnections).toHaveLength(0);
});

test('a replayed handshake gets no answer and no media, and replaces no session', async () => {
  const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
  const chunks = testbed.network.recordTcp();
  await openSingleView(parentDevice, cameraId);
  const createConnection = jest.spyOn(babyDevice.platform.webRtc, 'createConnection');
  const peer = new RawPeer(testbed.network, babyDevice);
  const socket = await peer.openSocket();

  for (const { bytes } of chunks.filter(
    ({ sourceAddress }) => sourceAddress === parentDevice.platform.host.address,
  )) {
    socket.write(bytes);
  }
  await advanceTime(2_000);

  expect(
    chunks.filter(({ destinationAddress }) => destinationAddress === peer.platform.host.address),
  ).toEqual([]);
  expect(createConnection).not.toHaveBeenCalled();
  expect(listViewerNames(babyDevice)).toEqual(['Bedroom phone']);
});

test("a paired device cannot join under another parent's deviceId", async () => {
  const { babyDevice, parentDevice } = await createPairedDevices(testbed);
  const peer = new RawPeer(testbed.network, babyDevice);
  const channel = await peer.openChannel(await peer.completePairing());

  channel.send({
    type: 'hello',
    deviceId: parentDevice.app.profile.state.deviceId,
    name: 'Other',
    premium: true,
  });
  await advanceTime(0);

  expect(listViewerNames(babyDevice)).toEqual([]);
});

test('a message before hello closes the connection', async () => {
  const peer = new RawPeer(testbed.network, await testbed.startBaby());
  const channel = await peer.openChannel(await peer.completePairing());

  channel.send({ type: 'setNightLightLevel', level: 3 });

  await expect(channel.receive()).rejects.toThrow('closed by the remote device');
});

test.each(REJECTION_CODES)(
  'the plaintext error %s keeps the pairing, the retries and the alarm',
  async (code) => {
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed);
    const { host } = getListenerAddress(babyDevice);
    const errorFrame = encodeFrame(encodeJson({ type: 'error', code }));

    const removeTap = testbed.network.tapTcp(({ sourceAddress, bytes }) =>
      sourceAddress === host ? errorFrame : bytes,
    );
    await advanceTime(12_000);
    expect(parentDevice.platform.audioSession.isAlarmPlaying).toBe(true);

    removeTap();
    await advanceTime(6_000);
    expect(monitor.state.link.status).toBe('live');
  },
);
