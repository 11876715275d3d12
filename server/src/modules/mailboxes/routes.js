import {mailboxSchema} from '@firmpost/common/schemas/mailboxes';
import {ADMIN_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createMailbox} from './createMailbox.js';

export function registerRoutes(app, context) {
  app.post('/mailboxes', ADMIN_ROUTE, (request, reply) => {
    const input = validateInput(mailboxSchema, request.body);
    reply.code(201);
    return createMailbox(context, request.caller, input);
  });
}
