import {sql} from 'kysely';

/** The statement name for the text of each prepared query. */
const statementNames = new Map();

/** Stands for `records[recordIndex][key]` among the parameters of a compiled query. */
class Placeholder {
  constructor(recordIndex, key) {
    this.getValue = records => records[recordIndex][key];
  }
}

function listDefinedKeys(record) {
  return Object.keys(record).filter(key => record[key] !== undefined);
}

/** Maps each record of `inputs`, which holds records and arrays of records, and keeps that nesting. */
function mapRecords(inputs, transformRecord) {
  return inputs.map(input =>
    Array.isArray(input) ? input.map(transformRecord) : transformRecord(input),
  );
}

function compileQuery(db, buildQuery, inputs) {
  let recordCount = 0;
  const placeholderInputs = mapRecords(inputs, record => {
    const recordIndex = recordCount++;
    return Object.fromEntries(
      listDefinedKeys(record).map(key => [
        key,
        sql.val(new Placeholder(recordIndex, key)),
      ]),
    );
  });
  const query = buildQuery(db, ...placeholderInputs).compile(db);
  if (!statementNames.has(query.sql)) {
    statementNames.set(query.sql, `firmpost_${statementNames.size}`);
  }
  return query;
}

/**
 * For a query on a hot path, which Kysely then compiles once and PostgreSQL plans once for each
 * connection. Returns `(db, ...inputs)`, which resolves to the rows. Each input is a record or a short
 * array of records, and each length of array is a statement of its own. `buildQuery` takes the same
 * arguments, with an SQL parameter in place of each defined value.
 *
 * The best plan must not depend on the values. The result must name its columns, since a prepared
 * `select *` fails after another process has added one.
 */
export function prepareQuery(buildQuery) {
  const queriesByKeys = new Map();

  return async function executeQuery(db, ...inputs) {
    const records = inputs.flat();
    const cacheKey = JSON.stringify(mapRecords(inputs, listDefinedKeys));
    if (!queriesByKeys.has(cacheKey)) {
      queriesByKeys.set(cacheKey, compileQuery(db, buildQuery, inputs));
    }
    const query = queriesByKeys.get(cacheKey);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? parameter.getValue(records)
        : parameter,
    );
    return (await db.executeQuery({...query, parameters})).rows;
  };
}

/** Adapts a pg pool for Kysely, which cannot name a statement. pg prepares only those with a name. */
export function createPreparingPool(pool) {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) =>
          client.query({name: statementNames.get(text), text, values}),
        release: shouldDestroy => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
