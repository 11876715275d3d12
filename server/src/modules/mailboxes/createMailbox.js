import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {subscribeUserToMailbox} from '../../liveEvents.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {findAccountDomain} from '../domains/index.js';
import {createMailStore} from '../storage/index.js';
import {claimAddress} from './addresses.js';
import {getMailbox, insertMailbox} from './queries.js';

/** Creates the mailbox of `userId` on the account's domain, with an admin's authority. */
export function createMailbox(
  context,
  {accountId, userId},
  {localPart, displayName},
) {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockAccount(db, accountId);
    const domain = await findAccountDomain(db, accountId);
    if (!domain) {
      throw new ConflictError(
        'domain_required',
        `Account ${accountId} has no domain`,
      );
    }
    const mailbox = await insertMailbox(db, {
      accountId,
      userId,
      displayName,
      createdAt: clock.getCurrentTime(),
    });
    if (!mailbox) {
      throw new ConflictError(
        'mailbox_exists',
        `User ${userId} already has a mailbox`,
      );
    }
    await createMailStore(db, mailbox.id);
    await claimAddress(
      transaction,
      {domainId: domain.id, localPart, mailboxId: mailbox.id, kind: 'primary'},
      {isAdmin: true},
    );

    subscribeUserToMailbox(transaction, userId, mailbox.id);
    emitAccountChange(transaction, accountId);
    return getMailbox(db, mailbox.id);
  });
}
