import multipart from '@fastify/multipart';
import {websiteDraftSchema} from '@firmpost/common/schemas/websites';
import {ADMIN_ROUTE, PUBLIC_ROUTE} from '../../http/access.js';
import {readUploadedFile} from '../../http/files.js';
import {validateInput} from '../../http/validateInput.js';
import {IMAGE_UPLOAD_LIMIT} from '../../images/reencodeImage.js';
import {renderView} from '../../views.js';
import {findDomainByHostname, findDomainByName} from './hostnames.js';
import {getLogoPath, readLogo, uploadLogo} from './logos.js';
import {findPublishedContent, renderPublishedSite} from './publicSites.js';
import {
  getWebsite,
  publishWebsite,
  saveWebsite,
  unpublishWebsite,
} from './websites.js';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; base-uri 'none'; form-action 'none'",
};
const LOGO_HEADERS = {
  'Content-Type': 'image/png',
  'Cache-Control': 'public, max-age=3600',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

function registerPublicRoutes(app, context) {
  const {db} = context;

  async function sendSite(reply, domain) {
    const html = await renderPublishedSite(context, domain);
    return reply
      .code(html ? 200 : 404)
      .headers(PAGE_HEADERS)
      .send(html ?? renderView('sites/notFound'));
  }

  app.get('/', PUBLIC_ROUTE, async ({hostname}, reply) =>
    sendSite(reply, await findDomainByHostname(db, hostname)),
  );

  app.get('/sites/:domainName', PUBLIC_ROUTE, async ({params}, reply) =>
    sendSite(reply, await findDomainByName(db, params.domainName)),
  );

  app.get(getLogoPath(':logoId'), PUBLIC_ROUTE, async ({params}, reply) => {
    const content = await readLogo(context, params.logoId);
    return reply.headers(LOGO_HEADERS).send(content);
  });

  // The reverse proxy asks this before it obtains a certificate for a host name.
  app.get('/site-hosts/check', PUBLIC_ROUTE, async ({query}, reply) => {
    const domain = await findDomainByHostname(db, String(query.domain));
    return reply
      .code((await findPublishedContent(db, domain)) ? 200 : 404)
      .send();
  });
}

export async function registerRoutes(app, context) {
  await app.register(multipart);
  registerPublicRoutes(app, context);

  app.get('/website', ADMIN_ROUTE, ({caller}) =>
    getWebsite(context, caller.accountId),
  );

  app.put('/website', ADMIN_ROUTE, ({caller, body}) =>
    saveWebsite(
      context,
      caller.accountId,
      validateInput(websiteDraftSchema, body),
    ),
  );

  app.post('/website/publish', ADMIN_ROUTE, ({caller}) =>
    publishWebsite(context, caller.accountId),
  );

  app.post('/website/unpublish', ADMIN_ROUTE, ({caller}) =>
    unpublishWebsite(context, caller.accountId),
  );

  app.post('/website/logo', ADMIN_ROUTE, async (request, reply) => {
    const {chunks} = await readUploadedFile(request, IMAGE_UPLOAD_LIMIT);
    reply.code(201);
    return uploadLogo(context, request.caller.accountId, chunks);
  });
}
