import {createSingleLineField} from '@firmpost/common/schemas/fields';
import {sendMessageSchema} from '@firmpost/common/schemas/messages';
import {object} from 'yup';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {sendMessage} from './sendMessage.js';
import {cancelSendRequest} from './sendRequests.js';
import {undoSend} from './undoSend.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

const idempotencyKeyField = createSingleLineField().max(
  MAX_IDEMPOTENCY_KEY_LENGTH,
);
const sendHeadersSchema = object({'idempotency-key': idempotencyKeyField});
const undoSchema = object({idempotencyKey: idempotencyKeyField});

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

  app.post(
    '/messages/:id/undo',
    MAILBOX_ROUTE,
    async ({caller, params, body}) => {
      const {idempotencyKey} = validateInput(undoSchema, body);
      // Committed first, since the undo answers 404 for a message that has not arrived yet.
      if (idempotencyKey) {
        await cancelSendRequest(context, caller.mailboxId, idempotencyKey);
      }
      return undoSend(context, caller.mailboxId, params.id);
    },
  );
}
