import multipart from '@fastify/multipart';
import {MAX_ICS_FILE_BYTES} from '@firmpost/common/limits/calendar';
import {timeZoneSchema} from '@firmpost/common/schemas/calendar';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {readUploadedFile} from '../../http/files.js';
import {validateInput} from '../../http/validateInput.js';
import {startIcsImport} from './icsImport.js';
import {getImport} from './queries.js';

export async function registerRoutes(app, context) {
  await app.register(multipart);

  app.post('/imports/ics', MAILBOX_ROUTE, async (request, reply) => {
    const {timeZone} = validateInput(timeZoneSchema, request.query);
    const file = await readUploadedFile(request, {
      maxBytes: MAX_ICS_FILE_BYTES,
      errorCode: 'ics_too_large',
    });
    reply.code(201);
    return startIcsImport(context, request.caller.mailboxId, file, timeZone);
  });

  app.get('/imports/:id', MAILBOX_ROUTE, ({caller, params}) =>
    getImport(context.db, caller.mailboxId, params.id),
  );
}
