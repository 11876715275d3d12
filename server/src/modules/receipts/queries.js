import {sql} from 'kysely';

export async function findPixelMailboxId(db, pixelToken) {
  const row = await db
    .selectFrom('messageRecipients')
    .innerJoin('messages', 'messages.id', 'messageRecipients.messageId')
    .select('mailboxId')
    .where('pixelToken', '=', pixelToken)
    .executeTakeFirst();
  return row?.mailboxId;
}

/** Skips a failed recipient, whose copy can only have been opened by its sender, from the bounce. */
export function incrementRecipientOpenCount(db, pixelToken, now) {
  return db
    .updateTable('messageRecipients')
    .set({
      openCount: sql`open_count + 1`,
      openedAt: sql`coalesce(opened_at, ${now})`,
      lastOpenedAt: now,
    })
    .where('pixelToken', '=', pixelToken)
    .where('status', '<>', 'failed')
    .returning(['messageId', 'address', 'openCount'])
    .executeTakeFirst();
}

export function incrementMessageOpenCount(db, messageId) {
  return db
    .updateTable('messages')
    .set({openCount: sql`open_count + 1`})
    .where('id', '=', messageId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
