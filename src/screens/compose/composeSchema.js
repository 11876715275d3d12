import {sendMessageSchema} from '@firmpost/common/schemas/messages';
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

export const composeSchema = sendMessageSchema.transform(getDraft);
