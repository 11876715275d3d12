import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {after, afterEach, describe, test} from 'node:test';
import {
  MAX_ATTACHMENT_TOTAL_BYTES,
  MAX_INBOUND_MESSAGE_BYTES,
  MAX_RECIPIENT_COUNT,
} from '@firmpost/common/limits/mail';
import {GIBIBYTE, MEBIBYTE, MINUTE_MS} from '@firmpost/common/units';
import sharp from 'sharp';
import {REQUIRED_RECORD_KINDS} from '../../../dev/harness/connectedDomains.js';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {createIcs} from '../../../dev/samples/invitations.js';
import {importIcs, postIcs} from '../support/calendar.js';
import {createHttpClient} from '../support/httpClient.js';
import {
  fillMailbox,
  postAttachment,
  postSend,
  postSignaturePhoto,
  readNewestMessage,
  uploadAttachment,
} from '../support/mail.js';
import {createProductionServer} from '../support/productionServer.js';
import {startClamd, startRspamd} from '../support/services.js';
import {startRecordingServer, submitMessage} from '../support/smtp.js';
import {
  createExternalAddress,
  startServerOnDatabase,
} from '../support/testServer.js';

const NESTING_DEPTH = 20_000;

const database = await createTemporaryDatabase();
const setupServer = await startServerOnDatabase(database.url);
const server = await createProductionServer({
  databaseUrl: database.url,
  relayPort: (await startRecordingServer()).port,
  rspamdPort: (await startRspamd()).port,
  clamdPort: (await startClamd()).port,
  settings: {TRUSTED_PROXIES: '127.0.0.1'},
});
const publicClient = createHttpClient(server.apiUrl);
await server.startProcess();
after(async () => {
  await server.killProcess();
  await setupServer.stop();
  await database.drop();
});

async function createOwner(options) {
  const owner = await setupServer.createOwner(options);
  return {
    ...owner,
    client: createHttpClient(server.apiUrl, () => owner.session.accessToken),
  };
}

function submitRaw({address}, headerAndBody) {
  const envelope = {from: 'jonas@weber.example', to: address};
  return submitMessage(server.smtpPort, {
    envelope,
    raw: `From: ${envelope.from}\r\n${headerAndBody}`,
  });
}

const createRecipients = length => Array.from({length}, createExternalAddress);

/** Makes `allowedCount` requests, and resolves to the response to one more. */
async function exceedRate(allowedCount, sendRequest) {
  for (let index = 0; index < allowedCount; index++) {
    await sendRequest(index);
  }
  return sendRequest(allowedCount);
}

function postFromIp(ip, path, body) {
  return publicClient.post(path, body, {'X-Forwarded-For': ip});
}

describe('with a 512 MB heap', {timeout: 3 * MINUTE_MS}, () => {
  afterEach(() => assert.ok(server.isRunning()));

  test('a message over 50 MiB gets 552', async () => {
    const body = `${'x'.repeat(1022)}\r\n`.repeat(
      MAX_INBOUND_MESSAGE_BYTES / 1024,
    );

    await assert.rejects(submitRaw(await createOwner(), `\r\n${body}`), {
      responseCode: 552,
    });
  });

  test('mail to a full mailbox is rejected', async () => {
    const owner = await createOwner();
    await fillMailbox(setupServer, owner);

    await assert.rejects(submitRaw(owner, '\r\nHello'), /full/i);
  });

  test('deeply nested MIME is delivered', async () => {
    const owner = await createOwner();
    const parts = Array.from(
      {length: NESTING_DEPTH},
      (_, index) =>
        `Content-Type: multipart/mixed; boundary=b${index}\r\n\r\n--b${index}\r\n`,
    );

    await submitRaw(owner, `${parts.join('')}\r\nHello`);

    assert.equal((await readNewestMessage(owner)).state, 'received');
  });

  test('deeply nested HTML can be read', async () => {
    const owner = await createOwner();

    await submitRaw(
      owner,
      `Content-Type: text/html\r\n\r\nHello${'<div>\r\n'.repeat(NESTING_DEPTH)}`,
    );

    assert.match((await readNewestMessage(owner)).bodyHtml, /Hello/);
  });

  const REJECTIONS = [
    [
      'an attachment over 25 MB',
      413,
      owner =>
        postAttachment(owner, {
          content: Buffer.alloc(MAX_ATTACHMENT_TOTAL_BYTES + 1),
        }),
    ],
    [
      'a send with attachments over 25 MB in total',
      413,
      async owner => {
        const largest = await uploadAttachment(owner, {
          content: Buffer.alloc(MAX_ATTACHMENT_TOTAL_BYTES),
        });
        const extra = await uploadAttachment(owner);
        return postSend(owner, {attachmentIds: [largest.id, extra.id]});
      },
    ],
    [
      'a 101st recipient',
      400,
      owner => postSend(owner, {to: createRecipients(MAX_RECIPIENT_COUNT + 1)}),
    ],
    [
      'a 201st recipient in a day',
      429,
      owner =>
        exceedRate(2, () =>
          postSend(owner, {to: createRecipients(MAX_RECIPIENT_COUNT)}),
        ),
    ],
    [
      'a 1,001st recipient in a day on a connected domain',
      429,
      async () => {
        const owner = await createOwner({
          publishedKinds: REQUIRED_RECORD_KINDS,
        });
        return exceedRate(10, () =>
          postSend(owner, {to: createRecipients(MAX_RECIPIENT_COUNT)}),
        );
      },
    ],
    [
      'a photo over 20 MiB',
      413,
      owner => postSignaturePhoto(owner, Buffer.alloc(20 * MEBIBYTE + 1)),
    ],
    [
      'a photo over 100 megapixels',
      413,
      async owner =>
        postSignaturePhoto(
          owner,
          await sharp({
            create: {
              width: 10_001,
              height: 10_000,
              channels: 3,
              background: 'white',
            },
          })
            .png()
            .toBuffer(),
        ),
    ],
    [
      'an 11th failed sign-in',
      429,
      ({email}) =>
        exceedRate(10, () =>
          publicClient.post('/auth/login', {
            email,
            password: 'a wrong password',
          }),
        ),
    ],
    [
      'a 101st failed sign-in from any IP',
      429,
      ({email}) =>
        exceedRate(100, index =>
          postFromIp(`192.0.2.${index}`, '/auth/login', {
            email,
            password: 'a wrong password',
          }),
        ),
    ],
    [
      'a 21st magic link in an hour from one IP',
      429,
      () =>
        exceedRate(20, () =>
          postFromIp('198.51.100.1', '/auth/magic', {
            email: createExternalAddress(),
          }),
        ),
    ],
    [
      'a 6th magic link in an hour',
      429,
      ({email}) =>
        exceedRate(5, () => publicClient.post('/auth/magic', {email})),
    ],
    [
      'a 31st booking request in an hour',
      429,
      () => exceedRate(30, () => publicClient.post('/book/maya/bookings', {})),
    ],
    [
      'an event query over 400 days',
      400,
      ({client}) =>
        client.get('/events', {from: '2027-01-01', to: '2028-03-01'}),
    ],
    [
      'an event query with over 10,000 occurrences',
      413,
      async owner => {
        const series = Array.from({length: 30}, (_, index) => [
          `UID:${index}`,
          'DTSTART:20270101T090000Z',
          'RRULE:FREQ=DAILY',
        ]);
        await importIcs(setupServer, owner, createIcs(series));
        return owner.client.get('/events', {
          from: '2027-01-01',
          to: '2028-01-01',
        });
      },
    ],
    [
      'a calendar file over 20 MiB',
      413,
      owner => postIcs(owner, 'x'.repeat(20 * MEBIBYTE + 1)),
    ],
  ];
  for (const [description, expectedStatus, sendRequest] of REJECTIONS) {
    test(`${description} gets ${expectedStatus}`, async () => {
      assert.equal(
        (await sendRequest(await createOwner())).status,
        expectedStatus,
      );
    });
  }

  const DECLARED_SIZES = [
    ['/messages/send', 'application/json', 2 * MEBIBYTE + 1],
    ['/imports/mbox', 'multipart/form-data; boundary=b', GIBIBYTE + MEBIBYTE],
  ];
  for (const [path, contentType, byteCount] of DECLARED_SIZES) {
    test(`${byteCount} bytes to ${path} get 413 before they are sent`, async t => {
      const {session} = await createOwner();
      const headers = {
        Authorization: `Bearer ${session.accessToken}`,
        'Content-Type': contentType,
        'Content-Length': byteCount,
      };
      const httpRequest = request(server.apiUrl + path, {
        method: 'POST',
        headers,
        agent: false,
      });
      t.after(() => httpRequest.destroy());

      httpRequest.flushHeaders();

      const [response] = await once(httpRequest, 'response');
      assert.equal(response.resume().statusCode, 413);
    });
  }
});
