const ENGINE_AND_SCRIPTS = ['<rootDir>/src/engine/', '<rootDir>/scripts/'];
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
];

const sharedConfig = {
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src/'],
    testPathIgnorePatterns: ENGINE_AND_SCRIPTS,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupTests.ts'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'node', roots: ENGINE_AND_SCRIPTS },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
