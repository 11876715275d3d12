import {DAY_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {addMilliseconds} from '../../time.js';
import {
  addStorageUsage,
  assertStorageAvailable,
  createBlob,
  deleteBlobs,
  runWithMailboxLock,
  writeBlobChunks,
} from '../storage/index.js';
import {deleteUnusedAttachments} from './attachments.js';
import {
  insertAttachment,
  listUnusedAttachmentsByMailbox,
  updateAttachment,
} from './queries.js';
import {enqueueScan, scanAttachment} from './scanAttachments.js';

/** A phone that stays offline can hold unsent mail that names an upload for this long. */
const UNUSED_UPLOAD_LIFETIME_MS = 30 * DAY_MS;

/**
 * No transaction is open while the client sends, so a slow upload holds no connection. The row is
 * written first, so that `deleteAbandonedUploads` finds the chunks that a crash leaves.
 */
async function storeUpload(context, mailboxId, {name, mime, chunks}) {
  const {id, blobId} = await runInTransaction(context, async ({db, clock}) =>
    insertAttachment(db, {
      mailboxId,
      blobId: await createBlob(db, mailboxId),
      name,
      mime,
      size: 0,
      createdAt: clock.getCurrentTime(),
    }),
  );
  const size = await writeBlobChunks(context.db, blobId, chunks).catch(
    async error => {
      await deleteBlobs(context.db, [blobId]);
      throw error;
    },
  );
  return runInTransaction(context, async ({db}) => {
    await addStorageUsage(db, mailboxId, size);
    return updateAttachment(db, id, {size});
  });
}

/** Stores and scans a file. While the scanner is down it stays `pending`, and a job retries. */
export async function uploadAttachment(context, mailboxId, file) {
  await assertStorageAvailable(context.db, mailboxId);
  const attachment = await storeUpload(context, mailboxId, file);
  try {
    return await scanAttachment(context, attachment);
  } catch (error) {
    context.logger.warn({err: error}, 'Virus scan postponed');
    await enqueueScan(context.db, [attachment]);
    return attachment;
  }
}

export async function deleteAbandonedUploads(context) {
  const createdBefore = addMilliseconds(
    context.clock.getCurrentTime(),
    -UNUSED_UPLOAD_LIFETIME_MS,
  );
  for (const {mailboxId, attachmentIds} of await listUnusedAttachmentsByMailbox(
    context.db,
    createdBefore,
  )) {
    await runWithMailboxLock(context, mailboxId, transaction =>
      deleteUnusedAttachments(transaction, mailboxId, attachmentIds),
    );
  }
}
