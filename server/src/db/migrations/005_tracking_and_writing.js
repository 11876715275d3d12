import {sql} from 'kysely';

const TRACKING_TABLES = sql`
  -- A message has at most one follow-up, which shares its id.
  alter table messages
    add track_receipt boolean not null default false,
    add open_count integer not null default 0,
    add follow_up_due_at timestamptz,
    add follow_up_status text check (follow_up_status in ('waiting', 'due', 'cancelled', 'done'));

  -- The reminder as it was chosen in the draft.
  alter table message_contents add follow_up_days integer, add follow_up_at timestamptz;

  alter table message_recipients
    add pixel_token text unique,
    add opened_at timestamptz,
    add last_opened_at timestamptz,
    add open_count integer not null default 0;

  alter table conversations add is_opened boolean not null default false, add follow_up_id uuid;
  create index on conversations (folder, mailbox_id, received_at, newest_message_id)
    where is_opened;
  create index on conversations (folder, mailbox_id, received_at, newest_message_id)
    where follow_up_id is not null;

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mail_stores on delete cascade,
    kind text not null,
    ref_id uuid not null,
    message_id uuid references messages on delete cascade,
    details jsonb not null,
    is_read boolean not null default false,
    created_at timestamptz(3) not null
  );
  create index on notifications (mailbox_id, created_at, id);
  create index on notifications (mailbox_id) where not is_read;
  create index on notifications (ref_id);
  create index on notifications (message_id);
`;

const WRITING_TABLES = sql`
  create table templates (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    name text not null,
    subject text not null,
    body_html text not null
  );
  create index on templates (mailbox_id);

  -- A signature's photo is an attachment, so that all the mail signed with it shares one copy.
  alter table attachments add is_signature_photo boolean not null default false;

  create table signatures (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    layout text not null,
    name text not null,
    title text not null,
    phone text not null,
    links text[] not null,
    photo_id uuid references attachments on delete set null,
    is_default boolean not null,
    created_at timestamptz not null
  );
  create index on signatures (mailbox_id);
  create index on signatures (photo_id);
  create unique index on signatures (mailbox_id) where is_default;

  alter table message_contents add signature_id uuid references signatures on delete set null;
  create index on message_contents (signature_id) where signature_id is not null;

  -- The mailbox that deleted an alias may create it again without an admin.
  alter table addresses add released_by_mailbox_id uuid references mailboxes on delete set null;
  create index on addresses (released_by_mailbox_id) where released_by_mailbox_id is not null;
`;

export async function up(db) {
  await TRACKING_TABLES.execute(db);
  await WRITING_TABLES.execute(db);
}
