module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  // Metro builds both bundles from an empty cache in one hook.
  testTimeout: 900_000,
};
