import {createSinglePage} from '../pagination.js';
import {MAILBOX_ROUTE} from './access.js';
import {validateInput} from './validateInput.js';

/** Registers GET, POST, PUT and DELETE for a mailbox's records, which are few enough for one page. */
export function registerCollectionRoutes(
  app,
  context,
  {path, schema, listRecords, createRecord, updateRecord, deleteRecord},
) {
  app.get(path, MAILBOX_ROUTE, async ({caller}) =>
    createSinglePage(await listRecords(context, caller.mailboxId)),
  );

  app.post(path, MAILBOX_ROUTE, ({caller, body}, reply) => {
    reply.code(201);
    return createRecord(context, caller.mailboxId, validateInput(schema, body));
  });

  app.put(`${path}/:id`, MAILBOX_ROUTE, ({caller, params, body}) =>
    updateRecord(
      context,
      caller.mailboxId,
      params.id,
      validateInput(schema, body),
    ),
  );

  app.delete(`${path}/:id`, MAILBOX_ROUTE, async ({caller, params}, reply) => {
    await deleteRecord(context, caller.mailboxId, params.id);
    return reply.code(204).send();
  });
}
