import {object} from 'yup';
import {
  MAX_DOMAIN_LABEL_LENGTH,
  MAX_DOMAIN_NAME_LENGTH,
} from '../limits/accounts.js';
import {
  createLowercaseField,
  createStringField,
  DOMAIN_LABEL_PATTERN,
} from './fields.js';

/** `name` is one label, without the free-domain zone. */
export const freeDomainSchema = object({
  name: createLowercaseField()
    .required('validation.domainNameRequired')
    .max(MAX_DOMAIN_LABEL_LENGTH, 'validation.domainNameTooLong')
    .matches(DOMAIN_LABEL_PATTERN, {
      message: 'validation.domainNameInvalid',
      excludeEmptyString: true,
    }),
});

/** Reads a pasted URL or email address as its domain. */
function extractDomainName(text) {
  return text
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .split(/[/?#]/)[0]
    .replace(/^.*@|:\d+$/g, '')
    .replace(/\.$/, '')
    .replace(/^www\.(?=.*\.)/, '');
}

/** Accepts non-ASCII characters as letters. The server converts them to punycode and checks again. */
export function isDomainName(name) {
  const labels = name.replace(/[\u00a1-\uffff]/g, 'x').split('.');
  return (
    name.length <= MAX_DOMAIN_NAME_LENGTH &&
    labels.length >= 2 &&
    labels.every(label => DOMAIN_LABEL_PATTERN.test(label))
  );
}

export const connectedDomainSchema = object({
  name: createStringField(extractDomainName)
    .required('validation.connectedDomainRequired')
    .test(
      'domain',
      'validation.connectedDomainInvalid',
      name => !name || isDomainName(name),
    ),
});
