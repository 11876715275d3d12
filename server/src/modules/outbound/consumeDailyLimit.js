import {randomUUID} from 'node:crypto';
import {assertWithinDailyLimit} from './sendChecks.js';
import {insertSendRequest} from './sendRequestQueries.js';

/** Counts mail that has no message record toward the daily limit of `{mailboxId, identity}`, or throws. */
export async function consumeDailyLimit(transaction, sender, recipientCount) {
  await assertWithinDailyLimit(transaction, sender, recipientCount);
  await insertSendRequest(transaction.db, {
    id: randomUUID(),
    mailboxId: sender.mailboxId,
    recipientCount,
    response: {},
    createdAt: transaction.clock.getCurrentTime(),
  });
}
