import {timeoutManager} from '@tanstack/react-query';

const timers = new Set();

function trackTimers(startTimer) {
  return (callback, delayMs) => {
    const timer = startTimer(callback, delayMs).unref();
    timers.add(timer);
    return timer;
  };
}

timeoutManager.setTimeoutProvider({
  setTimeout: trackTimers(setTimeout),
  setInterval: trackTimers(setInterval),
  clearTimeout,
  clearInterval,
});

/** React Query's garbage collection timers last a day, and each keeps its test file's modules in memory. */
export function clearQueryTimers() {
  timers.forEach(timer => clearTimeout(timer));
}
