import {enqueueJob} from '../../jobs/enqueueJob.js';
import {emitToMailbox, muteLiveEvents} from '../../liveEvents.js';
import {
  deleteMailStore,
  findMailStore,
  reassignMailStores,
  runWithMailboxLocks,
  transferStorageUsage,
} from '../storage/index.js';
import {revertPendingMessages} from './queries.js';
import {refreshThreads} from './refreshThreads.js';
import {resolveThreadIds} from './threading.js';
import {
  failUnfinishedDeliveries,
  listNewestThreads,
  reassignMessageParts,
  reassignRemainingAttachments,
  reassignThreads,
} from './transferQueries.js';

const TRANSFER_FAILURE_MESSAGE =
  'The sender’s mailbox was removed before this could be delivered.';

/** In messages. One batch holds the target's lock for a fraction of a second. */
export const TRANSFER_BATCH_SIZE = 250;

/** Moves the threads of the newest messages, and resolves to their message count. The caller holds both locks. */
async function moveNewestThreads(transaction, storeId, targetMailboxId) {
  const {db} = transaction;
  const threads = await listNewestThreads(db, storeId, TRANSFER_BATCH_SIZE);
  const oldThreadIds = threads.map(thread => thread.threadId);
  const newThreadIds = await resolveThreadIds(
    transaction,
    targetMailboxId,
    threads.map(thread => thread.threadKeys),
  );
  const messageIds = await reassignThreads(db, storeId, targetMailboxId, {
    oldThreadIds,
    newThreadIds,
  });
  await reassignMessageParts(db, messageIds, targetMailboxId);
  await refreshThreads(transaction, storeId, oldThreadIds);
  await refreshThreads(transaction, targetMailboxId, newThreadIds);
  return messageIds.length;
}

function emitMailChange(transaction, mailboxId) {
  for (const topic of ['mail', 'notifications']) {
    emitToMailbox(transaction, mailboxId, {topic});
  }
}

/** Only the last batch emits an event, since each one makes the target's devices fetch their lists. */
async function moveBatch(transaction, storeId, targetMailboxId) {
  const {db} = transaction;
  const messageCount = await moveNewestThreads(
    muteLiveEvents(transaction),
    storeId,
    targetMailboxId,
  );
  if (messageCount >= TRANSFER_BATCH_SIZE) {
    await enqueueJob(db, 'drainMailStore', {storeId});
    return;
  }
  await reassignRemainingAttachments(db, storeId, targetMailboxId);
  await transferStorageUsage(db, storeId, targetMailboxId);
  await deleteMailStore(db, storeId);
  emitMailChange(transaction, targetMailboxId);
}

/** Moves one batch of a removed mailbox's mail to the store's owner, or deletes a store that has none. */
export async function drainMailStore(context, {storeId}) {
  const store = await findMailStore(context.db, storeId);
  if (!store) {
    return;
  }
  const {ownerMailboxId} = store;
  const lockedIds = [storeId, ownerMailboxId].filter(Boolean);

  await runWithMailboxLocks(context, lockedIds, async transaction => {
    const {db} = transaction;
    const currentStore = await findMailStore(db, storeId);
    if (currentStore?.ownerMailboxId !== ownerMailboxId) {
      // The owner was removed too, while this awaited the locks.
      await enqueueJob(db, 'drainMailStore', {storeId});
    } else if (ownerMailboxId) {
      await moveBatch(transaction, storeId, ownerMailboxId);
    } else {
      await deleteMailStore(db, storeId);
    }
  });
}

/**
 * Call it in the transaction that deletes the mailbox, with both mailboxes locked. It moves the newest mail
 * to `targetMailboxId` and leaves the rest to jobs. When that is null, a job deletes the mail.
 */
export async function releaseMail(transaction, mailboxId, targetMailboxId) {
  const {db} = transaction;
  await revertPendingMessages(db, mailboxId, {claimedAt: null});
  await failUnfinishedDeliveries(db, mailboxId, TRANSFER_FAILURE_MESSAGE);
  await reassignMailStores(db, mailboxId, targetMailboxId);
  if (targetMailboxId) {
    await moveBatch(transaction, mailboxId, targetMailboxId);
    emitMailChange(transaction, targetMailboxId);
  } else {
    await enqueueJob(db, 'drainMailStore', {storeId: mailboxId});
  }
}
