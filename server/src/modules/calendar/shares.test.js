import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createEvent,
  deleteEvent,
  getCalendarId,
  listEvents,
  listEventValues,
  postEvent,
  putEvent,
  shareCalendar,
} from '../../../test/support/calendar.js';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createSharedEvent(access) {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  const event = await createEvent(owner, {
    location: 'Studio',
    notes: 'Private',
  });
  await shareCalendar(owner, teammate, access);
  return {owner, teammate, event};
}

test('a calendar is private until it is shared, even from an admin', async () => {
  const admin = await server.createOwner();
  const event = await createEvent(await server.createTeammate(admin));

  const {status} = await admin.client.get(`/events/${event.id}`);

  assert.deepEqual([status, await listEvents(admin)], [404, []]);
});

test('view access gives times and titles only', async () => {
  const {teammate, event} = await createSharedEvent('view');
  const {id, calendarId, recurrenceId, title, isAllDay, start, end} = event;
  const expected = {
    id,
    calendarId,
    recurrenceId,
    title,
    isAllDay,
    start,
    end,
    canEdit: false,
  };

  const {body} = await teammate.client.get(`/events/${id}`);

  assert.deepEqual(
    [body, ...(await listEvents(teammate))],
    [expected, expected],
  );
});

for (const [name, sendWrite] of Object.entries({
  create: (user, {calendarId}) => postEvent(user, {calendarId}),
  update: (user, event) => putEvent(user, event, {title: 'Changed'}),
  delete: deleteEvent,
})) {
  test(`view access cannot ${name} an event`, async () => {
    const {owner, teammate, event} = await createSharedEvent('view');

    const {status, body} = await sendWrite(teammate, event);

    assert.deepEqual(
      [status, body.code, await listEvents(owner)],
      [403, 'calendar_read_only', [event]],
    );
  });

  test(`edit access can ${name} an event`, async () => {
    const {owner, teammate, event} = await createSharedEvent('edit');

    await sendWrite(teammate, event);

    assert.notDeepEqual(await listEventValues(owner, 'title'), [event.title]);
  });
}

test('edit access cannot read or change shares, nor export', async () => {
  const {
    teammate: {client, mailboxId},
    event,
  } = await createSharedEvent('edit');
  const path = `/calendars/${event.calendarId}`;

  const responses = [
    await client.get(`${path}/shares`),
    await client.put(`${path}/shares`, {mailboxId, access: 'view'}),
    await client.get(`${path}/export`),
  ];

  assert.deepEqual(
    responses.map(({status}) => status),
    [403, 403, 403],
  );
});

test('ending a share hides the calendar', async () => {
  const {owner, teammate} = await createSharedEvent('edit');

  await shareCalendar(owner, teammate, null);

  assert.deepEqual(await listEvents(teammate), []);
});

test('a calendar cannot be shared outside its account', async () => {
  const {status} = await shareCalendar(
    await server.createOwner(),
    await server.createOwner(),
    'view',
  );

  assert.equal(status, 404);
});

test('GET /calendars lists the own calendar first, and a shared one in another color', async () => {
  const {teammate, event} = await createSharedEvent('view');

  const {body} = await teammate.client.get('/calendars');

  assert.deepEqual(
    body.items.map(({id, access, color}) => [id, access, color]),
    [
      [await getCalendarId(teammate), 'owner', 'blue'],
      [event.calendarId, 'view', 'orange'],
    ],
  );
});

test('a change reaches the socket of a teammate who can see the calendar', async t => {
  const {owner, teammate} = await createSharedEvent('view');
  const {socket, changes} = await server.connectSocket(
    teammate.session.accessToken,
  );
  t.after(() => socket.close());

  await createEvent(owner);

  await waitUntil(() => changes.some(({topic}) => topic === 'calendar'));
});
