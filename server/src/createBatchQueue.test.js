import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createBatchQueue} from './createBatchQueue.js';

const MAX_BATCH_SIZE = 3;

/** `batches` records the batches that succeeded. One with the item `invalid` rejects. */
function createRecordingQueue() {
  const batches = [];
  const enqueueItem = createBatchQueue(async (key, items) => {
    if (items.includes('invalid')) {
      throw new Error('Item is invalid');
    }
    batches.push(items);
  }, MAX_BATCH_SIZE);
  return {batches, enqueueItem};
}

test('items that arrive during a batch form the next ones, up to the maximum size', async () => {
  const {batches, enqueueItem} = createRecordingQueue();

  await Promise.all([1, 2, 3, 4, 5].map(item => enqueueItem('key', item)));

  assert.deepEqual(batches, [[1], [2, 3, 4], [5]]);
});

test('a batch in progress does not delay another key', async () => {
  const processedKeys = [];
  const enqueueItem = createBatchQueue(
    key =>
      key === 'blocked' ? new Promise(() => {}) : processedKeys.push(key),
    MAX_BATCH_SIZE,
  );
  enqueueItem('blocked', 1);

  await enqueueItem('other', 2);

  assert.deepEqual(processedKeys, ['other']);
});

test('an item that fails does not fail the rest of its batch', async () => {
  const {enqueueItem} = createRecordingQueue();

  const results = await Promise.allSettled(
    [1, 2, 'invalid', 4].map(item => enqueueItem('key', item)),
  );

  assert.deepEqual(
    results.map(result => result.status),
    ['fulfilled', 'fulfilled', 'rejected', 'fulfilled'],
  );
});
