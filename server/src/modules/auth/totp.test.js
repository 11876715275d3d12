import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CODE_LIFETIME_MS,
  MAX_HOURLY_TOTP_FAILURE_COUNT,
} from '@firmpost/common/limits/accounts';
import {addTotp} from '../../../../dev/harness/totp.js';
import {startTestServer} from '../../../test/support/testServer.js';

const NEW_PASSWORD = 'a different password';

const server = await startTestServer();
const {publicClient} = server;

async function createTotpUser() {
  return addTotp(server.context, await server.createOwner());
}

function postLogin({email, password}) {
  return publicClient.post('/auth/login', {email, password});
}

function postCode({body: {totpToken}}, code) {
  return publicClient.post('/auth/totp', {totpToken, code});
}

async function signIn(user, code) {
  return postCode(await postLogin(user), code);
}

async function createSignedInClient(user) {
  return server.createClient(
    (await signIn(user, user.totpCode)).body.accessToken,
  );
}

async function postMailedCode({email}, requestPath, confirmPath) {
  await server.waitForJobs();
  await publicClient.post(requestPath, {email});
  const [{code}] = await server.externalMail.listMessages(email);
  return publicClient.post(confirmPath, {email, code, password: NEW_PASSWORD});
}

function postPasswordReset(user) {
  return postMailedCode(
    user,
    '/auth/password-reset',
    '/auth/password-reset/confirm',
  );
}

async function exhaustTotpAttempts(user) {
  const challenge = await postLogin(user);
  await Promise.all(
    Array.from({length: MAX_HOURLY_TOTP_FAILURE_COUNT}, () =>
      postCode(challenge, '000000'),
    ),
  );
}

for (const [name, passFirstFactor] of Object.entries({
  'a password': postLogin,
  'a magic link': user =>
    postMailedCode(user, '/auth/magic', '/auth/magic/verify'),
  'a password reset': postPasswordReset,
})) {
  test(`${name} alone gives only a challenge`, async () => {
    const {body} = await passFirstFactor(await createTotpUser());

    assert.deepEqual(Object.keys(body), ['totpToken']);
  });
}

test('a password reset changes nothing before the second factor', async () => {
  const user = await createTotpUser();

  await postPasswordReset(user);

  assert.equal((await postLogin(user)).status, 200);
});

test('a password reset takes effect with the second factor', async () => {
  const user = await createTotpUser();

  await postCode(await postPasswordReset(user), user.totpCode);

  assert.equal(
    (await postLogin({...user, password: NEW_PASSWORD})).status,
    200,
  );
});

for (const [name, getCode] of Object.entries({
  'a TOTP code': user => user.totpCode,
  'a recovery code': user => user.recoveryCodes[0].toLowerCase(),
})) {
  test(`${name} works once, even from two parallel requests`, async () => {
    const user = await createTotpUser();

    const responses = await Promise.all([
      signIn(user, getCode(user)),
      signIn(user, getCode(user)),
    ]);

    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 400]);
  });
}

test('wrong TOTP codes are limited across challenges', async () => {
  const user = await createTotpUser();
  await exhaustTotpAttempts(user);

  assert.equal((await signIn(user, user.totpCode)).status, 429);
});

test('a recovery code works while TOTP codes are limited', async () => {
  const user = await createTotpUser();
  await exhaustTotpAttempts(user);

  assert.equal((await signIn(user, user.recoveryCodes[0])).status, 200);
});

test('a password change ends an open challenge', async () => {
  const user = await createTotpUser();
  const client = await createSignedInClient(user);
  const challenge = await postLogin(user);

  await client.put('/me/password', {
    currentPassword: user.password,
    password: NEW_PASSWORD,
  });

  assert.equal((await postCode(challenge, user.recoveryCodes[0])).status, 401);
});

test('a setup with a wrong code does not change sign-in', async () => {
  const owner = await server.createOwner();
  await owner.client.post('/me/totp', {password: owner.password});

  await owner.client.post('/me/totp/verify', {code: '000000'});

  assert.equal((await postLogin(owner)).body.userId, owner.userId);
});

test('POST /me/totp cannot replace an enabled secret', async () => {
  const user = await createTotpUser();
  const client = await createSignedInClient(user);

  const response = await client.post('/me/totp', {password: user.password});

  assert.equal(response.body.code, 'totp_enabled');
});

for (const path of [
  '/me/totp',
  '/me/totp/recovery-codes',
  '/me/totp/disable',
]) {
  test(`POST ${path} requires the password`, async () => {
    const {client} = await server.createOwner();

    const response = await client.post(path, {password: 'guess'});

    assert.equal(response.body.code, 'wrong_password');
  });
}

test('new recovery codes invalidate the old ones', async () => {
  const user = await createTotpUser();
  const client = await createSignedInClient(user);

  await client.post('/me/totp/recovery-codes', {password: user.password});

  assert.equal((await signIn(user, user.recoveryCodes[0])).status, 400);
});

test('after POST /me/totp/disable the password is enough', async () => {
  const user = await createTotpUser();
  const client = await createSignedInClient(user);

  await client.post('/me/totp/disable', {password: user.password});

  assert.equal((await postLogin(user)).body.userId, user.userId);
});

test('a challenge expires', async () => {
  const user = await createTotpUser();
  const challenge = await postLogin(user);

  await server.advanceClock(CODE_LIFETIME_MS);

  assert.equal((await postCode(challenge, user.recoveryCodes[0])).status, 401);
});
