import {searchQuerySchema} from '@firmpost/common/schemas/conversations';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {suggestContacts} from './contacts.js';

export function registerRoutes(app, context) {
  app.get('/contacts', MAILBOX_ROUTE, async ({caller, query}) =>
    createSinglePage(
      await suggestContacts(
        context,
        caller,
        validateInput(searchQuerySchema, query).q,
      ),
    ),
  );
}
