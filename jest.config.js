const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@six33',
  'bcp-47',
  'is-(alphabetical|alphanumerical|decimal)',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/dev'],
    testMatch,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./apps/mobile/babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The precompiled build warns about its worklets; the source does not.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // Looking up a global in Jest's sandbox is slow, and Drizzle and React do it in hot loops.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/setupJest.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsole.js'],
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/adapters/**/*.test.ts?(x)']),
  ],
};
