import {sql} from 'kysely';

export async function up(db) {
  await sql`
    create table proposals (
      message_id uuid primary key references messages on delete cascade,
      starts timestamptz[] not null
    );

    alter table events
      drop constraint events_source_check,
      add check (source in ('manual', 'booking', 'outOfOffice'));

    -- Deleted when the period ends.
    create table out_of_office_periods (
      mailbox_id uuid primary key references mailboxes on delete cascade,
      event_id uuid not null unique references events on delete cascade,
      first_day text not null,
      last_day text not null,
      time_zone text not null,
      start timestamptz not null,
      "end" timestamptz not null,
      message text not null
    );

    create table automatic_replies (
      mailbox_id uuid not null references out_of_office_periods on delete cascade,
      address text not null,
      sent_at timestamptz not null,
      primary key (mailbox_id, address)
    );
  `.execute(db);
}
