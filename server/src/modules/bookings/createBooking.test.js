import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {listCalendarMail} from '../../../../dev/harness/externalCalendar.js';
import {
  addBookingPage,
  createBooking,
  createHost,
  fetchPageHtml,
  listBookings,
  listFreeHours,
  postBooking,
} from '../../../test/support/booking.js';
import {
  createEvent,
  getFutureHour,
  getFutureTime,
  getNextWeeks,
  listEvents,
} from '../../../test/support/calendar.js';
import {downloadExport} from '../../../test/support/portability.js';
import {startTestServer} from '../../../test/support/testServer.js';

const MARKUP = '<img src=x onerror=alert(1)>';

const server = await startTestServer({
  settings: {RATE_DAILY_RECIPIENTS_ON_FREE_DOMAIN: '1'},
});

test('a booking creates an event with its guest and note', async () => {
  const host = await createHost(server);

  const {start, guestEmail} = await createBooking(server, host, {note: 'Oak'});

  const [event] = await listEvents(host, getNextWeeks(server));
  assert.deepEqual(
    [event.source, event.start, event.attendees[0].address, event.notes],
    ['booking', start, guestEmail, 'Oak'],
  );
});

test('a booking notifies the host', async () => {
  const host = await createHost(server);

  const {id} = await createBooking(server, host);

  const {body} = await host.client.get('/notifications', {kind: 'booking'});
  assert.deepEqual(
    body.items.map(({refId, action}) => [refId, action]),
    [[id, 'booked']],
  );
});

test('the guest gets an invitation from the host’s address, with their link', async () => {
  const host = await createHost(server);

  const {start, guestEmail, manageUrl} = await createBooking(server, host);

  const [{method, from, event, text}] = await listCalendarMail(
    server,
    guestEmail,
  );
  assert.deepEqual(
    [method, from.address, event.start],
    ['REQUEST', host.address, new Date(start)],
  );
  assert.ok(text.includes(manageUrl));
});

test('the guest’s mail states the time in their zone', async () => {
  const host = await createHost(server);

  const {guestEmail} = await createBooking(server, host, {
    timeZone: 'Asia/Kolkata',
  });

  const [{text}] = await server.externalMail.listMessages(guestEmail);
  assert.match(text, /3:30 PM – 4:30 PM, Kolkata time/);
});

test('a second guest for one slot gets slot_taken', async () => {
  const host = await createHost(server);
  await createBooking(server, host);

  const {status, body} = await postBooking(server, host);

  assert.deepEqual([status, body.code], [409, 'slot_taken']);
});

test('a retry with the same requestId returns the first booking', async () => {
  const host = await createHost(server);
  const requestId = randomUUID();
  const {id} = await createBooking(server, host, {requestId});

  const retry = await createBooking(server, host, {requestId});

  assert.equal(retry.id, id);
});

for (const [clockTime, expectedStatus] of [
  ['11:00', 409],
  ['11:15', 409],
  ['11:30', 201],
]) {
  test(`after an event at 10:00–11:00 with a 15-minute buffer, confirming ${clockTime} gets ${expectedStatus}`, async () => {
    const host = await createHost(server, {durationMin: 30, bufferMin: 15});
    const event = await createEvent(host, getFutureHour(server, 3));

    const {status} = await postBooking(server, host, {
      start: event.start.replace('T10:00', `T${clockTime}`),
    });

    assert.equal(status, expectedStatus);
  });
}

test('an event marked as free blocks no slot', async () => {
  const host = await createHost(server);

  await createEvent(host, {...getFutureHour(server, 3), isFree: true});

  assert.ok((await listFreeHours(server, host)).includes(10));
});

test('the page shows neither events nor the host’s address', async () => {
  const host = await createHost(server);
  await createEvent(host, {...getFutureHour(server, 3), title: 'Merger'});

  assert.doesNotMatch(await fetchPageHtml(server, host.path), /Merger|maya@/);
});

test('a page that is off takes no booking', async () => {
  const host = await createHost(server, {enabled: false});

  const {body} = await postBooking(server, host);

  assert.equal(body.code, 'booking_page_off');
});

test('a booking that cannot be mailed within the daily limit is not made', async () => {
  const host = await createHost(server);
  await createBooking(server, host);

  const {body} = await postBooking(server, host, {
    start: getFutureTime(server, 4),
  });

  assert.equal(body.code, 'booking_unavailable');
  assert.equal((await listBookings(host)).length, 1);
});

for (const path of ['/book/unknown', '/book/a%00b', '/booked/unknown']) {
  test(`${path} answers 404 with a page`, async () => {
    const {status, body} = await server.publicClient.get(path);

    assert.equal(status, 404);
    assert.match(body.toString(), /doesn’t lead anywhere/);
  });
}

test('typed markup stays text on the pages and in the mail', async () => {
  const host = await addBookingPage(
    await server.createOwner({displayName: MARKUP, businessName: MARKUP}),
  );

  const {path, guestEmail} = await createBooking(server, host, {
    guestName: MARKUP,
    note: MARKUP,
  });

  const [mail] = await server.externalMail.listMessages(guestEmail);
  const pages = await Promise.all(
    [host.path, path, `${path}/cancel`, `${path}/reschedule`].map(pagePath =>
      fetchPageHtml(server, pagePath),
    ),
  );
  for (const html of [mail.html, ...pages]) {
    assert.match(html, /&lt;img/);
    assert.doesNotMatch(html, /<img/);
  }
});

test('the data export lists bookings', async () => {
  const host = await createHost(server);
  const {guestEmail} = await createBooking(server, host);

  const files = await downloadExport(host);

  assert.equal(
    JSON.parse(files['data/bookings.json'])[0].guestEmail,
    guestEmail,
  );
});
