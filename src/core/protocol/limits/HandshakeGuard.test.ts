import { numberToBytesBE } from '@noble/curves/utils.js';
import { ProtocolError } from '../errors';
import { HandshakeGuard } from './HandshakeGuard';

function createGuardAfterKeys(keyCount: number) {
  const guard = new HandshakeGuard();
  for (let index = 0; index < keyCount; index += 1) guard.rejectReplay(numberToBytesBE(index, 32));
  return guard;
}

test('rejects an ephemeral key that is among the last 256', () => {
  expect(() => createGuardAfterKeys(256).rejectReplay(numberToBytesBE(0, 32))).toThrow(ProtocolError);
});

test('stores at most 256 ephemeral keys', () => {
  expect(() => createGuardAfterKeys(257).rejectReplay(numberToBytesBE(0, 32))).not.toThrow();
});
