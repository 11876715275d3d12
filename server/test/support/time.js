import {addMilliseconds} from '../../src/time.js';

export function getTimeFromNow({context}, durationMs) {
  return addMilliseconds(context.clock.getCurrentTime(), durationMs);
}
