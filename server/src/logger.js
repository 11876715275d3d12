import pino from 'pino';

// An allow list, because a PostgreSQL error's `detail` repeats the row, and so mail content.
function serializeError({name, code, message, stack}) {
  return {name, code, message, stack};
}

export function createLogger(level, destination) {
  return pino({level, serializers: {err: serializeError}}, destination);
}
