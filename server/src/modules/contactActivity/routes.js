import {contactQuerySchema} from '@firmpost/common/schemas/contacts';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {getContactActivity} from './getContactActivity.js';

export function registerRoutes(app, context) {
  app.get('/contacts/activity', MAILBOX_ROUTE, ({caller, query}) =>
    getContactActivity(
      context,
      caller.mailboxId,
      validateInput(contactQuerySchema, query).address,
    ),
  );
}
