const SOURCE_FILES = '\\.[jt]sx?$';

function projectFor(platform) {
  const preset = `jest-expo/${platform}`;
  const [babelJest, babelOptions] = require(`${preset}/jest-preset`).transform[SOURCE_FILES];

  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/test/screens/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: {
      // Jest has no `import()`, which is how screens are loaded.
      [SOURCE_FILES]: [
        babelJest,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(projectFor),
  // A file's first test also compiles every screen that it reaches.
  testTimeout: 300_000,
};
