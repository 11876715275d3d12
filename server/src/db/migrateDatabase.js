import fs from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {FileMigrationProvider, Migrator, sql} from 'kysely';
import {createWorkerLogger} from '../jobs/createWorkerLogger.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);

export async function migrateDatabase(db, pool, logger) {
  // Kysely locks its own migrations; this lock lets two processes start on an empty database.
  await db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended('job queue migrations', 0))`.execute(
      transaction,
    );
    await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
  });

  const migrator = new Migrator({
    db,
    provider: new FileMigrationProvider({
      fs,
      path,
      migrationFolder: MIGRATIONS_DIRECTORY,
    }),
    allowUnorderedMigrations: true,
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
