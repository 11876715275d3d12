import {runInTransaction} from '../../db/runInTransaction.js';
import {recordContacts} from '../contacts/index.js';
import {cancelAnsweredFollowUps} from '../followUps/index.js';
import {extractInvitation, receiveInvitation} from '../invitations/index.js';
import {resolveRecipient} from '../mailboxes/index.js';
import {isDuplicateMessageError, storeMessage} from '../messages/index.js';
import {pushNewMail} from '../notifications/index.js';
import {applyDeliveryReport} from '../outbound/index.js';
import {sendAutomaticReply} from '../outOfOffice/index.js';
import {findSpamReason} from '../spam/index.js';
import {SmtpError} from './SmtpError.js';

/** Every recipient knows a Message-ID, so only a mail system's report about it is believed. */
const MAIL_SYSTEM_SENDER_PATTERN =
  /^(mailer-daemon|postmaster|microsoftexchange\w*)?(@|$)/;

/** Resolves to `{mailboxId, address}`, or throws the reply to `RCPT`. */
export async function acceptRecipient(context, address) {
  const recipient = await resolveRecipient(context, address);
  if (!recipient) {
    throw new SmtpError(550, '5.1.1 No such recipient here');
  }
  if (recipient.isFull) {
    throw new SmtpError(452, '4.2.2 Mailbox is full');
  }
  return recipient;
}

async function scoreMessage({spamScanner, logger}, raw, envelope) {
  try {
    return await spamScanner.scoreMessage(raw, {
      ...envelope,
      recipients: envelope.recipients.map(recipient => recipient.address),
    });
  } catch (error) {
    logger.warn({err: error}, 'Spam scan failed');
    throw new SmtpError(
      451,
      '4.7.1 Spam filter is unavailable, try again later',
    );
  }
}

async function deliverToMailbox(context, recipient, parsedMessage, verdict) {
  const {mailboxId, address} = recipient;
  const spamReason = await findSpamReason(context, mailboxId, {
    ...verdict,
    fromAddress: parsedMessage.fromAddress,
  });

  const storedMessage = await runInTransaction(context, async transaction => {
    const message = await storeMessage(transaction, mailboxId, parsedMessage, {
      folder: spamReason ? 'spam' : 'inbox',
      receivedAt: context.clock.getCurrentTime(),
      deliveredTo: address,
      spamScore: verdict.spamScore,
      spamReason,
    });
    const isDeliveryReport =
      parsedMessage.deliveryReport.length > 0 &&
      MAIL_SYSTEM_SENDER_PATTERN.test(message.fromAddress);
    if (isDeliveryReport && !verdict.failsDmarcPolicy) {
      await applyDeliveryReport(transaction, message, parsedMessage);
    }
    const isHumanReply =
      parsedMessage.referenceIds.length > 0 && !parsedMessage.isAutomatic;
    if (message.hasOpenFollowUp && isHumanReply && !verdict.failsDmarcPolicy) {
      await cancelAnsweredFollowUps(transaction, message);
    }
    if (parsedMessage.invitation) {
      await receiveInvitation(transaction, message, parsedMessage.invitation, {
        isAuthenticated: message.fromAddress === verdict.authenticatedAddress,
      });
    }
    if (!spamReason) {
      await sendAutomaticReply(
        transaction,
        recipient,
        parsedMessage,
        verdict.sender,
      );
    }
    // A bounce is pushed as a failed send instead.
    if (!spamReason && !isDeliveryReport) {
      pushNewMail(transaction, message);
    }
    return message;
  });
  // After the commit, which releases the mailbox lock. A failure here loses only a suggestion.
  if (!spamReason && !parsedMessage.isAutomatic) {
    await recordContacts(context, storedMessage, [
      storedMessage.fromAddress,
    ]).catch(error =>
      context.logger.warn({err: error}, 'Contact not recorded'),
    );
  }
}

/**
 * Resolves once the message is committed to every recipient's mailbox. If it fails partway, the sender
 * retries, and the mailboxes that have it already skip it.
 */
export async function receiveMessage(context, raw, envelope) {
  const [authentication, spamScore] = await Promise.all([
    context.senderAuthenticator.authenticateSender(raw, envelope),
    scoreMessage(context, raw, envelope),
  ]);
  const parsedMessage = await context.messageParser.parseMessage(raw);
  // RFC 5321 section 4.5.5: only notices are sent with an empty reverse path.
  parsedMessage.isAutomatic ||= envelope.sender === '';
  parsedMessage.invitation = await extractInvitation(parsedMessage);

  // Aliases first, so that mail to an alias and its own mailbox is answered from the alias.
  const recipients = envelope.recipients.toSorted(
    (first, second) => (second.kind === 'alias') - (first.kind === 'alias'),
  );
  for (const recipient of recipients) {
    try {
      await deliverToMailbox(context, recipient, parsedMessage, {
        ...authentication,
        sender: envelope.sender,
        spamScore,
      });
    } catch (error) {
      if (!isDuplicateMessageError(error)) {
        throw error;
      }
    }
  }
  context.logger.info(
    {
      byteCount: raw.length,
      recipientCount: envelope.recipients.length,
      spamScore,
    },
    'Message received',
  );
}
