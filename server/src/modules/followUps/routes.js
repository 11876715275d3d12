import {followUpChangeSchema} from '@firmpost/common/schemas/tracking';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {changeFollowUp, openNotification} from './followUps.js';

export function registerRoutes(app, context) {
  app.patch('/follow-ups/:id', MAILBOX_ROUTE, ({caller, params, body}) =>
    changeFollowUp(
      context,
      caller.mailboxId,
      params.id,
      validateInput(followUpChangeSchema, body),
    ),
  );

  // Here because it completes a follow-up, and the notifications module depends on no feature.
  app.post(
    '/notifications/:id/open',
    MAILBOX_ROUTE,
    async ({caller, params}, reply) => {
      await openNotification(context, caller.mailboxId, params.id);
      return reply.code(204).send();
    },
  );
}
