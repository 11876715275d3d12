import {randomUUID} from 'node:crypto';
import {emitPushToMailbox, emitToMailbox} from '../../liveEvents.js';
import {createTimePage, decodeTimeCursor} from '../../pagination.js';
import {serializeFollowUp} from '../messages/index.js';
import {
  countUnreadNotifications,
  deleteNotificationRows,
  insertNotification,
  listNotificationRows,
  updateNotificationsToRead,
} from './queries.js';

const PAGE_SIZE = 50;

function emitFeedChange(context, mailboxId) {
  emitToMailbox(context, mailboxId, {topic: 'notifications'});
}

/** A message's fields are read when the feed is, since it can change folder or thread. */
function serializeNotification(row) {
  const {
    id,
    kind,
    refId,
    isRead,
    createdAt,
    details,
    messageId,
    threadId,
    folder,
    subject,
    sentAt,
  } = row;
  return {
    ...details,
    ...(messageId && {messageId, threadId, folder, subject}),
    ...(kind === 'followup' && {
      sentAt,
      followUp: serializeFollowUp(messageId, row),
    }),
    id,
    kind,
    refId,
    read: isRead,
    createdAt,
  };
}

/** Pushes `{kind, title, body, target}` to the mailbox's devices after the commit, with no feed entry. */
export function sendPush(context, mailboxId, push) {
  emitPushToMailbox(context, mailboxId, {id: randomUUID(), ...push});
}

/**
 * Adds `{kind, refId, details, messageId?, createdAt?}` to the feed, which returns the fields of
 * `details` with it, and pushes `{title, body, target}`.
 */
export async function createNotification(
  context,
  mailboxId,
  notification,
  push,
) {
  const {id} = await insertNotification(context.db, {
    createdAt: context.clock.getCurrentTime(),
    ...notification,
    mailboxId,
  });
  emitFeedChange(context, mailboxId);
  sendPush(context, mailboxId, {
    ...push,
    id,
    kind: notification.kind,
    target: {...push.target, notificationId: id},
  });
}

/** `columnValues` selects the notifications, as in `{kind, refId}`. */
export async function deleteNotifications(context, mailboxId, columnValues) {
  await deleteNotificationRows(context.db, {...columnValues, mailboxId});
  emitFeedChange(context, mailboxId);
}

/** Resolves to the `{kind, refId}` of each notification that `columnValues` selects. */
export async function markNotificationsRead(context, mailboxId, columnValues) {
  const notifications = await updateNotificationsToRead(context.db, {
    ...columnValues,
    mailboxId,
  });
  emitFeedChange(context, mailboxId);
  return notifications;
}

export async function listNotifications({db}, mailboxId, {kind, cursor}) {
  const rows = await listNotificationRows(db, mailboxId, {
    kind,
    before: decodeTimeCursor(cursor, 'createdAt'),
    limit: PAGE_SIZE + 1,
  });
  return createTimePage(
    rows.map(serializeNotification),
    PAGE_SIZE,
    'createdAt',
  );
}

export function getUnreadCount({db}, mailboxId) {
  return countUnreadNotifications(db, mailboxId);
}
