import assert from 'node:assert/strict';
import {test} from 'node:test';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {DAY_MS} from '@firmpost/common/units';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {waitForBlockedQuery} from '../../../test/support/locks.js';
import {
  getFolderCounts,
  listConversations,
  listSubjects,
  queueMessage,
  readMessage,
  receiveMessage,
  sendMessage,
  seedMessages,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {runWithMailboxLocks} from '../storage/index.js';
import {releaseMail, TRANSFER_BATCH_SIZE} from './transferMail.js';

const server = await startTestServer();

async function removeTeammate(admin, source, target) {
  const {status} = await admin.client.delete(
    `/mailboxes/${source.mailboxId}?transferToMailboxId=${target.mailboxId}`,
  );
  assert.equal(status, 204);
}

async function createTransfer() {
  const target = await server.createOwner();
  const source = await server.createTeammate(target);
  return {
    source,
    target,
    async runTransfer() {
      await removeTeammate(target, source, target);
      await server.waitForJobs();
    },
  };
}

function seedTwoBatches(user) {
  return seedMessages(server, user, [
    {subject: 'Walnut'},
    ...Array(TRANSFER_BATCH_SIZE).fill({subject: 'Oak'}),
  ]);
}

test('transferred mail can be found and downloaded after its mailbox is deleted', async () => {
  const {source, target, runTransfer} = await createTransfer();
  const {attachments} = await receiveMessage(server, source, {
    subject: 'Walnut',
    attachments: [{filename: 'plan.txt', content: 'Plan'}],
  });

  await runTransfer();

  assert.deepEqual(await listSubjects(target, {q: 'walnut'}), ['Walnut']);
  assert.equal(
    (await target.client.get(attachments[0].url)).body.toString(),
    'Plan',
  );
});

test('a transfer joins the copies of a message that both mailboxes hold', async () => {
  const {source, target, runTransfer} = await createTransfer();
  await receiveMessage(server, source, {cc: target.address});

  await runTransfer();

  assert.deepEqual(await getFolderCounts(target), {inbox: [1, 1]});

  await assertMailboxConsistent(server, target);
});

test('a transfer turns unsent mail into a draft', async () => {
  const {source, target, runTransfer} = await createTransfer();
  const {to} = await queueMessage(source, {bodyHtml: ''});

  await runTransfer();
  await server.advanceClock(UNDO_WINDOW_MS);

  assert.deepEqual(await getFolderCounts(target), {drafts: [1, 0]});
  assert.deepEqual(await server.externalMail.listMessages(to[0]), []);
});

test('a transfer keeps the record of a partly delivered message', async () => {
  const {source, target, runTransfer} = await createTransfer();
  server.sink.rejectAddress('slow@external.example', 451);
  const {id} = await sendMessage(server, source, {
    to: ['fast@external.example', 'slow@external.example'],
    bodyHtml: '',
  });

  await runTransfer();

  const {recipients} = await readMessage(target, id);
  assert.deepEqual(
    recipients.map(({status}) => status),
    ['accepted', 'failed'],
  );
});

test('a transfer moves the mail beyond its first batch', async () => {
  const {source, target, runTransfer} = await createTransfer();
  await seedTwoBatches(source);

  await runTransfer();

  assert.deepEqual(await listSubjects(target, {q: 'walnut'}), ['Walnut']);
  await assertMailboxConsistent(server, target);
});

test('mail follows a target that is removed during the transfer', async () => {
  const {source, target: admin} = await createTransfer();
  const firstTarget = await server.createTeammate(admin, {localPart: 'ann'});
  await seedTwoBatches(source);

  await removeTeammate(admin, source, firstTarget);
  await removeTeammate(admin, firstTarget, admin);
  await server.waitForJobs();

  const messageCount = TRANSFER_BATCH_SIZE + 1;
  assert.deepEqual(await getFolderCounts(admin), {
    inbox: [messageCount, messageCount],
  });
});

/** Moves the source's mail while `startOperation` awaits the source's lock, then lets it finish. */
async function transferDuring({source, target}, startOperation) {
  let operation;
  await runWithMailboxLocks(
    server.context,
    [source.mailboxId, target.mailboxId],
    async transaction => {
      operation = startOperation();
      await waitForBlockedQuery(server);
      await releaseMail(transaction, source.mailboxId, target.mailboxId);
    },
  );
  await operation;
}

test('an open that coincides with a transfer is counted in the target’s list', async () => {
  const transfer = await createTransfer();
  const {external} = await sendMessage(server, transfer.source, {
    trackReceipt: true,
  });

  await transferDuring(transfer, () => server.externalMail.loadPixel(external));

  const [{openCount}] = await listConversations(transfer.target, {
    folder: 'sent',
  });
  assert.equal(openCount, 1);
});

test('a reminder that coincides with a transfer is due in the target’s list', async () => {
  const transfer = await createTransfer();
  await sendMessage(server, transfer.source, {followUpDays: 1});

  await transferDuring(transfer, () => server.advanceClock(DAY_MS));

  const [{followUp}] = await listConversations(transfer.target, {
    folder: 'sent',
  });
  assert.equal(followUp.status, 'due');
});
