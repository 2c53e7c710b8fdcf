import {format} from 'node:util';
import {runInThisContext} from 'node:vm';

import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// The presets replace fetch with a stub. With Node's own, axios reaches a test server on loopback.
const nodeGlobals = runInThisContext('globalThis');
for (const name of [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'ReadableStream',
]) {
  Object.defineProperty(globalThis, name, {
    value: nodeGlobals[name],
    configurable: true,
    writable: true,
  });
}

setUpTests();
configure({asyncUtilTimeout: 10000});

const consoleProblems: string[] = [];

function recordConsoleProblem(...values: unknown[]): void {
  consoleProblems.push(format(...values));
}

beforeEach(() => {
  // FlashList and react-query update state from their own timers, which React reports as unwrapped
  // updates in an act environment. Testing Library turns the flag on around each of its own act calls.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  jest.spyOn(console, 'error').mockImplementation(recordConsoleProblem);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleProblem);
});

afterEach(() => {
  const messages = consoleProblems.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
  }
});
