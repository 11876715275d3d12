import {
  MAX_DOMAIN_COUNT,
  MAX_DOMAIN_LABEL_LENGTH,
  MAX_FEATURE_REQUEST_LENGTH,
  MAX_LOCAL_PART_LENGTH,
  MAX_MAILBOX_COUNT,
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
  connectedDomainRequired: 'Enter your domain.',
  connectedDomainInvalid: 'Enter a domain like yourbusiness.com.',
  featureRequestRequired: 'Tell us what you’d like.',
  featureRequestTooLong: `Use at most ${MAX_FEATURE_REQUEST_LENGTH} characters.`,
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
  domain_invalid: validation.connectedDomainInvalid,
  domain_reserved:
    'That domain belongs to Firmpost. Get it as a free domain instead.',
  domain_exists: 'You’ve already added this domain.',
  domain_limit: `A business can have at most ${MAX_DOMAIN_COUNT} domains.`,
  domain_in_use: 'This domain is in use, so it can’t be changed or removed.',
  domain_not_owned: 'Verify your domain’s TXT record before adding teammates.',
  domain_not_ready: 'Finish this domain’s setup first.',
  too_many_requests: 'That was tried too many times. Try again in an hour.',
  deletion_pending: 'This account is about to be deleted.',
  wrong_password: 'That isn’t your password.',
  password_change_required: 'Choose your own password first.',
  password_not_temporary: 'You’ve already chosen your password.',
  password_unchanged:
    'Choose a password that’s different from the temporary one.',
  recovery_email_taken: 'Another account already uses this address.',
  last_admin: 'Make someone else an admin first.',
  own_mailbox: 'Manage your own account in Settings.',
  mailbox_limit: `A business can have at most ${MAX_MAILBOX_COUNT} mailboxes.`,
  transfer_target_invalid: 'Choose a teammate who is staying.',
  confirmation_mismatch: 'Type their full address exactly.',
  address_reserved:
    'Someone else signs in with that address, so only they can have it.',
  address_conflict:
    'Someone else already uses one of your team’s addresses on this domain.',
  address_taken: 'That address is taken.',
  mailbox_exists: 'You already have a mailbox.',
  mailbox_required: 'Create your mailbox first.',
};
