const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['/\\.build/', '<rootDir>/dist/'],
};

const onNode = (name, extra = {}) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.tsx?$': '<rootDir>/test/support/esbuild-transform.js' },
  ...extra,
});

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'standard-navigation',
  'nanoid',
];

const onPhone = (platform, folders) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts?(x)`),
  setupFilesAfterEnv: ['<rootDir>/test/support/screen-test-setup.tsx'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode('unit'),
    onPhone('android', ['native']),
    onPhone('ios', ['native', 'screens']),
    onNode('server', {
      globalSetup: '<rootDir>/test/server/support/start-emulators.js',
      globalTeardown: '<rootDir>/test/server/support/stop-emulators.js',
    }),
    onNode('release'),
  ],
};
