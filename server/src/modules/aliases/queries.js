export async function updateAliasAddresses(db, mailboxId, localPart, columns) {
  await db
    .updateTable('addresses')
    .set(columns)
    .where(({and}) => and({mailboxId, localPart, kind: 'alias'}))
    .execute();
}
