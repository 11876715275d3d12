import {draftSchema} from '@firmpost/common/schemas/messages';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {deleteDraft, readDraft, saveDraft} from './drafts.js';

export function registerRoutes(app, context) {
  app.put('/drafts/:id', MAILBOX_ROUTE, ({caller, params, body}) =>
    saveDraft(
      context,
      caller.mailboxId,
      params.id,
      validateInput(draftSchema, body),
    ),
  );

  app.delete('/drafts/:id', MAILBOX_ROUTE, async ({caller, params}, reply) => {
    await deleteDraft(context, caller.mailboxId, params.id);
    return reply.code(204).send();
  });

  app.get('/messages/:id/draft', MAILBOX_ROUTE, ({caller, params}) =>
    readDraft(context, caller.mailboxId, params.id),
  );
}
