module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/network'],
  // The tests mostly wait, so more workers than cores shorten the run.
  maxWorkers: 5,
  testTimeout: 240_000,
  verbose: true,
};
