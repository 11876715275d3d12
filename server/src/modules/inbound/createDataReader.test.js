import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MEBIBYTE} from '@firmpost/common/units';
import {createDataReader} from './createDataReader.js';

const LARGE_MESSAGE = [Buffer.alloc(MEBIBYTE)];

async function discardMessage() {}

test('readData answers 452 to a large message while another fills the buffer', async () => {
  const readData = createDataReader(MEBIBYTE);

  await assert.rejects(
    readData(LARGE_MESSAGE, () => readData(LARGE_MESSAGE, discardMessage)),
    {responseCode: 452},
  );
});

test('readData accepts a small message while another fills the buffer', async () => {
  const readData = createDataReader(MEBIBYTE);

  await assert.doesNotReject(
    readData(LARGE_MESSAGE, () =>
      readData([Buffer.from('Hello')], discardMessage),
    ),
  );
});

test('readData frees the buffer of a message that failed', async () => {
  const readData = createDataReader(MEBIBYTE);
  await assert.rejects(
    readData(LARGE_MESSAGE, () => Promise.reject(new Error('Commit failed'))),
  );

  await assert.doesNotReject(readData(LARGE_MESSAGE, discardMessage));
});
