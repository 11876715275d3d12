import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@firmpost/common/units';
import {listCalendarMail} from '../../../../dev/harness/externalCalendar.js';
import {
  createBooking,
  createHost,
  listBookings,
  listFreeHours,
} from '../../../test/support/booking.js';
import {
  getFutureTime,
  getNextWeeks,
  listEventValues,
} from '../../../test/support/calendar.js';
import {
  expireDomain,
  listExternalSubjects,
} from '../../../test/support/domains.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {publicClient} = server;

async function createMeeting(settings) {
  const host = await createHost(server, settings);
  return {host, booking: await createBooking(server, host)};
}

const postReschedule = ({path}, start) =>
  publicClient.post(`${path}/reschedule`, {start});
const postCancel = ({path}) => publicClient.post(`${path}/cancel`);

function advanceToHoursBefore({start}, hourCount) {
  return server.advanceClock(
    new Date(start) -
      hourCount * HOUR_MS -
      server.context.clock.getCurrentTime(),
  );
}

async function countReminders({guestEmail}) {
  const subjects = await listExternalSubjects(server, guestEmail);
  return subjects.filter(subject => subject.startsWith('Reminder')).length;
}

test('rescheduling moves the event, even into its own buffer', async () => {
  const {host, booking} = await createMeeting({bufferMin: 15});
  const start = getFutureTime(server, 3, 11);

  await postReschedule(booking, start);

  assert.deepEqual(await listEventValues(host, 'start', getNextWeeks(server)), [
    start,
  ]);
});

test('rescheduling updates the guest’s invitation', async () => {
  const {booking} = await createMeeting();
  const [first] = await listCalendarMail(server, booking.guestEmail);

  await postReschedule(booking, getFutureTime(server, 4));

  const [{event}] = await listCalendarMail(server, booking.guestEmail);
  assert.deepEqual([event.uid, event.sequence], [first.event.uid, 1]);
});

test('rescheduling to a taken slot gets slot_taken', async () => {
  const {host, booking} = await createMeeting();
  const {start} = await createBooking(server, host, {
    start: getFutureTime(server, 4),
  });

  const {body} = await postReschedule(booking, start);

  assert.equal(body.code, 'slot_taken');
});

test('a canceled booking cannot be rescheduled', async () => {
  const {booking} = await createMeeting();
  await postCancel(booking);

  const {body} = await postReschedule(booking, getFutureTime(server, 4));

  assert.equal(body.code, 'booking_not_changeable');
});

test('loading the cancel link changes nothing', async () => {
  const {host, booking} = await createMeeting();

  await publicClient.get(`${booking.path}/cancel`);

  assert.equal((await listBookings(host)).length, 1);
});

test('a booking’s id does not work as its token', async () => {
  const {booking} = await createMeeting();

  const {status} = await postCancel({path: `/booked/${booking.id}`});

  assert.equal(status, 404);
});

test('canceling frees the slot', async () => {
  const {host, booking} = await createMeeting();

  await postCancel(booking);

  assert.ok((await listFreeHours(server, host)).includes(10));
});

test('canceling twice sends one cancellation', async () => {
  const {booking} = await createMeeting();

  await Promise.all([postCancel(booking), postCancel(booking)]);

  const mail = await listCalendarMail(server, booking.guestEmail);
  assert.deepEqual(mail.map(({method}) => method).sort(), [
    'CANCEL',
    'REQUEST',
  ]);
});

test('a guest can cancel while the host cannot send mail', async () => {
  const {host, booking} = await createMeeting();
  await server.waitForJobs();
  await expireDomain(server, host.domain);

  await postCancel(booking);

  assert.deepEqual(await listBookings(host), []);
});

test('the guest is reminded the day before', async () => {
  const {booking} = await createMeeting();

  await advanceToHoursBefore(booking, 23);

  assert.equal(await countReminders(booking), 1);
});

test('a canceled booking sends no reminder', async () => {
  const {booking} = await createMeeting();
  await postCancel(booking);

  await advanceToHoursBefore(booking, 23);

  assert.equal(await countReminders(booking), 0);
});

test('a rescheduled booking sends no reminder for its former time', async () => {
  const {booking} = await createMeeting();
  await postReschedule(booking, getFutureTime(server, 5));

  await advanceToHoursBefore(booking, 23);

  assert.equal(await countReminders(booking), 0);
});
