import {randomUUID} from 'node:crypto';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {DAY_MS} from '@firmpost/common/units';
import {generatePixelToken} from '../../html/trackingPixel.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {concealRealAddresses} from '../aliases/index.js';
import {resolveDraft, writeDraft} from '../drafts/index.js';
import {assertFollowUpTime} from '../followUps/index.js';
import {serializeSummary} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {composeBody} from './composeBody.js';
import {insertRecipients} from './deliveryQueries.js';
import {assertSendable, assertWithinDailyLimit} from './sendChecks.js';
import {insertSendRequest} from './sendRequestQueries.js';
import {findPreviousResponse} from './sendRequests.js';

function toFollowUpColumns({followUpDays, followUpAt}, sendAt) {
  const followUpDueAt = followUpDays
    ? addMilliseconds(sendAt, followUpDays * DAY_MS)
    : followUpAt;
  if (!followUpDueAt) {
    return {};
  }
  assertFollowUpTime(followUpDueAt, sendAt, 'followUpAt');
  return {followUpDueAt, followUpStatus: 'waiting'};
}

/** A `sendAt` that has passed, as after time offline, sends with the usual undo window. */
async function queueMessage(transaction, {draft, body}, idempotencyKey) {
  const {db, clock} = transaction;
  const {mailboxId, identity, trackReceipt} = draft;
  const recipients = [...new Set([...draft.to, ...draft.cc, ...draft.bcc])];

  const now = clock.getCurrentTime();
  const delayMs = Math.max((draft.sendAt ?? now) - now, UNDO_WINDOW_MS);
  const sendAt = addMilliseconds(now, delayMs);
  await assertWithinDailyLimit(transaction, draft, recipients.length, sendAt);

  const sendRequestId = randomUUID();
  const message = await writeDraft(
    transaction,
    {...draft, attachments: [...draft.attachments, ...body.inlineImages]},
    body,
    {
      id: draft.draftId,
      state: 'pending_send',
      folder: delayMs > UNDO_WINDOW_MS ? 'scheduled' : 'sent',
      sendAt,
      ...toFollowUpColumns(draft, sendAt),
      sendRequestId,
      internetMessageId: `<${sendRequestId}@${identity.domainName}>`,
    },
  );
  await insertRecipients(
    db,
    message.id,
    recipients.map(address => ({
      address,
      pixelToken: trackReceipt ? generatePixelToken() : null,
    })),
  );

  const response = serializeSummary(message);
  await insertSendRequest(db, {
    id: sendRequestId,
    mailboxId,
    idempotencyKey,
    recipientCount: recipients.length,
    response,
    sendAt,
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
  const previousResponse = await findPreviousResponse(
    context.db,
    mailboxId,
    idempotencyKey,
  );
  if (previousResponse) {
    return previousResponse;
  }
  const draft = await resolveDraft(context, mailboxId, {
    ...input,
    draftId: input.draftId ?? randomUUID(),
  });
  assertSendable(context, draft);
  const composed = {draft, body: await composeBody(context, draft)};
  const outgoing =
    draft.identity.kind === 'alias'
      ? await concealRealAddresses(context, composed)
      : composed;

  return runWithMailboxLock(context, mailboxId, async transaction => {
    const concurrentResponse = await findPreviousResponse(
      transaction.db,
      mailboxId,
      idempotencyKey,
    );
    return (
      concurrentResponse ?? queueMessage(transaction, outgoing, idempotencyKey)
    );
  });
}
