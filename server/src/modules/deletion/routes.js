import {passwordConfirmationSchema} from '@firmpost/common/schemas/accounts';
import {RESTRICTED_SESSION_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {cancelDeletion, requestDeletion} from './deletion.js';

export function registerRoutes(app, context) {
  app.post('/me/deletion', async (request, reply) => {
    const {password} = validateInput(passwordConfirmationSchema, request.body);
    await requestDeletion(context, request.caller, password);
    return reply.code(202).send();
  });

  app.delete(
    '/me/deletion',
    RESTRICTED_SESSION_ROUTE,
    async (request, reply) => {
      await cancelDeletion(context, request.caller);
      return reply.code(204).send();
    },
  );
}
