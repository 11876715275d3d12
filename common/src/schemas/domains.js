import {object} from 'yup';
import {MAX_DOMAIN_LABEL_LENGTH} from '../limits/accounts.js';
import {createLowercaseField, DOMAIN_LABEL_PATTERN} from './fields.js';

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
