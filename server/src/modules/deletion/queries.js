// Each statement matches only while the request made at `requestedAt` stands, so the job of a
// canceled request deletes nothing. Foreign keys cascade to every other row.

export async function deleteRequestedAccount(db, accountId, requestedAt) {
  await db
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .where('deletionRequestedAt', '=', requestedAt)
    .execute();
}

export async function deleteRequestedUser(db, userId, requestedAt) {
  await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .where('deletionRequestedAt', '=', requestedAt)
    .execute();
}
