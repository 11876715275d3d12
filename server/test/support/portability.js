import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import yauzl from 'yauzl';
import {createFileForm} from './httpClient.js';

/** A message with CRLF line ends. `headers` add to the defaults or replace them, and null omits one. */
export function createRawMessage(headers = {}, body = 'Hello') {
  const lines = Object.entries({
    From: 'Jonas Weber <jonas@weberhaus.example>',
    To: 'maya@old.example',
    Subject: 'Kitchen refit',
    Date: 'Tue, 5 Mar 2024 10:00:00 +0100',
    'Message-ID': `<${randomUUID()}@old.example>`,
    ...headers,
  })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
  return [...lines, '', body, ''].join('\r\n');
}

export function createMbox(...rawMessages) {
  return rawMessages
    .map(raw => `From MAILER-DAEMON\n${raw.replaceAll('\r\n', '\n')}\n`)
    .join('');
}

export function postMbox({client}, content, name = 'Inbox.mbox') {
  return client.post('/imports/mbox', createFileForm(name, content));
}

export async function getNewestImport({client}) {
  return (await client.get('/imports/mail')).body.items[0];
}

/** Resolves to the import once its jobs have run. */
export async function importMbox(server, user, content, name) {
  const {status, body} = await postMbox(user, content, name);
  assert.equal(status, 201, JSON.stringify(body));
  await server.waitForJobs();
  return getNewestImport(user);
}

/** Resolves to the content of each exported file, by its name. */
export async function downloadExport({client}) {
  const {body} = await client.get('/me/export');
  const zipFile = await yauzl.fromBufferPromise(body, {lazyEntries: true});
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(
      await zipFile.openReadStreamPromise(entry),
    );
  }
  return files;
}
