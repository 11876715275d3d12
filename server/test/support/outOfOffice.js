import {getFutureTime} from './calendar.js';

/** By default, from today for five days. The offsets are days from the server's today. */
export function putOutOfOffice(
  server,
  {client},
  {firstOffset = 0, lastOffset = 4, ...fields} = {},
) {
  const [firstDay, lastDay] = [firstOffset, lastOffset].map(offset =>
    getFutureTime(server, offset).slice(0, 10),
  );
  return client.put('/out-of-office', {
    firstDay,
    lastDay,
    message: 'Back on Monday.',
    ...fields,
  });
}
