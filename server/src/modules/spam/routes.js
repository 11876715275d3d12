import {threadSelectionSchema} from '@firmpost/common/schemas/conversations';
import {
  senderRuleSchema,
  spamSettingsSchema,
} from '@firmpost/common/schemas/spam';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {markNotSpam} from './markNotSpam.js';
import {
  listSenderRules,
  removeSenderRule,
  setSenderRule,
} from './senderRules.js';
import {getSpamSettings, updateSpamSettings} from './spamSettings.js';

function registerSenderRuleRoutes(app, context, path, action) {
  app.get(path, MAILBOX_ROUTE, ({caller, query}) =>
    listSenderRules(context, caller.mailboxId, {action, cursor: query.cursor}),
  );

  app.post(path, MAILBOX_ROUTE, ({caller, body}, reply) => {
    const {address} = validateInput(senderRuleSchema, body);
    reply.code(201);
    return setSenderRule(context, caller.mailboxId, {action, address});
  });

  app.delete(`${path}/:id`, MAILBOX_ROUTE, async ({caller, params}, reply) => {
    await removeSenderRule(context, caller.mailboxId, {action, id: params.id});
    return reply.code(204).send();
  });
}

export function registerRoutes(app, context) {
  registerSenderRuleRoutes(app, context, '/blocked-senders', 'block');
  registerSenderRuleRoutes(app, context, '/allowed-senders', 'allow');

  app.get('/spam-settings', MAILBOX_ROUTE, ({caller}) =>
    getSpamSettings(context, caller.mailboxId),
  );

  app.put('/spam-settings', MAILBOX_ROUTE, ({caller, body}) =>
    updateSpamSettings(
      context,
      caller.mailboxId,
      validateInput(spamSettingsSchema, body),
    ),
  );

  app.post(
    '/threads/not-spam',
    MAILBOX_ROUTE,
    async ({caller, body}, reply) => {
      await markNotSpam(
        context,
        caller.mailboxId,
        validateInput(threadSelectionSchema, body).threadIds,
      );
      return reply.code(204).send();
    },
  );
}
