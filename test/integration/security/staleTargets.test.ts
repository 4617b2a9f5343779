import assert from 'node:assert';
import { v4 as createUuid } from 'uuid';
import { locateDevice } from '../../../src/core/parent/discovery/locateDevice';
import { receiveHandshake, sendHandshake } from '../../../src/core/protocol/channel/plaintext';
import { initiatePairing } from '../../../src/core/protocol/pairing/initiatePairing';
import { createPairingHandshake } from '../../../src/core/protocol/pairing/pairingHandshake';
import { requestPairingStatus } from '../../../src/core/protocol/pairing/requestPairingStatus';
import { RawPeer } from '../../support/RawPeer';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

async function startWithOpenOffer() {
  const babyDevice = await testbed.startBaby();
  const { pairing } = babyDevice.baby;
  return { pairing, pin: pairing.openOffer().pin, peer: new RawPeer(testbed.network, babyDevice) };
}

describe('when another Baby Device answers at the address', () => {
  test('a probe reports the expected device as unreachable', async () => {
    const { peer } = await startWithOpenOffer();

    const location = await locateDevice(peer.platform, createUuid(), [peer.createTarget().address]);

    expect(location).toEqual({ presence: 'unreachable', address: null });
  });

  test('a pairing run fails', async () => {
    const { peer, pin } = await startWithOpenOffer();

    const run = initiatePairing(peer.createTarget(), {
      identity: peer.identity,
      credential: { mode: 'pin', deviceId: createUuid(), pin },
      hasCapacityFor: () => true,
    });

    await expect(run).rejects.toThrow('answered instead of');
  });
});

test('a QR handshake is rejected when its offer ended after pairingStatus', async () => {
  const { pairing, peer } = await startWithOpenOffer();
  const offer = pairing.getOffer();
  assert(offer);
  const connection = await peer.openConnection();
  const { context } = await requestPairingStatus(connection, 'qr');
  const handshake = createPairingHandshake(context, offer.nonce, peer.identity.keyPair);

  pairing.closeOffer();
  sendHandshake(connection, handshake.writeMessage());

  await expect(receiveHandshake(connection)).rejects.toMatchObject({ code: 'offerExpired' });
});
