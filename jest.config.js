const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@noble',
  '@op-engineering',
  'lucide-react-native',
  'nanoevents',
  'p-limit',
  'uuid',
  'yocto-queue',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

const ADAPTER_TESTS = ['<rootDir>/src/native/**/*.test.{ts,tsx}', '<rootDir>/index.test.tsx'];

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      // Reading a global through Jest's sandbox is slow, and simulated hours read these millions of times.
      sandboxInjectedGlobals: [
        'Array',
        'ArrayBuffer',
        'DataView',
        'JSON',
        'Math',
        'Number',
        'Object',
        'Promise',
        'Reflect',
        'Uint8Array',
        'Uint32Array',
      ],
      testMatch: ['<rootDir>/{src,dev,test,benchmarks}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/', '<rootDir>/test/(e2e|native|network)/'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPhoneProject('ios', [...ADAPTER_TESTS, '<rootDir>/{src,test}/**/*.test.tsx']),
    createPhoneProject('android', ADAPTER_TESTS),
  ],
};
