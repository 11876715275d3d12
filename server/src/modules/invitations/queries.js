function selectInvitations(db, mailboxId) {
  return db
    .selectFrom('invitations')
    .innerJoin('messages', 'messages.id', 'invitations.messageId')
    .innerJoin('messageContents', 'messageContents.messageId', 'messages.id')
    .selectAll('invitations')
    .select(['fromAddress', 'deliveredTo', 'receivedAt'])
    .where('mailboxId', '=', mailboxId);
}

export async function insertInvitation(db, invitation) {
  await db.insertInto('invitations').values(invitation).execute();
}

export function findInvitation(db, mailboxId, messageId) {
  return selectInvitations(db, mailboxId)
    .where('messages.id', '=', messageId)
    .executeTakeFirst();
}

/** The latest `limit` authenticated messages from `fromAddress` about `uid`, oldest version first. */
export async function listAuthenticatedInvitations(
  db,
  mailboxId,
  {uid, fromAddress},
  limit,
) {
  const rows = await selectInvitations(db, mailboxId)
    .where(({and}) => and({uid, fromAddress, isAuthenticated: true}))
    .orderBy('sequence', 'desc')
    .orderBy('receivedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.reverse();
}

export async function markInvitationApplied(db, messageId) {
  await db
    .updateTable('invitations')
    .set({isApplied: true})
    .where('messageId', '=', messageId)
    .execute();
}
