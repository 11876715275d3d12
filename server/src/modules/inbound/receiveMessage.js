import {extractInvitation} from '../invitations/index.js';
import {resolveRecipient} from '../mailboxes/index.js';
import {isDuplicateMessageError} from '../messages/index.js';
import {SmtpError} from './SmtpError.js';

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

/**
 * Resolves once the message is committed to every recipient's mailbox. If it fails partway, the sender
 * retries, and the mailboxes that have it already skip it. `deliverToMailbox` is a result of
 * `createMailboxDeliverer`.
 */
export async function receiveMessage(context, deliverToMailbox, raw, envelope) {
  const [authentication, spamScore] = await Promise.all([
    context.senderAuthenticator.authenticateSender(raw, envelope),
    scoreMessage(context, raw, envelope),
  ]);
  const parsedMessage = await context.messageParser.parseMessage(raw);
  // RFC 5321 section 4.5.5: only notices are sent with an empty reverse path.
  parsedMessage.isAutomatic ||= envelope.sender === '';
  parsedMessage.invitation = await extractInvitation(parsedMessage);

  const verdict = {
    ...authentication,
    sender: envelope.sender,
    fromAddress: parsedMessage.fromAddress,
    spamScore,
  };
  const receivedAt = context.clock.getCurrentTime();

  // Aliases first, so that mail to an alias and its own mailbox is answered from the alias.
  const recipients = envelope.recipients.toSorted(
    (first, second) => (second.kind === 'alias') - (first.kind === 'alias'),
  );
  for (const recipient of recipients) {
    try {
      await deliverToMailbox(recipient.mailboxId, {
        recipient,
        parsedMessage,
        verdict,
        receivedAt,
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
