// Receiving, copying or hashing a 50 MiB message at once would stall every other request for tens of milliseconds.
import {setImmediate} from 'node:timers/promises';
import {KIBIBYTE} from '@firmpost/common/units';

/** Takes under a millisecond to receive or to copy into new memory. */
const COPY_STEP_BYTES = 128 * KIBIBYTE;

/** Yields slices of a stream or an array of buffers, and lets the event loop run after every `stepBytes`. */
export async function* iterateInSteps(buffers, stepBytes = COPY_STEP_BYTES) {
  let stepByteCount = 0;
  for await (const buffer of buffers) {
    for (let offset = 0; offset < buffer.length; offset += stepBytes) {
      if (stepByteCount >= stepBytes) {
        await setImmediate();
        stepByteCount = 0;
      }
      const slice = buffer.subarray(offset, offset + stepBytes);
      stepByteCount += slice.length;
      yield slice;
    }
  }
}

/** Like `Buffer.concat`. The result has its memory to itself, so it can be transferred to a thread. */
export async function concatInSteps(buffers) {
  const result = Buffer.allocUnsafeSlow(
    buffers.reduce((byteCount, buffer) => byteCount + buffer.length, 0),
  );
  let offset = 0;
  for await (const slice of iterateInSteps(buffers)) {
    offset += slice.copy(result, offset);
  }
  return result;
}
