import {MAX_SCHEDULE_AHEAD_MS} from '@firmpost/common/limits/mail';
import {InvalidInputError, NotFoundError} from '../../errors.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {
  findMessage,
  refreshThreads,
  serializeFollowUp,
  updateMessages,
} from '../messages/index.js';
import {
  deleteNotifications,
  markNotificationsRead,
} from '../notifications/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {listMessagesAwaitingReply, updateFollowUpChoice} from './queries.js';
import {enqueueReminder} from './reminders.js';

export function assertFollowUpTime(dueAt, earliestTime, field) {
  const delayMs = dueAt - earliestTime;
  if (delayMs <= 0 || delayMs > MAX_SCHEDULE_AHEAD_MS) {
    throw new InvalidInputError(
      'follow_up_time_invalid',
      `${field} is ${delayMs} ms after its earliest time`,
      {field},
    );
  }
}

async function updateFollowUp(transaction, message, columns) {
  await updateMessages(
    transaction.db,
    message.mailboxId,
    [message.id],
    columns,
  );
  await refreshThreads(transaction, message.mailboxId, [message.threadId]);
  return serializeFollowUp(message.id, {...message, ...columns});
}

async function cancelFollowUp(transaction, message) {
  await markNotificationsRead(transaction, message.mailboxId, {
    kind: 'followup',
    refId: message.id,
  });
  return updateFollowUp(transaction, message, {followUpStatus: 'cancelled'});
}

/** Cancels the follow-up of `message` if it is waiting or due. The caller holds the mailbox lock. */
export async function cancelOpenFollowUp(transaction, message) {
  if (['waiting', 'due'].includes(message.followUpStatus)) {
    await cancelFollowUp(transaction, message);
  }
}

async function postponeFollowUp(transaction, message, followUpDueAt) {
  assertFollowUpTime(
    followUpDueAt,
    Math.max(transaction.clock.getCurrentTime(), message.sendAt ?? 0),
    'dueAt',
  );
  await deleteNotifications(transaction, message.mailboxId, {
    kind: 'followup',
    refId: message.id,
  });
  await enqueueReminder(transaction, {id: message.id, followUpDueAt});
  return updateFollowUp(transaction, message, {
    followUpStatus: 'waiting',
    followUpDueAt,
  });
}

/** Makes the follow-up wait until `dueAt`, or cancels it when there is none. */
export function changeFollowUp(context, mailboxId, followUpId, {dueAt}) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const message = await findMessage(transaction.db, mailboxId, followUpId);
    if (!message?.followUpStatus) {
      throw new NotFoundError('Follow-up', followUpId);
    }
    await updateFollowUpChoice(transaction.db, message.id, dueAt ?? null);
    return dueAt
      ? postponeFollowUp(transaction, message, dueAt)
      : cancelFollowUp(transaction, message);
  });
}

export async function openNotification(context, mailboxId, notificationId) {
  await runWithMailboxLock(context, mailboxId, async transaction => {
    const [notification] = await markNotificationsRead(transaction, mailboxId, {
      id: notificationId,
    });
    if (!notification) {
      throw new NotFoundError('Notification', notificationId);
    }
    const message =
      notification.kind === 'followup'
        ? await findMessage(transaction.db, mailboxId, notification.refId)
        : undefined;
    if (message?.followUpStatus === 'due') {
      await updateFollowUp(transaction, message, {followUpStatus: 'done'});
    }
  });
}

/** Cancels the follow-ups that a person's stored `reply` answers. The caller holds the mailbox lock. */
export async function cancelAnsweredFollowUps(transaction, reply) {
  const messages = await listMessagesAwaitingReply(transaction.db, reply);
  const identities =
    messages.length > 0
      ? await listSenderIdentities(transaction.db, reply.mailboxId)
      : [];
  if (identities.some(identity => identity.address === reply.fromAddress)) {
    return;
  }
  for (const message of messages) {
    await cancelFollowUp(transaction, message);
  }
}
