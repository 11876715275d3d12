import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {resetClocks} from './clock';
import {assertNoConsoleProblems, recordConsoleProblems} from './consoleGuard';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('../../../dev/fakes/app/jest/FakeModal'),
);

configure({asyncUtilTimeout: 30_000});

// React captures a stack for each element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// React times each component, and the preset's mock would record every call.
performance.now = performance.now.getMockImplementation();

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// A toast stays until it is replaced, so that its action can be pressed on a machine of any speed.
const showToast = Toast.show;
jest
  .spyOn(Toast, 'show')
  .mockImplementation(options => showToast({...options, autoHide: false}));

beforeEach(() => {
  // Responses and live events come from a real server, at times that act() cannot enclose.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(resetClocks);
beforeEach(recordConsoleProblems);
afterEach(assertNoConsoleProblems);
