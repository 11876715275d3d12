function selectSentMessages(db, followUpStatuses) {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .where('claimedAt', 'is not', null)
    .where('followUpStatus', 'in', followUpStatuses);
}

export function findWaitingMessage(db, messageId) {
  return selectSentMessages(db, ['waiting'])
    .where('id', '=', messageId)
    .executeTakeFirst();
}

export function listMessagesAwaitingReply(
  db,
  {mailboxId, threadId, fromAddress},
) {
  return selectSentMessages(db, ['waiting', 'due'])
    .innerJoin(
      'messageRecipients',
      'messageRecipients.messageId',
      'messages.id',
    )
    .where(({and}) => and({mailboxId, threadId, address: fromAddress}))
    .execute();
}
