import {deleteContacts, recordRecipients} from '../contacts/index.js';
import {
  listRecipients,
  refreshThreads,
  runWithMessageLock,
  updateMessages,
} from '../messages/index.js';
import {
  deleteNotifications,
  notifyAboutMessage,
} from '../notifications/index.js';
import {findSentMessage, updateRecipients} from './deliveryQueries.js';
import {createFailureResult} from './failureMessages.js';

export function isAwaitingDelivery({status}) {
  return status === 'pending' || status === 'delayed';
}

function isFailed({status}) {
  return status === 'failed';
}

function listAddresses(recipients) {
  return recipients.map(recipient => recipient.address);
}

/** A message has one failure notification, for its latest failure. */
async function reportFailures(transaction, message, failures, recipients) {
  const {id, mailboxId, followUpStatus} = message;
  const isReplyImpossible =
    followUpStatus === 'waiting' && recipients.every(isFailed);
  await updateMessages(transaction.db, mailboxId, [id], {
    isRead: false,
    ...(isReplyImpossible && {followUpStatus: 'cancelled'}),
  });
  await deleteNotifications(transaction, mailboxId, {
    kind: 'failure',
    refId: id,
  });
  await notifyAboutMessage(transaction, message, failures[0].address, {
    kind: 'failure',
  });
  await deleteContacts(
    transaction.db,
    mailboxId,
    listAddresses(failures.filter(failure => failure.isUnknownAddress)),
  );
}

/** Records `{address, status, failureMessage?}` results, and derives the message's state from them. */
async function applyResults(transaction, message, results) {
  const {db} = transaction;
  const {id, mailboxId, threadId, claimedAt} = message;
  const changedAddresses = listAddresses(
    await updateRecipients(db, id, results),
  );
  const newResults = results.filter(result =>
    changedAddresses.includes(result.address),
  );
  const newFailures = newResults.filter(isFailed);
  const recipients = await listRecipients(db, [id]);
  const hasFailure = recipients.some(isFailed);
  if (hasFailure || !recipients.some(isAwaitingDelivery)) {
    await updateMessages(db, mailboxId, [id], {
      state: hasFailure ? 'failed' : 'sent',
      sentAt: claimedAt,
      sendAt: null,
    });
  }
  if (newFailures.length > 0) {
    await reportFailures(transaction, message, newFailures, recipients);
  }
  await recordRecipients(
    transaction,
    message,
    listAddresses(newResults.filter(result => result.status === 'accepted')),
  );
  await refreshThreads(transaction, mailboxId, [threadId]);
}

/** Reads the message again, since its thread can have been merged while the relay had it. */
export async function recordDeliveryResults(context, messageId, results) {
  await runWithMessageLock(context, messageId, (transaction, message) =>
    applyResults(transaction, message, results),
  );
}

/** Fails the recipients that a stored bounce names. A delay notice changes nothing. The caller holds the mailbox lock. */
export async function applyDeliveryReport(
  transaction,
  {mailboxId, threadId},
  {deliveryReport, reportedMessageId},
) {
  // After forwarding, only the original recipient is the address that was written to.
  const results = deliveryReport
    .filter(entry => entry.action === 'failed')
    .flatMap(({recipient, originalRecipient, status}) =>
      [recipient, originalRecipient]
        .filter(Boolean)
        .map(address => createFailureResult(address, status)),
    );
  if (results.length === 0 || !reportedMessageId) {
    return;
  }
  const message = await findSentMessage(transaction.db, {
    mailboxId,
    threadId,
    internetMessageId: reportedMessageId,
  });
  if (message) {
    await applyResults(transaction, message, results);
  }
}
