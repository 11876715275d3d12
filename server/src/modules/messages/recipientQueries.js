import {isAnyOf} from '../../db/expressions.js';

export function listRecipients(db, messageIds) {
  return db
    .selectFrom('messageRecipients')
    .selectAll()
    .where(isAnyOf('messageId', messageIds))
    .orderBy('sortIndex')
    .execute();
}

/** Those of `pixelTokens` that track mail sent from the mailbox. */
export async function listOwnPixelTokens(db, mailboxId, pixelTokens) {
  const rows = await db
    .selectFrom('messageRecipients')
    .innerJoin('messages', 'messages.id', 'messageRecipients.messageId')
    .select('pixelToken')
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('pixelToken', pixelTokens))
    .execute();
  return rows.map(row => row.pixelToken);
}
