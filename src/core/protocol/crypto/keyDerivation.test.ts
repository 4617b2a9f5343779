import { hkdfSync } from 'node:crypto';
import { bytesToHex } from '@noble/hashes/utils.js';
import { deriveKeyId, deriveOfferId, derivePairingKeys, deriveSharedSecret } from './keyDerivation';

// Two devices with the same mistake still pair, so these compare version 1's labels with an independent HKDF.

const SECRET = new Uint8Array(32).fill(7);

function deriveExpectedHex(label: string, length: number, salt = new Uint8Array()) {
  return Buffer.from(hkdfSync('sha256', SECRET, salt, label, length)).toString('hex');
}

test('derives offerId', () => {
  expect(deriveOfferId(SECRET)).toBe(deriveExpectedHex('pbm1 offer id', 16));
});

test.each([
  ['pin', 'pbm1 pin psk'],
  ['qr', 'pbm1 qr psk'],
] as const)('derives the two pre-shared keys of mode %s', (mode, label) => {
  const expectedHex = deriveExpectedHex(label, 64);

  expect(derivePairingKeys(mode, SECRET).map(bytesToHex)).toEqual([
    expectedHex.slice(0, 64),
    expectedHex.slice(64),
  ]);
});

test('derives sharedSecret with the handshake hash as salt', () => {
  const handshakeHash = new Uint8Array(32).fill(8);

  const sharedSecret = deriveSharedSecret({ chainingKey: SECRET, handshakeHash });

  expect(bytesToHex(sharedSecret)).toBe(deriveExpectedHex('pbm1 shared secret', 32, handshakeHash));
});

test('derives keyId', () => {
  expect(deriveKeyId(SECRET)).toBe(deriveExpectedHex('pbm1 key id', 16));
});
