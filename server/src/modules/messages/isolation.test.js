import assert from 'node:assert/strict';
import {test} from 'node:test';
import {receiveMessage, saveDraft} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const admin = await server.createOwner();
const otherOwner = await server.createOwner();
const teammate = await server.createTeammate(admin);

const message = await receiveMessage(server, teammate, {
  attachments: [{filename: 'Plan.pdf', content: '%PDF'}],
});
const draft = await saveDraft(teammate, {});
const attachmentId = message.attachments[0].id;
const to = ['a@external.example'];

for (const [route, {id, ...body}] of [
  ['GET /messages/:id', {id: message.id}],
  ['POST /messages/send', {to, draftId: draft.id}],
  ['POST /messages/send', {to, replyToMessageId: message.id}],
  ['POST /messages/send', {to, forwardMessageId: message.id}],
  ['POST /messages/send', {to, attachmentIds: [attachmentId]}],
  ['GET /attachments/:id', {id: attachmentId}],
  ['GET /threads/:id', {id: message.threadId}],
]) {
  test(`${route} {${Object.keys(body)}} returns 404 to another account and to the admin`, async () => {
    const [method, path] = route.replace(':id', id).split(' ');

    const responses = await Promise.all(
      [otherOwner, admin].map(({client}) =>
        client.sendRequest(method, path, id ? undefined : body),
      ),
    );

    assert.deepEqual(
      responses.map(response => response.status),
      [404, 404],
    );
  });
}

test("a search finds nothing in a teammate's mailbox", async () => {
  const {body} = await admin.client.get('/messages', {q: message.subject});

  assert.deepEqual(body.items, []);
});
