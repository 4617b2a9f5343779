import './randomValuesPolyfill';
import { randomBytes } from '@noble/hashes/utils.js';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

test("noble takes its random bytes from the system's generator", () => {
  expect(randomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
