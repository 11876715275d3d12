import {passwordConfirmationSchema} from '@firmpost/common/schemas/accounts';
import {totpCodeSchema, totpSignInSchema} from '@firmpost/common/schemas/totp';
import {MAILBOX_ROUTE, PUBLIC_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {verifyTotpChallenge} from './totpChallenges.js';
import {
  disableTotp,
  enableTotp,
  replaceRecoveryCodes,
  startTotpSetup,
} from './totpSettings.js';

function readPassword(body) {
  return validateInput(passwordConfirmationSchema, body).password;
}

export function registerTotpRoutes(app, context) {
  app.post('/auth/totp', PUBLIC_ROUTE, ({body, ip}) =>
    verifyTotpChallenge(context, validateInput(totpSignInSchema, body), ip),
  );

  app.post('/me/totp', MAILBOX_ROUTE, ({caller, body}, reply) => {
    reply.code(201);
    return startTotpSetup(context, caller, readPassword(body));
  });

  app.post('/me/totp/verify', ({caller, body, ip}) =>
    enableTotp(context, caller, validateInput(totpCodeSchema, body).code, ip),
  );

  app.post('/me/totp/recovery-codes', ({caller, body}) =>
    replaceRecoveryCodes(context, caller, readPassword(body)),
  );

  app.post('/me/totp/disable', async ({caller, body}, reply) => {
    await disableTotp(context, caller.userId, readPassword(body));
    return reply.code(204).send();
  });
}
