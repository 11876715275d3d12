import {sql} from 'kysely';

const STORAGE_TABLES = sql`
  -- Has the id of its mailbox. A removed mailbox's store gets another owner, or none, until it is drained.
  create table mail_stores (
    id uuid primary key,
    owner_mailbox_id uuid references mailboxes on delete cascade
  );
  create index on mail_stores (owner_mailbox_id);

  create table blobs (
    id uuid primary key,
    mailbox_id uuid not null references mail_stores on delete cascade
  );
  create index on blobs (mailbox_id);

  create table blob_chunks (
    blob_id uuid not null references blobs on delete cascade,
    chunk_index integer not null,
    bytes bytea not null,
    primary key (blob_id, chunk_index)
  );
  -- Most large files are compressed already, and trying again slows every delivery.
  alter table blob_chunks alter bytes set storage external;

  -- The sum of messages.size_bytes and attachments.size.
  create table mailbox_usage (
    mailbox_id uuid primary key references mail_stores on delete cascade,
    storage_bytes bigint not null
  );
`;

const MESSAGE_TABLES = sql`
  -- Only what lists and state changes need. The rest is in message_contents.
  create table messages (
    id uuid primary key,
    mailbox_id uuid not null references mail_stores on delete cascade,
    thread_id uuid not null,
    folder text not null
      check (folder in ('inbox', 'sent', 'drafts', 'scheduled', 'archive', 'spam', 'trash')),
    state text not null check (state in ('draft', 'pending_send', 'sent', 'failed', 'received')),
    from_address text not null,
    "to" text[] not null,
    cc text[] not null,
    bcc text[] not null,
    display_names jsonb not null,
    subject text not null,
    snippet text not null,
    received_at timestamptz(3) not null,
    sent_at timestamptz,
    send_at timestamptz,
    is_read boolean not null,
    is_starred boolean not null default false,
    attachment_count integer not null,
    attachment_name text,
    -- Without its attachments, which several messages can share.
    size_bytes integer not null,
    internet_message_id text,
    raw_blob_id uuid references blobs on delete cascade,
    raw_sha256 bytea,
    -- The send request that may deliver it. Undo clears it, which disarms that request's job.
    send_request_id uuid,
    claimed_at timestamptz,
    constraint messages_raw_sha256_key unique (raw_sha256, mailbox_id)
  );
  create index on messages (mailbox_id, thread_id, received_at, id);
  create index on messages (mailbox_id) where not is_read;
  create index on messages (raw_blob_id);

  create table message_contents (
    message_id uuid primary key references messages on delete cascade,
    text text not null,
    html text,
    reference_ids text[] not null,
    reply_to text[] not null default '{}',
    delivered_to text,
    spam_score double precision not null default 0,
    spam_reason text check (spam_reason in ('score', 'blocked', 'dmarc')),
    is_automatic boolean not null default false,
    delivery_report jsonb not null default '[]',
    -- Mail written here: what was typed, and the message that it answers or forwards.
    draft_html text,
    source_message_id uuid references messages on delete set null,
    source_relation text check (source_relation in ('reply', 'forward')),
    sanitized_body json,
    sanitizer_version integer
  );
  create index on message_contents (source_message_id) where source_message_id is not null;

  create table message_recipients (
    message_id uuid not null references messages on delete cascade,
    address text not null,
    sort_index integer not null,
    status text not null check (status in ('pending', 'delayed', 'accepted', 'failed')),
    failure_message text,
    primary key (message_id, address)
  );

  create table attachments (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mail_stores on delete cascade,
    blob_id uuid not null unique references blobs on delete cascade,
    name text not null,
    mime text not null,
    size integer not null,
    content_id text,
    scan_status text not null default 'pending'
      check (scan_status in ('pending', 'clean', 'infected', 'unscannable')),
    created_at timestamptz not null
  );
  create index on attachments (mailbox_id);

  create table message_attachments (
    message_id uuid not null references messages on delete cascade,
    attachment_id uuid not null references attachments on delete cascade,
    sort_index integer not null,
    is_inline boolean not null,
    primary key (message_id, attachment_id)
  );
  create index on message_attachments (attachment_id);
`;

const THREAD_TABLES = sql`
  -- Every Message-ID that a thread holds or refers to, so that arrival order does not matter.
  create table thread_references (
    internet_message_id text not null,
    mailbox_id uuid not null references mail_stores on delete cascade,
    thread_id uuid not null,
    primary key (mailbox_id, internet_message_id)
  );
  create index on thread_references (thread_id);

  -- One row for each folder that a thread has messages in. Derived from messages.
  create table conversations (
    mailbox_id uuid not null references mail_stores on delete cascade,
    thread_id uuid not null,
    folder text not null,
    newest_message_id uuid not null,
    received_at timestamptz(3) not null,
    message_count integer not null,
    unread_count integer not null,
    is_starred boolean not null,
    attachment_count integer not null,
    attachment_name text,
    -- The row as GET /messages returns it, which makes a page one index scan.
    item_json text not null,
    primary key (mailbox_id, thread_id, folder)
  );
  create index on conversations (folder, mailbox_id, received_at, newest_message_id);
  create index on conversations (folder, mailbox_id, received_at, newest_message_id)
    where unread_count > 0;
  create index on conversations (folder, mailbox_id, received_at, newest_message_id)
    where is_starred;
  create index on conversations (folder, mailbox_id, received_at, newest_message_id)
    where attachment_count > 0;

  -- Derived from conversations.
  create table folder_counters (
    mailbox_id uuid not null references mail_stores on delete cascade,
    folder text not null,
    total_count integer not null,
    unread_count integer not null,
    primary key (mailbox_id, folder)
  );
`;

const SEARCH_TABLES = sql`
  create extension if not exists btree_gin;

  create table message_search (
    message_id uuid primary key references messages on delete cascade,
    mailbox_id uuid not null,
    received_at timestamptz(3) not null,
    search_vector tsvector not null
  );
  create index on message_search (mailbox_id, received_at, message_id);
  create index message_search_vector_index on message_search using gin (mailbox_id, search_vector);

  create table contacts (
    mailbox_id uuid not null references mailboxes on delete cascade,
    address text not null,
    name text not null,
    search_text text not null,
    sent_count integer not null,
    last_seen_at timestamptz not null,
    primary key (mailbox_id, address)
  );
`;

const POLICY_TABLES = sql`
  -- Outlives its message, so deleting sent mail resets neither idempotency nor the daily limit.
  create table send_requests (
    id uuid primary key,
    mailbox_id uuid not null references mailboxes on delete cascade,
    idempotency_key text,
    recipient_count integer not null,
    response json not null,
    send_at timestamptz,
    created_at timestamptz not null,
    unique (idempotency_key, mailbox_id)
  );
  create index on send_requests (mailbox_id, coalesce(send_at, created_at));

  create table spam_settings (
    mailbox_id uuid primary key references mailboxes on delete cascade,
    sensitivity text not null check (sensitivity in ('low', 'normal', 'high'))
  );

  create table sender_rules (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    address text not null,
    action text not null check (action in ('block', 'allow')),
    unique (mailbox_id, address)
  );
`;

export async function up(db) {
  for (const statements of [
    STORAGE_TABLES,
    MESSAGE_TABLES,
    THREAD_TABLES,
    SEARCH_TABLES,
    POLICY_TABLES,
  ]) {
    await statements.execute(db);
  }
}
