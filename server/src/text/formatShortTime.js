import {cleanLine} from './cleanText.js';

/** Such as "Mon, Jan 4, 9:30 AM". */
export function formatShortTime(time, timeZone) {
  return cleanLine(
    time.toLocaleString('en-US', {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }),
  );
}
