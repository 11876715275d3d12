import {
  connectedDomainSchema,
  freeDomainSchema,
} from '@firmpost/common/schemas/domains';
import {ADMIN_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {
  connectDomain,
  getDomain,
  listDomains,
  removeDomain,
  renameDomain,
} from './connectedDomains.js';
import {checkFreeDomain} from './freeDomains.js';
import {verifyDomain} from './verification.js';

export function registerRoutes(app, context) {
  app.get('/domains/check', request => {
    const {name} = validateInput(freeDomainSchema, request.query);
    return checkFreeDomain(context, name);
  });

  app.get('/domains', ADMIN_ROUTE, async ({caller}) =>
    createSinglePage(await listDomains(context, caller.accountId)),
  );

  app.post('/domains', ADMIN_ROUTE, ({caller, body}, reply) => {
    const {name} = validateInput(connectedDomainSchema, body);
    reply.code(201);
    return connectDomain(context, caller.accountId, name);
  });

  app.get('/domains/:id', ADMIN_ROUTE, ({caller, params}) =>
    getDomain(context, caller.accountId, params.id),
  );

  app.patch('/domains/:id', ADMIN_ROUTE, ({caller, params, body}) => {
    const {name} = validateInput(connectedDomainSchema, body);
    return renameDomain(context, caller.accountId, params.id, name);
  });

  app.delete('/domains/:id', ADMIN_ROUTE, async ({caller, params}, reply) => {
    await removeDomain(context, caller.accountId, params.id);
    return reply.code(204).send();
  });

  app.post('/domains/:id/verify', ADMIN_ROUTE, ({caller, params}) =>
    verifyDomain(context, caller.accountId, params.id),
  );
}
