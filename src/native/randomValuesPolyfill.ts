import { getRandomValues } from 'expo-crypto';

// Hermes has no WebCrypto, from which the noble libraries take their random bytes.
// expo-crypto's getRandomBytes is unsuitable: in development it can fall back to Math.random.
Object.assign(globalThis, { crypto: { getRandomValues } });
