import {enqueueJob} from '../../jobs/enqueueJob.js';
import {runWithMailboxLock} from '../storage/index.js';
import {revertPendingMessages} from './queries.js';
import {refreshThreads} from './refreshThreads.js';
import {
  adoptSharedThreads,
  deleteDerivedRows,
  failUnfinishedDeliveries,
  reassignMailRows,
  reassignSearchRows,
} from './transferQueries.js';

const TRANSFER_FAILURE_MESSAGE =
  'The sender’s mailbox was removed before this could be delivered.';

/** One batch holds the target's lock for a fraction of a second. */
export const SEARCH_BATCH_SIZE = 250;

/** Reindexing is most of a transfer's work, so this does one batch and leaves the next to a job. */
export async function transferSearchRows(context, transfer) {
  const {sourceMailboxId, targetMailboxId} = transfer;
  await runWithMailboxLock(context, targetMailboxId, async ({db}) => {
    const rowCount = await reassignSearchRows(
      db,
      sourceMailboxId,
      SEARCH_BATCH_SIZE,
    );
    if (rowCount === SEARCH_BATCH_SIZE) {
      await enqueueJob(db, 'transferSearchRows', transfer);
    }
  });
}

/** Moves all of a mailbox's mail to another. Mail that has not left yet becomes a draft there. */
export async function transferMail(context, sourceMailboxId, targetMailboxId) {
  // A fixed lock order keeps two opposite transfers from deadlocking.
  const [firstMailboxId, secondMailboxId] = [
    sourceMailboxId,
    targetMailboxId,
  ].sort();

  await runWithMailboxLock(context, firstMailboxId, transaction =>
    runWithMailboxLock(transaction, secondMailboxId, async ({db}) => {
      await revertPendingMessages(db, sourceMailboxId, {claimedAt: null});
      await failUnfinishedDeliveries(
        db,
        sourceMailboxId,
        TRANSFER_FAILURE_MESSAGE,
      );
      const sharedThreadIds = await adoptSharedThreads(
        db,
        sourceMailboxId,
        targetMailboxId,
      );
      await reassignMailRows(db, sourceMailboxId, targetMailboxId);
      const {threadIds, storageBytes} = await deleteDerivedRows(
        db,
        sourceMailboxId,
      );
      await refreshThreads(
        transaction,
        targetMailboxId,
        [...threadIds, ...sharedThreadIds],
        storageBytes,
      );
      await transferSearchRows(transaction, {sourceMailboxId, targetMailboxId});
    }),
  );
}
