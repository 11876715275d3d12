import {NotFoundError, RateLimitError} from '../../errors.js';
import {PUBLIC_ROUTE} from '../../http/access.js';
import {handleError} from '../../http/errorHandler.js';
import {getDownloadHeaders} from '../../http/files.js';
import {getAsset} from './assets.js';
import {writeGuestCalendar} from './calendarLinks.js';
import {cancelBooking} from './changeBooking.js';
import {createLimitedRoute} from './guestLimits.js';
import {getGuestLocale} from './guestLocale.js';
import {
  renderBookingPage,
  renderManagePage,
  renderNotFoundPage,
  renderRateLimitPage,
} from './renderPages.js';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self'; connect-src 'self'; style-src 'unsafe-inline'; img-src 'self'; base-uri 'none'; form-action 'self'",
};

const MANAGE_PATHS = {
  summary: '/booked/:token',
  reschedule: '/booked/:token/reschedule',
  cancel: '/booked/:token/cancel',
};

function sendPage(reply, html) {
  return reply.headers(PAGE_HEADERS).send(html);
}

function handlePageError(error, request, reply) {
  if (error instanceof NotFoundError) {
    return sendPage(reply.code(404), renderNotFoundPage());
  }
  if (error instanceof RateLimitError) {
    return sendPage(reply.code(429), renderRateLimitPage());
  }
  return handleError(error, request, reply);
}

/** The routes that a guest's browser navigates to, which answer 404 and 429 with a page. */
export function registerPageRoutes(app, context) {
  const readRoute = createLimitedRoute(context, 'bookingReadsPerIp');
  app.setErrorHandler(handlePageError);

  app.get('/book/:slug', readRoute, async (request, reply) => {
    const options = {
      locale: getGuestLocale(request),
      proposal: request.query.proposal?.toString(),
    };
    return sendPage(
      reply,
      await renderBookingPage(context, request.params.slug, options),
    );
  });

  for (const [step, path] of Object.entries(MANAGE_PATHS)) {
    app.get(path, readRoute, async (request, reply) => {
      const options = {step, locale: getGuestLocale(request)};
      return sendPage(
        reply,
        await renderManagePage(context, request.params.token, options),
      );
    });
  }

  app.post(MANAGE_PATHS.cancel, PUBLIC_ROUTE, async ({params}, reply) => {
    await cancelBooking(context, params.token);
    return reply.redirect(`/booked/${params.token}`, 303);
  });

  app.get(
    '/booked/:token/meeting.ics',
    PUBLIC_ROUTE,
    async ({params}, reply) => {
      const ics = await writeGuestCalendar(context, params.token);
      return reply
        .headers(
          getDownloadHeaders({
            name: 'meeting.ics',
            mime: 'text/calendar; charset=utf-8',
          }),
        )
        .send(ics);
    },
  );

  app.get('/booking-assets/:version/:name', PUBLIC_ROUTE, ({params}, reply) => {
    const {content, headers} = getAsset(params);
    return reply.headers(headers).send(content);
  });
}
