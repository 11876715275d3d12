import {Readable} from 'node:stream';
import multipart from '@fastify/multipart';
import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {getDownloadHeaders, readUploadedFile} from '../../http/files.js';
import {openAttachment, serializeAttachment} from './attachments.js';
import {uploadAttachment} from './uploads.js';

export async function registerRoutes(app, context) {
  await app.register(multipart);

  app.post('/attachments', MAILBOX_ROUTE, async (request, reply) => {
    const file = await readUploadedFile(request, {
      maxBytes: MAX_ATTACHMENT_TOTAL_BYTES,
      errorCode: 'attachments_too_large',
    });
    reply.code(201);
    return serializeAttachment(
      await uploadAttachment(context, request.caller.mailboxId, file),
    );
  });

  app.get('/attachments/:id', MAILBOX_ROUTE, async (request, reply) => {
    const {attachment, chunks} = await openAttachment(
      context,
      request.caller.mailboxId,
      request.params.id,
    );
    reply.headers(getDownloadHeaders(attachment));
    return Readable.from(chunks, {objectMode: false});
  });
}
