import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@firmpost/common/units';
import {
  listConversations,
  postSend,
  queueMessage,
  readMessage,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {getTimeFromNow} from '../../../test/support/time.js';

const server = await startTestServer();
const {externalMail, advanceClock} = server;

async function sendWithFollowUp(fields) {
  const owner = await server.createOwner();
  return {
    owner,
    message: await sendMessage(server, owner, {
      followUpDays: 1,
      bodyHtml: '',
      ...fields,
    }),
  };
}

async function listReminders({client}) {
  return (await client.get('/notifications', {kind: 'followup'})).body.items;
}

async function getOutcomeAfter(durationMs, {owner, message}) {
  await advanceClock(durationMs);
  return {
    status: (await readMessage(owner, message.id)).followUp.status,
    reminderCount: (await listReminders(owner)).length,
  };
}

const WAITING = {status: 'waiting', reminderCount: 0};
const DUE = {status: 'due', reminderCount: 1};

test('a follow-up with no reply falls due after its day, not before', async () => {
  const sent = await sendWithFollowUp();

  assert.deepEqual(await getOutcomeAfter(23 * HOUR_MS, sent), WAITING);
  assert.deepEqual(await getOutcomeAfter(HOUR_MS, sent), DUE);
});

test("a recipient's reply cancels the follow-up", async () => {
  const sent = await sendWithFollowUp();

  await externalMail.sendReply(sent.message.external, {text: 'Agreed'});

  assert.deepEqual(await getOutcomeAfter(DAY_MS, sent), {
    status: 'cancelled',
    reminderCount: 0,
  });
});

for (const [description, fields] of Object.entries({
  'an automatic reply': {headers: {'Auto-Submitted': 'auto-replied'}},
  'a reply from someone who was not a recipient': {
    from: 'other@external.example',
  },
})) {
  test(`${description} does not cancel the follow-up`, async () => {
    const sent = await sendWithFollowUp();

    await externalMail.sendReply(sent.message.external, {
      text: 'Away',
      ...fields,
    });

    assert.deepEqual(await getOutcomeAfter(DAY_MS, sent), DUE);
  });
}

test('a new message from the recipient with a similar subject does not cancel it', async () => {
  const sent = await sendWithFollowUp({subject: '[North] Quote'});

  await receiveMessage(server, sent.owner, {
    from: sent.message.to[0],
    subject: '[South] Quote',
  });

  assert.deepEqual(await getOutcomeAfter(0, sent), WAITING);
});

test("one's own copy of a reply does not cancel it", async () => {
  const owner = await server.createOwner();
  const fields = {cc: [owner.address], bodyHtml: ''};
  const message = await sendMessage(server, owner, {
    ...fields,
    followUpDays: 1,
  });

  await sendMessage(server, owner, {...fields, replyToMessageId: message.id});

  assert.deepEqual(await getOutcomeAfter(0, {owner, message}), WAITING);
});

test('the days count from the actual sending of a message that left late', async () => {
  const sent = await sendWithFollowUp({sendAt: getTimeFromNow(server, DAY_MS)});

  assert.deepEqual(await getOutcomeAfter(3 * DAY_MS, sent), WAITING);
  assert.deepEqual(await getOutcomeAfter(DAY_MS, sent), DUE);
});

test('opening the reminder marks the follow-up done', async () => {
  const sent = await sendWithFollowUp();
  await advanceClock(DAY_MS);
  const [{id}] = await listReminders(sent.owner);

  await sent.owner.client.post(`/notifications/${id}/open`);

  const [{read, followUp}] = await listReminders(sent.owner);
  assert.deepEqual([read, followUp.status], [true, 'done']);
});

test('a new dueAt removes the reminder until that time', async () => {
  const sent = await sendWithFollowUp();
  await advanceClock(DAY_MS);

  await sent.owner.client.patch(`/follow-ups/${sent.message.followUp.id}`, {
    dueAt: getTimeFromNow(server, 2 * HOUR_MS),
  });

  assert.deepEqual(await getOutcomeAfter(HOUR_MS, sent), WAITING);
  assert.deepEqual(await getOutcomeAfter(HOUR_MS, sent), DUE);
});

test('filter=waiting lists a conversation by the follow-up of an earlier message', async () => {
  const {owner, message} = await sendWithFollowUp();
  await queueMessage(owner, {replyToMessageId: message.id});
  await queueMessage(owner);

  const conversations = await listConversations(owner, {
    folder: 'sent',
    filter: 'waiting',
  });

  assert.deepEqual(
    conversations.map(conversation => conversation.followUp),
    [message.followUp],
  );
});

test('undo removes the follow-up and keeps the choice in the draft', async () => {
  const owner = await server.createOwner();
  const {id} = await queueMessage(owner, {followUpDays: 3, trackReceipt: true});

  const {body: draft} = await owner.client.post(`/messages/${id}/undo`);

  assert.deepEqual(
    [draft.followUp, draft.followUpDays, draft.trackReceipt],
    [null, 3, true],
  );
});

test('a followUpAt before the send time is reported beside its field', async () => {
  const response = await postSend(await server.createOwner(), {
    sendAt: getTimeFromNow(server, DAY_MS),
    followUpAt: getTimeFromNow(server, HOUR_MS),
  });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['followUpAt']);
});

test('a reply from the address without its +tag cancels the follow-up', async () => {
  const sent = await sendWithFollowUp({to: ['jonas+quotes@external.example']});

  await externalMail.sendReply(sent.message.external, {
    from: 'jonas@external.example',
    text: 'Agreed',
  });

  assert.equal((await getOutcomeAfter(DAY_MS, sent)).status, 'cancelled');
});

test('a dueAt that is set while the message is scheduled survives its delivery', async () => {
  const sent = await sendWithFollowUp({
    sendAt: getTimeFromNow(server, HOUR_MS),
  });

  await sent.owner.client.patch(`/follow-ups/${sent.message.id}`, {
    dueAt: getTimeFromNow(server, 7 * DAY_MS),
  });
  await advanceClock(HOUR_MS);

  assert.deepEqual(await getOutcomeAfter(2 * DAY_MS, sent), WAITING);
});

test('the reminder does not name a recipient whose copy bounced', async () => {
  const {owner, message} = await sendWithFollowUp({
    to: ['gone@external.example', 'lena@external.example'],
  });
  await externalMail.sendDeliveryReport(message.external);

  await advanceClock(DAY_MS);

  const [{contactName}] = await listReminders(owner);
  assert.equal(contactName, 'lena@external.example');
});
