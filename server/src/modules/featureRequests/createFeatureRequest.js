import {HOUR_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {getMailbox} from '../mailboxes/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {insertFeatureRequest} from './queries.js';

/** Stores the request and mails it to the operator. */
export async function createFeatureRequest(context, mailboxId, text) {
  const {config, clock, rateLimiter} = context;
  await rateLimiter.consumeAttempt({
    name: 'featureRequestsPerUser',
    key: mailboxId,
    maxCount: config.rateLimits.featureRequestsPerUser,
    windowMs: HOUR_MS,
    errorCode: 'too_many_requests',
  });

  return runInTransaction(context, async ({db}) => {
    const {address} = await getMailbox(db, mailboxId);
    await enqueueNotice(db, config.operatorEmail, {
      heading: `Feature request from ${address}`,
      paragraphs: text.split(/\n+/),
    });
    return insertFeatureRequest(db, {
      mailboxId,
      text,
      createdAt: clock.getCurrentTime(),
    });
  });
}
