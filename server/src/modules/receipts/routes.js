import {PUBLIC_ROUTE} from '../../http/access.js';
import {extractPixelTokens} from '../../html/trackingPixel.js';
import {recordOpen} from './recordOpen.js';

const TRANSPARENT_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

export function registerRoutes(app, context) {
  // Every token gets the same response, and a link checker's HEAD request is not an open.
  app.get('/receipts/:token', PUBLIC_ROUTE, async ({method, params}, reply) => {
    const [pixelToken] = extractPixelTokens(params.token);
    if (pixelToken && method === 'GET') {
      await recordOpen(context, pixelToken);
    }
    reply.headers({
      'Content-Type': 'image/gif',
      'Cache-Control': 'no-store, no-cache, max-age=0',
      // Webmail loads it from another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    return TRANSPARENT_GIF;
  });
}
