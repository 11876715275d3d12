import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '@firmpost/common/limits/accounts';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';

const server = await startTestServer();

function refreshSession({refreshToken}) {
  return server.publicClient.post('/auth/refresh', {refreshToken});
}

async function getProfileStatus({accessToken}) {
  return (await server.createClient(accessToken).get('/me')).status;
}

test('an access token expires after 15 minutes', async () => {
  const {session} = await server.createOwner();

  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

  assert.equal(await getProfileStatus(session), 401);
});

test('POST /auth/refresh replaces an expired access token', async () => {
  const {session} = await server.createOwner();
  await server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

  const response = await refreshSession(session);

  assert.equal(await getProfileStatus(response.body), 200);
});

test('POST /auth/refresh repeats its result when the response was lost', async () => {
  const {session} = await server.createOwner();
  const lostResponse = await refreshSession(session);

  const response = await refreshSession(session);

  assert.deepEqual(response.body, lostResponse.body);
});

test('POST /auth/refresh rejects the old token once the new session is used', async () => {
  const {session} = await server.createOwner();
  await getProfileStatus((await refreshSession(session)).body);

  const response = await refreshSession(session);

  assert.equal(response.status, 401);
});

test('POST /auth/refresh rejects a session that was idle for 90 days', async () => {
  const {session} = await server.createOwner();
  await server.advanceClock(SESSION_IDLE_LIFETIME_MS);

  const response = await refreshSession(session);

  assert.equal(response.status, 401);
});

test('POST /auth/logout revokes the session of a refresh token', async () => {
  const {session} = await server.createOwner();

  await server.publicClient.post('/auth/logout', {
    refreshToken: session.refreshToken,
  });

  assert.equal(await getProfileStatus(session), 401);
});

test('POST /auth/logout disconnects the socket of the bearer token', async () => {
  const {client, session} = await server.createOwner();
  const {socket} = await server.connectSocket(session.accessToken);

  await client.post('/auth/logout');

  await waitUntil(() => socket.disconnected);
});

test('a socket with an unknown token is rejected', async () => {
  await assert.rejects(server.connectSocket('unknown'), {
    message: 'unauthorized',
  });
});

test('deleteExpiredAuthRecords deletes only idle sessions', async () => {
  await server.createOwner();
  await server.advanceClock(SESSION_IDLE_LIFETIME_MS);
  const {userId} = await server.createOwner();

  await server.runJob('deleteExpiredAuthRecords');

  assert.deepEqual(
    await server.context.db.selectFrom('sessions').select('userId').execute(),
    [{userId}],
  );
});
