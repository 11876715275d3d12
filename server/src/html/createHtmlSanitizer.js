import {Piscina} from 'piscina';

/** Increase it when the sanitizer's output changes. Stored results of other versions are redone. */
export const SANITIZER_VERSION = 1;

/** Ten times what a large newsletter takes. Deeply nested markup can take minutes. */
const TIMEOUT_MS = 4000;
const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MEGABYTES = 384;

/** Runs `sanitizeHtml` in worker threads, which start on first use. */
export function createHtmlSanitizer(logger) {
  const pool = new Piscina({
    filename: new URL('sanitizerWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: Infinity,
    // By default an idle thread blocks its event loop, and jsdom needs that loop to free a window.
    atomics: 'disabled',
    resourceLimits: {maxOldGenerationSizeMb: MAX_THREAD_HEAP_MEGABYTES},
  });
  pool.on('error', error =>
    logger.warn({err: error}, 'Sanitizer thread failed'),
  );

  return {
    /** Resolves to `null` when `html` exhausts the time or memory limit. */
    async sanitizeHtml(html, options) {
      try {
        return await pool.run({html, options, timeoutMs: TIMEOUT_MS});
      } catch (error) {
        logger.warn(
          {errorName: error.name, code: error.code},
          'HTML not sanitized',
        );
        return null;
      }
    },

    stop: () => pool.destroy(),
  };
}
