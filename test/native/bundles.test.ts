import { PHONE_PLATFORMS } from './expoCli';
import { exportHermesBundle, HAS_HERMES_COMPILER, type HermesBundle } from './exportHermesBundle';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const STAND_IN_PACKAGE_PATH = /node_modules\/(@roamhq|bonjour-service|react-dom|react-native-web|sql\.js)\//;

describe.each(PHONE_PLATFORMS)('the %s bundle', (platform) => {
  let bundle: HermesBundle;

  beforeAll(async () => {
    bundle = await exportHermesBundle(platform);
  });

  test('is Hermes bytecode on a host that has the compiler', () => {
    const isBytecode = bundle.bytes.readBigUInt64LE() === HERMES_MAGIC_NUMBER;

    expect(isBytecode).toBe(HAS_HERMES_COMPILER);
  });

  test('holds the phone entry point and the app', () => {
    expect(bundle.sourcePaths).toEqual(expect.arrayContaining(['index.ts', 'src/ui/App.tsx']));
  });

  test.each(['dev/', 'test/', 'scripts/', 'benchmarks/'])('holds nothing from %s', (directory) => {
    expect(bundle.sourcePaths.filter((sourcePath) => sourcePath.startsWith(directory))).toEqual([]);
  });

  test('holds no package of the stand-ins', () => {
    expect(bundle.sourcePaths.filter((sourcePath) => STAND_IN_PACKAGE_PATH.test(sourcePath))).toEqual([]);
  });

  test('is at most 6 MB', () => {
    expect(bundle.bytes.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTE_COUNT);
  });
});
