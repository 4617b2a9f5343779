import { randomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { encodeFrame } from '../../../src/core/protocol/channel/framing';
import { encodeJson } from '../../../src/core/protocol/channel/json';
import { receiveHandshake } from '../../../src/core/protocol/channel/plaintext';
import { RejectionError } from '../../../src/core/protocol/errors';
import { probeDevice } from '../../../src/core/protocol/pairing/requestPairingStatus';
import { getListenerAddress, listViewerNames } from '../../support/pairingScenarios';
import { RawPeer } from '../../support/RawPeer';
import { advanceTime, createLiveDevices, createPairedDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

const SESSION_CONNECT = { type: 'connect', v: 1, mode: 'session', keyId: '00'.repeat(16) };
const PAIRING_CONNECT = { type: 'connect', v: 1, mode: 'pin', connectionNonce: '00'.repeat(16) };

const testbed = setUpTestbed();

function encodeMessages(...messages: object[]) {
  return Uint8Array.from(messages.flatMap((message) => [...encodeFrame(encodeJson(message))]));
}

function encodePaddedConnect(payloadLength: number) {
  return encodeFrame(new TextEncoder().encode(JSON.stringify(PAIRING_CONNECT).padEnd(payloadLength)));
}

async function startPeer() {
  return new RawPeer(testbed.network, await testbed.startBaby());
}

async function openIdleSockets(babyDevice: TestDevice, hostCount: number, socketCountPerHost: number) {
  const sockets = [];
  for (let hostIndex = 0; hostIndex < hostCount; hostIndex += 1) {
    const peer = new RawPeer(testbed.network, babyDevice);
    for (let index = 0; index < socketCountPerHost; index += 1) sockets.push(await peer.openSocket());
  }
  await advanceTime(0);
  return sockets;
}

function listClosedIndexes(sockets: { isClosed: boolean }[]) {
  return sockets.flatMap(({ isClosed }, index) => (isClosed ? [index] : []));
}

async function expectTimeout(timeoutMs: number, hasTimedOut: () => boolean) {
  await advanceTime(timeoutMs - 1);
  expect(hasTimedOut()).toBe(false);
  await advanceTime(1);
  expect(hasTimedOut()).toBe(true);
}

/** Runs `action` beside a live viewer, whose session must continue with no logged error. */
async function expectViewerStaysLive(action: (babyDevice: TestDevice) => Promise<unknown>) {
  const { babyDevice, monitor } = await createLiveDevices(testbed);
  const { viewers } = babyDevice.baby;
  const sessionId = viewers.state.viewers[0]?.sessionId;

  await action(babyDevice);
  await advanceTime(2_000);

  expect(viewers.state.viewers).toMatchObject([{ sessionId, status: 'live' }]);
  expect(monitor.state.link.status).toBe('live');
  expect(babyDevice.platform.logger.errors).toEqual([]);
}

describe('timeouts', () => {
  test.each([
    { stage: 'its first frame', timeoutMs: 3_000, bytes: Uint8Array.of(0, 200, 1) },
    { stage: 'hello', timeoutMs: 10_000, bytes: encodeMessages(SESSION_CONNECT) },
    { stage: 'pairing', timeoutMs: 20_000, bytes: encodeMessages(PAIRING_CONNECT) },
  ])('a connection has $timeoutMs ms to complete $stage', async ({ timeoutMs, bytes }) => {
    const socket = await (await startPeer()).openSocket();

    socket.write(bytes);

    await expectTimeout(timeoutMs, () => socket.isClosed);
  });

  test('a session ends after 6 s without an authenticated frame', async () => {
    const babyDevice = await testbed.startBaby();

    await new RawPeer(testbed.network, babyDevice).joinAsViewer();

    await expectTimeout(6_000, () => listViewerNames(babyDevice).length === 0);
  });

  test('a TCP connect fails after 3 s', async () => {
    const peer = await startPeer();
    peer.platform.host.setBlocked('tcp', true);
    const onFailure = jest.fn();

    peer.openConnection().catch(onFailure);

    await expectTimeout(3_000, () => onFailure.mock.calls.length > 0);
  });

  test.each([
    { request: 'a probe', timeoutMs: 3_000, send: (peer: RawPeer) => probeDevice(peer.createTarget()) },
    { request: 'a handshake', timeoutMs: 10_000, send: (peer: RawPeer) => peer.openChannel(randomBytes(32)) },
  ])('a parent waits $timeoutMs ms for the answer to $request', async ({ timeoutMs, send }) => {
    const babyDevice = await testbed.startBaby();
    const { transport } = babyDevice.platform;
    transport.failListeners({ isReported: false });
    await transport.listen(getListenerAddress(babyDevice).port, {
      onConnection: jest.fn(),
      onFailure: jest.fn(),
    });
    const onFailure = jest.fn();

    send(new RawPeer(testbed.network, babyDevice)).catch(onFailure);

    await expectTimeout(timeoutMs, () => onFailure.mock.calls.length > 0);
  });
});

describe('unauthenticated connections', () => {
  test('the fifth from one address evicts the oldest', async () => {
    const sockets = await openIdleSockets(await testbed.startBaby(), 1, 5);

    expect(listClosedIndexes(sockets)).toEqual([0]);
  });

  test('the 17th evicts the oldest', async () => {
    const sockets = await openIdleSockets(await testbed.startBaby(), 17, 1);

    expect(listClosedIndexes(sockets)).toEqual([0]);
  });

  test('never evict a viewer', async () => {
    await expectViewerStaysLive((babyDevice) => openIdleSockets(babyDevice, 10, 20));
  });

  test('do not keep a parent from connecting', async () => {
    const { babyDevice, parentDevice, cameraId } = await createPairedDevices(testbed);
    await openIdleSockets(babyDevice, 4, 4);

    parentDevice.parent.monitoring.startMonitoring(cameraId);
    await advanceTime(0);

    expect(listViewerNames(babyDevice)).toEqual(['Bedroom phone']);
  });
});

describe('handshake rate', () => {
  /** Returns how many of 12 consecutive handshakes got past the rate limit. */
  async function countProcessedHandshakes(peer: RawPeer) {
    const codes: string[] = [];
    for (let index = 0; index < 12; index += 1) {
      await peer.openChannel(randomBytes(32)).catch((error: unknown) => {
        if (error instanceof RejectionError) codes.push(error.code);
      });
    }
    return codes.filter((code) => code === 'unknownKey').length;
  }

  test('allows a burst of 10', async () => {
    expect(await countProcessedHandshakes(await startPeer())).toBe(10);
  });

  test('allows 2 a second after the burst', async () => {
    const peer = await startPeer();
    await countProcessedHandshakes(peer);

    await advanceTime(1_000);

    expect(await countProcessedHandshakes(peer)).toBe(2);
  });

  test('is counted for each address', async () => {
    const babyDevice = await testbed.startBaby();
    await countProcessedHandshakes(new RawPeer(testbed.network, babyDevice));

    expect(await countProcessedHandshakes(new RawPeer(testbed.network, babyDevice))).toBe(10);
  });

  test('also limits pairing', async () => {
    const peer = await startPeer();
    await countProcessedHandshakes(peer);

    await expect(peer.completePairing()).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('malformed input', () => {
  test.each([
    ['a frame of 1025 bytes', encodePaddedConnect(1_025)],
    ['the header of a 64 KiB frame', Uint8Array.of(0xff, 0xff)],
    ['1 MiB in one chunk', new Uint8Array(2 ** 20).fill(1)],
    ['an empty frame', Uint8Array.of(0, 0)],
    ['a keyId that is not hex', encodeMessages({ ...SESSION_CONNECT, keyId: 'key' })],
    ['a handshake before connect', encodeMessages({ type: 'handshake', data: '00' })],
    ['a second connect', encodeMessages(PAIRING_CONNECT, PAIRING_CONNECT)],
    [
      'the identity element as pakeShare',
      encodeMessages(PAIRING_CONNECT, { type: 'pakeShare', share: '00'.repeat(32) }),
    ],
    [
      'a truncated handshake',
      encodeMessages({ ...PAIRING_CONNECT, mode: 'qr' }, { type: 'handshake', data: '00' }),
    ],
  ])('%s closes only that connection, at once', async (_description, bytes) => {
    await expectViewerStaysLive(async (babyDevice) => {
      babyDevice.baby.pairing.openOffer();
      const socket = await new RawPeer(testbed.network, babyDevice).openSocket();

      socket.write(bytes);
      await advanceTime(0);

      expect(socket.isClosed).toBe(true);
    });
  });

  test('random bytes close only that connection', async () => {
    const payloads = fc.sample(fc.uint8Array({ maxLength: 1_200, size: 'max' }), { seed: 1, numRuns: 40 });

    await expectViewerStaysLive(async (babyDevice) => {
      const peer = new RawPeer(testbed.network, babyDevice);
      for (const bytes of [...payloads, ...payloads.map(encodeFrame)]) {
        const socket = await peer.openSocket();
        socket.write(bytes);
        await advanceTime(0);
        // Bytes that begin an incomplete frame close at the first frame's timeout.
        if (!socket.isClosed) await advanceTime(3_000);
        expect(socket.isClosed).toBe(true);
      }
    });
  });

  test('a plaintext frame of 1024 bytes is accepted', async () => {
    const socket = await (await startPeer()).openSocket();

    socket.write(encodePaddedConnect(1_024));
    await advanceTime(3_000);

    expect(socket.isClosed).toBe(false);
  });

  test('another protocol version is rejected with unsupportedVersion', async () => {
    const connection = await (await startPeer()).openConnection();

    connection.writeFrame(encodeJson({ type: 'connect', v: 2 }));

    await expect(receiveHandshake(connection)).rejects.toMatchObject({ code: 'unsupportedVersion' });
  });
});
