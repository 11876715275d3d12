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

/** The authenticated messages from `fromAddress` about `uid`, oldest version first. */
export function listAuthenticatedInvitations(
  db,
  mailboxId,
  {uid, fromAddress},
  limit,
) {
  return selectInvitations(db, mailboxId)
    .where(({and}) => and({uid, fromAddress, isAuthenticated: true}))
    .orderBy('sequence')
    .orderBy('receivedAt')
    .limit(limit)
    .execute();
}

export async function markInvitationApplied(db, messageId) {
  await db
    .updateTable('invitations')
    .set({isApplied: true})
    .where('messageId', '=', messageId)
    .execute();
}
