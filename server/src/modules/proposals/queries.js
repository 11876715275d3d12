export async function replaceProposedTimes(db, messageId, starts) {
  await db.deleteFrom('proposals').where('messageId', '=', messageId).execute();
  if (starts.length > 0) {
    await db.insertInto('proposals').values({messageId, starts}).execute();
  }
}

export async function listProposedTimes(db, messageId) {
  const row = await db
    .selectFrom('proposals')
    .select('starts')
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return row?.starts ?? [];
}
