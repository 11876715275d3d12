import {MAX_SCHEDULE_AHEAD_MS} from '@firmpost/common/limits/mail';
import {DAY_MS} from '@firmpost/common/units';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
  RateLimitError,
} from '../../errors.js';
import {addMilliseconds} from '../../time.js';
import {assertAttachmentClean} from '../attachments/index.js';
import {countRecipientsBetween} from './sendRequestQueries.js';

export function assertSendable({clock}, draft) {
  const {identity, attachments, sendAt, signatureId, signature} = draft;
  // A reply can go without its quote, unless its From address was to be taken from there.
  const requiredSourceId =
    draft.forwardMessageId ??
    (draft.fromAddress ? null : draft.replyToMessageId);
  if (requiredSourceId && !draft.source) {
    throw new NotFoundError('Message', requiredSourceId);
  }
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
  if (signatureId && !signature) {
    throw new NotFoundError('Signature', signatureId, {
      code: 'signature_not_found',
    });
  }
  attachments.forEach(assertAttachmentClean);
}

/** Counts mail that leaves within a day of `sendAt`, so that scheduling cannot save up the allowance. */
export async function assertWithinDailyLimit(
  {config, db, clock},
  {mailboxId, identity},
  recipientCount,
  sendAt = clock.getCurrentTime(),
) {
  const {dailyRecipients, dailyRecipientsOnFreeDomain} = config.rateLimits;
  const maxCount =
    identity.domainSource === 'free'
      ? dailyRecipientsOnFreeDomain
      : dailyRecipients;
  const usedCount = await countRecipientsBetween(
    db,
    mailboxId,
    addMilliseconds(sendAt, -DAY_MS),
    addMilliseconds(sendAt, DAY_MS),
  );
  if (usedCount + recipientCount > maxCount) {
    throw new RateLimitError(
      'daily_recipient_limit',
      `Mailbox ${mailboxId} has used ${usedCount} of ${maxCount} daily recipients`,
    );
  }
}
