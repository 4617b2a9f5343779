import { readFileSync } from 'node:fs';
import { hexToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

export const bytesSchema = z.string().transform((hex) => hexToBytes(hex));

/** Throws when the file, or a field that `vectorsSchema` requires, is missing. */
export function readVectors<Vectors>(filePath: string, vectorsSchema: z.ZodType<Vectors>): Vectors {
  return z.object({ vectors: vectorsSchema }).parse(JSON.parse(readFileSync(filePath, 'utf8'))).vectors;
}
