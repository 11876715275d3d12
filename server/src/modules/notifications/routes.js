import {notificationListSchema} from '@firmpost/common/schemas/tracking';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {
  getUnreadCount,
  listNotifications,
  markNotificationsRead,
} from './notifications.js';

export function registerRoutes(app, context) {
  app.get('/notifications', MAILBOX_ROUTE, ({caller, query}) =>
    listNotifications(
      context,
      caller.mailboxId,
      validateInput(notificationListSchema, query),
    ),
  );

  app.get('/notifications/unread-count', MAILBOX_ROUTE, ({caller}) =>
    getUnreadCount(context, caller.mailboxId),
  );

  app.post(
    '/notifications/read-all',
    MAILBOX_ROUTE,
    async ({caller}, reply) => {
      await markNotificationsRead(context, caller.mailboxId, {isRead: false});
      return reply.code(204).send();
    },
  );
}
