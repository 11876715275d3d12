import {sql} from 'kysely';

const ACCOUNT_TABLES = sql`
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    plan text not null default 'standard',
    created_at timestamptz not null
  );

  create table users (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    recovery_email text unique,
    password_hash text not null,
    role text not null check (role in ('admin', 'member')),
    created_at timestamptz not null
  );
  create index on users (account_id);
`;

const AUTH_TABLES = sql`
  create table signups (
    id uuid primary key default gen_random_uuid(),
    business_name text not null,
    email text not null,
    password_hash text not null,
    expires_at timestamptz not null
  );

  create table one_time_codes (
    purpose text not null,
    signup_id uuid references signups on delete cascade,
    user_id uuid references users on delete cascade,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null,
    unique (signup_id, purpose),
    unique (user_id, purpose),
    check (num_nonnulls(signup_id, user_id) = 1)
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    device_name text not null,
    access_token_hash text not null unique,
    refresh_token_hash text not null unique,
    previous_refresh_token_hash text unique,
    created_at timestamptz not null,
    refreshed_at timestamptz not null
  );
  create index on sessions (user_id);
`;

const DOMAIN_TABLES = sql`
  create table domains (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    name text not null,
    source text not null check (source in ('free', 'connected')),
    status text not null check (status in ('pending', 'verifying', 'active', 'failed', 'expired')),
    -- Set while the account's ownership is proven. Only then does the domain receive mail.
    verified_at timestamptz,
    created_at timestamptz not null,
    unique (account_id, name)
  );
  create unique index on domains (name) where verified_at is not null;
  create unique index on domains (account_id) where source = 'free';

  -- Outlives its account, so that nobody else can receive mail meant for a released name.
  create table issued_free_domains (name text primary key);
`;

const MAILBOX_TABLES = sql`
  create table mailboxes (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    user_id uuid not null unique references users on delete cascade,
    display_name text not null,
    created_at timestamptz not null
  );
  create index on mailboxes (account_id);

  -- The one namespace of a domain. A row with no mailbox_id is a released address.
  create table addresses (
    id uuid primary key default gen_random_uuid(),
    domain_id uuid not null references domains on delete cascade,
    local_part text not null check (local_part = lower(local_part)),
    mailbox_id uuid references mailboxes on delete set null,
    kind text not null check (kind in ('primary', 'secondary', 'alias')),
    is_enabled boolean not null default true,
    created_at timestamptz not null,
    unique (domain_id, local_part)
  );
  create index on addresses (mailbox_id);
  create unique index on addresses (mailbox_id) where kind = 'primary';
`;

export async function up(db) {
  for (const statements of [
    ACCOUNT_TABLES,
    AUTH_TABLES,
    DOMAIN_TABLES,
    MAILBOX_TABLES,
  ]) {
    await statements.execute(db);
  }
}
