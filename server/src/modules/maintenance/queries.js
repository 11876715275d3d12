import {sql} from 'kysely';

/** The queue keeps a job that has used its attempts, and its payload would outlive an account's purge. */
export async function deleteExhaustedJobs(db) {
  await sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs
    where attempts >= max_attempts and locked_at is null
  `.execute(db);
}
