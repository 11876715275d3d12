import {
  conversationListSchema,
  threadFlagsSchema,
  threadMoveSchema,
  threadSelectionSchema,
  undoMoveSchema,
} from '@firmpost/common/schemas/conversations';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {deleteThreads, emptyTrash} from './deleteThreads.js';
import {listConversationsAsJson, listFolders} from './listConversations.js';
import {moveThreads, undoMove} from './moveThreads.js';
import {updateThreadFlags} from './updateThreadFlags.js';

export function registerRoutes(app, context) {
  app.get('/folders', MAILBOX_ROUTE, ({caller}) =>
    listFolders(context, caller.mailboxId),
  );

  app.get('/messages', MAILBOX_ROUTE, async ({caller, query}, reply) => {
    const json = await listConversationsAsJson(
      context,
      caller.mailboxId,
      validateInput(conversationListSchema, query),
    );
    return reply.type('application/json').send(json);
  });

  app.patch('/threads', MAILBOX_ROUTE, async ({caller, body}, reply) => {
    await updateThreadFlags(
      context,
      caller.mailboxId,
      validateInput(threadFlagsSchema, body),
    );
    return reply.code(204).send();
  });

  app.post('/threads/move', MAILBOX_ROUTE, async ({caller, body}) => {
    const messages = await moveThreads(
      context,
      caller.mailboxId,
      validateInput(threadMoveSchema, body),
    );
    return {moved: messages.map(({id, folder}) => ({id, folder}))};
  });

  app.post(
    '/threads/undo-move',
    MAILBOX_ROUTE,
    async ({caller, body}, reply) => {
      await undoMove(
        context,
        caller.mailboxId,
        validateInput(undoMoveSchema, body).moved,
      );
      return reply.code(204).send();
    },
  );

  app.post('/threads/delete', MAILBOX_ROUTE, async ({caller, body}, reply) => {
    await deleteThreads(
      context,
      caller.mailboxId,
      validateInput(threadSelectionSchema, body).threadIds,
    );
    return reply.code(204).send();
  });

  app.delete(
    '/folders/trash/messages',
    MAILBOX_ROUTE,
    async ({caller}, reply) => {
      await emptyTrash(context, caller.mailboxId);
      return reply.code(204).send();
    },
  );
}
