import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {StartupError} from '../errors.js';
import {migrateDatabase} from './migrateDatabase.js';
import {createPreparingPool} from './prepareQuery.js';

/** Under the app's 15-second timeout, so an exhausted pool gives an error response. */
const CONNECTION_TIMEOUT_MS = 10_000;

function createPool({databaseUrl, databasePoolSize}, logger) {
  // The bigint values here are counts and byte sizes, all far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling takes longer than any query here runs.
    options: '-c jit=off',
    types,
  });

  // Without these listeners, a dropped connection is an uncaught exception.
  const logError = error =>
    logger.warn({err: error}, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function describeConnectionFailure(databaseUrl, error) {
  const {host, username} = new URL(databaseUrl);
  return `Cannot connect to PostgreSQL at ${host} as role "${username}": ${error.message || error.code}`;
}

/** Connects and migrates. `db.destroy()` also ends `pool`. */
export async function openDatabase(config, logger) {
  const pool = createPool(config, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new StartupError(
      `${describeConnectionFailure(config.databaseUrl, error)}\nCheck DATABASE_URL.`,
    );
  }
  const db = new Kysely({
    dialect: new PostgresDialect({pool: createPreparingPool(pool)}),
    // jsonb keys are data, such as email addresses, and must not be renamed.
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  await migrateDatabase(db, pool, logger);
  return {db, pool};
}
