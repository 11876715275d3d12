import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {listSubjects, sendMessage} from '../../../test/support/mail.js';
import {putOutOfOffice} from '../../../test/support/outOfOffice.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createAbsentOwner(fields) {
  const owner = await server.createOwner();
  await putOutOfOffice(server, owner, fields);
  return owner;
}

/** Mails `address`, and resolves to everything that the envelope sender has received. */
async function collectReplies(
  {address},
  {from = createExternalAddress(), returnPath = from, ...fields} = {},
) {
  await server.externalMail.sendMessage({
    from,
    to: address,
    envelope: {from: returnPath, to: address},
    subject: 'Quote',
    text: 'Hello',
    ...fields,
  });
  return server.externalMail.listMessages(returnPath || from);
}

const absentOwner = await createAbsentOwner();

test('a sender gets the message as a reply in their thread', async () => {
  const messageId = '<quote@external.example>';

  const [{from, subject, text, references}] = await collectReplies(
    absentOwner,
    {messageId},
  );

  assert.deepEqual(
    [from.address, subject, text.trim(), references],
    [absentOwner.address, 'Auto: Quote', 'Back on Monday.', [messageId]],
  );
});

test('the reply is marked as automatic, with an empty reverse path', async () => {
  const [{raw, sender}] = await collectReplies(absentOwner);

  assert.match(raw.toString(), /^Auto-Submitted: auto-replied/m);
  assert.equal(sender, '');
});

test('the reply goes to the return path', async () => {
  const replies = await collectReplies(absentOwner, {
    returnPath: createExternalAddress(),
  });

  assert.equal(replies.length, 1);
});

test('each sender is answered once', async () => {
  const from = createExternalAddress();
  await collectReplies(absentOwner, {from});

  const replies = await collectReplies(absentOwner, {from});

  assert.equal(replies.length, 1);
});

const UNANSWERED_MAIL = {
  'list mail': {headers: {'List-Id': '<news.external.example>'}},
  'bulk mail': {headers: {Precedence: 'bulk'}},
  'automatic mail': {headers: {'Auto-Submitted': 'auto-generated'}},
  'mail that asks for none': {headers: {'X-Auto-Response-Suppress': 'OOF'}},
  'a bounce': {returnPath: ''},
  'a no-reply sender': {from: 'no-reply@external.example'},
  'a blind copy': {to: 'someone@external.example'},
  spam: {spamScore: 9},
};
for (const [description, fields] of Object.entries(UNANSWERED_MAIL)) {
  test(`${description} gets no reply`, async () => {
    assert.deepEqual(await collectReplies(absentOwner, fields), []);
  });
}

test('mail before the first day gets no reply', async () => {
  const owner = await createAbsentOwner({firstOffset: 2});

  assert.deepEqual(await collectReplies(owner), []);
});

test('mail to an alias is answered from it, with the real address nowhere', async () => {
  const owner = await server.createOwner();
  const {body: alias} = await owner.client.post('/aliases', {
    localPart: 'hello',
  });
  await putOutOfOffice(server, owner, {message: `Write to ${owner.address}`});

  const [{from, text, raw}] = await collectReplies(alias);

  assert.equal(from.address, alias.address);
  assert.ok(!`${raw} ${text}`.includes(owner.address));
});

test('two absent teammates exchange one reply', async () => {
  const owner = await createAbsentOwner();
  const teammate = await server.createTeammate(owner);
  await putOutOfOffice(server, teammate);

  await sendMessage(server, owner, {to: [teammate.address]});

  assert.deepEqual(
    [await listSubjects(owner), await listSubjects(teammate)],
    [['Auto: Quote'], ['Quote']],
  );
});

test('a sender is answered again after the period moves to later dates', async () => {
  const owner = await createAbsentOwner();
  const from = createExternalAddress();
  await collectReplies(owner, {from});

  await putOutOfOffice(server, owner, {firstOffset: 6, lastOffset: 9});
  await server.advanceClock(7 * DAY_MS);

  assert.equal((await collectReplies(owner, {from})).length, 2);
});
