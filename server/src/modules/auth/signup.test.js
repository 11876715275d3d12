import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPT_COUNT,
} from '@firmpost/common/limits/accounts';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {publicClient, externalMail} = server;

function postSignup(fields) {
  return publicClient.post('/auth/signup', {
    businessName: 'Harbor & Pine',
    email: createExternalAddress(),
    password: 'a long password',
    ...fields,
  });
}

async function startSignup(email = createExternalAddress()) {
  const {body} = await postSignup({email});
  const [{code}] = await externalMail.listMessages(email);
  return {signupId: body.signupId, code, email};
}

function verifySignup(signup) {
  return publicClient.post('/auth/signup/verify', signup);
}

function withWrongCode(signup) {
  return {...signup, code: signup.code === '222222' ? '333333' : '222222'};
}

test('POST /auth/signup/verify signs in the admin of an account with no domain', async () => {
  const signup = await startSignup();

  const response = await verifySignup(signup);

  const {body: profile} = await server
    .createClient(response.body.accessToken)
    .get('/me');
  assert.equal(response.status, 201);
  assert.deepEqual(profile.user, {
    id: response.body.userId,
    recoveryEmail: signup.email,
    role: 'admin',
    isPasswordTemporary: false,
    needsRecoveryEmail: false,
  });
  assert.deepEqual(
    [profile.account.name, profile.domain, profile.mailbox],
    ['Harbor & Pine', null, null],
  );
});

test('POST /auth/signup/verify accepts a code typed with spaces', async () => {
  const signup = await startSignup();

  const response = await verifySignup({
    ...signup,
    code: ` ${signup.code.slice(0, 3)} ${signup.code.slice(3)}`,
  });

  assert.equal(response.status, 201);
});

test('POST /auth/signup/verify reports a wrong code beside its field', async () => {
  const signup = await startSignup();

  const response = await verifySignup(withWrongCode(signup));

  assert.equal(response.status, 400);
  assert.match(response.body.fieldErrors.code, /wrong or has expired/);
});

test('POST /auth/signup/verify rejects the right code after five wrong ones', async () => {
  const signup = await startSignup();
  await Promise.all(
    Array.from({length: MAX_CODE_ATTEMPT_COUNT}, () =>
      verifySignup(withWrongCode(signup)),
    ),
  );

  const response = await verifySignup(signup);

  assert.equal(response.body.code, 'invalid_code');
});

test('POST /auth/signup/verify rejects an expired code', async () => {
  const signup = await startSignup();
  await server.advanceClock(CODE_LIFETIME_MS);

  const response = await verifySignup(signup);

  assert.equal(response.body.code, 'invalid_code');
});

test('POST /auth/signup/resend replaces an expired code', async () => {
  const signup = await startSignup();
  await server.advanceClock(CODE_LIFETIME_MS);

  await publicClient.post('/auth/signup/resend', {signupId: signup.signupId});

  const [{code}] = await externalMail.listMessages(signup.email);
  assert.equal((await verifySignup({...signup, code})).status, 201);
});

test('POST /auth/signup reveals an existing account only to its address', async () => {
  const {email} = await server.createOwner();

  const response = await postSignup({email});

  const [mail] = await externalMail.listMessages(email);
  assert.equal(response.status, 201);
  assert.deepEqual(
    [mail.subject, mail.code],
    ['You already have a Firmpost account', null],
  );
});

for (const [description, fields] of Object.entries({
  'a malformed address': {email: 'maya@'},
  'a hosted address': {email: 'maya@harborpine.firmpost.example'},
  'a short password': {password: '123456789'},
  'a line break in the name': {
    businessName: 'Harbor\r\nBcc: x@external.example',
  },
  'an object as the name': {businessName: {}},
})) {
  test(`POST /auth/signup reports ${description} beside its field`, async () => {
    const response = await postSignup(fields);

    assert.equal(response.status, 400);
    assert.deepEqual(
      Object.keys(response.body.fieldErrors),
      Object.keys(fields),
    );
  });
}

test('POST /auth/signup returns 429 for the sixth mail to an address in an hour', async () => {
  const email = createExternalAddress();
  await Promise.all(Array.from({length: 5}, () => postSignup({email})));

  const response = await postSignup({email});

  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});
