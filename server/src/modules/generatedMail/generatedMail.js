import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {composeSignedMessage} from '../../mime/composeSignedMessage.js';
import {getSigningKey} from '../domains/index.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {
  consumeDailyLimit,
  MAX_DELIVERY_ATTEMPT_COUNT,
} from '../outbound/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {
  deleteMail,
  findMail,
  insertMail,
  updatePendingRecipients,
} from './queries.js';

async function findIdentity(db, {mailboxId, fromAddress}) {
  const identities = await listSenderIdentities(db, mailboxId);
  return identities.find(identity => identity.address === fromAddress);
}

async function storeMail({db, clock}, {mailboxId, fromAddress}, content) {
  const {id: mailId} = await insertMail(db, {
    mailboxId,
    fromAddress,
    pendingRecipients: content.to.map(recipient => recipient.address),
    content: JSON.stringify(content),
    createdAt: clock.getCurrentTime(),
  });
  await enqueueJob(db, 'deliverGeneratedMail', {mailId});
}

/**
 * Sends mail that the server wrote from one of a mailbox's addresses, after the commit and with no
 * copy in Sent. `content` has nodemailer's `to` (as `[{address, name}]`), `subject`, `text`, `html`
 * and optionally `icalEvent` and `headers`. Throws unless the address can send now.
 */
export async function enqueueGeneratedMail(
  transaction,
  {mailboxId, fromAddress},
  content,
) {
  const identity = await findIdentity(transaction.db, {mailboxId, fromAddress});
  if (identity?.domainStatus !== 'active') {
    throw new ConflictError(
      identity ? 'domain_not_active' : 'from_address_not_allowed',
      `Mailbox ${mailboxId} cannot send from fromAddress`,
    );
  }
  await consumeDailyLimit(
    transaction,
    {mailboxId, identity},
    content.to.length,
  );
  await storeMail(transaction, {mailboxId, fromAddress}, content);
}

/**
 * Like `enqueueGeneratedMail`, for mail whose volume the caller bounds. It ignores the daily limit, and
 * sends nothing instead of throwing when the address cannot send.
 */
export async function enqueueUnmeteredMail(transaction, sender, content) {
  const identity = await findIdentity(transaction.db, sender);
  if (identity?.domainStatus === 'active') {
    await storeMail(transaction, sender, content);
  }
}

function isAutomaticReply({content}) {
  return content.headers?.['Auto-Submitted'] === 'auto-replied';
}

async function attemptDelivery(context, mail, {signal, attemptCount}) {
  const {id, fromAddress, pendingRecipients, content, createdAt} = mail;
  const identity = await findIdentity(context.db, mail);
  if (
    identity?.domainStatus !== 'active' ||
    attemptCount > MAX_DELIVERY_ATTEMPT_COUNT
  ) {
    return pendingRecipients.map(address => ({address, status: 'failed'}));
  }
  const raw = await composeSignedMessage(
    {
      ...content,
      from: {address: fromAddress, name: identity.displayName},
      messageId: `<${id}@${identity.domainName}>`,
      date: createdAt,
    },
    await getSigningKey(context, identity.domainName),
  );
  signal.throwIfAborted();
  return context.mailTransport.sendMessage({
    // RFC 3834 section 3.3: nothing answers an empty reverse path, so no loop can start.
    sender: isAutomaticReply(mail) ? '' : fromAddress,
    recipients: pendingRecipients,
    raw,
  });
}

/** A retry resumes with the delayed recipients. The sender is told by mail about those that failed. */
export async function deliverGeneratedMail(context, {mailId}, attempt) {
  const mail = await findMail(context.db, mailId);
  if (!mail) {
    return;
  }
  const results = await attemptDelivery(context, mail, attempt);
  const [delayedAddresses, failedAddresses] = ['delayed', 'failed'].map(
    status =>
      results
        .filter(result => result.status === status)
        .map(result => result.address),
  );
  await runInTransaction(context, async ({db}) => {
    if (failedAddresses.length > 0 && !isAutomaticReply(mail)) {
      await enqueueNotice(db, mail.fromAddress, {
        heading: `Not delivered: ${mail.content.subject}`,
        paragraphs: [
          `This message didn’t reach ${failedAddresses.join(', ')}. Check for typos.`,
        ],
      });
    }
    await (delayedAddresses.length > 0
      ? updatePendingRecipients(db, mailId, delayedAddresses)
      : deleteMail(db, mailId));
  });
  if (delayedAddresses.length > 0) {
    throw new Error(
      `The relay was unreachable or delayed recipients of generated mail ${mailId}`,
    );
  }
}
