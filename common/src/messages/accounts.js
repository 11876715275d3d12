import {
  MAX_DOMAIN_LABEL_LENGTH,
  MAX_LOCAL_PART_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGNUP_CODE_LENGTH,
} from '../limits/accounts.js';

export const validation = {
  emailRequired: 'Enter an email address.',
  emailInvalid: 'Enter an email address like name@example.com.',
  passwordRequired: 'Enter a password.',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  passwordTooLong: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  businessNameRequired: 'Enter your business name.',
  displayNameRequired: 'Enter the name that people will see.',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters.`,
  codeRequired: 'Enter the code from the email.',
  signupCodeInvalid: `The code has ${SIGNUP_CODE_LENGTH} digits.`,
  signInCodeInvalid: `The code has ${SIGN_IN_CODE_LENGTH} letters and digits.`,
  domainNameRequired: 'Enter a name for your domain.',
  domainNameTooLong: `Use at most ${MAX_DOMAIN_LABEL_LENGTH} characters.`,
  domainNameInvalid:
    'Use letters, digits and hyphens, with no hyphen at the start or end.',
  localPartRequired: 'Enter the part before the @.',
  localPartTooLong: `Use at most ${MAX_LOCAL_PART_LENGTH} characters.`,
  localPartInvalid: 'Use only letters, digits, dots and hyphens.',
  localPartDots: 'A dot can’t come first, last or twice in a row.',
};

export const errors = {
  invalid_credentials: 'That email and password don’t match.',
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  signup_expired: 'This sign-up has expired. Start again.',
  email_taken: 'This address already has an account. Sign in instead.',
  email_not_external:
    'Use an address outside Firmpost, so you can always get back in.',
  too_many_sign_in_attempts:
    'Too many failed sign-ins. Wait a while, or sign in with an emailed link.',
  too_many_code_requests: 'Too many emails requested. Try again in an hour.',
  domain_taken: 'That name is taken.',
  free_domain_limit: 'Your business already has its free domain.',
  domain_required: 'Choose a domain first.',
  domain_not_active: 'Finish domain setup before sending.',
  address_taken: 'That address is taken.',
  mailbox_exists: 'You already have a mailbox.',
  mailbox_required: 'Create your mailbox first.',
};
