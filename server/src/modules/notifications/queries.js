import {sql} from 'kysely';

export function insertNotification(db, notification) {
  return db
    .insertInto('notifications')
    .values(notification)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function listNotificationRows(db, mailboxId, {kind, before, limit}) {
  return db
    .selectFrom('notifications')
    .leftJoin('messages', 'messages.id', 'notifications.messageId')
    .selectAll('notifications')
    .select([
      'threadId',
      'folder',
      'subject',
      'sentAt',
      'followUpDueAt',
      'followUpStatus',
    ])
    .where('notifications.mailboxId', '=', mailboxId)
    .$if(Boolean(kind), query => query.where('kind', '=', kind))
    .$if(Boolean(before), query =>
      query.where(
        sql`(created_at, notifications.id) < (${before.createdAt}, ${before.id})`,
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(limit)
    .execute();
}

export function countUnreadNotifications(db, mailboxId) {
  return db
    .selectFrom('notifications')
    .select(db.fn.countAll().as('count'))
    .where('mailboxId', '=', mailboxId)
    .where(sql`not is_read`)
    .executeTakeFirstOrThrow();
}

export function updateNotificationsToRead(db, columnValues) {
  return db
    .updateTable('notifications')
    .set({isRead: true})
    .where(({and}) => and(columnValues))
    .returning(['kind', 'refId'])
    .execute();
}

export async function deleteNotificationRows(db, columnValues) {
  await db
    .deleteFrom('notifications')
    .where(({and}) => and(columnValues))
    .execute();
}
