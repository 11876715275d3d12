import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {publicClient, externalMail} = server;

function logIn({email, password}, headers) {
  return publicClient.post(
    '/auth/login',
    {email, password, deviceName: 'Pixel 9'},
    headers,
  );
}

async function requestCodeMail(path, owner) {
  await publicClient.post(path, {email: owner.address});
  const [mail] = await externalMail.listMessages(owner.email);
  return mail;
}

async function resetPassword(owner, password) {
  const {code} = await requestCodeMail('/auth/password-reset', owner);
  return publicClient.post('/auth/password-reset/confirm', {
    email: owner.address,
    code,
    password,
  });
}

test('POST /auth/login accepts the recovery address in any case', async () => {
  const owner = await server.createOwner();

  const response = await logIn({
    ...owner,
    email: ` ${owner.email.toUpperCase()} `,
  });

  assert.equal(response.body.userId, owner.userId);
});

test('POST /auth/login accepts the business address', async () => {
  const owner = await server.createOwner();

  const response = await logIn({...owner, email: owner.address});

  assert.equal(response.body.userId, owner.userId);
});

test('POST /auth/login answers a wrong password and an unknown address alike', async () => {
  const {email} = await server.createOwner();

  const wrongPassword = await logIn({email, password: 'wrong'});
  const unknownAddress = await logIn({
    email: createExternalAddress(),
    password: 'wrong',
  });

  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(unknownAddress.body, wrongPassword.body);
});

test('POST /auth/login returns 429 after ten failures, whatever X-Forwarded-For says', async () => {
  const owner = await server.createOwner();
  await Promise.all(
    Array.from({length: 10}, () => logIn({...owner, password: 'wrong'})),
  );

  const response = await logIn(owner, {'X-Forwarded-For': '192.0.2.1'});

  assert.equal(response.status, 429);
});

test('POST /auth/login does not count a success as a failure', async () => {
  const owner = await server.createOwner();
  await Promise.all(Array.from({length: 10}, () => logIn(owner)));

  const response = await logIn(owner);

  assert.equal(response.status, 200);
});

test('POST /auth/magic answers 202 and mails nothing for an unknown address', async () => {
  const email = createExternalAddress();

  const response = await publicClient.post('/auth/magic', {email});

  assert.equal(response.status, 202);
  assert.deepEqual(await externalMail.listMessages(email), []);
});

test('POST /auth/magic/verify accepts a code once, even from two parallel requests', async () => {
  const owner = await server.createOwner();
  const {code} = await requestCodeMail('/auth/magic', owner);

  const responses = await Promise.all(
    [code, code.toLowerCase()].map(typedCode =>
      publicClient.post('/auth/magic/verify', {
        email: owner.address,
        code: typedCode,
      }),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 400],
  );
});

test('the mailed link leads to the app', async () => {
  const owner = await server.createOwner();
  const {code, text} = await requestCodeMail('/auth/magic', owner);

  const page = await fetch(text.match(/http\S+/)[0]);

  assert.match(
    await page.text(),
    new RegExp(`href="firmpost://sign-in\\?email=.+code=${code}"`),
  );
});

test('loading the mailed link leaves its code usable', async () => {
  const owner = await server.createOwner();
  const {code, text} = await requestCodeMail('/auth/magic', owner);
  await fetch(text.match(/http\S+/)[0]);

  const response = await publicClient.post('/auth/magic/verify', {
    email: owner.address,
    code,
  });

  assert.equal(response.status, 200);
});

test('GET /links/sign-in does not repeat a malformed code', async () => {
  const response = await publicClient.get('/links/sign-in', {
    email: 'a@b.example',
    code: '<b>Call us</b>',
  });

  assert.equal(response.status, 400);
  assert.doesNotMatch(response.body.toString(), /Call us/);
});

test('POST /auth/password-reset/confirm rejects a sign-in code', async () => {
  const owner = await server.createOwner();
  const {code} = await requestCodeMail('/auth/magic', owner);

  const response = await publicClient.post('/auth/password-reset/confirm', {
    email: owner.email,
    code,
    password: 'a new password',
  });

  assert.equal(response.body.code, 'invalid_code');
});

test('POST /auth/password-reset/confirm replaces the password', async () => {
  const owner = await server.createOwner();

  await resetPassword(owner, 'a new password');

  assert.equal((await logIn(owner)).status, 401);
  assert.equal(
    (await logIn({...owner, password: 'a new password'})).status,
    200,
  );
});

test('POST /auth/password-reset/confirm revokes the other sessions', async () => {
  const owner = await server.createOwner();

  await resetPassword(owner, 'a new password');

  assert.equal((await owner.client.get('/me')).status, 401);
});
