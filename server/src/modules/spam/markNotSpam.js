import {runInTransaction} from '../../db/runInTransaction.js';
import {emitToMailbox} from '../../liveEvents.js';
import {moveThreads} from '../conversations/index.js';
import {clearSpamReasons, upsertSenderRules} from './queries.js';

/** Moves the threads' messages from Spam to Inbox, and allows their senders. */
export async function markNotSpam(context, mailboxId, threadIds) {
  await runInTransaction(context, async transaction => {
    const messages = await moveThreads(transaction, mailboxId, {
      threadIds,
      folder: 'spam',
      targetFolder: 'inbox',
    });
    const senders = [
      ...new Set(messages.map(message => message.fromAddress)),
    ].filter(Boolean);
    await clearSpamReasons(
      transaction.db,
      messages.map(message => message.id),
    );
    if (senders.length > 0) {
      await upsertSenderRules(transaction.db, mailboxId, 'allow', senders);
      emitToMailbox(transaction, mailboxId, {topic: 'spam'});
    }
  });
}
