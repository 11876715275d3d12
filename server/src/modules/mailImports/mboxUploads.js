import {DAY_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {InvalidInputError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {findFirstEntryOffset} from '../../mbox/splitMbox.js';
import {
  assertStorageAvailable,
  createBlob,
  deleteBlobs,
  readBlob,
  writeBlobChunks,
} from '../storage/index.js';
import {assertNoRunningImport, createMailImport} from './mailImports.js';
import {findMailImport} from './queries.js';

/** The first bytes of ZIP and gzip files, in hexadecimal. */
const ARCHIVE_SIGNATURES = ['504b', '1f8b'];

async function enqueueUploadCleanup(db, blobId) {
  await enqueueJob(db, 'deleteUnusedMboxUpload', {blobId}, {delayMs: DAY_MS});
}

/** Deletes the file that a crash during the upload, or the removal of its mailbox, left behind. */
export async function deleteUnusedMboxUpload({db}, {blobId}) {
  if (await findMailImport(db, {blobId})) {
    await enqueueUploadCleanup(db, blobId);
  } else {
    await deleteBlobs(db, [blobId]);
  }
}

async function getFirstEntryOffset(db, blobId) {
  const {value: firstChunk = Buffer.alloc(0)} = await readBlob(
    db,
    blobId,
  ).next();
  const byteOffset = findFirstEntryOffset(firstChunk);
  if (byteOffset === undefined) {
    const isArchive = ARCHIVE_SIGNATURES.includes(
      firstChunk.toString('hex', 0, 2),
    );
    throw new InvalidInputError(
      isArchive ? 'mbox_compressed' : 'mbox_invalid',
      'file does not start with a From line and a header',
      {field: 'file'},
    );
  }
  return byteOffset;
}

/** Streams the file into a blob, with no transaction open meanwhile, and enqueues its import. */
export async function startMboxImport(context, mailboxId, {name, chunks}) {
  await assertNoRunningImport(context.db, mailboxId);
  await assertStorageAvailable(context.db, mailboxId);
  const blobId = await runInTransaction(context, async ({db}) => {
    const id = await createBlob(db, mailboxId);
    await enqueueUploadCleanup(db, id);
    return id;
  });

  try {
    const fileBytes = await writeBlobChunks(context.db, blobId, chunks);
    const byteOffset = await getFirstEntryOffset(context.db, blobId);
    return await createMailImport(context, {
      mailboxId,
      kind: 'mbox',
      sourceName: name,
      blobId,
      checkpoint: {byteOffset, fileBytes},
    });
  } catch (error) {
    await deleteBlobs(context.db, [blobId]);
    throw error;
  }
}
