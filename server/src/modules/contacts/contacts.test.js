import assert from 'node:assert/strict';
import {test} from 'node:test';
import {receiveMessage, sendMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function listSuggestedNames({client}, query) {
  const {body} = await client.get('/contacts', {q: query});
  return body.items.map(contact => contact.name);
}

test('GET /contacts ranks people written to, then teammates, then other senders', async () => {
  const owner = await server.createOwner();
  await server.createTeammate(owner, {displayName: 'Tom Okafor'});
  await sendMessage(server, owner, {
    to: ['t@external.example'],
    displayNames: {'t@external.example': 'Tobias'},
    bodyHtml: '',
  });
  await receiveMessage(server, owner, {
    from: 'Ann Tóth <ann@external.example>',
  });
  await receiveMessage(server, owner, {from: 'Anton <anton@external.example>'});

  assert.deepEqual(await listSuggestedNames(owner, 'TO'), [
    'Tobias',
    'Tom Okafor',
    'Ann Tóth',
  ]);
});

test('GET /contacts keeps a name that a later message omits', async () => {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {
    from: 'Elena Rossi <e@external.example>',
  });
  await receiveMessage(server, owner, {from: 'e@external.example'});

  assert.deepEqual(await listSuggestedNames(owner, 'ross'), ['Elena Rossi']);
});

test('GET /contacts leaves out spam, no-reply addresses and the contacts of others', async () => {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {spamScore: 9});
  await receiveMessage(server, owner, {from: 'no-reply@external.example'});
  await receiveMessage(server, await server.createOwner());

  assert.deepEqual(await listSuggestedNames(owner, ''), []);
});

test('GET /contacts forgets an address that turned out not to exist', async () => {
  const owner = await server.createOwner();
  const {external} = await sendMessage(server, owner, {bodyHtml: ''});

  await server.externalMail.sendDeliveryReport(external, {status: '5.1.1'});

  assert.deepEqual(await listSuggestedNames(owner, ''), []);
});

test('GET /contacts leaves out an address whose bounce preceded the relay’s acceptance', async () => {
  const owner = await server.createOwner();

  await sendMessage(server, owner, {
    to: [`nobody@${owner.domain.name}`],
    bodyHtml: '',
  });

  assert.deepEqual(await listSuggestedNames(owner, 'nobody'), []);
});
