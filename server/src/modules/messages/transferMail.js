import {addStorageUsage, runWithMailboxLock} from '../storage/index.js';
import {revertPendingMessages} from './queries.js';
import {refreshThreads} from './refreshThreads.js';
import {deleteDerivedRows, reassignMailRows} from './transferQueries.js';

/** Moves all of a mailbox's mail to another. Mail that has not left yet becomes a draft there. */
export async function transferMail(context, sourceMailboxId, targetMailboxId) {
  // A fixed lock order keeps two opposite transfers from deadlocking.
  const [firstMailboxId, secondMailboxId] = [
    sourceMailboxId,
    targetMailboxId,
  ].sort();

  await runWithMailboxLock(context, firstMailboxId, transaction =>
    runWithMailboxLock(transaction, secondMailboxId, async ({db}) => {
      await revertPendingMessages(db, sourceMailboxId);
      await reassignMailRows(db, sourceMailboxId, targetMailboxId);
      const {threadIds, storageBytes} = await deleteDerivedRows(
        db,
        sourceMailboxId,
      );
      await addStorageUsage(db, targetMailboxId, storageBytes);
      await refreshThreads(transaction, targetMailboxId, threadIds);
    }),
  );
}
