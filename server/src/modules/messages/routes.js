import {
  messageQuerySchema,
  threadQuerySchema,
} from '@firmpost/common/schemas/conversations';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {readMessage, readThread} from './readMessages.js';

export function registerRoutes(app, context) {
  app.get('/messages/:id', MAILBOX_ROUTE, ({caller, params, query}) => {
    const {remoteImages} = validateInput(messageQuerySchema, query);
    return readMessage(context, caller.mailboxId, params.id, {
      allowRemoteImages: remoteImages,
    });
  });

  app.get('/threads/:id', MAILBOX_ROUTE, ({caller, params, query}) => {
    const {folder} = validateInput(threadQuerySchema, query);
    return readThread(context, caller.mailboxId, params.id, folder);
  });
}
