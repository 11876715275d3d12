import {MAX_MAILBOX_COUNT} from '@firmpost/common/limits/accounts';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {createUser, listUsers, lockAccount} from '../accounts/index.js';
import {findAccountDomain} from '../domains/index.js';
import {createMailbox} from '../mailboxes/index.js';
import {generateTemporaryPassword} from './temporaryPassword.js';

/** Resolves to the new mailbox and its `temporaryPassword`, which cannot be read again. */
export async function addTeammate(
  context,
  accountId,
  {role, ...mailboxFields},
) {
  const {temporaryPassword, passwordHash} = await generateTemporaryPassword();

  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockAccount(db, accountId);
    const domain = await findAccountDomain(db, accountId);
    if (!domain.isOwned) {
      throw new ConflictError(
        'domain_not_owned',
        `Ownership of domain ${domain.id} is not proven`,
      );
    }
    const users = await listUsers(db, accountId);
    if (users.length >= MAX_MAILBOX_COUNT) {
      throw new ConflictError(
        'mailbox_limit',
        `Account ${accountId} has ${users.length} mailboxes`,
      );
    }
    const user = await createUser(transaction, {
      accountId,
      role,
      passwordHash,
      isPasswordTemporary: true,
    });
    const mailbox = await createMailbox(
      transaction,
      {accountId, userId: user.id},
      mailboxFields,
    );
    return {...mailbox, temporaryPassword};
  });
}
