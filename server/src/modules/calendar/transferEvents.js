import {lockOwnCalendar} from './calendars.js';
import {reassignUnfinishedEvents} from './eventQueries.js';

/** Moves the events that have not ended to the target's calendar. The caller holds `lockAccount`. */
export async function transferEvents(
  {db, clock},
  sourceMailboxId,
  targetMailboxId,
) {
  const source = await lockOwnCalendar(db, sourceMailboxId);
  const target = await lockOwnCalendar(db, targetMailboxId);
  await reassignUnfinishedEvents(
    db,
    source.id,
    target.id,
    clock.getCurrentTime(),
  );
}
