import {sql} from 'kysely';

export async function up(db) {
  await sql`
    alter table accounts add deletion_requested_at timestamptz;

    alter table users
      add is_password_temporary boolean not null default false,
      add pending_recovery_email text,
      add deletion_requested_at timestamptz;

    alter table domains
      -- The domain of the account's primary addresses.
      add is_primary boolean not null default true,
      add verification_token text,
      add dkim_public_key text,
      add encrypted_dkim_private_key text,
      -- The answers of the last check, from which each record's state is derived.
      add dns_answers jsonb,
      add checked_at timestamptz,
      add verification_started_at timestamptz,
      add nxdomain_since timestamptz,
      add check (
        source = 'free'
        or num_nulls(verification_token, dkim_public_key, encrypted_dkim_private_key) = 0
      );
    create unique index on domains (account_id) where is_primary;

    create table feature_requests (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null references mailboxes on delete cascade,
      text text not null,
      created_at timestamptz not null
    );
    create index on feature_requests (mailbox_id);
  `.execute(db);
}
