import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {
  countRows,
  readNewestMessage,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createTeam() {
  const owner = await server.createOwner();
  return {owner, teammate: await server.createTeammate(owner)};
}

function deleteMailbox({client}, {mailboxId}, query) {
  return client.delete(`/mailboxes/${mailboxId}?${new URLSearchParams(query)}`);
}

/** Calls `addRecord(teammate)`, transfers that mailbox, and resolves to the target's list at `path`. */
async function listAfterTransfer(path, addRecord, elapsedMs = 0) {
  const {owner, teammate} = await createTeam();
  await addRecord(teammate);
  await deleteMailbox(owner, teammate, {transferToMailboxId: owner.mailboxId});
  await server.advanceClock(elapsedMs);
  return (await owner.client.get(path)).body.items;
}

test('a transfer gives the target the aliases', async () => {
  const [{localPart}] = await listAfterTransfer('/aliases', ({client}) =>
    client.post('/aliases', {localPart: 'hello'}),
  );

  assert.equal(localPart, 'hello');
});

test('a transfer gives the target the templates', async () => {
  const templates = await listAfterTransfer('/templates', ({client}) =>
    client.post('/templates', {name: 'Deposit'}),
  );

  assert.equal(templates.at(-1).name, 'Deposit');
});

test('a transfer gives the target no signature', async () => {
  const signatures = await listAfterTransfer('/signatures', ({client}) =>
    client.post('/signatures', {name: 'Tom'}),
  );

  assert.deepEqual(signatures, []);
});

test('a transfer gives the target the read receipts', async () => {
  const [{kind}] = await listAfterTransfer('/notifications', async teammate => {
    const {external} = await sendMessage(server, teammate, {
      trackReceipt: true,
      bodyHtml: '',
    });
    await server.externalMail.loadPixel(external);
  });

  assert.equal(kind, 'receipt');
});

test('after a transfer, a follow-up reminds the target', async () => {
  const [{kind}] = await listAfterTransfer(
    '/notifications',
    teammate => sendMessage(server, teammate, {followUpDays: 1, bodyHtml: ''}),
    DAY_MS,
  );

  assert.equal(kind, 'followup');
});

test('a transfer gives the target the stored mail with its attachments', async () => {
  const {owner, teammate} = await createTeam();
  await receiveMessage(server, teammate, {
    attachments: [{filename: 'plan.txt', content: 'Floor plan'}],
  });

  await deleteMailbox(owner, teammate, {transferToMailboxId: owner.mailboxId});

  const {attachments} = await readNewestMessage(owner);
  assert.equal(
    String((await owner.client.get(attachments[0].url)).body),
    'Floor plan',
  );
});

test('after a transfer, mail to the old address reaches the target', async () => {
  const {owner, teammate} = await createTeam();
  await deleteMailbox(owner, teammate, {transferToMailboxId: owner.mailboxId});

  const message = await receiveMessage(server, owner, {to: teammate.address});

  assert.equal(message.deliveredTo, teammate.address);
});

test('a transfer to a mailbox of another account gets 404', async () => {
  const {owner, teammate} = await createTeam();
  const otherOwner = await server.createOwner();

  const response = await deleteMailbox(owner, teammate, {
    transferToMailboxId: otherOwner.mailboxId,
  });

  assert.equal(response.status, 404);
});

test('a transfer to the removed mailbox itself is rejected', async () => {
  const {owner, teammate} = await createTeam();

  const response = await deleteMailbox(owner, teammate, {
    transferToMailboxId: teammate.mailboxId,
  });

  assert.equal(response.body.code, 'transfer_target_invalid');
});

test('a removal with neither a target nor the address is rejected', async () => {
  const {owner, teammate} = await createTeam();

  const response = await deleteMailbox(owner, teammate, {});

  assert.equal(response.body.code, 'confirmation_mismatch');
});

test('after a deletion, mail to the old address is rejected', async () => {
  const {owner, teammate} = await createTeam();

  await deleteMailbox(owner, teammate, {confirmAddress: teammate.address});

  await assert.rejects(
    server.externalMail.sendMessage({to: teammate.address, text: 'Hello'}),
    /550/,
  );
});

test('a deletion removes the stored mail', async () => {
  const {owner, teammate} = await createTeam();
  await receiveMessage(server, teammate);

  await deleteMailbox(owner, teammate, {confirmAddress: teammate.address});
  await server.waitForJobs();

  assert.equal(await countRows(server, teammate, 'messages'), 0);
});

test('the last admin cannot be removed', async () => {
  const {owner, teammate} = await createTeam();

  const response = await deleteMailbox(owner, owner, {
    transferToMailboxId: teammate.mailboxId,
  });

  assert.equal(response.body.code, 'last_admin');
});
