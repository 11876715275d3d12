import assert from 'node:assert/strict';
import {DAILY_BOOKING_PAGE} from '../../../dev/samples/booking.js';
import {getFutureTime} from './calendar.js';
import {createExternalAddress} from './testServer.js';

export function putBookingPage({client}, settings) {
  return client.put('/booking-page', {...DAILY_BOOKING_PAGE, ...settings});
}

/** Resolves to `user` with their `page` and its `path`. */
export async function addBookingPage(user, settings) {
  const {status, body: page} = await putBookingPage(user, settings);
  assert.equal(status, 200, JSON.stringify(page));
  return {...user, page, path: `/book/${page.slug}`};
}

export async function createHost(server, settings) {
  return addBookingPage(await server.createOwner(), settings);
}

/** By default, for 10:00 UTC in three days. */
export function postBooking(server, {path}, fields) {
  return server.publicClient.post(`${path}/bookings`, {
    start: getFutureTime(server, 3),
    guestName: 'Sam Achebe',
    guestEmail: createExternalAddress(),
    ...fields,
  });
}

/** Resolves to the booking with the `path` of its guest's page. */
export async function createBooking(server, host, fields) {
  const {status, body} = await postBooking(server, host, fields);
  assert.equal(status, 201, JSON.stringify(body));
  return {...body, path: new URL(body.manageUrl).pathname};
}

/** The UTC hour of each free slot, `dayCount` days from today. */
export async function listFreeHours(server, {path}, dayCount = 3) {
  const {body} = await server.publicClient.get(`${path}/slots`, {
    from: getFutureTime(server, dayCount, 0),
    to: getFutureTime(server, dayCount, 24),
  });
  return body.items.map(({start}) => new Date(start).getUTCHours());
}

export async function listBookings({client}, query) {
  return (await client.get('/bookings', query)).body.items;
}

export async function fetchPageHtml({publicClient}, path) {
  return (await publicClient.get(path)).body.toString();
}
