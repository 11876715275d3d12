import {TOTP} from 'otpauth';
import {
  enableTotp,
  startTotpSetup,
} from '../../server/src/modules/auth/index.js';

const STEP_MS = 30_000;

/** The code that an authenticator app shows `stepOffset` time steps from the server's clock. */
export function generateTotpCode({clock}, secret, stepOffset = 0) {
  return new TOTP({secret}).generate({
    timestamp: clock.getCurrentTime().getTime() + stepOffset * STEP_MS,
  });
}

/** Enables TOTP, which revokes the user's sessions. Adds `recoveryCodes` and an unused `totpCode`. */
export async function addTotp(context, user) {
  const {secret} = await startTotpSetup(context, user, user.password);
  const {recoveryCodes} = await enableTotp(
    context,
    user,
    generateTotpCode(context, secret),
  );
  return {
    ...user,
    recoveryCodes,
    totpCode: generateTotpCode(context, secret, 1),
  };
}
