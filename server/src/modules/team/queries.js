import {sql} from 'kysely';
import {NotFoundError} from '../../errors.js';
import {HAS_EXTERNAL_RECOVERY_EMAIL} from '../accounts/index.js';
import {selectMailboxes} from '../mailboxes/index.js';

function selectTeammates(db, accountId) {
  return selectMailboxes(db)
    .select([
      'mailboxes.userId',
      'users.isPasswordTemporary',
      HAS_EXTERNAL_RECOVERY_EMAIL,
      sql`users.deletion_requested_at is not null`.as('isPendingDeletion'),
    ])
    .where('mailboxes.accountId', '=', accountId);
}

export function listTeammates(db, accountId) {
  return selectTeammates(db, accountId)
    .orderBy('mailboxes.createdAt')
    .execute();
}

export async function getTeammate(db, accountId, mailboxId) {
  const teammate = await selectTeammates(db, accountId)
    .where('mailboxes.id', '=', mailboxId)
    .executeTakeFirst();
  if (!teammate) {
    throw new NotFoundError('Mailbox', mailboxId);
  }
  return teammate;
}
