import assert from 'node:assert/strict';
import test from 'node:test';
import * as z from 'zod';
import { createKeyPair } from '../../src/core/protocol/crypto/keyPair';
import { NoiseHandshake } from '../../src/core/protocol/crypto/NoiseHandshake';
import type { NoisePattern } from '../../src/core/protocol/crypto/noisePatterns';
import { bytesSchema, readVectors } from './readVectors';

const vectorSchema = z.object({
  protocol_name: z.string(),
  init_prologue: bytesSchema,
  init_psks: z.array(bytesSchema),
  init_ephemeral: bytesSchema,
  init_static: bytesSchema.optional(),
  resp_prologue: bytesSchema,
  resp_psks: z.array(bytesSchema),
  resp_ephemeral: bytesSchema,
  resp_static: bytesSchema.optional(),
  handshake_hash: bytesSchema.optional(),
  messages: z.array(z.object({ payload: bytesSchema, ciphertext: bytesSchema })),
});
type Vector = z.infer<typeof vectorSchema>;

export function registerNoiseTest(filePath: string, pattern: NoisePattern) {
  void test(`${pattern.protocolName} reproduces every handshake and transport message`, () => {
    const vector = findVector(filePath, pattern);
    const initiator = createHandshake(pattern, vector, 'init');
    const responder = createHandshake(pattern, vector, 'resp');
    const messages = vector.messages.map((message, index) => ({
      ...message,
      isFromInitiator: index % 2 === 0,
    }));
    const transportMessages = messages.slice(pattern.messages.length);
    assert.ok(transportMessages.length >= 2, 'vector lacks a transport message in each direction');

    for (const { payload, ciphertext, isFromInitiator } of messages.slice(0, pattern.messages.length)) {
      const [sender, receiver] = isFromInitiator ? [initiator, responder] : [responder, initiator];
      assert.deepEqual(sender.writeMessage(payload), ciphertext);
      assert.deepEqual(receiver.readMessage(ciphertext), payload);
    }

    const initiatorResult = initiator.getResult();
    const responderResult = responder.getResult();
    if (vector.handshake_hash) assert.deepEqual(initiatorResult.handshakeHash, vector.handshake_hash);
    for (const { payload, ciphertext, isFromInitiator } of transportMessages) {
      const { sendCipher } = isFromInitiator ? initiatorResult : responderResult;
      const { receiveCipher } = isFromInitiator ? responderResult : initiatorResult;
      assert.deepEqual(sendCipher.encrypt(payload), ciphertext);
      assert.deepEqual(receiveCipher.decrypt(ciphertext), payload);
    }
  });
}

function findVector(filePath: string, { protocolName }: NoisePattern) {
  const vectors = readVectors(filePath, z.array(z.looseObject({ protocol_name: z.string() })));
  const vector = vectors.find((candidate) => candidate.protocol_name === protocolName);
  assert.ok(vector, `${filePath} has no vector for ${protocolName}`);
  return vectorSchema.parse(vector);
}

function createHandshake(pattern: NoisePattern, vector: Vector, side: 'init' | 'resp') {
  const staticPrivateKey = vector[`${side}_static`];
  return new NoiseHandshake({
    pattern,
    isInitiator: side === 'init',
    prologue: vector[`${side}_prologue`],
    preSharedKeys: vector[`${side}_psks`],
    ephemeralPrivateKey: vector[`${side}_ephemeral`],
    staticKeyPair: staticPrivateKey && createKeyPair(staticPrivateKey),
  });
}
