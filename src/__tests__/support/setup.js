import {format} from 'node:util';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

configure({asyncUtilTimeout: 15_000});

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// React Native prints this once, when react-native-modal first opens.
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages = [];

beforeEach(() => {
  // Responses and live events come from a real server, at times that act() cannot enclose.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  const consoleProblems = consoleMessages.filter(
    message => !EXPECTED_WARNING.test(message),
  );
  if (consoleProblems.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleProblems.join('\n')}`,
    );
  }
});
