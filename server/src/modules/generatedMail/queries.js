export function insertMail(db, mail) {
  return db
    .insertInto('generatedMail')
    .values(mail)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findMail(db, mailId) {
  return db
    .selectFrom('generatedMail')
    .selectAll()
    .where('id', '=', mailId)
    .executeTakeFirst();
}

export async function updatePendingRecipients(db, mailId, pendingRecipients) {
  await db
    .updateTable('generatedMail')
    .set({pendingRecipients})
    .where('id', '=', mailId)
    .execute();
}

export async function deleteMail(db, mailId) {
  await db.deleteFrom('generatedMail').where('id', '=', mailId).execute();
}
