const path = require('node:path');

const { projects } = require('../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'simulation',
  rootDir: path.resolve(__dirname, '..'),
  testMatch: ['<rootDir>/simulation/*.test.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
