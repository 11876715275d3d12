import multipart from '@fastify/multipart';
import {signatureSchema} from '@firmpost/common/schemas/signatures';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {readUploadedFile} from '../../http/files.js';
import {registerCollectionRoutes} from '../../http/registerCollectionRoutes.js';
import {IMAGE_UPLOAD_LIMIT} from '../../images/reencodeImage.js';
import {uploadSignaturePhoto} from './photos.js';
import {
  createSignature,
  deleteSignature,
  listSignatures,
  updateSignature,
} from './signatures.js';

export async function registerRoutes(app, context) {
  await app.register(multipart);

  registerCollectionRoutes(app, context, {
    path: '/signatures',
    schema: signatureSchema,
    listRecords: listSignatures,
    createRecord: createSignature,
    updateRecord: updateSignature,
    deleteRecord: deleteSignature,
  });

  app.post('/signatures/photos', MAILBOX_ROUTE, async (request, reply) => {
    const {chunks} = await readUploadedFile(request, IMAGE_UPLOAD_LIMIT);
    reply.code(201);
    return uploadSignaturePhoto(context, request.caller.mailboxId, chunks);
  });
}
