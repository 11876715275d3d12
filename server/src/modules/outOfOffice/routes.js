import {outOfOfficeSchema} from '@firmpost/common/schemas/outOfOffice';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {deleteOutOfOffice, getOutOfOffice, saveOutOfOffice} from './periods.js';

export function registerRoutes(app, context) {
  app.get('/out-of-office', MAILBOX_ROUTE, ({caller}) =>
    getOutOfOffice(context, caller.mailboxId),
  );

  app.put('/out-of-office', MAILBOX_ROUTE, ({caller, body}) =>
    saveOutOfOffice(
      context,
      caller.mailboxId,
      validateInput(outOfOfficeSchema, body),
    ),
  );

  app.delete('/out-of-office', MAILBOX_ROUTE, async ({caller}, reply) => {
    await deleteOutOfOffice(context, caller.mailboxId);
    return reply.code(204).send();
  });
}
