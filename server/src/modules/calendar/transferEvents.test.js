import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createEvent,
  getFutureHour,
  getFutureTime,
  listEventValues,
  shareCalendar,
} from '../../../test/support/calendar.js';
import {readNewestMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const RANGE = {from: getFutureTime(server, -10), to: getFutureTime(server, 10)};

async function createTeam() {
  const admin = await server.createOwner();
  const teammate = await server.createTeammate(admin);
  const removeTeammate = (query = {transferToMailboxId: admin.mailboxId}) =>
    admin.client.delete(
      `/mailboxes/${teammate.mailboxId}?${new URLSearchParams(query)}`,
    );
  return {admin, teammate, removeTeammate};
}

test('a transfer moves future events and not past ones', async () => {
  const {admin, teammate, removeTeammate} = await createTeam();
  await createEvent(teammate, {title: 'Past', ...getFutureHour(server, -2)});
  await createEvent(teammate, {title: 'Future', ...getFutureHour(server, 2)});

  await removeTeammate();

  assert.deepEqual(await listEventValues(admin, 'title', RANGE), ['Future']);
});

test('a transfer to an attendee leaves one copy, as its organizer', async () => {
  const {admin, teammate, removeTeammate} = await createTeam();
  await createEvent(teammate, {
    ...getFutureHour(server, 2),
    attendees: [admin.address],
  });
  await server.waitForJobs();
  await admin.client.post(
    `/messages/${(await readNewestMessage(admin)).id}/invitation/rsvp`,
    {rsvp: 'accepted'},
  );
  await server.waitForJobs();

  await removeTeammate();

  assert.deepEqual(await listEventValues(admin, 'isOrganizer', RANGE), [true]);
});

test('removal without a transfer deletes the calendar and its shares', async () => {
  const {admin, teammate, removeTeammate} = await createTeam();
  await shareCalendar(teammate, admin, 'edit');
  await shareCalendar(admin, teammate, 'edit');
  await createEvent(teammate, getFutureHour(server, 2));

  await removeTeammate({confirmAddress: teammate.address});

  const {body} = await admin.client.get('/calendars');
  assert.deepEqual(
    [body.items.length, await listEventValues(admin, 'title', RANGE)],
    [1, []],
  );
});
