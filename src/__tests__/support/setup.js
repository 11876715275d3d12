import {configure} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {resetClocks} from './clock';
import {assertNoConsoleProblems, recordConsoleProblems} from './consoleGuard';
import {clearQueryTimers} from './queryTimers';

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
afterAll(clearQueryTimers);
