import {sql} from 'kysely';
import {importDirectory} from '../harness/importDirectory.js';

/** Runs each file in `steps/` that this database has not run. A step exports `runSeedStep(devServer)`. */
export async function seedDatabase(devServer, reportProgress) {
  const {db} = devServer.context;
  await sql`
    create schema if not exists dev;
    create table if not exists dev.seed_steps (name text primary key);
  `.execute(db);
  const completedSteps = await db
    .selectFrom('dev.seedSteps')
    .select('name')
    .execute();

  for (const {name, runSeedStep} of await importDirectory(
    new URL('steps/', import.meta.url),
  )) {
    if (!completedSteps.some(step => step.name === name)) {
      reportProgress(`Seeding ${name}`);
      await runSeedStep(devServer);
      await db.insertInto('dev.seedSteps').values({name}).execute();
    }
  }
}
