import {
  newPasswordSchema,
  passwordChangeSchema,
  recoveryEmailCodeSchema,
  recoveryEmailSchema,
} from '@firmpost/common/schemas/accounts';
import {RESTRICTED_SESSION_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {changePassword, replaceTemporaryPassword} from './passwordChange.js';
import {
  confirmRecoveryEmail,
  requestRecoveryEmailChange,
} from './recoveryEmail.js';
import {listSessions, revokeSession} from './sessions.js';

/** The routes with which a signed-in user manages their password, recovery address and devices. */
export function registerCredentialRoutes(app, context) {
  app.put('/me/password', async (request, reply) => {
    await changePassword(
      context,
      request.caller,
      validateInput(passwordChangeSchema, request.body),
    );
    return reply.code(204).send();
  });

  app.put(
    '/me/initial-password',
    RESTRICTED_SESSION_ROUTE,
    async (request, reply) => {
      const {password} = validateInput(newPasswordSchema, request.body);
      await replaceTemporaryPassword(context, request.caller, password);
      return reply.code(204).send();
    },
  );

  app.post('/me/recovery-email', async (request, reply) => {
    const input = validateInput(recoveryEmailSchema, request.body);
    await requestRecoveryEmailChange(
      context,
      request.caller.userId,
      input,
      request.ip,
    );
    return reply.code(202).send();
  });

  app.post('/me/recovery-email/verify', async (request, reply) => {
    const {code} = validateInput(recoveryEmailCodeSchema, request.body);
    await confirmRecoveryEmail(context, request.caller.userId, code);
    return reply.code(204).send();
  });

  app.get('/sessions', async request =>
    createSinglePage(await listSessions(context, request.caller)),
  );

  app.delete('/sessions/:id', async (request, reply) => {
    await revokeSession(context, request.caller.userId, request.params.id);
    return reply.code(204).send();
  });
}
