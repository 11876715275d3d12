import {sql} from 'kysely';

const CALENDAR_TABLES = sql`
  create extension if not exists btree_gist;

  create table calendars (
    id uuid primary key default gen_random_uuid(),
    owner_mailbox_id uuid not null unique references mailboxes on delete cascade,
    color text not null
  );

  create table calendar_shares (
    calendar_id uuid not null references calendars on delete cascade,
    mailbox_id uuid not null references mailboxes on delete cascade,
    access text not null check (access in ('view', 'edit')),
    primary key (calendar_id, mailbox_id)
  );
  create index on calendar_shares (mailbox_id);

  -- One row for each UID: a single event, or a series with all of its exceptions.
  create table events (
    id uuid primary key,
    calendar_id uuid not null references calendars on delete cascade,
    uid text not null,
    source text not null check (source in ('manual', 'booking')),
    title text not null,
    location text not null,
    notes text not null,
    -- The dates of an all-day event are stored as UTC midnights.
    is_all_day boolean not null,
    start timestamptz not null,
    "end" timestamptz not null check ("end" >= start),
    time_zone text not null,
    rrule text,
    additional_starts timestamptz[] not null,
    excluded_starts timestamptz[] not null,
    overrides json not null,
    -- Holds every occurrence. It has no upper bound for an endless series.
    span tstzrange not null,
    is_free boolean not null,
    -- A canceled invitation is kept, so that an older message cannot restore it.
    is_canceled boolean not null,
    sequence integer not null,
    is_organizer boolean not null,
    organizer json,
    attendees json not null,
    -- For an invitation: the owner's address that it was sent to, and the owner's RSVP.
    invited_address text,
    rsvp text check (rsvp in ('pending', 'accepted', 'tentative', 'declined')),
    reminder_minutes integer,
    -- When its reminder job runs next. A job for any other time is outdated.
    reminder_at timestamptz(3),
    unique (calendar_id, uid)
  );
  create index on events using gist (calendar_id, span);
`;

const MAIL_TABLES = sql`
  -- The calendar part of a received message.
  create table invitations (
    message_id uuid primary key references messages on delete cascade,
    ics text not null,
    uid text not null,
    recurrence_id timestamptz,
    sequence integer not null,
    -- Whether the From address passed aligned SPF or DKIM.
    is_authenticated boolean not null,
    is_applied boolean not null default false
  );
  create index on invitations (uid);

  -- Mail that the server wrote for a mailbox, until the relay has a result for each recipient.
  create table generated_mail (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    from_address text not null,
    pending_recipients text[] not null,
    content json not null,
    created_at timestamptz not null
  );
  create index on generated_mail (mailbox_id);
`;

const IMPORT_TABLES = sql`
  create table imports (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    kind text not null,
    status text not null default 'running' check (status in ('running', 'done', 'failed')),
    -- The uploaded file, until the import ends.
    blob_id uuid references blobs on delete set null,
    total_count integer,
    imported_count integer not null default 0,
    unchanged_count integer not null default 0,
    problem_count integer not null default 0,
    problems jsonb not null default '[]',
    created_at timestamptz not null
  );
  create index on imports (mailbox_id);
  create index on imports (blob_id) where blob_id is not null;
  create unique index on imports (mailbox_id, kind) where status = 'running';
`;

export async function up(db) {
  for (const statements of [CALENDAR_TABLES, MAIL_TABLES, IMPORT_TABLES]) {
    await statements.execute(db);
  }
}
