// Apart from `npm test`, because these need BusyBox.
const { testTimeout, projects } = require('../../../jest.config');

module.exports = {
  ...projects[0],
  displayName: 'device',
  rootDir: '../../..',
  testMatch: ['<rootDir>/tests/device/busybox/*.busybox.ts'],
  testTimeout,
};
