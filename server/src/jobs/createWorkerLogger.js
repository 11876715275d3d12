import {Logger} from 'graphile-worker';

/** Adapts `logger` for graphile-worker, dropping the metadata, which holds job payloads. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message, metadata) => {
    const willRetry =
      metadata?.job && metadata.job.attempts < metadata.job.max_attempts;
    if (level === 'error' && !willRetry) {
      logger.error(message);
    } else if (level === 'error' || level === 'warning') {
      logger.warn(message);
    } else {
      logger.debug(message);
    }
  });
}
