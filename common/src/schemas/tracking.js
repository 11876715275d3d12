import {object, string} from 'yup';
import {createChoiceField, createTimeField} from './fields.js';

const NOTIFICATION_KINDS = ['receipt', 'followup', 'booking', 'failure'];

export const notificationListSchema = object({
  kind: createChoiceField(NOTIFICATION_KINDS),
  cursor: string(),
});

/** Takes exactly one of its two fields. */
export const followUpChangeSchema = object({
  status: createChoiceField(['cancelled']),
  dueAt: createTimeField().test(
    'exclusive',
    'validation.timeInvalid',
    (dueAt, {parent}) => Boolean(dueAt) !== Boolean(parent.status),
  ),
});
