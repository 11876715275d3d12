import {featureRequestSchema} from '@firmpost/common/schemas/accounts';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createFeatureRequest} from './createFeatureRequest.js';

export function registerRoutes(app, context) {
  app.post('/feature-requests', MAILBOX_ROUTE, (request, reply) => {
    const {text} = validateInput(featureRequestSchema, request.body);
    reply.code(201);
    return createFeatureRequest(context, request.caller.mailboxId, text);
  });
}
