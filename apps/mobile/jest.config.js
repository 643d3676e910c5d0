module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  roots: ['<rootDir>/src'],
  testTimeout: 120_000,
  setupFiles: ['./test/native-mocks.js'],
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', './test/skia.js'],
  transform: {
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@wuba|echarts|zrender))',
  ],
};
