import multipart from '@fastify/multipart';
import {MAX_MBOX_FILE_BYTES} from '@firmpost/common/limits/portability';
import {imapAccountSchema} from '@firmpost/common/schemas/portability';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {readUploadedFile} from '../../http/files.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {cancelMailImport, listMailImports} from './mailImports.js';
import {startMboxImport} from './mboxUploads.js';
import {startImapImport} from './startImapImport.js';

export async function registerRoutes(app, context) {
  await app.register(multipart);

  app.post('/imports/mbox', MAILBOX_ROUTE, async (request, reply) => {
    const file = await readUploadedFile(request, {
      maxBytes: MAX_MBOX_FILE_BYTES,
      errorCode: 'mbox_too_large',
    });
    reply.code(201);
    return startMboxImport(context, request.caller.mailboxId, file);
  });

  app.post('/imports/imap', MAILBOX_ROUTE, ({caller, body}, reply) => {
    reply.code(201);
    return startImapImport(
      context,
      caller.mailboxId,
      validateInput(imapAccountSchema, body),
    );
  });

  app.get('/imports/mail', MAILBOX_ROUTE, async ({caller}) =>
    createSinglePage(await listMailImports(context, caller.mailboxId)),
  );

  app.post(
    '/imports/mail/:id/cancel',
    MAILBOX_ROUTE,
    async ({caller, params}, reply) => {
      await cancelMailImport(context, caller.mailboxId, params.id);
      return reply.code(204).send();
    },
  );
}
