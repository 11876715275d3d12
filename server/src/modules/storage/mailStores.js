// A mailbox's mail belongs to the store with the same id. A store outlives a removed mailbox until a
// job has moved its mail to the store's new owner, or has deleted it.

export async function createMailStore(db, mailboxId) {
  await db
    .insertInto('mailStores')
    .values({id: mailboxId, ownerMailboxId: mailboxId})
    .execute();
}

export function findMailStore(db, storeId) {
  return db
    .selectFrom('mailStores')
    .selectAll()
    .where('id', '=', storeId)
    .executeTakeFirst();
}

/** Also reassigns the stores that the mailbox was still receiving. `ownerMailboxId` may be null. */
export async function reassignMailStores(db, mailboxId, ownerMailboxId) {
  await db
    .updateTable('mailStores')
    .set({ownerMailboxId})
    .where('ownerMailboxId', '=', mailboxId)
    .execute();
}

/** Foreign keys cascade to the store's mail. */
export async function deleteMailStore(db, storeId) {
  await db.deleteFrom('mailStores').where('id', '=', storeId).execute();
}
