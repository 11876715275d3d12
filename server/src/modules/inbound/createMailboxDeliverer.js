import {createBatchQueue} from '../../createBatchQueue.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {recordSenders} from '../contacts/index.js';
import {cancelAnsweredFollowUps} from '../followUps/index.js';
import {receiveInvitation} from '../invitations/index.js';
import {storeMessages} from '../messages/index.js';
import {pushNewMail} from '../notifications/index.js';
import {applyDeliveryReport} from '../outbound/index.js';
import {sendAutomaticReply} from '../outOfOffice/index.js';
import {listSpamReasons} from '../spam/index.js';

/** Bounds the time that a batch holds the mailbox lock, and the number of prepared statements. */
const MAX_BATCH_SIZE = 10;

/** Every recipient knows a Message-ID, so only a mail system's report about it is believed. */
const MAIL_SYSTEM_SENDER_PATTERN =
  /^(mailer-daemon|postmaster|microsoftexchange\w*)?(@|$)/;

/** Does what a stored message causes: a failed send, a canceled follow-up, an event, a reply, a push. */
async function applyMessageEffects(transaction, message, delivery) {
  const {recipient, parsedMessage, verdict} = delivery;
  const isSpam = message.folder === 'spam';
  const isDeliveryReport =
    parsedMessage.deliveryReport.length > 0 &&
    MAIL_SYSTEM_SENDER_PATTERN.test(message.fromAddress);
  const isHumanReply =
    parsedMessage.referenceIds.length > 0 && !parsedMessage.isAutomatic;

  if (isDeliveryReport && !verdict.failsDmarcPolicy) {
    await applyDeliveryReport(transaction, message, parsedMessage);
  }
  if (message.hasOpenFollowUp && isHumanReply && !verdict.failsDmarcPolicy) {
    await cancelAnsweredFollowUps(transaction, message);
  }
  if (parsedMessage.invitation) {
    await receiveInvitation(transaction, message, parsedMessage.invitation, {
      isAuthenticated: message.fromAddress === verdict.authenticatedAddress,
    });
  }
  if (!isSpam) {
    await sendAutomaticReply(
      transaction,
      recipient,
      parsedMessage,
      verdict.sender,
    );
  }
  // A bounce is pushed as a failed send instead.
  if (!isSpam && !isDeliveryReport) {
    pushNewMail(transaction, message);
  }
}

async function deliverBatch(context, mailboxId, deliveries) {
  const spamReasons = await listSpamReasons(
    context,
    mailboxId,
    deliveries.map(delivery => delivery.verdict),
  );
  const entries = deliveries.map(
    ({recipient, parsedMessage, verdict, receivedAt}, index) => ({
      parsedMessage,
      attributes: {
        folder: spamReasons[index] ? 'spam' : 'inbox',
        receivedAt,
        deliveredTo: recipient.address,
        spamScore: verdict.spamScore,
        spamReason: spamReasons[index],
      },
    }),
  );

  await runInTransaction(context, async transaction => {
    const messages = await storeMessages(transaction, mailboxId, entries);
    for (const [index, message] of messages.entries()) {
      await applyMessageEffects(transaction, message, deliveries[index]);
    }
    await recordSenders(transaction, mailboxId, messages);
  });
}

/**
 * Returns `deliverToMailbox(mailboxId, {recipient, parsedMessage, verdict, receivedAt})`, which resolves
 * after the commit. Deliveries to one mailbox would take turns on its lock, so those that wait share a
 * transaction instead.
 */
export function createMailboxDeliverer(context) {
  return createBatchQueue(
    (mailboxId, deliveries) => deliverBatch(context, mailboxId, deliveries),
    MAX_BATCH_SIZE,
  );
}
