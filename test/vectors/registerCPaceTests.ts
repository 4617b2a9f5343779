import assert from 'node:assert/strict';
import test from 'node:test';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import * as z from 'zod';
import { calculateGenerator, CPace, multiplyPoint } from '../../src/core/protocol/crypto/CPace';
import { ProtocolError } from '../../src/core/protocol/errors';
import { bytesSchema, readVectors } from './readVectors';

const vectorsSchema = z.object({
  G_Coffee25519: z.object({
    PRS: bytesSchema,
    CI: bytesSchema,
    sid: bytesSchema,
    g: bytesSchema,
    ya: bytesSchema,
    ADa: bytesSchema,
    Ya: bytesSchema,
    yb: bytesSchema,
    ADb: bytesSchema,
    Yb: bytesSchema,
    K: bytesSchema,
    ISK_IR: bytesSchema,
  }),
  G_Coffee25519_points: z.object({
    Valid: z.object({ s: bytesSchema, X: bytesSchema, 'G.scalar_mult_vfy(s,X)': bytesSchema }),
    'Invalid Y1': bytesSchema,
    'Invalid Y2': bytesSchema,
  }),
});

export function registerCPaceTests(filePath: string) {
  const { G_Coffee25519: vector, G_Coffee25519_points: points } = readVectors(filePath, vectorsSchema);
  const options = {
    password: vector.PRS,
    channelIdentifier: vector.CI,
    sessionId: vector.sid,
    associatedData: { initiator: vector.ADa, responder: vector.ADb },
  };
  const initiator = new CPace({ ...options, isInitiator: true, scalarBytes: vector.ya });
  const responder = new CPace({ ...options, isInitiator: false, scalarBytes: vector.yb });

  void test('CPace calculates the generator g', () => {
    assert.deepEqual(calculateGenerator(options), vector.g);
  });

  void test('CPace calculates the shares Ya and Yb', () => {
    assert.deepEqual([initiator.share, responder.share], [vector.Ya, vector.Yb]);
  });

  void test('CPace calculates the shared point K', () => {
    assert.deepEqual(multiplyPoint(vector.Yb, bytesToNumberLE(vector.ya)), vector.K);
  });

  void test('CPace derives the session key ISK on both sides', () => {
    assert.deepEqual(initiator.deriveSessionKey(vector.Yb), vector.ISK_IR);
    assert.deepEqual(responder.deriveSessionKey(vector.Ya), vector.ISK_IR);
  });

  void test('CPace multiplies a valid point', () => {
    const { s: scalarBytes, X: point, 'G.scalar_mult_vfy(s,X)': expected } = points.Valid;
    assert.deepEqual(multiplyPoint(point, bytesToNumberLE(scalarBytes)), expected);
  });

  for (const name of ['Invalid Y1', 'Invalid Y2'] as const) {
    void test(`CPace rejects the share ${name} on both sides`, () => {
      assert.throws(() => initiator.deriveSessionKey(points[name]), ProtocolError);
      assert.throws(() => responder.deriveSessionKey(points[name]), ProtocolError);
    });
  }
}
