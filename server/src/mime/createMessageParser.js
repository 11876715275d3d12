import {MEBIBYTE, SECOND_MS} from '@firmpost/common/units';
import {move, Piscina} from 'piscina';
import {concatInSteps} from '../bufferSteps.js';
import {parseMessage} from './parseMessage.js';

/** Parsing takes about 20 ms for each mebibyte, so a larger message would stall other requests. */
export const MAX_INLINE_PARSE_BYTES = MEBIBYTE;

/** An idle thread collects no garbage, so it exits to free its copy of the last message. */
const IDLE_TIMEOUT_MS = 10 * SECOND_MS;

/** A Buffer arrives from another thread as a plain Uint8Array. */
export function wrapInBuffer({buffer, byteOffset, byteLength}) {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** Runs `parseMessage`, for a large message in a worker thread that starts on first use. */
export function createMessageParser(logger) {
  const pool = new Piscina({
    filename: new URL('parserWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  pool.on('error', error => logger.warn({err: error}, 'Parser thread failed'));

  async function parseInThread(raw) {
    const message = await pool.run(move(await concatInSteps([raw])));
    const attachments = message.attachments.map(attachment => ({
      ...attachment,
      content: wrapInBuffer(attachment.content),
    }));
    return {...message, raw, attachments};
  }

  return {
    parseMessage: raw =>
      raw.length > MAX_INLINE_PARSE_BYTES
        ? parseInThread(raw)
        : parseMessage(raw),
    stop: () => pool.destroy(),
  };
}
