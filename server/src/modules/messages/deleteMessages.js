import {emitToMailbox} from '../../liveEvents.js';
import {
  deleteUnusedAttachments,
  listMessageAttachments,
} from '../attachments/index.js';
import {addStorageUsage, deleteBlobs} from '../storage/index.js';
import {deleteMessageRows} from './queries.js';
import {refreshThreads} from './refreshThreads.js';
import {deleteEmptyThreadReferences} from './threadQueries.js';

/** Deletes messages and everything that only they use. The caller holds the mailbox lock. */
export async function deleteMessages(transaction, mailboxId, messageIds) {
  const {db} = transaction;
  const attachments = await listMessageAttachments(db, mailboxId, messageIds);
  const messages = await deleteMessageRows(db, mailboxId, messageIds);
  const threadIds = messages.map(message => message.threadId);

  await deleteBlobs(
    db,
    messages.map(message => message.rawBlobId).filter(Boolean),
  );
  await deleteUnusedAttachments(
    transaction,
    mailboxId,
    attachments.map(attachment => attachment.id),
  );
  await addStorageUsage(
    db,
    mailboxId,
    -messages.reduce((byteCount, message) => byteCount + message.sizeBytes, 0),
  );
  await deleteEmptyThreadReferences(db, mailboxId, threadIds);
  await refreshThreads(transaction, mailboxId, threadIds);
  // Their notifications were deleted by cascade.
  emitToMailbox(transaction, mailboxId, {topic: 'notifications'});
}
