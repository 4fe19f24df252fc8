const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/bench', '<rootDir>/plugins'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  moduleNameMapper: {
    // The compiled copy reports a false worklet error under Jest.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns,
});

module.exports = {
  projects: [project('ios'), project('android')],
  // A cold run transforms React Native during the first screen test.
  testTimeout: 180000,
};
