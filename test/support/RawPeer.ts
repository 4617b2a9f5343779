import { v4 as createUuid } from 'uuid';
import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { openConnection } from '../../src/core/protocol/channel/openConnection';
import { createKeyPair } from '../../src/core/protocol/crypto/keyPair';
import { initiatePairing } from '../../src/core/protocol/pairing/initiatePairing';
import { initiateSession } from '../../src/core/protocol/session/initiateSession';
import { getListenerAddress } from './pairingScenarios';
import type { TestDevice } from './TestDevice';

/** A host on the in-memory network that runs no app, so that a test decides what it sends to `babyDevice`. */
export class RawPeer {
  readonly identity = { deviceId: createUuid(), name: 'Raw peer', keyPair: createKeyPair() };
  readonly platform: FakePlatform;

  constructor(
    network: FakeNetwork,
    private readonly babyDevice: TestDevice,
  ) {
    this.platform = createFakePlatform(network);
  }

  createTarget() {
    const { transport } = this.platform;
    return { transport, address: getListenerAddress(this.babyDevice), signal: new AbortController().signal };
  }

  async openSocket() {
    const { transport, address, signal } = this.createTarget();
    const socket = await transport.connect(address, signal);
    const observedSocket = { isClosed: false, write: (bytes: Uint8Array) => socket.write(bytes) };
    socket.onClose(() => (observedSocket.isClosed = true));
    return observedSocket;
  }

  openConnection() {
    return openConnection(this.createTarget());
  }

  pairWithPin(pin: string) {
    return initiatePairing(this.createTarget(), {
      identity: this.identity,
      credential: { mode: 'pin', deviceId: this.babyDevice.app.profile.state.deviceId, pin },
      hasCapacityFor: () => true,
    });
  }

  /** Pairs through a new offer, and returns the shared secret. */
  async completePairing() {
    const result = await this.pairWithPin(this.babyDevice.baby.pairing.openOffer().pin);
    if (result.status !== 'paired') throw new Error(`pairing failed with reason ${result.reason}`);
    this.babyDevice.baby.pairing.closeOffer();
    return result.pairing.sharedSecret;
  }

  /** Completes the session handshake, and sends no `hello`. */
  async openChannel(sharedSecret: Uint8Array) {
    const { address, ...target } = this.createTarget();
    const { channel } = await initiateSession({ ...target, addresses: [address], sharedSecret });
    return channel;
  }

  /** Pairs, connects and sends `hello`. */
  async joinAsViewer() {
    const channel = await this.openChannel(await this.completePairing());
    const { deviceId, name } = this.identity;
    channel.send({ type: 'hello', deviceId, name, premium: false });
    await jest.advanceTimersByTimeAsync(0);
    return channel;
  }
}
