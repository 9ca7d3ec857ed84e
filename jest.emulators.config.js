const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'emulators',
  testMatch: ['**/*.emulator.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout,
  // The test files share the emulators' data and the ports of the local servers.
  maxWorkers: 1,
};
