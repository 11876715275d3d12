import {sendMessageSchema} from '@firmpost/common/schemas/messages';
import {object, string} from 'yup';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {sendMessage} from './sendMessage.js';
import {undoSend} from './undoSend.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

const sendHeadersSchema = object({
  'idempotency-key': string().max(MAX_IDEMPOTENCY_KEY_LENGTH),
});

export function registerRoutes(app, context) {
  app.post(
    '/messages/send',
    MAILBOX_ROUTE,
    ({caller, headers, body}, reply) => {
      const idempotencyKey = validateInput(sendHeadersSchema, headers)[
        'idempotency-key'
      ];
      reply.code(201);
      return sendMessage(
        context,
        caller.mailboxId,
        validateInput(sendMessageSchema, body),
        idempotencyKey || undefined,
      );
    },
  );

  app.post('/messages/:id/undo', MAILBOX_ROUTE, ({caller, params}) =>
    undoSend(context, caller.mailboxId, params.id),
  );
}
