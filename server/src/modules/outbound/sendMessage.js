import {randomUUID} from 'node:crypto';
import {
  MAX_SCHEDULE_AHEAD_MS,
  UNDO_WINDOW_MS,
} from '@firmpost/common/limits/mail';
import {DAY_MS} from '@firmpost/common/units';
import {
  ConflictError,
  InvalidInputError,
  RateLimitError,
} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {assertAttachmentClean} from '../attachments/index.js';
import {resolveDraft, writeDraft} from '../drafts/index.js';
import {assignThread, serializeSummary} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {composeBody} from './composeBody.js';
import {insertRecipients} from './deliveryQueries.js';
import {
  countRecipientsSince,
  deleteSendRequestsBefore,
  findSendResponse,
  insertSendRequest,
} from './sendRequestQueries.js';

/** How long a phone can stay offline and still retry a send without repeating it. */
const SEND_REQUEST_LIFETIME_MS = 30 * DAY_MS;

function assertSendable({clock}, {identity, attachments, sendAt}) {
  if (identity.domainStatus !== 'active') {
    throw new ConflictError(
      'domain_not_active',
      `Domain ${identity.domainName} has status ${identity.domainStatus}`,
    );
  }
  if (sendAt && sendAt - clock.getCurrentTime() > MAX_SCHEDULE_AHEAD_MS) {
    throw new InvalidInputError(
      'send_time_too_far',
      `sendAt is more than ${MAX_SCHEDULE_AHEAD_MS} ms ahead`,
      {field: 'sendAt'},
    );
  }
  attachments.forEach(assertAttachmentClean);
}

async function assertWithinDailyLimit(
  {config, db, clock},
  {mailboxId, identity},
  recipientCount,
) {
  const {dailyRecipients, dailyRecipientsOnFreeDomain} = config.rateLimits;
  const maxCount =
    identity.domainSource === 'free'
      ? dailyRecipientsOnFreeDomain
      : dailyRecipients;
  const usedCount = await countRecipientsSince(
    db,
    mailboxId,
    addMilliseconds(clock.getCurrentTime(), -DAY_MS),
  );
  if (usedCount + recipientCount > maxCount) {
    throw new RateLimitError(
      'daily_recipient_limit',
      `Mailbox ${mailboxId} has used ${usedCount} of ${maxCount} daily recipients`,
    );
  }
}

/** A `sendAt` that has passed, as after time offline, sends with the usual undo window. */
async function queueMessage(transaction, draft, body, idempotencyKey) {
  const {db, clock} = transaction;
  const {mailboxId, identity, sendAt} = draft;
  const recipients = [...new Set([...draft.to, ...draft.cc, ...draft.bcc])];
  await assertWithinDailyLimit(transaction, draft, recipients.length);

  const now = clock.getCurrentTime();
  const delayMs = Math.max(sendAt ? sendAt - now : 0, UNDO_WINDOW_MS);
  const sendRequestId = randomUUID();
  const message = await writeDraft(
    transaction,
    {...draft, attachments: [...draft.attachments, ...body.inlineImages]},
    body,
    {
      id: draft.draftId ?? randomUUID(),
      state: 'pending_send',
      folder: delayMs > UNDO_WINDOW_MS ? 'scheduled' : 'sent',
      sendAt: addMilliseconds(now, delayMs),
      sendRequestId,
      internetMessageId: `<${sendRequestId}@${identity.domainName}>`,
    },
  );
  await assignThread(
    transaction,
    mailboxId,
    [message.internetMessageId],
    message.threadId,
  );
  await insertRecipients(db, message.id, recipients);

  const response = serializeSummary(message);
  await insertSendRequest(db, {
    id: sendRequestId,
    mailboxId,
    idempotencyKey,
    recipientCount: recipients.length,
    response,
    createdAt: now,
  });
  await enqueueJob(
    db,
    'deliverMessage',
    {mailboxId, messageId: message.id, sendRequestId},
    {delayMs},
  );
  return response;
}

/** Accepts a message for delivery after the undo window or at `sendAt`, and resolves to its summary. */
export async function sendMessage(context, mailboxId, input, idempotencyKey) {
  const previousResponse = await findSendResponse(
    context.db,
    mailboxId,
    idempotencyKey,
  );
  if (previousResponse) {
    return previousResponse;
  }
  const draft = await resolveDraft(context, mailboxId, input);
  assertSendable(context, draft);
  const body = await composeBody(context, draft);

  return runWithMailboxLock(context, mailboxId, async transaction => {
    const concurrentResponse = await findSendResponse(
      transaction.db,
      mailboxId,
      idempotencyKey,
    );
    return (
      concurrentResponse ??
      queueMessage(transaction, draft, body, idempotencyKey)
    );
  });
}

export async function deleteExpiredSendRequests({db, clock}) {
  await deleteSendRequestsBefore(
    db,
    addMilliseconds(clock.getCurrentTime(), -SEND_REQUEST_LIFETIME_MS),
  );
}
