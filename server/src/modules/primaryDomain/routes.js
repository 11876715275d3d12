import {freeDomainSchema} from '@firmpost/common/schemas/domains';
import {ADMIN_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {addFreeDomain, moveMailboxes} from './moveMailboxes.js';

export function registerRoutes(app, context) {
  app.post('/domains/reserve', ADMIN_ROUTE, ({caller, body}, reply) => {
    const {name} = validateInput(freeDomainSchema, body);
    reply.code(201);
    return addFreeDomain(context, caller.accountId, name);
  });

  app.post(
    '/domains/:id/move-mailboxes',
    ADMIN_ROUTE,
    async ({caller, params}, reply) => {
      await moveMailboxes(context, caller.accountId, params.id);
      return reply.code(204).send();
    },
  );
}
