import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EICAR} from '../../../../dev/fakes/server/virusScanner.js';
import {readMessage, receiveMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const owner = await server.createOwner();
const {db, htmlSanitizer} = server.context;

const REMOTE_IMAGE_HTML = '<img src="https://images.example/logo.png">';

function receiveInlineImage(content, useCount = 1) {
  return receiveMessage(server, owner, {
    html: '<img src="cid:logo@external.example">'.repeat(useCount),
    attachments: [
      {filename: 'logo.png', cid: 'logo@external.example', content},
    ],
  });
}

test('plain text is escaped and its URLs become links', async () => {
  const {bodyHtml} = await receiveMessage(server, owner, {
    text: '<b>See</b> https://oak.example/a?b=1&c=2.',
  });

  assert.match(
    bodyHtml,
    /&lt;b&gt;See&lt;\/b&gt; <a href="https:\/\/oak.example\/a\?b=1&amp;c=2"/,
  );
});

test('quoted history in plain text is marked, and left out of the snippet', async () => {
  const message = await receiveMessage(server, owner, {
    text: 'Agreed.\n\nOn 8 Jan 2027, Maya wrote:\n> Shall we?\n',
  });

  assert.equal(message.snippet, 'Agreed.');
  assert.match(
    message.bodyHtml,
    /Agreed\.<\/div><div data-quoted[^>]*>\s*On 8 Jan/,
  );
});

test('a forwarded message is not marked as history', async () => {
  const message = await receiveMessage(server, owner, {
    subject: 'Fwd: Quote',
    html: '<p>See below</p><blockquote type="cite">Quote</blockquote>',
  });

  assert.equal(message.hasQuotedText, false);
});

test('remote images are left out by default', async () => {
  const message = await receiveMessage(server, owner, {
    html: REMOTE_IMAGE_HTML,
  });

  assert.deepEqual(
    [message.bodyHtml, message.hasRemoteImages],
    ['<img>', true],
  );
});

test('remoteImages=true includes remote images in that response only', async () => {
  const {id} = await receiveMessage(server, owner, {html: REMOTE_IMAGE_HTML});

  const withImages = await readMessage(owner, id, {remoteImages: true});
  const nextRead = await readMessage(owner, id);

  assert.deepEqual(
    [withImages.bodyHtml, nextRead.bodyHtml],
    [REMOTE_IMAGE_HTML, '<img>'],
  );
});

test('a clean inline image is embedded and not listed', async () => {
  const message = await receiveInlineImage('PNG');

  assert.deepEqual(
    [message.bodyHtml, message.attachments],
    ['<img src="data:image/png;base64,UE5H">', []],
  );
});

test('an infected inline image is listed and not embedded', async () => {
  const message = await receiveInlineImage(EICAR);

  assert.deepEqual(
    [message.bodyHtml, message.attachments[0].scanStatus],
    ['<img>', 'infected'],
  );
});

test('an inline image whose repeats exceed the embedding limit is listed instead', async () => {
  const message = await receiveInlineImage(Buffer.alloc(200_000), 100);

  assert.deepEqual(
    [message.bodyHtml, message.attachments.length],
    ['<img>'.repeat(100), 1],
  );
});

test('a second read uses the stored result of the sanitizer', async t => {
  const {id} = await receiveMessage(server, owner, {html: '<p>Hello</p>'});
  const sanitizeHtml = t.mock.method(htmlSanitizer, 'sanitizeHtml');

  await readMessage(owner, id);

  assert.equal(sanitizeHtml.mock.callCount(), 0);
});

test('a result stored by another sanitizer version is replaced', async () => {
  const {id} = await receiveMessage(server, owner, {html: '<p>Hello</p>'});
  await db
    .updateTable('messageContents')
    .set({sanitizerVersion: 0, sanitizedBody: {html: 'Outdated'}})
    .where('messageId', '=', id)
    .execute();

  const {bodyHtml} = await readMessage(owner, id);

  assert.equal(bodyHtml, '<p>Hello</p>');
});

test('the text version is shown when the sanitizer gives up', async t => {
  t.mock.method(htmlSanitizer, 'sanitizeHtml', async () => null);

  const {bodyHtml} = await receiveMessage(server, owner, {
    html: '<p>Rich</p>',
    text: 'Plain',
  });

  assert.match(bodyHtml, />Plain</);
});

test('GET /threads/:id shows a message in Spam only from Spam', async () => {
  const original = await receiveMessage(server, owner);
  const spam = await receiveMessage(server, owner, {
    inReplyTo: original.messageId,
    spamScore: 9,
  });

  const views = await Promise.all(
    ['inbox', 'spam'].map(folder =>
      owner.client.get(`/threads/${original.threadId}`, {folder}),
    ),
  );

  assert.deepEqual(
    views.map(({body}) => body.messages.map(message => message.id)),
    [[original.id], [spam.id]],
  );
});
