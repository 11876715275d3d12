import {sql} from 'kysely';

/** The calendars that the mailbox owns or that are shared with it, each with its `access`. */
function selectVisibleCalendars(db, mailboxId) {
  const accessRows = sql`(
    select id as calendar_id, 'owner' as access from calendars where owner_mailbox_id = ${mailboxId}
    union all
    select calendar_id, access from calendar_shares where mailbox_id = ${mailboxId}
  )`;
  return db
    .selectFrom('calendars')
    .innerJoin(
      accessRows.as('accessRows'),
      'accessRows.calendarId',
      'calendars.id',
    )
    .selectAll('calendars')
    .select('access');
}

export function listVisibleCalendars(db, mailboxId) {
  return selectVisibleCalendars(db, mailboxId).execute();
}

export function findVisibleCalendar(db, mailboxId, calendarId) {
  return selectVisibleCalendars(db, mailboxId)
    .where('id', '=', calendarId)
    .executeTakeFirst();
}

export function findOwnCalendar(db, mailboxId) {
  return selectVisibleCalendars(db, mailboxId)
    .where('access', '=', 'owner')
    .executeTakeFirst();
}

/** Teammates get the `colors` in turn, in the order in which they joined. */
export async function insertCalendar(db, mailboxId, colors) {
  await sql`
    insert into calendars (owner_mailbox_id, color)
    select id, (${colors}::text[])[1 + (
      select count(*) from mailboxes earlier
      where earlier.account_id = mailboxes.account_id and earlier.created_at < mailboxes.created_at
    ) % ${colors.length}]
    from mailboxes where id = ${mailboxId}
    on conflict do nothing
  `.execute(db);
}

/** Serializes changes to the calendar's events and shares until the transaction ends. */
export function lockCalendar(db, calendarId) {
  return db
    .selectFrom('calendars')
    .selectAll()
    .where('id', '=', calendarId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listShareRows(db, calendarId) {
  return db
    .selectFrom('calendarShares')
    .select(['mailboxId', 'access'])
    .where('calendarId', '=', calendarId)
    .execute();
}

export async function upsertShare(db, share) {
  await db
    .insertInto('calendarShares')
    .values(share)
    .onConflict(conflict =>
      conflict
        .columns(['calendarId', 'mailboxId'])
        .doUpdateSet({access: share.access}),
    )
    .execute();
}

export async function deleteShare(db, {calendarId, mailboxId}) {
  await db
    .deleteFrom('calendarShares')
    .where(({and}) => and({calendarId, mailboxId}))
    .execute();
}
