import {MAILBOX_ROUTE} from '../../http/access.js';
import {getDownloadHeaders} from '../../http/files.js';
import {exportData} from './exportData.js';

export function registerRoutes(app, context) {
  app.get('/me/export', MAILBOX_ROUTE, async ({caller}, reply) => {
    const archive = await exportData(context, caller);
    reply.headers(
      getDownloadHeaders({
        name: 'firmpost-export.zip',
        mime: 'application/zip',
      }),
    );
    return archive;
  });
}
