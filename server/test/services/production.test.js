import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {simpleParser} from 'mailparser';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {createHttpClient} from '../support/httpClient.js';
import {queueMessage, readNewestMessage} from '../support/mail.js';
import {createProductionServer} from '../support/productionServer.js';
import {startClamd, startPostfix, startRspamd} from '../support/services.js';
import {startRecordingServer, submitMessage} from '../support/smtp.js';
import {waitUntil} from '../support/testServer.js';

const externalServer = await startRecordingServer();
const database = await createTemporaryDatabase();
const server = await createProductionServer({
  databaseUrl: database.url,
  relayPort: (await startPostfix(externalServer.port)).port,
  rspamdPort: (await startRspamd()).port,
  clamdPort: (await startClamd()).port,
});
await server.startProcess();
after(async () => {
  await server.killProcess();
  await database.drop();
});

async function waitForExternalMessage(address) {
  const {raw} = await waitUntil(() =>
    externalServer.messages.find(({recipient}) => recipient === address),
  );
  return simpleParser(raw);
}

async function signUpOwner() {
  const email = 'maya@homemail.example';
  const publicClient = createHttpClient(server.apiUrl);
  const signup = await publicClient.post('/auth/signup', {
    businessName: 'Harbor',
    email,
    password: 'a long enough password',
  });
  const [code] = (await waitForExternalMessage(email)).text.match(/\b\d{6}\b/);
  const session = await publicClient.post('/auth/signup/verify', {
    ...signup.body,
    code,
  });
  const client = createHttpClient(
    server.apiUrl,
    () => session.body.accessToken,
  );
  await client.post('/domains/reserve', {name: 'harbor'});
  const mailbox = await client.post('/mailboxes', {
    localPart: 'maya',
    displayName: 'Maya Lind',
  });
  return {client, address: mailbox.body.address};
}

test('npm run server takes a new owner from sign-up to receiving a file and sending it back', async () => {
  const owner = await signUpOwner();
  await submitMessage(server.smtpPort, {
    to: owner.address,
    subject: 'Plan',
    text: 'Attached.',
    attachments: [{filename: 'plan.txt', content: 'Floor plan'}],
  });
  const received = await waitUntil(async () => {
    const message = await readNewestMessage(owner);
    return message.attachments[0].scanStatus === 'clean' && message;
  });

  await queueMessage(owner, {
    to: [received.fromAddress],
    replyToMessageId: received.id,
    attachmentIds: [received.attachments[0].id],
  });

  const reply = await waitForExternalMessage(received.fromAddress);
  assert.equal(reply.attachments[0].content.toString(), 'Floor plan');
});
