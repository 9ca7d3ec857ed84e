const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish only ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  '@backpackapp-io',
  '@firebase',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'd3-',
  'firebase',
  'internmap',
  'suncalc',
].join('|');

const PHONE_TEST_PATTERNS = ['**/*.test.tsx', '**/*.adapter.test.ts'];

const sharedConfig = {
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/scripts'],
  modulePathIgnorePatterns: ['<rootDir>/apps/.*/dist/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(.pnpm|${TRANSPILED_PACKAGES}|`),
  ),
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.(adapter|emulator|e2e)\\.test\\.ts$'],
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

function createPhoneProject(platform) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_PATTERNS,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/apps/mobile/test/setup.js'],
  };
}

module.exports = {
  // The first test of a file also pays for transpiling the modules that load on demand.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
