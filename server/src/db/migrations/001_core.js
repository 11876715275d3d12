import {sql} from 'kysely';

export async function up(db) {
  await sql`
    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    -- The layout that @socket.io/postgres-adapter expects, for events too large for NOTIFY.
    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
  `.execute(db);
}
