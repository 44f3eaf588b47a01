const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'canonicalize',
  'crypto-es',
  'iconsax-react-nativejs',
  'immer',
  'react-redux',
];
const DEVICE_TESTS = [
  '<rootDir>/{src,dev}/**/*.test.tsx',
  '<rootDir>/src/infrastructure/**/*.test.ts',
];

const sharedOptions = {
  moduleNameMapper: { '^canonicalize$': '<rootDir>/node_modules/canonicalize/lib/canonicalize.js' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/bench/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

function createDeviceProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: DEVICE_TESTS,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  // With a cold cache, the first test of a run also waits for React Native to be transformed.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/infrastructure/'],
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
