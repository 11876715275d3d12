import {object, string} from 'yup';
import {SIGN_IN_CODE_LENGTH, TOTP_CODE_LENGTH} from '../limits/accounts.js';
import {createCodeField} from './fields.js';

const TOTP_CODE_SOURCE = `\\d{${TOTP_CODE_LENGTH}}`;
const RECOVERY_CODE_SOURCE = `[A-Z0-9]{${SIGN_IN_CODE_LENGTH}}`;

function createCodeSchema(patternSource, message) {
  return object({
    code: createCodeField(new RegExp(`^(${patternSource})$`), message).required(
      message,
    ),
  });
}

export const totpCodeSchema = createCodeSchema(
  TOTP_CODE_SOURCE,
  'validation.totpCodeInvalid',
);

export const recoveryCodeSchema = createCodeSchema(
  RECOVERY_CODE_SOURCE,
  'validation.signInCodeInvalid',
);

/** Takes either kind of code. */
export const totpSignInSchema = createCodeSchema(
  `${TOTP_CODE_SOURCE}|${RECOVERY_CODE_SOURCE}`,
  'validation.totpCodeInvalid',
).shape({
  totpToken: string().required('validation.required'),
});
