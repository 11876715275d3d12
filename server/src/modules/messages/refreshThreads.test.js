import {test} from 'node:test';
import fc from 'fast-check';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {receiveMessage} from '../../../test/support/mail.js';
import {
  startSecondServer,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

const OPERATIONS = {
  receive: ({externalMail, address, message, flag}) =>
    externalMail.sendMessage({
      to: address,
      inReplyTo: message.messageId,
      spamScore: flag ? 9 : 0,
      text: 'Hello',
      attachments: [{filename: 'a.txt', content: 'a'}],
    }),
  updateFlags: ({client, threadIds, folder, flag}) =>
    client.patch('/threads', {
      threadIds,
      folder,
      isRead: flag,
      isStarred: flag,
    }),
  move: ({client, threadIds, folder, targetFolder}) =>
    client.post('/threads/move', {threadIds, folder, targetFolder}),
  reply: ({client, message}) =>
    client.post('/messages/send', {
      to: ['a@external.example'],
      replyToMessageId: message.id,
    }),
  emptyTrash: ({client}) => client.delete('/folders/trash/messages'),
};

const folderArbitrary = fc.constantFrom('inbox', 'archive', 'spam', 'trash');
const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  serverIndex: fc.nat(1),
  threadIndex: fc.nat(1),
  folder: folderArbitrary,
  targetFolder: folderArbitrary,
  flag: fc.boolean(),
});

test('summaries and counters match the rows after concurrent changes on two servers', async t => {
  const servers = [server, await startSecondServer(t, server)];

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 30, maxLength: 30}),
    async steps => {
      const owner = await server.createOwner();
      const messages = [
        await receiveMessage(server, owner),
        await receiveMessage(server, owner),
      ];

      await Promise.all(
        steps.map(({operationName, serverIndex, threadIndex, ...step}) => {
          const {externalMail, createClient} = servers[serverIndex];
          const message = messages[threadIndex];
          return OPERATIONS[operationName]({
            ...step,
            externalMail,
            message,
            client: createClient(owner.session.accessToken),
            address: owner.address,
            threadIds: [message.threadId],
          });
        }),
      );

      await assertMailboxConsistent(server, owner);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 5});
});
