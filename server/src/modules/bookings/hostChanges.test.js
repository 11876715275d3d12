import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {listCalendarMail} from '../../../../dev/harness/externalCalendar.js';
import {
  addBookingPage,
  createBooking,
  createHost,
  fetchPageHtml,
  listBookings,
} from '../../../test/support/booking.js';
import {
  deleteEvent,
  getFutureHour,
  getFutureTime,
  getNextWeeks,
  listEvents,
  updateEvent,
} from '../../../test/support/calendar.js';
import {
  addActiveDomain,
  listExternalSubjects,
} from '../../../test/support/domains.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createMeeting(user) {
  const host = await addBookingPage(user ?? (await server.createOwner()));
  const booking = await createBooking(server, host, {
    start: getFutureTime(server, 40),
  });
  const [event] = await listEvents(host, getNextWeeks(server));
  await server.waitForJobs();
  return {host, booking, event};
}

async function removeHost(createQuery) {
  const admin = await createHost(server);
  const meeting = await createMeeting(await server.createTeammate(admin));
  const query = new URLSearchParams(createQuery({admin, ...meeting}));
  await admin.client.delete(`/mailboxes/${meeting.host.mailboxId}?${query}`);
  return {admin, ...meeting};
}

const transferHost = () =>
  removeHost(({admin}) => ({transferToMailboxId: admin.mailboxId}));
const requestDeletion = ({client, password}) =>
  client.post('/me/deletion', {password});

test('moving the event sends the guest its new time', async () => {
  const {host, booking, event} = await createMeeting();
  const timing = getFutureHour(server, 5, 20);

  await updateEvent(host, event, timing);

  const [mail] = await listCalendarMail(server, booking.guestEmail);
  assert.deepEqual(
    [mail.event.start, mail.event.sequence],
    [new Date(timing.start), 1],
  );
});

test('the guest learns of a new location, but not the host’s title or notes', async () => {
  const {host, booking, event} = await createMeeting();

  await updateEvent(host, event, {
    location: 'Studio',
    title: 'Secret',
    notes: 'Secret',
  });

  const [{text, ics}] = await listCalendarMail(server, booking.guestEmail);
  assert.match(text, /Where: Studio/);
  assert.doesNotMatch(text + ics, /Secret/);
});

test('deleting the event cancels the booking for the guest', async () => {
  const {host, booking, event} = await createMeeting();

  await deleteEvent(host, event);

  const [{method}] = await listCalendarMail(server, booking.guestEmail);
  assert.equal(method, 'CANCEL');
  assert.match(await fetchPageHtml(server, booking.path), /is canceled/);
});

test('a transfer gives upcoming bookings to the colleague', async () => {
  const {admin, booking} = await transferHost();

  assert.deepEqual(
    (await listBookings(admin)).map(({id}) => id),
    [booking.id],
  );
});

test('a transfer tells the guest who the new host is', async () => {
  const {booking} = await transferHost();

  const [subject] = await listExternalSubjects(server, booking.guestEmail);
  assert.equal(subject, 'Updated: Meeting with Maya Lind');
});

test('after a transfer, the teammate’s link leads to the colleague', async () => {
  const {host} = await transferHost();

  assert.match(await fetchPageHtml(server, host.path), /Meet with Maya Lind/);
});

test('deleting a teammate tells their guests', async () => {
  const {booking} = await removeHost(({host}) => ({
    confirmAddress: host.address,
  }));

  const [subject] = await listExternalSubjects(server, booking.guestEmail);
  assert.equal(subject, 'Canceled: Meeting with Tom Okafor');
});

test('after a move to a new domain, the same link books and mails from the new address', async () => {
  const host = await createHost(server);
  const domain = await addActiveDomain(server, host);
  await host.client.post(`/domains/${domain.id}/move-mailboxes`);

  const {guestEmail} = await createBooking(server, host);

  const [{from}] = await listCalendarMail(server, guestEmail);
  assert.equal(from.address, `maya@${domain.name}`);
});

test('a deletion request takes the public pages down', async () => {
  const {host, booking} = await createMeeting();

  await requestDeletion(host);

  for (const path of [host.path, `${host.path}/slots`, booking.path]) {
    assert.equal((await server.publicClient.get(path)).status, 404);
  }
});

test('the purge tells the guests of meetings that are still to come', async () => {
  const {host, booking} = await createMeeting();
  await requestDeletion(host);

  await server.advanceClock(28 * DAY_MS);

  const [subject] = await listExternalSubjects(server, booking.guestEmail);
  assert.equal(subject, 'Canceled: Meeting with Maya Lind');
});
