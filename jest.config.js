/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'expo',
  '@expo',
  'internmap',
  'node-pg-migrate',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|android|ios|output)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/assets/generated/.*\\.json$',
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setUpScreenTests.ts',
      '<rootDir>/dev/testing/setUpCleanup.ts',
    ],
  };
}

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    testMatch,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {caller: {name: 'metro', bundler: 'jest', engine: 'hermes'}},
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpCleanup.ts'],
  };
}

module.exports = {
  // A test may include a cold Babel transform or a rebuild of the preview bundle.
  testTimeout: 120000,
  projects: [
    createNodeProject('node', ['<rootDir>/**/*.test.ts']),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('e2e', ['<rootDir>/e2e/**/*.flow.ts']),
  ],
};
