import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

const TEAMMATE_FIELDS = {localPart: 'priya', displayName: 'Priya Nair'};

function postLogin(email, password) {
  return server.publicClient.post('/auth/login', {email, password});
}

async function createInvitedTeammate() {
  const owner = await server.createOwner();
  const {body: mailbox} = await owner.client.post(
    '/mailboxes',
    TEAMMATE_FIELDS,
  );
  const {body: session} = await postLogin(
    mailbox.address,
    mailbox.temporaryPassword,
  );
  return {owner, mailbox, client: server.createClient(session.accessToken)};
}

async function resetTeammateWithRecoveryEmail() {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  const response = await owner.client.post(
    `/mailboxes/${teammate.mailboxId}/reset-password`,
  );
  return {teammate, response};
}

test('POST /mailboxes adds no teammate before ownership is proven', async () => {
  const {client} = await server.createOwner({publishedKinds: []});

  const response = await client.post('/mailboxes', TEAMMATE_FIELDS);

  assert.equal(response.body.code, 'domain_not_owned');
});

test('POST /mailboxes adds a teammate before the MX record is switched', async () => {
  const {client} = await server.createOwner({publishedKinds: ['verification']});

  const response = await client.post('/mailboxes', TEAMMATE_FIELDS);

  assert.equal(response.status, 201);
});

test('a temporary password gives no access to mail', async () => {
  const {client} = await createInvitedTeammate();

  const response = await client.get('/folders');

  assert.equal(response.body.code, 'password_change_required');
});

test('PUT /me/initial-password gives access to mail', async () => {
  const {client} = await createInvitedTeammate();

  await client.put('/me/initial-password', {password: 'my own password'});

  assert.equal((await client.get('/folders')).status, 200);
});

test('PUT /me/initial-password rejects the temporary password itself', async () => {
  const {client, mailbox} = await createInvitedTeammate();

  const response = await client.put('/me/initial-password', {
    password: mailbox.temporaryPassword,
  });

  assert.equal(response.body.code, 'password_unchanged');
});

test('PUT /me/initial-password cannot replace a chosen password', async () => {
  const {client} = await server.createOwner();

  const response = await client.put('/me/initial-password', {
    password: 'my own password',
  });

  assert.equal(response.body.code, 'password_not_temporary');
});

test('a reset shows no password when there is a recovery address', async () => {
  const {response} = await resetTeammateWithRecoveryEmail();

  assert.deepEqual(response.body, {temporaryPassword: null});
});

test('a reset revokes the sessions of the teammate', async () => {
  const {teammate} = await resetTeammateWithRecoveryEmail();

  assert.equal((await teammate.client.get('/me')).status, 401);
});

test('a reset invalidates the old password', async () => {
  const {teammate} = await resetTeammateWithRecoveryEmail();

  assert.equal(
    (await postLogin(teammate.email, teammate.password)).status,
    401,
  );
});

test('the code of a reset mail sets a password that gives access to mail', async () => {
  const {
    teammate: {email},
  } = await resetTeammateWithRecoveryEmail();
  const [{code}] = await server.externalMail.listMessages(email);

  const {body: session} = await server.publicClient.post(
    '/auth/password-reset/confirm',
    {email, code, password: 'my own password'},
  );

  assert.equal(
    (await server.createClient(session.accessToken).get('/folders')).status,
    200,
  );
});

test('a reset without a recovery address returns a password that signs in', async () => {
  const {owner, mailbox} = await createInvitedTeammate();

  const {body} = await owner.client.post(
    `/mailboxes/${mailbox.id}/reset-password`,
  );

  assert.equal(
    (await postLogin(mailbox.address, body.temporaryPassword)).status,
    200,
  );
});

test('a role change applies to an existing session', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner, {role: 'admin'});

  await owner.client.patch(`/mailboxes/${teammate.mailboxId}`, {
    role: 'member',
  });

  assert.equal((await teammate.client.get('/mailboxes')).status, 403);
});

test('when the last two admins step down at once, one is rejected', async () => {
  const owner = await server.createOwner();
  const admins = [owner, await server.createTeammate(owner, {role: 'admin'})];

  const responses = await Promise.all(
    admins.map(({client, mailboxId}) =>
      client.patch(`/mailboxes/${mailboxId}`, {role: 'member'}),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 409],
  );
});
