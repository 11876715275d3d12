import {sendMessageSchema} from '@firmpost/common/schemas/messages';
import {array, string} from 'yup';
import {isBlockedFile} from '../../utils/files';
import {addRecipients, parseRecipients} from '../../utils/recipients';

export const NO_TYPED_RECIPIENTS = {to: '', cc: '', bcc: ''};

/** Returns the draft in the form's `values`, including recipients that are not chips yet. */
export function getDraft({typedRecipients = {}, ...draft}) {
  return Object.entries(typedRecipients).reduce(
    (result, [field, text = '']) =>
      addRecipients(result, field, parseRecipients(text)),
    draft,
  );
}

/** The server's rules for a send, plus those that it checks against the mailbox. */
export function createComposeSchema(fromAddresses, aliasAddresses) {
  return sendMessageSchema.transform(getDraft).shape({
    fromAddress: string().oneOf(fromAddresses, 'compose.fromUnavailable'),
    proposedTimes: array().test(
      'sender',
      'errors.proposal_from_alias',
      (starts, {parent}) =>
        starts.length === 0 || !aliasAddresses.includes(parent.fromAddress),
    ),
    attachments: array().test(
      'scan',
      'compose.attachments.removeBlocked',
      files => !files.some(isBlockedFile),
    ),
  });
}
