import {boolean, mixed, number, object} from 'yup';
import {MAX_EMAIL_ADDRESS_LENGTH} from '../limits/accounts.js';
import {MAX_PROPOSED_TIME_COUNT} from '../limits/booking.js';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_BODY_HTML_LENGTH,
  MAX_RECIPIENT_COUNT,
  MAX_SUBJECT_LENGTH,
} from '../limits/mail.js';
import {FOLLOW_UP_DAY_COUNTS} from '../limits/writing.js';
import {dateOrInstantField} from './calendar.js';
import {
  createIdField,
  createListField,
  createLowercaseField,
  createSingleLineField,
  createStringField,
  createTimeField,
  isEmailAddress,
} from './fields.js';

function createRecipientFields(addressField) {
  const listField = createListField(
    addressField,
    MAX_RECIPIENT_COUNT,
    'validation.tooManyRecipients',
  ).default([]);
  return {to: listField, cc: listField, bcc: listField};
}

function countRecipients({to, cc, bcc}) {
  return [to, cc, bcc].filter(Array.isArray).flat().length;
}

function isStringMap(value) {
  return (
    typeof value === 'object' &&
    Object.values(value).every(entry => typeof entry === 'string')
  );
}

const partialAddressField = createSingleLineField()
  .defined()
  .max(MAX_EMAIL_ADDRESS_LENGTH, 'validation.recipientInvalid');

/** Accepts incomplete addresses, because a draft is saved while it is being typed. */
export const draftSchema = object({
  fromAddress: createLowercaseField().nullable(),
  ...createRecipientFields(partialAddressField),
  displayNames: mixed(isStringMap).default(() => ({})),
  subject: createSingleLineField()
    .max(MAX_SUBJECT_LENGTH, 'validation.subjectTooLong')
    .default(''),
  bodyHtml: createStringField(html => html.replace(/\0/g, ''))
    .max(MAX_BODY_HTML_LENGTH, 'validation.bodyTooLong')
    .default(''),
  replyToMessageId: createIdField().nullable().default(null),
  forwardMessageId: createIdField().nullable().default(null),
  signatureId: createIdField().nullable().default(null),
  trackReceipt: boolean().default(false),
  followUpDays: number()
    .oneOf(FOLLOW_UP_DAY_COUNTS, 'validation.invalid')
    .nullable()
    .default(null),
  followUpAt: createTimeField()
    .nullable()
    .default(null)
    .test(
      'exclusive',
      'validation.invalid',
      (time, {parent}) => !(time && parent.followUpDays),
    ),
  proposedTimes: createListField(
    dateOrInstantField.required('validation.timeInvalid'),
    MAX_PROPOSED_TIME_COUNT,
    'validation.tooManyProposedTimes',
  ).default([]),
  attachmentIds: createListField(
    createIdField().required(),
    MAX_ATTACHMENT_COUNT,
    'validation.tooManyAttachments',
  ).default([]),
});

const recipientFields = createRecipientFields(
  createLowercaseField().test(
    'address',
    'validation.recipientInvalid',
    isEmailAddress,
  ),
);

export const sendMessageSchema = draftSchema.shape({
  ...recipientFields,
  to: recipientFields.to
    .test(
      'minTotal',
      'validation.recipientRequired',
      (_, {parent}) => countRecipients(parent) > 0,
    )
    .test(
      'maxTotal',
      'validation.tooManyRecipients',
      (_, {parent}) => countRecipients(parent) <= MAX_RECIPIENT_COUNT,
    ),
  draftId: createIdField().nullable(),
  sendAt: createTimeField().nullable(),
});
