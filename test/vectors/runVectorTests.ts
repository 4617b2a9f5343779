import path from 'node:path';
import { PAIRING_PATTERN, SESSION_PATTERN } from '../../src/core/protocol/crypto/noisePatterns';
import { registerCPaceTests } from './registerCPaceTests';
import { registerNoiseTest } from './registerNoiseTest';

const [vectorDirectory] = process.argv.slice(2);
if (!vectorDirectory) {
  console.error('Usage: npm run test:vectors -- <directory>');
  process.exit(2);
}

registerCPaceTests(path.join(vectorDirectory, 'cpace_ristretto255_sha512.json'));
registerNoiseTest(path.join(vectorDirectory, 'noise_snow.json'), PAIRING_PATTERN);
registerNoiseTest(path.join(vectorDirectory, 'noise_cacophony.json'), SESSION_PATTERN);
