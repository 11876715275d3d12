import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_ICS_FILE_BYTES} from '@firmpost/common/limits/calendar';
import {createIcs, formatIcsTime} from '../../../../dev/samples/invitations.js';
import {
  createEvent,
  deleteEvent,
  exportIcs,
  getFutureTime,
  importIcs,
  listEvents,
  listEventValues,
  postIcs,
  updateEvent,
} from '../../../test/support/calendar.js';
import {countRows} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const START_LINE = 'DTSTART:20270112T100000Z';

test('importing a file twice adds no duplicates, with or without UIDs', async () => {
  const owner = await server.createOwner();
  const content = createIcs([
    ['UID:1', 'SUMMARY:First', START_LINE],
    ['SUMMARY:Second', START_LINE],
  ]);
  await importIcs(server, owner, content);

  const {importedCount, unchangedCount} = await importIcs(
    server,
    owner,
    content,
  );

  assert.deepEqual(
    [importedCount, unchangedCount, (await listEvents(owner)).length],
    [0, 2, 2],
  );
});

test('a higher sequence replaces the imported event', async () => {
  const owner = await server.createOwner();
  await importIcs(
    server,
    owner,
    createIcs([['UID:1', 'SUMMARY:Old', START_LINE]]),
  );

  await importIcs(
    server,
    owner,
    createIcs([['UID:1', 'SEQUENCE:1', 'SUMMARY:New', START_LINE]]),
  );

  assert.deepEqual(await listEventValues(owner, 'title'), ['New']);
});

test('an unreadable event is listed, and the rest are imported', async () => {
  const owner = await server.createOwner();

  const {problems} = await importIcs(
    server,
    owner,
    createIcs([['SUMMARY:No date'], ['SUMMARY:Valid', START_LINE]]),
  );

  assert.deepEqual(
    [problems, await listEventValues(owner, 'title')],
    [[{title: 'No date', reason: 'date_invalid'}], ['Valid']],
  );
});

test('an import mails nobody and keeps no file', async () => {
  const owner = await server.createOwner();
  const address = createExternalAddress();

  await importIcs(
    server,
    owner,
    createIcs([
      [
        `DTSTART:${formatIcsTime(getFutureTime(server, 2))}`,
        `ORGANIZER:mailto:${owner.address}`,
        `ATTENDEE:mailto:${address}`,
      ],
    ]),
  );

  assert.deepEqual(
    [
      await server.externalMail.listMessages(address),
      await countRows(server, owner, 'blobs'),
    ],
    [[], 0],
  );
});

for (const [code, content] of Object.entries({
  ics_invalid: 'Subject,Start Date',
  ics_too_large: Buffer.alloc(MAX_ICS_FILE_BYTES + 1),
})) {
  test(`POST /imports/ics rejects a file with ${code}`, async () => {
    const {body} = await postIcs(await server.createOwner(), content);

    assert.equal(body.code, code);
  });
}

test('an export imported into another calendar gives the same occurrences', async () => {
  const [source, target] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const timeZone = 'Europe/Berlin';
  await createEvent(source, {
    timeZone,
    notes: 'a;b,c\\n\nEND:VEVENT',
    reminderMinutes: 30,
    recurrence: {frequency: 'weekly', until: '2027-01-25'},
  });
  const [first, second] = await listEvents(source);
  await deleteEvent(source, first, 'this');
  await updateEvent(source, second, {title: 'Größe ändern 日本語'.repeat(8)});
  await createEvent(source, {
    timeZone,
    isAllDay: true,
    start: '2027-01-12',
    end: '2027-01-14',
    isFree: true,
    reminderMinutes: 0,
  });

  await importIcs(server, target, await exportIcs(source), timeZone);

  const listContent = async user =>
    (await listEvents(user)).map(({id, calendarId, ...content}) => content);
  assert.deepEqual(await listContent(target), await listContent(source));
});
