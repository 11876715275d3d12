export const routes = {
  'GET /booking-page': {},
  'PUT /booking-page': {},
  'GET /booking-page/slots': {},
  'GET /bookings': {},
  'GET /time-zones': {},
  'GET /out-of-office': {},
  'PUT /out-of-office': {},
  'DELETE /out-of-office': {},
  'GET /contacts/activity': {},
};
