const reanimated = require('react-native-reanimated');
reanimated.setUpTests();
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Property tests draw the same cases on every run.
require('fast-check').configureGlobal({ seed: 440 });
