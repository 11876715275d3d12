import {object, string} from 'yup';
import {
  MAX_NAME_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGNUP_CODE_LENGTH,
} from '../limits/accounts.js';
import {
  createCodeField,
  createCurrentPasswordField,
  createEmailField,
  createIdField,
  createNameField,
  createNewPasswordField,
  createStringField,
} from './fields.js';

export const signupCodeField = createCodeField(
  new RegExp(`^\\d{${SIGNUP_CODE_LENGTH}}$`),
  'validation.signupCodeInvalid',
);

const signInCodeField = createCodeField(
  new RegExp(`^[A-Z0-9]{${SIGN_IN_CODE_LENGTH}}$`),
  'validation.signInCodeInvalid',
);

// The user cannot edit it, so an odd value is repaired instead of blocking the sign-in.
const deviceNameField = createStringField(text =>
  text
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH),
).default('');

export const signupSchema = object({
  businessName: createNameField('validation.businessNameRequired'),
  email: createEmailField(),
  password: createNewPasswordField(),
});

export const signupResendSchema = object({
  signupId: createIdField().required('validation.required'),
});

export const signupVerifySchema = signupResendSchema.shape({
  code: signupCodeField,
  deviceName: deviceNameField,
});

export const loginSchema = object({
  email: createEmailField(),
  password: createCurrentPasswordField(),
  deviceName: deviceNameField,
});

/** Requests a magic link or a password reset. */
export const codeRequestSchema = object({email: createEmailField()});

export const magicVerifySchema = codeRequestSchema.shape({
  code: signInCodeField,
  deviceName: deviceNameField,
});

export const passwordResetConfirmSchema = magicVerifySchema.shape({
  password: createNewPasswordField(),
});

export const refreshSchema = object({
  refreshToken: string().required('validation.required'),
});

export const logoutSchema = object({refreshToken: string().nullable()});
