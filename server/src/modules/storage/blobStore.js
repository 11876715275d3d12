import {randomUUID} from 'node:crypto';
import {KIBIBYTE} from '@firmpost/common/units';
import {isAnyOf} from '../../db/expressions.js';
import {prepareQuery} from '../../db/prepareQuery.js';

/** A reader or writer holds one chunk in memory. A shorter chunk is the last, so never increase it. */
const CHUNK_BYTES = 512 * KIBIBYTE;

async function* splitIntoChunks(buffers) {
  let pendingBuffers = [];
  let pendingByteCount = 0;
  for await (const buffer of buffers) {
    pendingBuffers.push(buffer);
    pendingByteCount += buffer.length;
    while (pendingByteCount >= CHUNK_BYTES) {
      const bytes =
        pendingBuffers.length === 1
          ? pendingBuffers[0]
          : Buffer.concat(pendingBuffers);
      yield bytes.subarray(0, CHUNK_BYTES);
      pendingBuffers = [bytes.subarray(CHUNK_BYTES)];
      pendingByteCount -= CHUNK_BYTES;
    }
  }
  yield Buffer.concat(pendingBuffers);
}

export async function createBlob(db, mailboxId) {
  const id = randomUUID();
  await db.insertInto('blobs').values({id, mailboxId}).execute();
  return id;
}

/**
 * Fills a new blob from a stream or an array of buffers, and resolves to its size in bytes. `byteOffset`
 * is the size of the full chunks that it has already.
 */
export async function writeBlobChunks(db, blobId, buffers, byteOffset = 0) {
  let byteCount = byteOffset;
  for await (const bytes of splitIntoChunks(buffers)) {
    await db
      .insertInto('blobChunks')
      .values({blobId, chunkIndex: byteCount / CHUNK_BYTES, bytes})
      .execute();
    byteCount += bytes.length;
  }
  return byteCount;
}

const insertBlobsWithChunks = prepareQuery((db, blobs, chunks) =>
  db
    .with('blobRows', query => query.insertInto('blobs').values(blobs))
    .insertInto('blobChunks')
    .values(chunks),
);

/** Resolves to a blob id for each of a few buffers. Most mail fits one chunk, and takes one round trip. */
export async function storeBlobs(db, mailboxId, contents) {
  const blobIds = contents.map(() => randomUUID());
  await insertBlobsWithChunks(
    db,
    blobIds.map(id => ({id, mailboxId})),
    contents.map((content, index) => ({
      blobId: blobIds[index],
      chunkIndex: 0,
      bytes: content.subarray(0, CHUNK_BYTES),
    })),
  );
  for (const [index, content] of contents.entries()) {
    if (content.length >= CHUNK_BYTES) {
      await writeBlobChunks(
        db,
        blobIds[index],
        [content.subarray(CHUNK_BYTES)],
        CHUNK_BYTES,
      );
    }
  }
  return blobIds;
}

export async function storeBlob(db, mailboxId, content) {
  const [blobId] = await storeBlobs(db, mailboxId, [content]);
  return blobId;
}

/** Yields non-empty chunks, holding no connection between them. Throws if the blob is deleted. */
export async function* readBlob(db, blobId, byteOffset = 0) {
  const firstChunkIndex = Math.floor(byteOffset / CHUNK_BYTES);
  for (let chunkIndex = firstChunkIndex; ; chunkIndex += 1) {
    const {bytes} = await db
      .selectFrom('blobChunks')
      .select('bytes')
      .where('blobId', '=', blobId)
      .where('chunkIndex', '=', chunkIndex)
      .executeTakeFirstOrThrow();
    const startIndex = Math.max(byteOffset - chunkIndex * CHUNK_BYTES, 0);
    if (bytes.length > startIndex) {
      yield bytes.subarray(startIndex);
    }
    if (bytes.length < CHUNK_BYTES) {
      return;
    }
  }
}

export async function deleteBlobs(db, blobIds) {
  await db.deleteFrom('blobs').where(isAnyOf('id', blobIds)).execute();
}
