import {object} from 'yup';
import {MAX_FEATURE_REQUEST_LENGTH} from '../limits/accounts.js';
import {signupCodeField} from './auth.js';
import {
  createCurrentPasswordField,
  createEmailField,
  createNameField,
  createNewPasswordField,
  createStringField,
} from './fields.js';

/** Only an admin can change `businessName`. */
export const profileSchema = object({
  displayName: createNameField('validation.displayNameRequired'),
  businessName: createNameField('validation.businessNameRequired'),
});

export const newPasswordSchema = object({password: createNewPasswordField()});

export const passwordChangeSchema = newPasswordSchema.shape({
  currentPassword: createCurrentPasswordField(),
});

export const passwordConfirmationSchema = object({
  password: createCurrentPasswordField(),
});

export const recoveryEmailSchema = passwordConfirmationSchema.shape({
  email: createEmailField(),
});

export const recoveryEmailCodeSchema = object({code: signupCodeField});

export const featureRequestSchema = object({
  // PostgreSQL cannot store NUL in text.
  text: createStringField(text => text.replaceAll('\0', '').trim())
    .required('validation.featureRequestRequired')
    .max(MAX_FEATURE_REQUEST_LENGTH, 'validation.featureRequestTooLong'),
});
