import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {startTestServer} from '../../test/support/testServer.js';
import {prepareQuery} from './prepareQuery.js';

const {context} = await startTestServer();

const selectGreeting = prepareQuery(
  (db, {greeting = 'Hello'}, {name}) =>
    sql`select ${greeting}::text || ' ' || ${name} as full_text`,
);

test('each call uses its own values', async () => {
  await selectGreeting(context.db, {greeting: 'Hi'}, {name: 'Maya'});

  const rows = await selectGreeting(
    context.db,
    {greeting: 'Dear'},
    {name: 'Tom'},
  );

  assert.deepEqual(rows, [{fullText: 'Dear Tom'}]);
});

test('an undefined value is left out of the query', async () => {
  await selectGreeting(context.db, {greeting: 'Hi'}, {name: 'Maya'});

  const rows = await selectGreeting(
    context.db,
    {greeting: undefined},
    {name: 'Tom'},
  );

  assert.deepEqual(rows, [{fullText: 'Hello Tom'}]);
});

test('a connection prepares a repeated query once', async () => {
  const selectNumber = prepareQuery(
    (db, {number}) => sql`select ${number}::integer as repeated`,
  );

  const {rows} = await context.db.connection().execute(async db => {
    await selectNumber(db, {number: 1});
    await selectNumber(db, {number: 2});
    return sql`select from pg_prepared_statements where statement like '% as repeated'`.execute(
      db,
    );
  });

  assert.equal(rows.length, 1);
});

test('an array of records gives a value for each', async () => {
  const selectSum = prepareQuery(
    (db, terms) =>
      sql`select ${sql.join(
        terms.map(({number}) => sql`${number}::integer`),
        sql` + `,
      )} as sum`,
  );
  await selectSum(context.db, [{number: 1}]);

  const rows = await selectSum(context.db, [{number: 2}, {number: 3}]);

  assert.deepEqual(rows, [{sum: 5}]);
});
