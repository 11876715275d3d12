import {MAX_NOTE_LENGTH} from '../limits/booking.js';
import {dateField, timeZoneSchema} from './calendar.js';
import {createMultilineField} from './fields.js';

export const outOfOfficeSchema = timeZoneSchema.shape({
  firstDay: dateField,
  lastDay: dateField.test(
    'order',
    'validation.endBeforeStart',
    (lastDay, {parent}) => !(lastDay < parent.firstDay),
  ),
  message: createMultilineField()
    .required('validation.automaticReplyRequired')
    .max(MAX_NOTE_LENGTH, 'validation.noteTooLong'),
});
