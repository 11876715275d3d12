import {freeDomainSchema} from '@firmpost/common/schemas/domains';
import {ADMIN_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {checkFreeDomain, reserveFreeDomain} from './freeDomains.js';

export function registerRoutes(app, context) {
  app.get('/domains/check', request => {
    const {name} = validateInput(freeDomainSchema, request.query);
    return checkFreeDomain(context, name);
  });

  app.post('/domains/reserve', ADMIN_ROUTE, (request, reply) => {
    const {name} = validateInput(freeDomainSchema, request.body);
    reply.code(201);
    return reserveFreeDomain(context, request.caller.accountId, name);
  });
}
