import {object} from 'yup';
import {MAX_LOCAL_PART_LENGTH} from '../limits/accounts.js';
import {
  createChoiceField,
  createIdField,
  createLowercaseField,
  createNameField,
} from './fields.js';

export const ROLES = ['member', 'admin'];

export const localPartField = createLowercaseField()
  .required('validation.localPartRequired')
  .max(MAX_LOCAL_PART_LENGTH, 'validation.localPartTooLong')
  .matches(/^[a-z0-9.-]*$/, 'validation.localPartInvalid')
  .test(
    'dots',
    'validation.localPartDots',
    text => !/^\.|\.\.|\.$/.test(text ?? ''),
  );

export const mailboxSchema = object({
  localPart: localPartField,
  displayName: createNameField('validation.displayNameRequired'),
  role: createChoiceField(ROLES).default('member'),
});

export const roleChangeSchema = object({
  role: createChoiceField(ROLES).required('validation.required'),
});

/** Without `transferToMailboxId` the mail is deleted, and `confirmAddress` must be the mailbox's address. */
export const mailboxRemovalSchema = object({
  transferToMailboxId: createIdField().nullable(),
  confirmAddress: createLowercaseField(),
});
