import {MAX_BULK_THREAD_COUNT} from '@firmpost/common/limits/mail';
import {deleteMessages} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {getVisibleMessages} from './changeThreads.js';
import {listFolderThreadIds} from './queries.js';

async function deleteTrashedMessages(transaction, mailboxId, threadIds) {
  const messages = await getVisibleMessages(transaction.db, mailboxId, {
    threadIds,
    folder: 'trash',
  });
  await deleteMessages(
    transaction,
    mailboxId,
    messages.map(message => message.id),
  );
}

/** Deletes for good the messages that the threads have in Trash. */
export async function deleteThreads(context, mailboxId, threadIds) {
  await runWithMailboxLock(context, mailboxId, transaction =>
    deleteTrashedMessages(transaction, mailboxId, threadIds),
  );
}

/** Commits in batches, so that mail keeps arriving while a large Trash is emptied. */
export async function emptyTrash(context, mailboxId) {
  let deletedThreadCount;
  do {
    deletedThreadCount = await runWithMailboxLock(
      context,
      mailboxId,
      async transaction => {
        const threadIds = await listFolderThreadIds(
          transaction.db,
          mailboxId,
          'trash',
          MAX_BULK_THREAD_COUNT,
        );
        await deleteTrashedMessages(transaction, mailboxId, threadIds);
        return threadIds.length;
      },
    );
  } while (deletedThreadCount === MAX_BULK_THREAD_COUNT);
}
