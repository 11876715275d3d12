import {object} from 'yup';
import {SPAM_THRESHOLDS} from '../limits/mail.js';
import {createChoiceField, createEmailField} from './fields.js';

export const senderRuleSchema = object({address: createEmailField()});

export const spamSettingsSchema = object({
  sensitivity: createChoiceField(Object.keys(SPAM_THRESHOLDS)).required(
    'validation.required',
  ),
});
