import {object} from 'yup';
import {MAX_TEMPLATE_HTML_LENGTH} from '../limits/writing.js';
import {createNameField} from './fields.js';
import {draftSchema} from './messages.js';

export const templateSchema = object({
  name: createNameField('validation.templateNameRequired'),
  subject: draftSchema.fields.subject,
  bodyHtml: draftSchema.fields.bodyHtml.max(
    MAX_TEMPLATE_HTML_LENGTH,
    'validation.templateTooLong',
  ),
});
