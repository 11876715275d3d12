import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import fc from 'fast-check';
import {createMbox, createRawMessage} from '../../test/support/portability.js';
import {groupMboxFiles} from './groupMboxFiles.js';
import {formatMboxEntry, parseMboxEntry} from './mboxEntry.js';
import {findFirstEntryOffset, splitMbox} from './splitMbox.js';

const STATE = {
  receivedAt: new Date('2024-03-05T09:00:00Z'),
  labels: ['Inbox'],
  isRead: true,
  isStarred: false,
};

async function listEntryTexts(
  content,
  {chunkBytes = 1000, maxEntryBytes = Infinity} = {},
) {
  const bytes = Buffer.from(content);
  const chunks = Array.from(
    {length: Math.ceil(bytes.length / chunkBytes)},
    (_, index) => bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
  const texts = [];
  for await (const {text} of splitMbox(chunks, maxEntryBytes)) {
    texts.push(text);
  }
  return texts;
}

test('formatted messages are read back with the same bytes, whatever the chunk size', async () => {
  const lines = fc.array(
    fc.constantFrom(
      '',
      'Grüße',
      'x'.repeat(600),
      'From a@b.example',
      '>From me',
      'Subject: x',
      'Status: O',
    ),
  );
  const rawMessages = fc.array(
    lines.map(body => Buffer.from(createRawMessage({}, body.join('\r\n')))),
  );

  await fc.assert(
    fc.asyncProperty(
      rawMessages,
      fc.integer({min: 1, max: 900}),
      async (expected, chunkBytes) => {
        const content = Buffer.concat(
          expected.map(raw => formatMboxEntry({...STATE, raw})),
        );

        const texts = await listEntryTexts(content, {chunkBytes});

        assert.deepEqual(
          texts.map(text => parseMboxEntry(text).raw),
          expected,
        );
      },
    ),
    {seed: 1},
  );
});

test('splitMbox keeps unescaped prose that starts with "From " in its message', async () => {
  const body =
    'From Jonas\r\nPhone: 123\r\n\r\nFrom 9:00 to 17:00\r\nWhere: here';

  const texts = await listEntryTexts(createMbox(createRawMessage({}, body)));

  assert.equal(texts.length, 1);
});

test('splitMbox drops the text of an oversized entry only', async () => {
  const content = createMbox(
    createRawMessage({}, 'x'.repeat(5000)),
    createRawMessage(),
  );

  const texts = await listEntryTexts(content, {maxEntryBytes: 2000});

  assert.deepEqual(texts.map(Boolean), [false, true]);
});

test('findFirstEntryOffset skips a byte order mark and blank lines', () => {
  assert.equal(
    findFirstEntryOffset(
      Buffer.from(`\uFEFF\n${createMbox(createRawMessage())}`),
    ),
    4,
  );
});

for (const [envelope, expected] of Object.entries({
  'From 17@xxx Tue Mar 05 09:00:00 +0200 2024': '2024-03-05T07:00:00.000Z',
  'From a@b.example Tue Mar  5 09:00:00 2024': '2024-03-05T09:00:00.000Z',
  'From - Tue Mar  5 09:00:00 2024': undefined,
})) {
  test(`parseMboxEntry reads the date of "${envelope}" as ${expected}`, () => {
    const {receivedAt} = parseMboxEntry(`${envelope}\n${createRawMessage()}`);

    assert.equal(receivedAt?.toISOString(), expected);
  });
}

for (const [program, headers] of Object.entries({
  'Google Takeout': {
    'X-Gmail-Labels': '=?UTF-8?Q?K=C3=BCche,Unread,?=\r\n =?UTF-8?Q?Starred?=',
  },
  Thunderbird: {'X-Mozilla-Status': '0004'},
  Dovecot: {Status: 'O', 'X-Status': 'F'},
})) {
  test(`parseMboxEntry reads the unread and starred marks of ${program}`, () => {
    const {isRead, isStarred} = parseMboxEntry(
      createMbox(createRawMessage(headers)),
    );

    assert.deepEqual({isRead, isStarred}, {isRead: false, isStarred: true});
  });
}

test("a sender's own label header does not override the exported labels", () => {
  const raw = Buffer.from(createRawMessage({'X-Gmail-Labels': 'Inbox'}));

  const entry = formatMboxEntry({...STATE, raw, labels: ['Spam']});

  assert.deepEqual(parseMboxEntry(entry.toString('latin1')).labels, [
    'Spam',
    'Opened',
  ]);
});

test('groupMboxFiles starts a new file before an entry that would not fit', async () => {
  const entries = ['aa', 'bb', 'cc'].map(text => Buffer.from(text)).values();
  const files = {};

  for await (const {name, chunks} of groupMboxFiles(entries, 5)) {
    files[name] = String(await buffer(chunks));
  }

  assert.deepEqual(files, {'mail.mbox': 'aabb', 'mail-2.mbox': 'cc'});
});
