import assert from 'node:assert/strict';
import {test} from 'node:test';
import {randomBytes} from 'node:crypto';
import {request as createRequest} from 'node:http';
import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {DAY_MS, MEBIBYTE, MINUTE_MS} from '@firmpost/common/units';
import {
  EICAR,
  UNSCANNABLE_CONTENT,
} from '../../../../dev/fakes/server/virusScanner.js';
import {
  countRows,
  fillMailbox,
  postAttachment,
  postSend,
  receiveMessage,
  saveDraft,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {virusScanner} = server.context;

async function receiveFile(owner, content) {
  const message = await receiveMessage(server, owner, {
    attachments: [{filename: 'photos.zip', content}],
  });
  return {...message.attachments[0], message};
}

function stopVirusScanner(t) {
  virusScanner.setAvailable(false);
  t.after(() => virusScanner.setAvailable(true));
}

for (const byteCount of [0, MEBIBYTE, MEBIBYTE + 1]) {
  test(`an upload of ${byteCount} bytes downloads unchanged`, async () => {
    const owner = await server.createOwner();
    const content = randomBytes(byteCount);
    const {url} = await uploadAttachment(owner, {content});

    const response = await owner.client.get(url);

    assert.ok(response.body.equals(content));
  });
}

test('GET /attachments/:id serves HTML as a download, under a safe name', async () => {
  const owner = await server.createOwner();
  const {url} = await uploadAttachment(owner, {
    name: encodeURIComponent('../Küche "1"\r\n.html'),
    type: 'text/html',
  });

  const {headers} = await owner.client.get(url);

  assert.equal(
    headers.get('content-disposition'),
    `attachment; filename=".._K_che _1_ .html"; filename*=UTF-8''.._K%C3%BCche%20%221%22%20.html`,
  );
});

for (const excessByteCount of [1, MEBIBYTE]) {
  test(`POST /attachments returns 413 and keeps nothing for a file ${excessByteCount} bytes over the limit`, async () => {
    const owner = await server.createOwner();

    const response = await postAttachment(owner, {
      content: Buffer.alloc(MAX_ATTACHMENT_TOTAL_BYTES + excessByteCount),
    });

    assert.deepEqual(
      [response.status, response.body.code],
      [413, 'attachments_too_large'],
    );
    assert.equal(await countRows(server, owner, 'blobs'), 0);
  });
}

test('POST /messages/send returns 413 when the files together exceed the limit', async () => {
  const owner = await server.createOwner();
  const largest = await uploadAttachment(owner, {
    content: Buffer.alloc(MAX_ATTACHMENT_TOTAL_BYTES),
  });
  const oneByte = await uploadAttachment(owner, {content: 'a'});

  const response = await postSend(owner, {
    attachmentIds: [largest.id, oneByte.id],
  });

  assert.equal(response.status, 413);
});

test('a canceled upload keeps nothing', async () => {
  const owner = await server.createOwner();
  const headers = {
    Authorization: `Bearer ${owner.session.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=b',
  };
  const request = createRequest(`${server.apiUrl}/attachments`, {
    method: 'POST',
    headers,
  }).on('error', () => {});
  request.write(
    `--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n${'a'.repeat(1000)}`,
  );
  await waitUntil(() => countRows(server, owner, 'blobs'));

  request.destroy();

  await waitUntil(async () => (await countRows(server, owner, 'blobs')) === 0);
});

test('POST /attachments returns 400 without a file', async () => {
  const {client} = await server.createOwner();

  assert.equal(
    (await client.post('/attachments', {})).body.code,
    'file_required',
  );
});

test('POST /attachments returns 413 for a full mailbox', async () => {
  const owner = await server.createOwner();
  await fillMailbox(server, owner);

  assert.equal((await postAttachment(owner)).body.code, 'mailbox_full');
});

for (const [scanStatus, content] of Object.entries({
  infected: EICAR,
  unscannable: UNSCANNABLE_CONTENT,
})) {
  test(`an ${scanStatus} file can be neither downloaded nor forwarded`, async () => {
    const owner = await server.createOwner();
    const {id, url, message} = await receiveFile(owner, content);

    const download = await owner.client.get(url);
    const forward = await postSend(owner, {
      forwardMessageId: message.id,
      attachmentIds: [id],
    });

    assert.deepEqual(
      [download.body.code, forward.body.code],
      Array(2).fill(`attachment_${scanStatus}`),
    );
  });
}

test('an infected file sets virusFlag on its message', async () => {
  const {message} = await receiveFile(await server.createOwner(), EICAR);

  assert.equal(message.virusFlag, true);
});

test('a received file is blocked until the scanner is back', async t => {
  const owner = await server.createOwner();
  stopVirusScanner(t);
  const {url} = await receiveFile(owner, 'Photos');
  const whileDown = await owner.client.get(url);

  virusScanner.setAvailable(true);
  await server.advanceClock(MINUTE_MS);

  assert.deepEqual(
    [whileDown.body.code, (await owner.client.get(url)).status],
    ['attachment_pending', 200],
  );
});

test('a file uploaded while the scanner is down cannot be sent', async t => {
  const owner = await server.createOwner();
  stopVirusScanner(t);
  const {id} = await uploadAttachment(owner);

  const response = await postSend(owner, {attachmentIds: [id]});

  assert.equal(response.body.code, 'attachment_pending');
});

test('deleteAbandonedUploads deletes only old uploads that no message uses', async () => {
  const owner = await server.createOwner();
  const [abandoned, used] = [
    await uploadAttachment(owner),
    await uploadAttachment(owner),
  ];
  await saveDraft(owner, {attachmentIds: [used.id]});
  await server.advanceClock(31 * DAY_MS);
  const recent = await uploadAttachment(owner);

  await server.runJob('deleteAbandonedUploads');

  const responses = await Promise.all(
    [abandoned, used, recent].map(({url}) => owner.client.get(url)),
  );
  assert.deepEqual(
    responses.map(response => response.status),
    [404, 200, 200],
  );
});
