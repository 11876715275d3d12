import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {createIcs} from '../../../../dev/samples/invitations.js';
import {
  createEvent,
  deleteEvent,
  importIcs,
  listEvents,
  listEventValues,
  postEvent,
  updateEvent,
} from '../../../test/support/calendar.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {listBusyTimes} from './index.js';

const server = await startTestServer();
const ALL_DAY = {isAllDay: true, start: '2027-01-12', end: '2027-01-13'};

test('a created event is listed with its fields', async () => {
  const owner = await server.createOwner();

  const event = await createEvent(owner, {
    location: 'Studio',
    notes: 'Bring\nsamples',
    reminderMinutes: 10,
  });

  assert.deepEqual(await listEvents(owner), [event]);
  assert.deepEqual(
    [event.start, event.location, event.notes, event.reminderMinutes],
    ['2027-01-04T10:00:00.000Z', 'Studio', 'Bring\nsamples', 10],
  );
});

test('POST /events with a repeated uid creates one event', async () => {
  const owner = await server.createOwner();
  const uid = randomUUID();

  await Promise.all([createEvent(owner, {uid}), createEvent(owner, {uid})]);

  assert.equal((await listEvents(owner)).length, 1);
});

test('PUT /events/:id turns a timed event into an all-day one', async () => {
  const owner = await server.createOwner();
  const event = await createEvent(owner);

  await updateEvent(owner, event, ALL_DAY);

  assert.deepEqual(await listEvents(owner), [{...event, ...ALL_DAY}]);
});

test('DELETE /events/:id removes the event', async () => {
  const owner = await server.createOwner();

  await deleteEvent(owner, await createEvent(owner));

  assert.deepEqual(await listEvents(owner), []);
});

for (const [description, fields, field] of [
  ['an end before the start', {end: '2027-01-04T09:00:00Z'}, 'end'],
  ['an all-day event of no days', {...ALL_DAY, end: ALL_DAY.start}, 'end'],
  ['a time with no offset', {start: '2027-01-04T10:00:00'}, 'start'],
  ['30 February', {...ALL_DAY, end: '2027-02-30'}, 'end'],
  ['an unknown time zone', {timeZone: 'Mars/Olympus'}, 'timeZone'],
  [
    'a line break in the title',
    {title: 'Hi\r\nBcc: x@external.example'},
    'title',
  ],
  ['a malformed attendee', {attendees: ['jonas']}, 'attendees'],
  ['an hourly recurrence', {recurrence: {frequency: 'hourly'}}, 'recurrence'],
  [
    'a recurrence that ends before it starts',
    {recurrence: {frequency: 'daily', until: '2027-01-03'}},
    'recurrence',
  ],
  [
    'a recurrence that cannot be expanded',
    {recurrence: {frequency: 'yearly', interval: 999, count: 999}},
    'recurrence',
  ],
]) {
  test(`POST /events rejects ${description} beside its field`, async () => {
    const {status, body} = await postEvent(await server.createOwner(), fields);

    assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, [field]]);
  });
}

test('GET /events rejects a range of more than 400 days', async () => {
  const {client} = await server.createOwner();

  const {body} = await client.get('/events', {
    from: '2027-01-01',
    to: '2028-02-06',
  });

  assert.match(body.fieldErrors.to, /400 days/);
});

test('GET /events rejects a range with more than 10,000 occurrences', async () => {
  const owner = await server.createOwner();
  const series = Array.from({length: 30}, (_, index) => [
    `UID:${index}`,
    'DTSTART:20270101T090000Z',
    'RRULE:FREQ=DAILY',
  ]);
  await importIcs(server, owner, createIcs(series));

  const {body} = await owner.client.get('/events', {
    from: '2027-01-01',
    to: '2028-01-01',
  });

  assert.equal(body.code, 'too_many_occurrences');
});

for (const [timeZone, offset] of [
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test(`an all-day event keeps its date in ${timeZone}`, async () => {
    const owner = await server.createOwner();
    await createEvent(owner, {...ALL_DAY, timeZone: 'Europe/Berlin'});

    const startsByDay = await Promise.all(
      [11, 12, 13].map(day =>
        listEventValues(owner, 'start', {
          from: `2027-01-${day}T00:00${offset}`,
          to: `2027-01-${day + 1}T00:00${offset}`,
          timeZone,
        }),
      ),
    );

    assert.deepEqual(startsByDay, [[], ['2027-01-12'], []]);
  });
}

async function listBusyIntervals({calendarId}, timeZone = 'UTC') {
  const busyTimes = await listBusyTimes(server.context, calendarId, {
    from: new Date('2027-01-01'),
    to: new Date('2027-02-01'),
    timeZone,
  });
  return busyTimes.map(({start, end}) => [
    start.toISOString(),
    end.toISOString(),
  ]);
}

test('listBusyTimes blocks the local day for an all-day event', async () => {
  const event = await createEvent(await server.createOwner(), ALL_DAY);

  assert.deepEqual(await listBusyIntervals(event, 'Asia/Kolkata'), [
    ['2027-01-11T18:30:00.000Z', '2027-01-12T18:30:00.000Z'],
  ]);
});

test('listBusyTimes ignores free, canceled and unaccepted events', async () => {
  const owner = await server.createOwner();
  const event = await createEvent(owner, {isFree: true});
  const lines = ['DECLINED', 'TENTATIVE', 'NEEDS-ACTION'].map(
    status => `ATTENDEE;PARTSTAT=${status}:mailto:${owner.address}`,
  );
  await importIcs(
    server,
    owner,
    createIcs(
      [...lines, 'STATUS:CANCELLED'].map(line => [
        `UID:${randomUUID()}`,
        'DTSTART;VALUE=DATE:20270105',
        line,
      ]),
    ),
  );

  assert.deepEqual(await listBusyIntervals(event), []);
});

test('handleEventChange is told when a user moves an event and deletes it', async t => {
  const owner = await server.createOwner();
  const event = await createEvent(owner);
  const starts = [];
  server.context.eventChangeHandlers.push((transaction, {after}) =>
    starts.push(after?.start),
  );
  t.after(() => server.context.eventChangeHandlers.pop());

  await deleteEvent(owner, await updateEvent(owner, event, ALL_DAY));

  assert.deepEqual(starts, [new Date(ALL_DAY.start), undefined]);
});
