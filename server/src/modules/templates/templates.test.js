import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer.js';
import {PRELOADED_TEMPLATES} from './preloadedTemplates.js';

const server = await startTestServer();

async function createTemplate({client}, name) {
  return (
    await client.post('/templates', {
      name,
      subject: 'Quote',
      bodyHtml: '<p>Hi</p>',
    })
  ).body;
}

async function listOwnNames({client}) {
  const {body} = await client.get('/templates');
  return body.items
    .filter(template => !template.preloaded)
    .map(template => template.name);
}

test('at least 12 templates are preloaded, in markup that the editor keeps', () => {
  assert.ok(PRELOADED_TEMPLATES.length >= 12);
  assert.doesNotMatch(
    JSON.stringify(PRELOADED_TEMPLATES),
    /<(?!\/?(p|br|b|ul|li)>)/,
  );
});

test('GET /templates lists an edited template by its new name', async () => {
  const owner = await server.createOwner();
  await createTemplate(owner, 'Deposit');
  const {id} = await createTemplate(owner, 'Visit');

  await owner.client.put(`/templates/${id}`, {name: 'aftercare'});

  assert.deepEqual(await listOwnNames(owner), ['aftercare', 'Deposit']);
});

test('DELETE /templates/:id removes the template', async () => {
  const owner = await server.createOwner();
  const {id} = await createTemplate(owner, 'Deposit');

  await owner.client.delete(`/templates/${id}`);

  assert.deepEqual(await listOwnNames(owner), []);
});

test('a preloaded template cannot be deleted', async () => {
  const {client} = await server.createOwner();

  assert.equal(
    (await client.delete(`/templates/${PRELOADED_TEMPLATES[0].id}`)).body.code,
    'template_read_only',
  );
});
