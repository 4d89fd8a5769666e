import { format } from 'node:util';
import { NativeModules, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// The mock that the library documents for Jest.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The preset reports version 1000.0.0, for which libraries log compatibility warnings.
const platformConstants = NativeModules.PlatformConstants.getConstants();
const { major, minor, patch } = ReactNativeVersion;
NativeModules.PlatformConstants.getConstants = () => ({
  ...platformConstants,
  reactNativeVersion: { major, minor, patch },
});

setUpTests();

// @react-navigation/stack reads this deprecated export on import, which would print a warning for every test file.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(require('react-native'), 'InteractionManager');
warnSpy.mockRestore();

// A test fails when it logs an error or a warning. One that expects a message replaces the method with `jest.spyOn`.
const unexpectedMessages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    console[method] = (...values) => unexpectedMessages.push(`console.${method}: ${format(...values)}`);
  }
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${[...new Set(messages)].join('\n\n')}`);
  }
});
