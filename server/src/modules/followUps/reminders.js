import {enqueueJob} from '../../jobs/enqueueJob.js';
import {
  listRecipients,
  refreshThreads,
  runWithMessageLock,
  updateMessages,
} from '../messages/index.js';
import {notifyAboutMessage} from '../notifications/index.js';

/** The payload names no mailbox, because the message can be transferred before the job runs. */
export async function enqueueReminder({db, clock}, {id, followUpDueAt}) {
  await enqueueJob(
    db,
    'sendFollowUpReminder',
    {messageId: id},
    {delayMs: followUpDueAt - clock.getCurrentTime()},
  );
}

async function markDue(transaction, message) {
  const {id, mailboxId, threadId, followUpDueAt} = message;
  const recipients = await listRecipients(transaction.db, [id]);
  const {address} =
    recipients.find(({status}) => status !== 'failed') ?? recipients[0];
  await updateMessages(transaction.db, mailboxId, [id], {
    followUpStatus: 'due',
  });
  await notifyAboutMessage(transaction, message, address, {
    kind: 'followup',
    createdAt: followUpDueAt,
  });
  await refreshThreads(transaction, mailboxId, [threadId]);
}

export async function sendFollowUpReminder(context, {messageId}) {
  await runWithMessageLock(context, messageId, async (transaction, message) => {
    if (message.followUpStatus !== 'waiting' || !message.claimedAt) {
      return;
    }
    if (message.followUpDueAt > context.clock.getCurrentTime()) {
      await enqueueReminder(transaction, message);
    } else {
      await markDue(transaction, message);
    }
  });
}
