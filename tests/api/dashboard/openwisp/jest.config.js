const { projects } = require('../../../../jest.config');

const { displayName, ...logic } = projects[0];

module.exports = {
  ...logic,
  rootDir: '../../../..',
  testTimeout: 300_000,
  testMatch: ['<rootDir>/tests/**/*.real.ts'],
};
