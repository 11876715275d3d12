import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {MEBIBYTE} from '@firmpost/common/units';
import {concatInSteps} from './bufferSteps.js';

test('concatInSteps gives the same bytes as Buffer.concat', async () => {
  const buffers = [3, 0, 2 * MEBIBYTE + 1, 5].map(size => randomBytes(size));

  const result = await concatInSteps(buffers);

  assert.ok(result.equals(Buffer.concat(buffers)));
});

test('concatInSteps lets the event loop run during a large copy', async () => {
  let hasLoopRun = false;
  setImmediate(() => {
    hasLoopRun = true;
  });

  await concatInSteps([Buffer.alloc(2 * MEBIBYTE)]);

  assert.equal(hasLoopRun, true);
});
