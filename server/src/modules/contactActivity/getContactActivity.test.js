import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createEvent, getFutureHour} from '../../../test/support/calendar.js';
import {
  moveThread,
  receiveMessage,
  saveDraft,
  sendMessage,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createContact() {
  const owner = await server.createOwner();
  const address = createExternalAddress();

  async function listValues(listName, field, user = owner) {
    const {body} = await user.client.get('/contacts/activity', {address});
    return body[listName].map(item => item[field]);
  }
  return {owner, address, listValues};
}

test('conversations have mail in both directions, newest first', async () => {
  const {owner, address, listValues} = await createContact();

  await receiveMessage(server, owner, {from: address, subject: 'Received'});
  await sendMessage(server, owner, {to: [address], subject: 'Sent'});

  assert.deepEqual(await listValues('conversations', 'subject'), [
    'Sent',
    'Received',
  ]);
});

test('an address with the same words is someone else', async () => {
  const {owner, address, listValues} = await createContact();

  await receiveMessage(server, owner, {from: `other.${address}`});

  assert.deepEqual(await listValues('conversations', 'id'), []);
});

test('drafts and trash are left out', async () => {
  const {owner, address, listValues} = await createContact();

  await saveDraft(owner, {to: [address]});
  await moveThread(
    owner,
    await receiveMessage(server, owner, {from: address}),
    'trash',
  );

  assert.deepEqual(await listValues('conversations', 'id'), []);
});

test('a teammate sees none of it', async () => {
  const {owner, address, listValues} = await createContact();
  await receiveMessage(server, owner, {from: address});

  const teammate = await server.createTeammate(owner);

  assert.deepEqual(await listValues('conversations', 'id', teammate), []);
});

test('opens count only that person’s', async () => {
  const {owner, address, listValues} = await createContact();
  const {external} = await sendMessage(server, owner, {
    to: [createExternalAddress(), address],
    trackReceipt: true,
  });
  const [ownCopy] = await server.externalMail.listMessages(address);

  await server.externalMail.loadPixel(external);
  await server.externalMail.loadPixel(ownCopy);

  assert.deepEqual(await listValues('opens', 'openCount'), [1]);
});

test('a waiting follow-up is listed', async () => {
  const {owner, address, listValues} = await createContact();

  await sendMessage(server, owner, {to: [address], followUpDays: 3});

  assert.deepEqual(await listValues('followUps', 'status'), ['waiting']);
});

test('files have their attachments', async () => {
  const {owner, address, listValues} = await createContact();

  await receiveMessage(server, owner, {
    from: address,
    attachments: [{filename: 'Plan.pdf', content: '%PDF'}],
  });

  assert.deepEqual(await listValues('files', 'name'), ['Plan.pdf']);
});

test('a series that they attend is listed once, by its next occurrence', async () => {
  const {owner, address, listValues} = await createContact();
  await createEvent(owner, getFutureHour(server, 2));

  await createEvent(owner, {
    ...getFutureHour(server, -4),
    attendees: [address],
    recurrence: {frequency: 'weekly'},
  });

  assert.deepEqual(await listValues('upcomingMeetings', 'start'), [
    getFutureHour(server, 3).start,
  ]);
});

test('a meeting that is over is listed as past', async () => {
  const {owner, address, listValues} = await createContact();

  const {id} = await createEvent(owner, {
    ...getFutureHour(server, -4),
    attendees: [address],
  });

  assert.deepEqual(await listValues('pastMeetings', 'id'), [id]);
});
