import {
  bookingListSchema,
  bookingSchema,
  rescheduleSchema,
  slotRangeSchema,
} from '@firmpost/common/schemas/booking';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {getHostBySlug} from '../bookingPages/index.js';
import {rescheduleBooking} from './changeBooking.js';
import {createBooking} from './createBooking.js';
import {createLimitedRoute} from './guestLimits.js';
import {getGuestLocale} from './guestLocale.js';
import {registerPageRoutes} from './pageRoutes.js';
import {
  getBookingByToken,
  listBookings,
  serializeForGuest,
} from './readBookings.js';
import {listOwnSlots, listRescheduleSlots, listSlots} from './slots.js';

function registerGuestRoutes(app, context) {
  const {config, db} = context;
  const readRoute = createLimitedRoute(context, 'bookingReadsPerIp');
  const writeRoute = createLimitedRoute(context, 'bookingRequestsPerIp');

  app.get('/book/:slug/slots', readRoute, async ({params, query}) => {
    const {from, to} = validateInput(slotRangeSchema, query);
    const range = {from: from && new Date(from), to: to && new Date(to)};
    const host = await getHostBySlug(db, params.slug);
    return createSinglePage(await listSlots(context, host, {range}));
  });

  app.post('/book/:slug/bookings', writeRoute, async (request, reply) => {
    const input = {
      ...validateInput(bookingSchema, request.body),
      locale: getGuestLocale(request),
    };
    const booking = await createBooking(context, request.params.slug, input);
    return reply.code(201).send(serializeForGuest(config, booking));
  });

  app.get('/booked/:token/slots', readRoute, async ({params}) => {
    const booking = await getBookingByToken(context, params.token);
    return createSinglePage(await listRescheduleSlots(context, booking));
  });

  app.post('/booked/:token/reschedule', writeRoute, async ({params, body}) => {
    const input = validateInput(rescheduleSchema, body);
    return serializeForGuest(
      config,
      await rescheduleBooking(context, params.token, input),
    );
  });
}

export async function registerRoutes(app, context) {
  await app.register(async scope => registerPageRoutes(scope, context));
  registerGuestRoutes(app, context);

  app.get('/booking-page/slots', MAILBOX_ROUTE, async ({caller}) =>
    createSinglePage(await listOwnSlots(context, caller.mailboxId)),
  );

  app.get('/bookings', MAILBOX_ROUTE, async ({caller, query}) => {
    const filter = validateInput(bookingListSchema, query);
    return createSinglePage(
      await listBookings(context, caller.mailboxId, filter),
    );
  });
}
