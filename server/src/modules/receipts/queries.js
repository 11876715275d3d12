import {sql} from 'kysely';

export async function findPixelMessageId(db, pixelToken) {
  const row = await db
    .selectFrom('messageRecipients')
    .select('messageId')
    .where('pixelToken', '=', pixelToken)
    .executeTakeFirst();
  return row?.messageId;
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
    .returning(['address', 'openCount'])
    .executeTakeFirst();
}
