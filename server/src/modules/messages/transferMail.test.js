import assert from 'node:assert/strict';
import {test} from 'node:test';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {
  getFolderCounts,
  listSubjects,
  queueMessage,
  readMessage,
  receiveMessage,
  sendMessage,
  seedMessages,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {SEARCH_BATCH_SIZE, transferMail} from './transferMail.js';

const server = await startTestServer();

async function createTransfer() {
  const target = await server.createOwner();
  const source = await server.createTeammate(target);
  return {
    source,
    target,
    runTransfer: () =>
      transferMail(server.context, source.mailboxId, target.mailboxId),
  };
}

test('transferred mail can be found and downloaded after its mailbox is deleted', async () => {
  const {source, target, runTransfer} = await createTransfer();
  const {attachments} = await receiveMessage(server, source, {
    subject: 'Walnut',
    attachments: [{filename: 'plan.txt', content: 'Plan'}],
  });

  await runTransfer();
  await server.context.db
    .deleteFrom('users')
    .where('id', '=', source.userId)
    .execute();

  assert.deepEqual(await listSubjects(target, {q: 'walnut'}), ['Walnut']);
  assert.equal(
    (await target.client.get(attachments[0].url)).body.toString(),
    'Plan',
  );
});

test('transferMail keeps both mailboxes consistent when they hold the same message', async () => {
  const {source, target, runTransfer} = await createTransfer();
  await receiveMessage(server, source, {cc: target.address});

  await runTransfer();

  assert.deepEqual(await getFolderCounts(target), {inbox: [1, 1]});
  await assertMailboxConsistent(server, source);
  await assertMailboxConsistent(server, target);
});

test('transferMail turns unsent mail into a draft', async () => {
  const {source, target, runTransfer} = await createTransfer();
  const {to} = await queueMessage(source, {bodyHtml: ''});

  await runTransfer();
  await server.advanceClock(UNDO_WINDOW_MS);

  assert.deepEqual(await getFolderCounts(target), {drafts: [1, 0]});
  assert.deepEqual(await server.externalMail.listMessages(to[0]), []);
});

test('transferMail keeps the record of a partly delivered message', async () => {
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

test('transferred mail beyond the first batch can be found once the job has run', async () => {
  const {source, target, runTransfer} = await createTransfer();
  await seedMessages(server, source, [
    {subject: 'Walnut'},
    ...Array(SEARCH_BATCH_SIZE).fill({subject: 'Oak'}),
  ]);

  await runTransfer();
  await server.waitForJobs();

  assert.deepEqual(await listSubjects(target, {q: 'walnut'}), ['Walnut']);
});
