import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack prints this on import. Any other warning fails its test.
const KNOWN_WARNING = /InteractionManager has been deprecated/;

const warnings = [];
console.warn = console.error = (...parts) => {
  if (!KNOWN_WARNING.test(parts[0])) warnings.push(parts.join(' '));
};

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
