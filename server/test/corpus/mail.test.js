import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {JSDOM} from 'jsdom';
import {
  listConversations,
  readMessage,
  readNewestMessage,
} from '../support/mail.js';
import {importMbox} from '../support/portability.js';
import {startTestServer} from '../support/testServer.js';

assert.ok(
  process.env.CORPUS_DIRECTORY,
  'Set CORPUS_DIRECTORY to a directory that holds mail/expected.json',
);

// npm runs a workspace's script in that workspace, so a relative path is taken from the repository root.
const mailDirectory = path.resolve(
  import.meta.dirname,
  '../../..',
  process.env.CORPUS_DIRECTORY,
  'mail',
);
const {files} = JSON.parse(
  await readFile(path.join(mailDirectory, 'expected.json'), 'utf8'),
);
const server = await startTestServer();

function collapseWhiteSpace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** By the field of expected.json that each checks. An absent field is not asserted. */
const ASSERTIONS = {
  subject: (message, expected) =>
    assert.equal(message.subject, collapseWhiteSpace(expected)),

  from: (message, expected) =>
    assert.equal(message.fromAddress, expected.toLowerCase()),

  attachments(message, expected) {
    const names = message.attachments.map(attachment => attachment.name);
    assert.deepEqual(
      expected.length === 0
        ? names
        : expected.filter(name => names.includes(name)),
      expected,
    );
  },

  inline_images(message, expected) {
    const images = JSDOM.fragment(message.bodyHtml).querySelectorAll(
      'img[src^="data:image/"]',
    );
    assert.equal(
      new Set([...images].map(image => image.src)).size,
      expected.length,
    );
  },

  body_phrase(message, expected) {
    const text = collapseWhiteSpace(
      JSDOM.fragment(message.bodyHtml).textContent,
    );
    assert.ok(text.includes(expected), `body does not contain "${expected}"`);
  },

  delivery_status: (message, expected) =>
    assert.deepEqual(
      message.deliveryReport.map(({recipient, action, status}) => ({
        recipient,
        action,
        status,
      })),
      expected,
    ),

  auto_submitted: message => assert.equal(message.isAutomatic, true),

  tags(message, tags) {
    const isBounce =
      tags.includes('dsn') || tags.includes('bounce-without-dsn');
    assert.equal(message.deliveryReport.length > 0, isBounce);
    assert.equal(
      message.isAutomatic,
      isBounce || tags.includes('auto-reply') || tags.includes('mdn'),
    );
  },
};

function assertExpectedValues(message, expected) {
  for (const field of Object.keys(ASSERTIONS).filter(
    name => name in expected,
  )) {
    ASSERTIONS[field](message, expected[field]);
  }
}

function listFiles(extension) {
  return Object.entries(files).filter(([name]) => name.endsWith(extension));
}

for (const [fileName, expected] of listFiles('.eml')) {
  test(`${fileName} is read back with its expected values`, async () => {
    const owner = await server.createOwner();
    const raw = await readFile(path.join(mailDirectory, fileName));

    await server.externalMail.sendRawMessage({
      sender: 'corpus@external.example',
      recipients: [owner.address],
      raw,
    });

    assertExpectedValues(await readNewestMessage(owner), expected);
  });
}

for (const [fileName, {messages}] of listFiles('.mbox')) {
  for (const [name, lineEnd] of Object.entries({LF: '\n', CRLF: '\r\n'})) {
    test(`${fileName} is imported with ${name} line ends`, async () => {
      const owner = await server.createOwner();
      const text = await readFile(path.join(mailDirectory, fileName), 'latin1');

      await importMbox(
        server,
        owner,
        Buffer.from(text.replace(/\r?\n/g, lineEnd), 'latin1'),
      );

      const rows = (await listConversations(owner)).reverse();
      assert.equal(rows.length, messages.length);
      for (const [index, {id}] of rows.entries()) {
        assertExpectedValues(await readMessage(owner, id), messages[index]);
      }
    });
  }
}
