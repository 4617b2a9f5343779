import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { SecretStore } from '../../../src/core/platform/SecretStore';
import { writeFileAtomically } from './writeFileAtomically';

/** Stores each secret unencrypted, in a file that only its owner can read. */
export function createFileSecretStore(directory: string): SecretStore {
  const getFilePath = (key: string): string => join(directory, `${key}.secret`);
  return {
    get: async (key) => (existsSync(getFilePath(key)) ? readFile(getFilePath(key), 'utf8') : null),
    set: (key, value) => Promise.resolve().then(() => writeFileAtomically(getFilePath(key), value)),
    delete: (key) => rm(getFilePath(key), { force: true }),
  };
}
