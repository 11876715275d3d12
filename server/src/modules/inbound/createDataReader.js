import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {MEBIBYTE} from '@firmpost/common/units';
import {concatInSteps, iterateInSteps} from '../../bufferSteps.js';
import {SmtpError} from './SmtpError.js';

/** Parsing and storing a message takes about three times its size again. */
const DEFAULT_MAX_BUFFERED_BYTES = 3 * MAX_INBOUND_MESSAGE_BYTES;

/** Smaller messages ignore the shared limit, so stalled large ones cannot hold up ordinary mail. */
const ALWAYS_BUFFERED_BYTES = MEBIBYTE / 4;

/**
 * Returns a function that buffers an SMTP DATA stream and passes it to `processMessage`. The messages
 * in progress share `maxBufferedBytes`. One that is oversized or does not fit is drained and rejected.
 */
export function createDataReader(
  maxBufferedBytes = DEFAULT_MAX_BUFFERED_BYTES,
) {
  let totalByteCount = 0;

  return async function readData(stream, processMessage) {
    const chunks = [];
    let byteCount = 0;
    let rejection;

    function releaseBuffer() {
      totalByteCount -= byteCount;
      byteCount = 0;
      chunks.length = 0;
    }

    try {
      for await (const chunk of iterateInSteps(stream)) {
        chunks.push(chunk);
        byteCount += chunk.length;
        totalByteCount += chunk.length;
        if (
          totalByteCount > maxBufferedBytes &&
          byteCount > ALWAYS_BUFFERED_BYTES
        ) {
          rejection = new SmtpError(
            452,
            '4.3.1 Server is busy, try again later',
          );
        }
        if (rejection || stream.sizeExceeded) {
          releaseBuffer();
        }
      }
      if (stream.sizeExceeded) {
        throw new SmtpError(
          552,
          `5.3.4 Message exceeds the limit of ${MAX_INBOUND_MESSAGE_BYTES} bytes`,
        );
      }
      if (rejection) {
        throw rejection;
      }
      await processMessage(await concatInSteps(chunks.splice(0)));
    } finally {
      releaseBuffer();
    }
  };
}
