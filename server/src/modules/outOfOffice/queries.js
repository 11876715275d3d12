export function findPeriod(db, mailboxId) {
  return db
    .selectFrom('outOfOfficePeriods')
    .selectAll()
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirst();
}

export async function upsertPeriod(db, period) {
  await db
    .insertInto('outOfOfficePeriods')
    .values(period)
    .onConflict(conflict => conflict.column('mailboxId').doUpdateSet(period))
    .execute();
}

export async function deletePeriod(db, mailboxId) {
  await db
    .deleteFrom('outOfOfficePeriods')
    .where('mailboxId', '=', mailboxId)
    .execute();
}

/** Resolves to `undefined` when `reply.address` was already answered in this period. */
export function insertReply(db, reply) {
  return db
    .insertInto('automaticReplies')
    .values(reply)
    .onConflict(conflict => conflict.doNothing())
    .returning('address')
    .executeTakeFirst();
}

export async function countRepliesSince(db, mailboxId, time) {
  const {count} = await db
    .selectFrom('automaticReplies')
    .select(db.fn.countAll().as('count'))
    .where('mailboxId', '=', mailboxId)
    .where('sentAt', '>', time)
    .executeTakeFirstOrThrow();
  return count;
}
