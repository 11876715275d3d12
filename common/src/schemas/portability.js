import {number, object} from 'yup';
import {
  MAX_DOMAIN_NAME_LENGTH,
  MAX_EMAIL_ADDRESS_LENGTH,
} from '../limits/accounts.js';
import {DEFAULT_IMAP_PORT} from '../limits/portability.js';
import {
  createCurrentPasswordField,
  createLowercaseField,
  createSingleLineField,
  DOMAIN_LABEL_PATTERN,
} from './fields.js';

const MAX_PORT = 65_535;

/** The last label starts with a letter, which excludes IP addresses (RFC 1123 section 2.1). */
function isHostname(text) {
  return (
    /\.[a-z][^.]*$/.test(text) &&
    text.split('.').every(label => DOMAIN_LABEL_PATTERN.test(label))
  );
}

export const imapAccountSchema = object({
  host: createLowercaseField()
    .required('validation.imapHostInvalid')
    .max(MAX_DOMAIN_NAME_LENGTH, 'validation.imapHostInvalid')
    .test(
      'hostname',
      'validation.imapHostInvalid',
      text => !text || isHostname(text),
    ),
  port: number()
    .typeError('validation.imapPortInvalid')
    .integer('validation.imapPortInvalid')
    .min(1, 'validation.imapPortInvalid')
    .max(MAX_PORT, 'validation.imapPortInvalid')
    .default(DEFAULT_IMAP_PORT),
  username: createSingleLineField()
    .required('validation.imapUsernameRequired')
    .max(MAX_EMAIL_ADDRESS_LENGTH, 'validation.invalid'),
  password: createCurrentPasswordField(),
});
