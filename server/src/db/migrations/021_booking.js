import {sql} from 'kysely';

export async function up(db) {
  await sql`
    -- A mailbox keeps its former slugs, so that links in sent mail still lead to its page.
    create table booking_slugs (
      slug text primary key,
      mailbox_id uuid not null references mailboxes on delete cascade,
      claimed_at timestamptz not null
    );
    create index on booking_slugs (mailbox_id);

    create table booking_pages (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null unique references mailboxes on delete cascade,
      slug text not null,
      enabled boolean not null,
      duration_min integer not null,
      buffer_min integer not null,
      min_notice_hours integer not null,
      timezone text not null,
      windows json not null,
      days_off text[] not null
    );

    -- It repeats its event's times, since a canceled booking has no event.
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null references mailboxes on delete cascade,
      event_id uuid unique references events on delete set null,
      -- The message whose proposed times led to it.
      message_id uuid references messages on delete set null,
      request_id uuid,
      guest_name text not null,
      guest_email text not null,
      guest_time_zone text not null,
      guest_locale text not null,
      note text not null,
      start timestamptz not null,
      "end" timestamptz not null,
      status text not null check (status in ('confirmed', 'cancelled')),
      -- When the guest's reminder is due. A job for any other time is outdated.
      reminder_at timestamptz(3),
      created_at timestamptz not null
    );
    create index on bookings (mailbox_id, "end");
    create index on bookings (request_id);
    create index on bookings (message_id) where message_id is not null;
  `.execute(db);
}
