import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@firmpost/common/units';
import fc from 'fast-check';
import {
  listAllPages,
  listSubjects,
  queueMessage,
  receiveMessage,
  seedMessages,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {getTimeFromNow} from '../../../test/support/time.js';

const server = await startTestServer();
const owner = await server.createOwner();

await receiveMessage(server, owner, {
  subject: 'Kitchen',
  from: 'Jonas Weber <jweber@millhouse.example>',
  text: 'Meet at the Café on Hauptstraße, with Elena.',
});
await receiveMessage(server, owner, {
  subject: 'Chisels',
  from: 'kenji@tanaka.example',
  text: '明日の会議は東京で行います。请查收报价单。',
});
await receiveMessage(server, owner, {
  subject: 'Lottery',
  from: 'prize@lottery.example',
  spamScore: 9,
});
const invoice = await receiveMessage(server, owner, {
  subject: 'Invoice',
  from: 'Elena Rossi <elena@rossi.example>',
  cc: 'Sam Achebe <sam@coffee.example>',
  text: undefined,
  html: '<style>.hidden{color:red}</style><table><tr><td>walnut</td><td>shelves</td></tr></table>',
  attachments: [{filename: 'floor_plan-v2.pdf', content: '%PDF'}],
});
await owner.client.patch('/threads', {
  threadIds: [invoice.threadId],
  isRead: true,
});

for (const [query, expectedSubjects] of [
  ['KITCHEN', ['Kitchen']],
  ['kitch', ['Kitchen']],
  ['kitch cafe', []],
  ['cafe hauptstrasse', ['Kitchen']],
  ['wéber', ['Kitchen']],
  ['jweber@millhouse.example', ['Kitchen']],
  ['@millh', ['Kitchen']],
  ['house', ['Kitchen']],
  ['shelves', ['Invoice']],
  ['hidden', []],
  ['plan', ['Invoice']],
  ['elena', ['Invoice', 'Kitchen']],
  ['from:elena', ['Invoice']],
  ['From: “Elena Rossi” walnut', ['Invoice']],
  ['to:sam', ['Invoice']],
  ['to:elena', []],
  ['has:attachment', ['Invoice']],
  ['is:unread', ['Chisels', 'Kitchen']],
  ['elena is:unread', ['Kitchen']],
  ['会議', ['Chisels']],
  ['京', ['Chisels']],
  ['京都', []],
  ['报价单', ['Chisels']],
  ['lottery', []],
  ["' & !(\\:*", []],
]) {
  test(`searching for ${query} finds [${expectedSubjects}]`, async () => {
    assert.deepEqual(await listSubjects(owner, {q: query}), expectedSubjects);
  });
}

test('a search with folder=spam finds spam', async () => {
  assert.deepEqual(await listSubjects(owner, {q: 'lottery', folder: 'spam'}), [
    'Lottery',
  ]);
});

test('a search applies the list filter', async () => {
  assert.deepEqual(
    await listSubjects(owner, {q: 'elen', filter: 'attachments'}),
    ['Invoice'],
  );
});

test('a thread that matches on two pages is listed once', async () => {
  const user = await server.createOwner();
  const threaded = {subject: 'Oak', references: '<root@external.example>'};
  await seedMessages(server, user, [
    threaded,
    ...Array(55).fill({subject: 'Oak'}),
    threaded,
  ]);

  const pages = await listAllPages(user, {q: 'oak'});

  assert.deepEqual(
    pages.map(page => page.length),
    [50, 6],
  );
});

test('any text is a valid search', async () => {
  const queryArbitrary = fc.oneof(fc.string(), fc.string({unit: 'binary'}));

  await fc.assert(
    fc.asyncProperty(
      queryArbitrary,
      async query =>
        (await owner.client.get('/messages', {q: query})).status === 200,
    ),
    {seed: 1, numRuns: 60},
  );
});

test('scheduled mail is ordered by the time that it was sent', async () => {
  const user = await server.createOwner();
  await queueMessage(user, {
    subject: 'Oak quote',
    bodyHtml: '',
    sendAt: getTimeFromNow(server, DAY_MS),
  });
  await server.advanceClock(HOUR_MS);
  await seedMessages(server, user, Array(55).fill({subject: 'Oak'}));

  await server.advanceClock(DAY_MS);

  const [subject] = await listSubjects(user, {q: 'oak'});
  assert.equal(subject, 'Oak quote');
});
