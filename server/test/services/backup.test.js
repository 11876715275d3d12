import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {after, test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {queueMessage, receiveMessage} from '../support/mail.js';
import {startServerOnDatabase, startTestServer} from '../support/testServer.js';
import {getTimeFromNow} from '../support/time.js';

const server = await startTestServer();

/** Dumps the test server's database, restores it into an empty one, and starts a server on that. */
async function restoreBackup() {
  const database = await createTemporaryDatabase();
  const dump = execFileSync('pg_dump', [
    '--format=custom',
    server.context.config.databaseUrl,
  ]);
  execFileSync(
    'psql',
    [
      database.url,
      '--command',
      'drop schema public, graphile_worker cascade; create schema public',
    ],
    {stdio: 'ignore'},
  );
  execFileSync('pg_restore', ['--exit-on-error', '--dbname', database.url], {
    input: dump,
  });

  const newServer = await startServerOnDatabase(database.url, {
    dependencies: {clock: server.context.clock},
  });
  after(async () => {
    await newServer.stop();
    await database.drop();
  });
  return newServer;
}

const owner = await server.createOwner();
const receivedMessage = await receiveMessage(server, owner, {
  attachments: [{filename: 'plan.txt', content: 'Floor plan'}],
});
const scheduledMessage = await queueMessage(owner, {
  sendAt: getTimeFromNow(server, DAY_MS),
});
const restoredServer = await restoreBackup();

test('a restored backup serves an attachment to an existing session', async () => {
  const client = restoredServer.createClient(owner.session.accessToken);

  const {body} = await client.get(receivedMessage.attachments[0].url);

  assert.equal(body.toString(), 'Floor plan');
});

test('a restored backup sends a scheduled message', async () => {
  await restoredServer.advanceClock(DAY_MS);

  assert.equal(
    (await restoredServer.externalMail.listMessages(scheduledMessage.to[0]))
      .length,
    1,
  );
});
