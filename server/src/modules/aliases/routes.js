import {aliasSchema, aliasToggleSchema} from '@firmpost/common/schemas/aliases';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {
  createAlias,
  deleteAlias,
  listAliases,
  setAliasEnabled,
} from './aliases.js';

export function registerRoutes(app, context) {
  app.get('/aliases', MAILBOX_ROUTE, async ({caller}) =>
    createSinglePage(await listAliases(context, caller.mailboxId)),
  );

  app.post('/aliases', MAILBOX_ROUTE, ({caller, body}, reply) => {
    const {localPart} = validateInput(aliasSchema, body);
    reply.code(201);
    return createAlias(context, caller, localPart);
  });

  app.patch('/aliases/:id', MAILBOX_ROUTE, ({caller, params, body}) => {
    const {enabled} = validateInput(aliasToggleSchema, body);
    return setAliasEnabled(context, caller.mailboxId, params.id, enabled);
  });

  app.delete('/aliases/:id', MAILBOX_ROUTE, async ({caller, params}, reply) => {
    await deleteAlias(context, caller.mailboxId, params.id);
    return reply.code(204).send();
  });
}
