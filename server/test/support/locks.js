import {sql} from 'kysely';
import {waitUntil} from './testServer.js';

/** Resolves once a query on the server's database awaits a lock. */
export function waitForBlockedQuery({context}) {
  return waitUntil(async () => {
    const {rows} =
      await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
        context.db,
      );
    return rows.length > 0;
  });
}
