import {array, date, number, string} from 'yup';
import {
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_LOCAL_PART_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits/accounts.js';

/** The dot-atom of RFC 5322 section 3.2.3. */
const DOT_ATOM_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const SINGLE_LINE_PATTERN = /^[\t\u0020-\u007e\u00a0-\u2027\u202a-\uffff]*$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** RFC 1123 section 2.1. */
export const DOMAIN_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/i;

/** Whether `text` is one bare ASCII address whose domain has at least two labels. */
export function isEmailAddress(text) {
  if (typeof text !== 'string' || text.length > MAX_EMAIL_ADDRESS_LENGTH) {
    return false;
  }
  const [localPart, domain = '', ...extraParts] = text.split('@');
  const labels = domain.split('.');
  return (
    extraParts.length === 0 &&
    localPart.length <= MAX_LOCAL_PART_LENGTH &&
    DOT_ATOM_PATTERN.test(localPart) &&
    labels.length >= 2 &&
    labels.every(label => DOMAIN_LABEL_PATTERN.test(label))
  );
}

export function isUuid(text) {
  return typeof text === 'string' && UUID_PATTERN.test(text);
}

/** Yup runs transforms on values of the wrong type too, so its own `trim` throws on an object. */
export function createStringField(normalize = text => text) {
  return string().transform(value =>
    typeof value === 'string' ? normalize(value) : value,
  );
}

/** Trimmed text without line breaks or control characters, which is safe in a mail header. */
export function createSingleLineField() {
  return createStringField(text => text.trim()).matches(
    SINGLE_LINE_PATTERN,
    'validation.singleLine',
  );
}

export function createMultilineField() {
  return createStringField(text =>
    text.replace(/\0/g, '').replace(/\r\n?/g, '\n').trim(),
  );
}

export function createLowercaseField() {
  return createStringField(text => text.trim().toLowerCase());
}

export function createNameField(requiredMessage) {
  return createSingleLineField()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong');
}

export function createEmailField() {
  return createLowercaseField()
    .required('validation.emailRequired')
    .test(
      'email',
      'validation.emailInvalid',
      text => !text || isEmailAddress(text),
    );
}

/** A password that is being checked, to which the minimum length does not apply. */
export function createCurrentPasswordField() {
  return string()
    .required('validation.passwordRequired')
    .max(MAX_PASSWORD_LENGTH, 'validation.passwordTooLong');
}

export function createNewPasswordField() {
  return createCurrentPasswordField().min(
    MIN_PASSWORD_LENGTH,
    'validation.passwordTooShort',
  );
}

/** A mailed code, in any letter case and with any spaces or hyphens. */
export function createCodeField(pattern, invalidMessage) {
  return createStringField(text => text.replace(/[\s-]/g, '').toUpperCase())
    .required('validation.codeRequired')
    .matches(pattern, {message: invalidMessage, excludeEmptyString: true});
}

export function createIdField() {
  return createLowercaseField().matches(UUID_PATTERN, 'validation.invalid');
}

export function createChoiceField(choices) {
  return string().oneOf(choices, 'validation.invalid');
}

export function createIntegerField(min, max, message = 'validation.invalid') {
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function createTimeField() {
  return date().typeError('validation.timeInvalid');
}

/** An oversized list is cut to one item too many, so that rejecting it does not validate every item. */
export function createListField(itemField, maxLength, tooLongMessage) {
  return array(itemField)
    .transform(value =>
      Array.isArray(value) ? value.slice(0, maxLength + 1) : value,
    )
    .max(maxLength, tooLongMessage);
}
