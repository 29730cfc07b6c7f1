function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: '.',
    testMatch: ['<rootDir>/test/*.test.tsx'],
    // The per-platform presets expect a Babel config file, which Metro does not need.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        },
      ],
    },
    // Metro uses the source, whose callbacks become worklets. Jest would pick the CommonJS build.
    moduleNameMapper: {
      '/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(defineProject), testTimeout: 180_000 };
