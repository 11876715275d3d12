import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {sql} from 'kysely';
import {startTestServer} from '../../../test/support/testServer.js';
import {LOGINS} from '../../../../dev/seed/company.js';
import {seedDatabase} from '../../../../dev/seed/seedDatabase.js';

const server = await startTestServer();
const {db} = server.context;

/** The tables that hold no account's data: retired names, hashed counters, unfinished sign-ups and transient events. */
const GLOBAL_TABLES = [
  'issued_free_domains',
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limits',
  'signups',
  'socket_io_attachments',
];

async function listAccountTables() {
  const {rows} =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      db,
    );
  return rows
    .map(row => row.tablename)
    .filter(name => !GLOBAL_TABLES.includes(name));
}

async function listCascadingTables() {
  const {rows} = await sql`
    with recursive cascading (table_id) as (
      select 'accounts'::regclass::oid
      union
      select conrelid from pg_constraint join cascading on confrelid = table_id where confdeltype = 'c'
    )
    select table_id::regclass::text as name from cascading
  `.execute(db);
  return rows.map(row => row.name);
}

async function listNonEmptyTables() {
  const tableNames = await listAccountTables();
  const results = await Promise.all(
    tableNames.map(name =>
      sql`select from ${sql.table(name)} limit 1`.execute(db),
    ),
  );
  return tableNames.filter((name, index) => results[index].rows.length > 0);
}

test('every table in the catalog cascades from accounts', async () => {
  const cascadingTables = await listCascadingTables();

  const unreachedTables = (await listAccountTables()).filter(
    name => !cascadingTables.includes(name),
  );

  assert.deepEqual(unreachedTables, []);
});

test('purging the demo company, which uses every feature, leaves every table empty', async () => {
  // The seed dates its records by the system's clock.
  server.context.clock.setCurrentTime(new Date());
  await seedDatabase(server, () => {});
  const login = LOGINS.find(({role}) => role === 'admin');
  const {body: session} = await server.publicClient.post('/auth/login', login);
  await server.createClient(session.accessToken).post('/me/deletion', login);

  await server.advanceClock(28 * DAY_MS);

  assert.deepEqual(await listNonEmptyTables(), []);
});
