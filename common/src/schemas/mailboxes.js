import {object} from 'yup';
import {MAX_LOCAL_PART_LENGTH} from '../limits/accounts.js';
import {createLowercaseField, createNameField} from './fields.js';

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
});
