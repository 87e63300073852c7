const untranspiled = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@op-engineering',
  '@reduxjs',
  '@sayem314',
  'immer',
  'nanoevents',
  'pitchy',
  'react-freeze',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transform: { '\\.wav$': './test/jest/soundAsset.js' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')}))`],
};
