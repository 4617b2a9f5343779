import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type * as z from 'zod';
import { ProtocolError } from '../errors';

export function encodeJson(value: object): Uint8Array {
  return utf8ToBytes(JSON.stringify(value));
}

export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(bytesToUtf8(bytes)));
  } catch (cause) {
    throw new ProtocolError(`payload of ${bytes.length} bytes does not match its schema`, { cause });
  }
}
