const MESSAGE_COLUMNS = ['internetMessageId', 'subject'];

function buildAccountQueries(db, accountId) {
  const selectAccountRows = (tableName, columns) =>
    db.selectFrom(tableName).select(columns).where('accountId', '=', accountId);

  return {
    domains: selectAccountRows('domains', ['name', 'source', 'status']),
    website: selectAccountRows('websites', [
      'stage',
      'design',
      'businessName',
      'tagline',
      'about',
    ]),
  };
}

/** Returns a query for each JSON file, by its name. Columns are named, so that no secret is exported. */
export function buildRecordQueries(db, {accountId, userId, mailboxId, role}) {
  const selectOwnRows = (tableName, columns) =>
    db.selectFrom(tableName).select(columns).where('mailboxId', '=', mailboxId);

  return {
    contacts: selectOwnRows('contacts', [
      'address',
      'name',
      'sentCount',
      'lastSeenAt',
    ]),
    templates: selectOwnRows('templates', ['name', 'subject', 'bodyHtml']),
    notifications: selectOwnRows('notifications', [
      'kind',
      'details',
      'isRead',
      'createdAt',
    ]),
    'read-receipts': selectOwnRows('messages', MESSAGE_COLUMNS)
      .innerJoin('messageRecipients', 'messageId', 'messages.id')
      .select([
        'address as recipient',
        'openedAt',
        'lastOpenedAt',
        'messageRecipients.openCount',
      ])
      .where('openedAt', 'is not', null),
    'follow-ups': selectOwnRows('messages', MESSAGE_COLUMNS)
      .select(['followUpDueAt as dueAt', 'followUpStatus as status'])
      .where('followUpStatus', 'is not', null),
    'booking-page': selectOwnRows('bookingPages', [
      'slug',
      'enabled',
      'durationMin',
      'bufferMin',
      'minNoticeHours',
      'timezone',
      'windows',
      'daysOff',
    ]),
    bookings: selectOwnRows('bookings', [
      'guestName',
      'guestEmail',
      'note',
      'start',
      'end',
      'status',
      'createdAt',
    ]),
    away: selectOwnRows('outOfOfficePeriods', [
      'firstDay',
      'lastDay',
      'timeZone',
      'message',
    ]),
    'spam-settings': selectOwnRows('spamSettings', ['sensitivity']),
    'sender-rules': selectOwnRows('senderRules', ['address', 'action']),
    'feature-requests': selectOwnRows('featureRequests', ['text', 'createdAt']),
    devices: db
      .selectFrom('sessions')
      .select(['deviceName', 'createdAt', 'refreshedAt as lastActiveAt'])
      .where('userId', '=', userId),
    ...(role === 'admin' && buildAccountQueries(db, accountId)),
  };
}
