const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@d11',
  '@maplibre',
  'd3-polygon',
  'standard-navigation',
];

export default {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/app/support/setUpLibraries.js'],
    },
    {
      displayName: 'server',
      testMatch: ['<rootDir>/test/server/**/*.test.js'],
      transform: {},
      globalSetup: '<rootDir>/test/server/support/globalSetup.js',
    },
  ],
};
