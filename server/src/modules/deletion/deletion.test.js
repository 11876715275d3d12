import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {queueMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {getTimeFromNow} from '../../../test/support/time.js';

const server = await startTestServer();

function postDeletion({client, password}) {
  return client.post('/me/deletion', {password});
}

function postLogin({email, password}) {
  return server.publicClient.post('/auth/login', {email, password});
}

async function signInAgain(user) {
  return {
    ...user,
    client: server.createClient((await postLogin(user)).body.accessToken),
  };
}

test('POST /me/deletion requires the password', async () => {
  const {client} = await server.createOwner();

  const response = await postDeletion({client, password: 'guess'});

  assert.equal(response.body.code, 'wrong_password');
});

test('a deletion by an admin signs out the whole team', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);

  await postDeletion(owner);

  assert.equal((await teammate.client.get('/me')).status, 401);
});

test('a session gives no access to mail while deletion is pending', async () => {
  const owner = await server.createOwner();
  await postDeletion(owner);

  const response = await (await signInAgain(owner)).client.get('/folders');

  assert.equal(response.body.code, 'deletion_pending');
});

test('scheduled mail is not sent while deletion is pending', async () => {
  const owner = await server.createOwner();
  const {to} = await queueMessage(owner, {
    sendAt: getTimeFromNow(server, DAY_MS),
  });
  await postDeletion(owner);

  await server.advanceClock(2 * DAY_MS);

  assert.deepEqual(await server.externalMail.listMessages(to[0]), []);
});

test('a member cannot cancel the deletion of the account', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await postDeletion(owner);

  const response = await (
    await signInAgain(teammate)
  ).client.delete('/me/deletion');

  assert.equal(response.status, 403);
});

test('the job of a canceled request does not purge a later one early', async () => {
  const owner = await server.createOwner();
  await postDeletion(owner);
  await server.advanceClock(27 * DAY_MS);
  const returningOwner = await signInAgain(owner);
  await returningOwner.client.delete('/me/deletion');
  await postDeletion(returningOwner);

  await server.advanceClock(2 * DAY_MS);

  assert.equal((await postLogin(owner)).status, 200);
});

test('a deletion by a member purges only their mailbox', async () => {
  const owner = await server.createOwner();
  await postDeletion(await server.createTeammate(owner));

  await server.advanceClock(28 * DAY_MS);

  const {body} = await owner.client.get('/mailboxes');
  assert.deepEqual(
    body.items.map(mailbox => mailbox.address),
    [owner.address],
  );
});

test('the free domain of a purged account is never issued again', async () => {
  await postDeletion(await server.createOwner({domainLabel: 'released'}));
  await server.advanceClock(28 * DAY_MS);
  const {client} = await server.createOwner({stage: 'account'});

  const response = await client.post('/domains/reserve', {name: 'released'});

  assert.equal(response.body.code, 'domain_taken');
});
