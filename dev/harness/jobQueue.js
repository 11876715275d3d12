import {sql} from 'kysely';
import {waitUntil} from './waitUntil.js';

async function isQueueIdle(db) {
  const {rows} = await sql`
    select from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)
    limit 1
  `.execute(db);
  return rows.length === 0;
}

/** Resolves when no job is running or due. */
export async function waitForDueJobs(db) {
  await waitUntil(() => isQueueIdle(db));
}

/** Makes every waiting job due `durationMs` sooner, since the queue reads PostgreSQL's clock. */
export async function advanceJobs(db, durationMs) {
  await sql`
    select graphile_worker.reschedule_jobs(
      array[id],
      run_at => run_at - ${durationMs} * interval '1 millisecond'
    )
    from graphile_worker.jobs
  `.execute(db);
}
