const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  'expo',
  '@expo',
  'standard-navigation',
];

const project = (platform, testPathIgnorePatterns) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns,
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  globalSetup: '<rootDir>/test/support/bundleServer.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/\\.cache/',
    '\\.mjs$',
  ],
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^react-native-draggable-flatlist$':
      'react-native-draggable-flatlist/src/index.tsx',
    '\\.ttf$': '<rootDir>/test/support/standIns/font.js',
  },
});

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    project('ios', []),
    // These do not depend on the preset, so once is enough.
    project('android', ['/test/sync/', '/test/native/']),
  ],
};
