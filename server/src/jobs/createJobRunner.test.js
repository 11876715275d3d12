import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {sql} from 'kysely';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {queueMessage} from '../../test/support/mail.js';
import {
  startServerOnDatabase,
  waitUntil,
} from '../../test/support/testServer.js';

const database = await createTemporaryDatabase();
after(() => database.drop());

async function startServer(t, options) {
  const server = await startServerOnDatabase(database.url, options);
  t.after(() => server.stop());
  return server;
}

/** Resolves to the recipient of a message that was accepted by a server that has since stopped. */
async function queueOnStoppedServer() {
  const server = await startServerOnDatabase(database.url);
  const {to} = await queueMessage(await server.createOwner(), {bodyHtml: ''});
  await server.stop();
  return to[0];
}

async function startStalledProcess(t) {
  const child = fork(
    new URL('../../test/support/stalledServer.js', import.meta.url),
    [database.url, UNDO_WINDOW_MS],
  );
  t.after(() => child.kill('SIGKILL'));
  await once(child, 'message');
  return child;
}

async function hasRows(db, query) {
  return (await query.execute(db)).rows.length > 0;
}

test('a message accepted before a restart is delivered after it', async t => {
  const recipient = await queueOnStoppedServer();
  const server = await startServer(t);

  await server.advanceClock(UNDO_WINDOW_MS);

  assert.equal((await server.externalMail.listMessages(recipient)).length, 1);
});

test('a job stays with a live process, and resumes elsewhere once that is killed', async t => {
  const recipient = await queueOnStoppedServer();
  const child = await startStalledProcess(t);
  const server = await startServer(t);
  await waitUntil(() =>
    hasRows(
      server.context.db,
      sql`select from graphile_worker.jobs where locked_at < now() - interval '2.2 seconds'`,
    ),
  );
  const deliveryCountWhileAlive = server.sink.messages.length;

  child.kill('SIGKILL');

  assert.equal((await server.externalMail.listMessages(recipient)).length, 1);
  assert.equal(deliveryCountWhileAlive, 0);
});

test('jobs run again after every database connection was dropped', async t => {
  const recipient = await queueOnStoppedServer();
  const server = await startServer(t, {settings: {LOG_LEVEL: 'silent'}});
  const {db} = server.context;
  const connections = sql`pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;

  await sql`select pg_terminate_backend(pid, 1000) from ${connections}`.execute(
    db,
  );
  await waitUntil(() =>
    hasRows(
      db,
      sql`select from ${connections} and query like 'select pg_advisory_lock%'`,
    ),
  );
  await server.advanceClock(UNDO_WINDOW_MS);

  assert.equal((await server.externalMail.listMessages(recipient)).length, 1);
});
