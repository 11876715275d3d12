import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {
  addActiveDomain,
  listExternalSubjects,
} from '../../../test/support/domains.js';
import {listSubjects} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

const NEW_PASSWORD = 'a different password';

function postLogin({email, password}) {
  return server.publicClient.post('/auth/login', {
    email,
    password,
    deviceName: 'Pixel 9',
  });
}

async function requestRecoveryCode({client, password}, email) {
  await client.post('/me/recovery-email', {email, password});
  const [{code}] = await server.externalMail.listMessages(email);
  return code;
}

test('PUT /me/password sets the password', async () => {
  const {client, email, password} = await server.createOwner();

  await client.put('/me/password', {
    currentPassword: password,
    password: NEW_PASSWORD,
  });

  assert.equal((await postLogin({email, password: NEW_PASSWORD})).status, 200);
});

test('PUT /me/password keeps only the current session', async () => {
  const owner = await server.createOwner();
  await postLogin(owner);

  await owner.client.put('/me/password', {
    currentPassword: owner.password,
    password: NEW_PASSWORD,
  });

  const {body} = await owner.client.get('/sessions');
  assert.deepEqual(
    body.items.map(session => session.isCurrent),
    [true],
  );
});

test('PUT /me/password limits guesses at the current password', async () => {
  const {client} = await server.createOwner();
  const guessPassword = () =>
    client.put('/me/password', {
      currentPassword: 'guess',
      password: NEW_PASSWORD,
    });
  await Promise.all(Array.from({length: 10}, guessPassword));

  const response = await guessPassword();

  assert.equal(response.status, 429);
});

test('DELETE /sessions/:id disconnects the socket of that session', async () => {
  const owner = await server.createOwner();
  const {socket} = await server.connectSocket(
    (await postLogin(owner)).body.accessToken,
  );
  const disconnection = once(socket, 'disconnect');
  const {body} = await owner.client.get('/sessions');

  await owner.client.delete(
    `/sessions/${body.items.find(session => !session.isCurrent).id}`,
  );

  const [reason] = await disconnection;
  assert.equal(reason, 'io server disconnect');
});

test('POST /me/recovery-email requires the password', async () => {
  const {client} = await server.createOwner();

  const response = await client.post('/me/recovery-email', {
    email: createExternalAddress(),
    password: 'guess',
  });

  assert.equal(response.body.code, 'wrong_password');
});

test('changing the recovery address tells the old one', async () => {
  const owner = await server.createOwner();
  const code = await requestRecoveryCode(owner, createExternalAddress());

  await owner.client.post('/me/recovery-email/verify', {code});

  assert.deepEqual(await listExternalSubjects(server, owner.email), [
    'Your Firmpost recovery address was changed',
  ]);
});

test('a code mailed to one address does not confirm another', async () => {
  const owner = await server.createOwner();
  const code = await requestRecoveryCode(owner, createExternalAddress());
  await requestRecoveryCode(owner, createExternalAddress());

  const response = await owner.client.post('/me/recovery-email/verify', {code});

  assert.equal(response.body.code, 'invalid_code');
});

test('the recovery address of another user cannot be taken', async () => {
  const owner = await server.createOwner();
  const code = await requestRecoveryCode(
    owner,
    (await server.createOwner()).email,
  );

  const response = await owner.client.post('/me/recovery-email/verify', {code});

  assert.equal(response.body.code, 'recovery_email_taken');
});

test('GET /me asks for a new recovery address once its domain is hosted', async () => {
  const owner = await server.createOwner({email: 'maya@hosted.example'});

  await addActiveDomain(server, owner, 'hosted.example');

  assert.equal(
    (await owner.client.get('/me')).body.user.needsRecoveryEmail,
    true,
  );
});

test('a recovery address cannot be given to the mailbox of someone else', async () => {
  await server.createOwner({email: 'ann@employer.example'});
  const {client} = await server.createOwner({
    domainLabel: 'employer',
    publishedKinds: ['verification'],
  });

  const response = await client.post('/mailboxes', {
    localPart: 'ann',
    displayName: 'Ann',
  });

  assert.equal(response.body.code, 'address_reserved');
});

test('no sign-in code is mailed to a recovery address that reaches someone else', async () => {
  const {email} = await server.createOwner({
    email: 'maya+private@acquired.example',
  });
  const domainOwner = await server.createOwner({
    domainLabel: 'acquired',
    publishedKinds: ['verification'],
  });

  await server.publicClient.post('/auth/magic', {email});
  await server.waitForJobs();

  assert.deepEqual(await listSubjects(domainOwner), []);
});
