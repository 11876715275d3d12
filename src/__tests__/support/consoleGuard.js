import {format} from 'node:util';

// React Native prints this once, when react-native-modal first opens.
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages = [];

export function recordConsoleProblems() {
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
}

export function assertNoConsoleProblems() {
  const consoleProblems = consoleMessages.filter(
    message => !EXPECTED_WARNING.test(message),
  );
  if (consoleProblems.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleProblems.join('\n')}`,
    );
  }
}
