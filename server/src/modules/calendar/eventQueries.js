import {sql} from 'kysely';
import {isAnyOf, toExcludedColumns} from '../../db/expressions.js';
import {pickFields} from '../../pickFields.js';
import {getSpan} from '../../recurrence/occurrences.js';

const EVENT_COLUMNS =
  `id calendarId uid source title location notes isAllDay start end timeZone rrule
  additionalStarts excludedStarts overrides isFree isCanceled sequence isOrganizer organizer attendees
  invitedAddress rsvp reminderMinutes reminderAt`.split(/\s+/);

function toRow(event) {
  const span = getSpan(event);
  return {
    ...pickFields(event, EVENT_COLUMNS),
    overrides: JSON.stringify(event.overrides),
    attendees: JSON.stringify(event.attendees),
    span: sql`tstzrange(${span.start}, ${span.end}, '[]')`,
  };
}

function toEvent(row) {
  const overrides = row.overrides.map(
    ({recurrenceId, start, end, ...fields}) => ({
      ...fields,
      recurrenceId: new Date(recurrenceId),
      start: new Date(start),
      end: new Date(end),
    }),
  );
  return {...row, overrides};
}

async function selectEvents(db, refineQuery) {
  const rows = await db
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .$call(refineQuery)
    .execute();
  return rows.map(toEvent);
}

/** `columnValues` is `{id}` or `{calendarId, uid}`. */
export async function findEvent(db, columnValues) {
  const [event] = await selectEvents(db, query =>
    query.where(({and}) => and(columnValues)),
  );
  return event;
}

/** One calendar at a time, since a GiST index cannot look up several values at once. */
export function listEventsInRange(db, calendarId, {from, to}, limit) {
  return selectEvents(db, query =>
    query
      .where('calendarId', '=', calendarId)
      .where(sql`span && tstzrange(${from}, ${to})`)
      .limit(limit),
  );
}

/** A superset of the events in the range that `address` takes part in. */
export function listEventsMentioningAddress(
  db,
  calendarId,
  {from, to, address},
  limit,
) {
  return selectEvents(db, query =>
    query
      .where('calendarId', '=', calendarId)
      .where(sql`span && tstzrange(${from}, ${to})`)
      .where(
        sql`strpos(concat(organizer, attendees, overrides), ${address}) > 0`,
      )
      .limit(limit),
  );
}

export function listEventsAfterUid(db, calendarId, uid, limit) {
  return selectEvents(db, query =>
    query
      .where('calendarId', '=', calendarId)
      .where('uid', '>', uid)
      .orderBy('uid')
      .limit(limit),
  );
}

export async function listTimeZones(db, calendarId) {
  const rows = await db
    .selectFrom('events')
    .select('timeZone')
    .distinct()
    .where('calendarId', '=', calendarId)
    .execute();
  return rows.map(row => row.timeZone);
}

export function listEventVersions(db, calendarId, uids) {
  return db
    .selectFrom('events')
    .select(['id', 'uid', 'source', 'sequence', 'reminderAt'])
    .where('calendarId', '=', calendarId)
    .where(isAnyOf('uid', uids))
    .execute();
}

export async function upsertEvents(db, events) {
  const rows = events.map(toRow);
  await db
    .insertInto('events')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(toExcludedColumns(rows[0])),
    )
    .execute();
}

export async function deleteEventRow(db, eventId) {
  await db.deleteFrom('events').where('id', '=', eventId).execute();
}

/** Of two copies of one meeting, the organizer's is kept, or else the target's. */
export async function reassignUnfinishedEvents(
  db,
  sourceCalendarId,
  targetCalendarId,
  now,
) {
  const isTransferred = sql`calendar_id = ${sourceCalendarId} and span && tstzrange(${now}, null)`;
  await sql`
    delete from events
    where calendar_id = ${targetCalendarId} and not is_organizer
      and uid in (select uid from events where ${isTransferred} and is_organizer)
  `.execute(db);
  await sql`
    update events set calendar_id = ${targetCalendarId}
    where ${isTransferred}
      and not exists (select from events copy where copy.calendar_id = ${targetCalendarId} and copy.uid = events.uid)
  `.execute(db);
}
