// Node needs only the types stripped. The phone's transforms would make the fault tests several times slower.
const forNode = {
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

// Expo's preset for one system expects a Babel configuration file, which its general preset does without.
const SOURCES = '\\.[jt]sx?$';
const [, forExpo] = require('jest-expo/jest-preset').transform[SOURCES];

const onPhone = (system, testMatch) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  transform: { [SOURCES]: ['babel-jest', { ...forExpo, caller: { ...forExpo.caller, platform: system } }] },
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: testMatch.map((pattern) => `<rootDir>/tests/${pattern}`),
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', forNode] },
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Promise', 'String'],
      moduleNameMapper,
    },
    onPhone('ios', ['**/*.test.tsx']),
    onPhone('android', ['app/everyRoute.test.tsx', 'platform/*.test.tsx']),
  ],
};
