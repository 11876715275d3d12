import {sql} from 'kysely';

/** Attempt n is followed by a wait of e^min(n, 10) seconds, so 25 attempts span about four days. */
const DEFAULT_MAX_ATTEMPT_COUNT = 25;

/**
 * Enqueues a job. Pass the transaction that causes it, so both commit or neither does. The start is
 * a delay and not a time because the queue reads PostgreSQL's clock.
 */
export async function enqueueJob(
  db,
  jobName,
  payload,
  {delayMs = 0, maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT} = {},
) {
  await sql`
    select from graphile_worker.add_job(
      ${jobName},
      ${JSON.stringify(payload)}::json,
      run_at => clock_timestamp() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${maxAttemptCount}
    )
  `.execute(db);
}
