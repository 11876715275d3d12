import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {before, describe, test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {exportIcs, importIcs, listEvents} from '../support/calendar.js';
import {startTestServer} from '../support/testServer.js';

const {CORPUS_DIRECTORY} = process.env;
assert.ok(
  CORPUS_DIRECTORY,
  'Set CORPUS_DIRECTORY to a directory that holds calendar/expected.json',
);

const readCorpusFile = fileName =>
  readFile(
    path.resolve(
      import.meta.dirname,
      '../../..',
      CORPUS_DIRECTORY,
      'calendar',
      fileName,
    ),
  );
const {files} = JSON.parse(await readCorpusFile('expected.json'));
const server = await startTestServer();

const removeMilliseconds = time => time.replace('.000Z', 'Z');

async function assertEvent(user, expected) {
  const events = await listEvents(user, {
    from: expected.start,
    to: new Date(Date.parse(expected.start) + DAY_MS).toISOString(),
  });
  const event = events.find(
    ({title, start}) =>
      removeMilliseconds(start) === expected.start &&
      (title === expected.title || expected.first_is_overridden),
  );
  assert.ok(event, `"${expected.title}" does not start at ${expected.start}`);
  // The list shows an override of the first occurrence, while the expected values are those of the series.
  const {body: series} = await user.client.get(`/events/${event.id}`);
  assert.deepEqual(
    [
      series.title,
      removeMilliseconds(series.end),
      series.isAllDay,
      Boolean(series.recurrence),
    ],
    [expected.title, expected.end, expected.all_day, expected.recurring],
  );
}

async function assertOccurrences(
  user,
  {from, before: to, only_title: onlyTitle, items},
) {
  const formatItems = list =>
    list
      .map(({start, title}) => `${removeMilliseconds(start)} ${title}`)
      .sort();
  const events = await listEvents(user, {from, to});
  assert.deepEqual(
    formatItems(
      events.filter(
        ({title, start}) => start >= from && title === (onlyTitle ?? title),
      ),
    ),
    formatItems(items),
  );
}

async function assertCalendar(user, {events, occurrences = []}) {
  for (const event of events) {
    await assertEvent(user, event);
  }
  for (const range of occurrences) {
    await assertOccurrences(user, range);
  }
}

async function importForNewOwner(content) {
  const owner = await server.createOwner();
  const {problems} = await importIcs(server, owner, content);
  assert.deepEqual(problems, []);
  return owner;
}

for (const serverZone of ['UTC', 'Pacific/Auckland']) {
  describe(`with the server in ${serverZone}`, () => {
    before(() => {
      process.env.TZ = serverZone;
    });

    for (const [fileName, expected] of Object.entries(files)) {
      test(`${fileName} has its expected times and occurrences`, async () => {
        const owner = await importForNewOwner(await readCorpusFile(fileName));

        await assertCalendar(owner, expected);
      });

      test(`${fileName} keeps them through an export and a second import`, async () => {
        const owner = await importForNewOwner(await readCorpusFile(fileName));

        const secondOwner = await importForNewOwner(await exportIcs(owner));

        await assertCalendar(secondOwner, expected);
      });
    }
  });
}
