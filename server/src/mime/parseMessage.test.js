import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseMessage} from './parseMessage.js';

function parseLines(...lines) {
  return parseMessage(Buffer.from(lines.join('\r\n')));
}

function listNames({attachments}) {
  return attachments.map(attachment => attachment.name);
}

test('parseMessage keeps a text part that sits between HTML parts', async () => {
  const {html} = await parseLines(
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b',
    'Content-Type: text/html',
    '',
    '<p>First</p>',
    '--b',
    'Content-Type: text/plain',
    '',
    'Second',
    '--b--',
  );

  assert.match(html, /First[^]+Second/);
});

test('parseMessage keeps the subject and attaches the source of MIME that is nested too deeply', async () => {
  const levels = Array.from(
    {length: 2000},
    (_, depth) =>
      `Content-Type: multipart/mixed; boundary=b${depth}\r\n\r\n--b${depth}`,
  );

  const message = await parseLines('Subject: Nested', ...levels);

  assert.deepEqual(
    [message.subject, listNames(message)],
    ['Nested', ['original.eml']],
  );
});

test('parseMessage attaches the source of a multipart whose boundary never occurs', async () => {
  const message = await parseLines(
    'Content-Type: multipart/mixed; boundary=missing',
    '',
    'Important text',
  );

  assert.deepEqual(listNames(message), ['original.eml']);
});

test('parseMessage attaches the source when it has to cut the text', async () => {
  const message = await parseLines(
    'Subject: Log',
    '',
    'line\r\n'.repeat(250_000),
  );

  assert.deepEqual(listNames(message), ['original.eml']);
});

test('parseMessage attaches nothing to a message that has only a subject', async () => {
  const message = await parseLines(
    'From: a@external.example',
    'Subject: Call me',
    '',
    '',
  );

  assert.deepEqual([message.text, message.attachments], ['', []]);
});

test('parseMessage resolves for any header values', async () => {
  const nameArbitrary = fc.constantFrom(
    'From',
    'To',
    'Subject',
    'Date',
    'References',
    'Message-ID',
    'Content-Type',
    'Content-Disposition',
    'X-Failed-Recipients',
  );
  const headersArbitrary = fc.array(
    fc.tuple(nameArbitrary, fc.string()).map(header => header.join(': ')),
  );

  await fc.assert(
    fc.asyncProperty(
      headersArbitrary,
      async headers =>
        typeof (await parseLines(...headers, '', 'Hello')).text === 'string',
    ),
    {seed: 1},
  );
});
