import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  countRows,
  getFolderCounts,
  listSubjects,
  moveThread,
  queueMessage,
  receiveMessage,
  saveDraft,
  sendMessage,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

test('GET /messages/:id/draft returns every saved field, half-typed addresses too', async () => {
  const owner = await server.createOwner();
  const original = await receiveMessage(server, owner);
  const attachment = await uploadAttachment(owner);
  const fields = {
    to: ['elena@'],
    cc: ['sam@coffee.example'],
    bcc: ['Tom'],
    subject: 'Plan',
    bodyHtml: '<html><p>Hi</p></html>',
    replyToMessageId: original.id,
  };
  const {id} = await saveDraft(owner, {
    ...fields,
    attachmentIds: [attachment.id],
  });

  const {body: draft} = await owner.client.get(`/messages/${id}/draft`);

  assert.deepEqual(draft, {
    ...draft,
    ...fields,
    attachments: [attachment],
    threadId: original.threadId,
  });
});

test('PUT /drafts/:id replaces the draft, in search too', async () => {
  const owner = await server.createOwner();
  const {id} = await saveDraft(owner, {subject: 'Walnut'});

  await saveDraft(owner, {subject: 'Oak'}, id);

  assert.deepEqual(await listSubjects(owner, {folder: 'drafts'}), ['Oak']);
  assert.deepEqual(await listSubjects(owner, {q: 'walnut'}), []);
});

test('a sent draft leaves Drafts', async () => {
  const owner = await server.createOwner();
  const {id: draftId} = await saveDraft(owner, {});

  await sendMessage(server, owner, {draftId, bodyHtml: ''});

  assert.deepEqual(await getFolderCounts(owner), {sent: [1, 0]});
});

test('the file of a sent draft arrives with the same bytes', async () => {
  const owner = await server.createOwner();
  const content = Buffer.from('a,b\nbare line feed\r\0\xff', 'latin1');
  const attachment = await uploadAttachment(owner, {
    name: 'Maße.csv',
    type: 'text/csv',
    content,
  });
  const fields = {
    to: [],
    cc: [createExternalAddress()],
    bodyHtml: '',
    attachmentIds: [attachment.id],
  };
  const draft = await saveDraft(owner, fields);

  const {external} = await sendMessage(server, owner, {
    ...fields,
    draftId: draft.id,
  });

  assert.deepEqual(
    [external.attachments[0].filename, external.attachments[0].content],
    ['Maße.csv', content],
  );
});

test('PUT /drafts/:id returns 409 for a save that arrives after the send', async () => {
  const owner = await server.createOwner();
  const {id} = await queueMessage(owner, {bodyHtml: ''});

  const response = await owner.client.put(`/drafts/${id}`, {subject: 'Late'});

  assert.deepEqual([response.status, response.body.code], [409, 'not_a_draft']);
});

test('DELETE /drafts/:id removes the draft and its upload', async () => {
  const owner = await server.createOwner();
  const {id} = await saveDraft(owner, {
    attachmentIds: [(await uploadAttachment(owner)).id],
  });

  await owner.client.delete(`/drafts/${id}`);

  assert.deepEqual(await getFolderCounts(owner), {});
  assert.equal(await countRows(server, owner, 'blobs'), 0);
});

test('DELETE /drafts/:id keeps an attachment that the forwarded message still has', async () => {
  const owner = await server.createOwner();
  const original = await receiveMessage(server, owner, {
    attachments: [{filename: 'Plan.pdf', content: '%PDF'}],
  });
  const [attachment] = original.attachments;
  const {id} = await saveDraft(owner, {
    forwardMessageId: original.id,
    attachmentIds: [attachment.id],
  });

  await owner.client.delete(`/drafts/${id}`);

  assert.equal((await owner.client.get(attachment.url)).status, 200);
});

test("PUT /drafts/:id returns 404 for a teammate's draft and leaves it unchanged", async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  const draft = await saveDraft(teammate, {bodyHtml: 'Private'});

  const response = await owner.client.put(`/drafts/${draft.id}`, {
    bodyHtml: 'Overwritten',
  });

  assert.equal(response.status, 404);
  assert.deepEqual(
    (await teammate.client.get(`/messages/${draft.id}/draft`)).body,
    draft,
  );
});

test('a reply can be sent after the message that it answers was deleted', async () => {
  const owner = await server.createOwner();
  const original = await receiveMessage(server, owner);
  await moveThread(owner, original, 'trash');
  await owner.client.delete('/folders/trash/messages');

  const {state} = await sendMessage(server, owner, {
    fromAddress: owner.address,
    replyToMessageId: original.id,
    bodyHtml: '',
  });

  assert.equal(state, 'sent');
});
