import {sql} from 'kysely';
import pg from 'pg';

/**
 * graphile-worker leaves a killed worker's jobs locked for four hours. So each worker pool holds an
 * advisory lock on its id, which PostgreSQL releases as soon as the process or its connection dies.
 * `signal` aborts when the lock is gone.
 */
export async function openWorkerLock(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    keepAlive: true,
  });
  const controller = new AbortController();
  client.on('error', error => controller.abort(error));
  client.on('end', () => controller.abort());
  await client.connect();

  return {
    signal: controller.signal,
    acquire: poolId =>
      client
        .query('select pg_advisory_lock(hashtextextended($1, 0))', [poolId])
        .catch(error => controller.abort(error)),
    release: () => client.end(),
  };
}

/** Frees the jobs of pools that hold no lock. A new pool gets one second to acquire its own. */
export async function unlockAbandonedJobs(db) {
  await sql`
    with pools as materialized (
      select distinct locked_by as id
      from graphile_worker.jobs
      where locked_at < now() - interval '1 second'
    )
    select graphile_worker.force_unlock_workers(array[id])
    from pools
    where pg_try_advisory_xact_lock(hashtextextended(id, 0))
  `.execute(db);
}
