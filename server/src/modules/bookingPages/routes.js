import {bookingPageSchema} from '@firmpost/common/schemas/booking';
import {timeZoneSchema} from '@firmpost/common/schemas/calendar';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {getBookingPage, saveBookingPage} from './bookingPages.js';
import {listTimeZones} from './listTimeZones.js';

export function registerRoutes(app, context) {
  app.get('/booking-page', MAILBOX_ROUTE, ({caller, query}) =>
    getBookingPage(
      context,
      caller.mailboxId,
      validateInput(timeZoneSchema, query).timeZone,
    ),
  );

  app.put('/booking-page', MAILBOX_ROUTE, ({caller, body}) =>
    saveBookingPage(
      context,
      caller.mailboxId,
      validateInput(bookingPageSchema, body),
    ),
  );

  app.get('/time-zones', () => createSinglePage(listTimeZones()));
}
