import {addStorageUsage, runWithMailboxLock} from '../storage/index.js';
import {revertPendingMessages} from './queries.js';
import {refreshThreads} from './refreshThreads.js';
import {
  adoptSharedThreads,
  deleteDerivedRows,
  failUnfinishedDeliveries,
  reassignMailRows,
} from './transferQueries.js';

const TRANSFER_FAILURE_MESSAGE =
  'The sender’s mailbox was removed before this could be delivered.';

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
      await addStorageUsage(db, targetMailboxId, storageBytes);
      await refreshThreads(transaction, targetMailboxId, [
        ...threadIds,
        ...sharedThreadIds,
      ]);
    }),
  );
}
