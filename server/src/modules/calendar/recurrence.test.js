import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createIcs} from '../../../../dev/samples/invitations.js';
import {
  createEvent,
  deleteEvent,
  importIcs,
  listEvents,
  listEventValues,
  putEvent,
  updateEvent,
} from '../../../test/support/calendar.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const YEAR = {from: '2027-01-01', to: '2028-02-01'};

/** `time` is `MM-DDTHH`, in 2027 and UTC. */
function getHour(time) {
  return {start: `2027-${time}:00:00Z`, end: `2027-${time}:45:00Z`};
}

async function listStartHours(owner, range = YEAR) {
  return (await listEventValues(owner, 'start', range)).map(start =>
    start.slice(5, 13),
  );
}

/** By default, four Mondays from 4 January at 10:00. */
async function createSeries(fields) {
  const owner = await server.createOwner();
  await createEvent(owner, {
    title: 'Old',
    recurrence: {frequency: 'weekly', count: 4},
    ...fields,
  });
  return {owner, occurrences: await listEvents(owner, YEAR)};
}

for (const [recurrence, expected] of [
  [
    {frequency: 'daily', until: '2027-01-06'},
    ['01-04T10', '01-05T10', '01-06T10'],
  ],
  [{frequency: 'weekly', interval: 2, count: 2}, ['01-04T10', '01-18T10']],
  [
    {frequency: 'weekly', weekdays: [2, 4], count: 3},
    ['01-05T10', '01-07T10', '01-12T10'],
  ],
  [{frequency: 'monthly', count: 2}, ['01-04T10', '02-04T10']],
  [{frequency: 'yearly'}, ['01-04T10', '01-04T10']],
]) {
  test(`recurrence ${JSON.stringify(recurrence)} expands to its starts`, async () => {
    const {owner} = await createSeries({recurrence});

    assert.deepEqual(await listStartHours(owner), expected);
  });
}

test('a weekly 09:00 event stays at 09:00 across a clock change', async () => {
  const {owner} = await createSeries({
    ...getHour('03-08T14'),
    timeZone: 'America/New_York',
    recurrence: {frequency: 'weekly', count: 2},
  });

  assert.deepEqual(await listStartHours(owner), ['03-08T14', '03-15T13']);
});

test('an occurrence in the skipped hour of a clock change happens an hour later', async () => {
  const {owner} = await createSeries({
    ...getHour('03-13T07'),
    timeZone: 'America/New_York',
    recurrence: {frequency: 'daily', count: 3},
  });

  assert.deepEqual(await listStartHours(owner), [
    '03-13T07',
    '03-14T07',
    '03-15T06',
  ]);
});

for (const [scope, expected] of Object.entries({
  this: {
    titles: ['Old', 'New', 'Old', 'Old'],
    moved: ['01-04T10', '01-12T15', '01-18T10', '01-25T10'],
    kept: ['01-04T10', '01-18T10', '01-25T10'],
  },
  following: {
    titles: ['Old', 'New', 'New', 'New'],
    moved: ['01-04T10', '01-12T15', '01-19T15', '01-26T15'],
    kept: ['01-04T10'],
  },
  all: {
    titles: ['New', 'New', 'New', 'New'],
    moved: ['01-05T15', '01-12T15', '01-19T15', '01-26T15'],
    kept: [],
  },
})) {
  test(`renaming the second occurrence with scope ${scope}`, async () => {
    const {owner, occurrences} = await createSeries();

    await updateEvent(owner, occurrences[1], {scope, title: 'New'});

    assert.deepEqual(
      await listEventValues(owner, 'title', YEAR),
      expected.titles,
    );
  });

  test(`moving the second occurrence with scope ${scope}`, async () => {
    const {owner, occurrences} = await createSeries();

    await updateEvent(owner, occurrences[1], {scope, ...getHour('01-12T15')});

    assert.deepEqual(await listStartHours(owner), expected.moved);
  });

  test(`deleting the second occurrence with scope ${scope}`, async () => {
    const {owner, occurrences} = await createSeries();

    await deleteEvent(owner, occurrences[1], scope);

    assert.deepEqual(await listStartHours(owner), expected.kept);
  });
}

test('moving a series keeps its deleted and moved occurrences', async () => {
  const {owner, occurrences} = await createSeries();
  await deleteEvent(owner, occurrences[1], 'this');
  await updateEvent(owner, occurrences[2], getHour('01-20T08'));

  await updateEvent(owner, occurrences[0], {
    scope: 'all',
    ...getHour('01-04T15'),
  });

  assert.deepEqual(await listStartHours(owner), [
    '01-04T15',
    '01-20T08',
    '01-25T15',
  ]);
});

test('moving the earlier part of a split series earlier adds no occurrence', async () => {
  const {owner, occurrences} = await createSeries();
  await deleteEvent(owner, occurrences[2], 'following');
  const [first] = await listEvents(owner);

  await updateEvent(owner, first, {scope: 'all', ...getHour('01-04T08')});

  assert.deepEqual(await listStartHours(owner), ['01-04T08', '01-11T08']);
});

test('renaming a series keeps the location that one occurrence was given', async () => {
  const {owner, occurrences} = await createSeries();
  await updateEvent(owner, occurrences[1], {location: 'Studio'});

  await updateEvent(owner, occurrences[0], {scope: 'all', title: 'New'});

  const {title, location} = (await listEvents(owner))[1];
  assert.deepEqual([title, location], ['New', 'Studio']);
});

test('an occurrence moved past the end of its series is found there', async () => {
  const {owner, occurrences} = await createSeries();

  await updateEvent(owner, occurrences[3], getHour('06-01T10'));

  assert.deepEqual(
    await listStartHours(owner, {from: '2027-06-01', to: '2027-07-01'}),
    ['06-01T10'],
  );
});

test('a monthly series moved into the next month keeps one day of the month', async () => {
  const {owner, occurrences} = await createSeries({
    ...getHour('01-28T10'),
    recurrence: {frequency: 'monthly', count: 3},
  });

  await updateEvent(owner, occurrences[1], {
    scope: 'all',
    ...getHour('03-02T10'),
  });

  assert.deepEqual(await listStartHours(owner), [
    '02-02T10',
    '03-02T10',
    '04-02T10',
  ]);
});

test('removing the recurrence leaves the edited occurrence', async () => {
  const {owner, occurrences} = await createSeries();

  await updateEvent(owner, occurrences[2], {scope: 'all', recurrence: null});

  assert.deepEqual(await listStartHours(owner), ['01-18T10']);
});

test('simultaneous changes to different occurrences are all kept', async () => {
  const {owner, occurrences} = await createSeries();

  await Promise.all(
    occurrences.map((occurrence, index) =>
      updateEvent(owner, occurrence, {title: `Week ${index}`}),
    ),
  );

  assert.deepEqual(await listEventValues(owner, 'title'), [
    'Week 0',
    'Week 1',
    'Week 2',
    'Week 3',
  ]);
});

test('a recurrenceId that the series lacks gets 404', async () => {
  const {owner, occurrences} = await createSeries();

  const {status} = await putEvent(owner, occurrences[0], {
    recurrenceId: '2027-01-05T10:00:00Z',
  });

  assert.equal(status, 404);
});

async function importSecondTuesdays() {
  const owner = await server.createOwner();
  await importIcs(
    server,
    owner,
    createIcs([
      [
        'SUMMARY:Board',
        'DTSTART:20270112T100000Z',
        'RRULE:FREQ=MONTHLY;BYDAY=2TU;COUNT=2',
      ],
    ]),
  );
  return {owner, occurrences: await listEvents(owner)};
}

test('a custom rule survives a change of hour', async () => {
  const {owner, occurrences} = await importSecondTuesdays();

  await updateEvent(owner, occurrences[0], {
    scope: 'all',
    ...getHour('01-12T15'),
  });

  assert.deepEqual(await listStartHours(owner), ['01-12T15', '02-09T15']);
});

test('a custom rule cannot move to other days', async () => {
  const {owner, occurrences} = await importSecondTuesdays();

  const {body} = await putEvent(owner, occurrences[0], {
    scope: 'all',
    ...getHour('01-13T10'),
  });

  assert.equal(body.code, 'recurrence_custom');
});
