import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';
import {isVisibleFromFolder} from '../messages/index.js';

/** The messages in the threads of `messageIds` that are from or to `address`, newest first, without drafts, spam and trash. */
export function listMessagesWithAddress(
  db,
  mailboxId,
  {messageIds, address, limit},
) {
  const threadIds = sql`array(select thread_id from messages where id = any(${messageIds}))`;
  return db
    .selectFrom('messages')
    .selectAll()
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('threadId', threadIds))
    .where(isVisibleFromFolder())
    .where('state', '<>', 'draft')
    .where(
      sql`(from_address = ${address} or ${address} = any("to" || cc || bcc))`,
    )
    .orderBy('receivedAt', 'desc')
    .limit(limit)
    .execute();
}
