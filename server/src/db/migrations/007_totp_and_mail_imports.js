import {sql} from 'kysely';

const TOTP_TABLES = sql`
  create table totp_credentials (
    user_id uuid primary key references users on delete cascade,
    encrypted_secret text not null,
    -- False until a code has shown that the authenticator app has the secret.
    is_enabled boolean not null default false,
    -- The time step of the last accepted code, which cannot be used again (RFC 6238 section 5.2).
    last_counter bigint not null default 0,
    recovery_code_hashes text[] not null default '{}'
  );

  -- A sign-in that has passed its first factor.
  create table totp_challenges (
    token_hash text primary key,
    user_id uuid not null references totp_credentials on delete cascade,
    device_name text not null,
    -- Set by a password reset, which takes effect only with the second factor.
    new_password_hash text,
    expires_at timestamptz not null
  );
  create index on totp_challenges (user_id);
`;

const MAIL_IMPORT_TABLES = sql`
  create table mail_imports (
    id uuid primary key default gen_random_uuid(),
    mailbox_id uuid not null references mailboxes on delete cascade,
    kind text not null check (kind in ('mbox', 'imap')),
    source_name text not null,
    status text not null default 'running' check (status in ('running', 'done', 'failed', 'canceled')),
    -- Why it failed or, while running, why it is waiting for a retry.
    error_code text,
    -- The source: an uploaded file, or an IMAP host and login. Both are erased when the import ends.
    blob_id uuid references blobs on delete set null,
    encrypted_imap_account text check (status = 'running' or encrypted_imap_account is null),
    -- Where the source resumes. It is committed with each message.
    checkpoint json not null,
    -- Only the job with this index may continue the import.
    slice_index integer not null default 0,
    progress double precision not null default 0,
    imported_count integer not null default 0,
    duplicate_count integer not null default 0,
    skipped_count integer not null default 0,
    created_at timestamptz not null
  );
  create index on mail_imports (mailbox_id, created_at);
  create index on mail_imports (blob_id) where blob_id is not null;
  create unique index on mail_imports (mailbox_id) where status = 'running';
`;

export async function up(db) {
  await TOTP_TABLES.execute(db);
  await MAIL_IMPORT_TABLES.execute(db);
}
