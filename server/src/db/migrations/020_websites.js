import {sql} from 'kysely';

export async function up(db) {
  await sql`
    create table website_logos (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      content bytea not null
    );
    create index on website_logos (account_id);

    -- Publishing copies the draft row, so that later edits stay private.
    create table websites (
      account_id uuid not null references accounts on delete cascade,
      stage text not null check (stage in ('draft', 'published')),
      design text not null,
      business_name text not null,
      tagline text not null,
      about text not null,
      logo_id uuid references website_logos on delete set null,
      contact_mailbox_id uuid references mailboxes on delete set null,
      primary key (account_id, stage)
    );
    create index on websites (logo_id);
    create index on websites (contact_mailbox_id);
  `.execute(db);
}
