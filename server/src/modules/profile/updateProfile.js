import {runInTransaction} from '../../db/runInTransaction.js';
import {ForbiddenError} from '../../errors.js';
import {emitAccountChange, updateAccount} from '../accounts/index.js';
import {updateDisplayName} from '../mailboxes/index.js';

export async function updateProfile(
  context,
  {accountId, userId, mailboxId, role},
  {displayName, businessName},
) {
  if (businessName && role !== 'admin') {
    throw new ForbiddenError(
      'forbidden',
      `User ${userId} cannot change businessName`,
    );
  }
  await runInTransaction(context, async transaction => {
    if (businessName) {
      await updateAccount(transaction.db, accountId, {name: businessName});
    }
    if (displayName) {
      await updateDisplayName(transaction.db, mailboxId, displayName);
    }
    emitAccountChange(transaction, accountId);
  });
}
