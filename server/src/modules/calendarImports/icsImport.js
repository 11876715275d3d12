import {buffer} from 'node:stream/consumers';
import {KIBIBYTE} from '@firmpost/common/units';
import {toJsonb} from '../../db/expressions.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {
  decodeCalendar,
  isCalendar,
  readCalendar,
} from '../../ical/readCalendar.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {
  emitCalendarChange,
  getOwnCalendar,
  importEvents,
} from '../calendar/index.js';
import {deleteBlobs, readBlob, storeBlob} from '../storage/index.js';
import {findRunningImport, insertImport, updateImport} from './queries.js';

/** Bounds how long one transaction holds the calendar lock. */
const BATCH_SIZE = 200;

/** More than anyone reads. `problemCount` counts all of them. */
const MAX_LISTED_PROBLEM_COUNT = 100;

/** About ten seconds of retries, since someone is watching. */
const MAX_ATTEMPT_COUNT = 3;

/** Stores the file and enqueues its import. Floating times are read in `timeZone`. */
export async function startIcsImport(context, mailboxId, {chunks}, timeZone) {
  const content = await buffer(chunks);
  if (!isCalendar(decodeCalendar(content.subarray(0, KIBIBYTE)))) {
    throw new InvalidInputError(
      'ics_invalid',
      'file does not start with BEGIN:VCALENDAR',
      {field: 'file'},
    );
  }
  return runInTransaction(context, async ({db, clock}) => {
    const blobId = await storeBlob(db, mailboxId, content);
    const row = await insertImport(db, {
      mailboxId,
      kind: 'ics',
      blobId,
      createdAt: clock.getCurrentTime(),
    });
    if (!row) {
      throw new ConflictError(
        'import_running',
        `Mailbox ${mailboxId} has a running ics import`,
      );
    }
    await enqueueJob(db, 'runIcsImport', {importId: row.id, timeZone});
    return row;
  });
}

async function importFile(context, {id, mailboxId, blobId}, timeZone) {
  const {db} = context;
  const {events, problems} = await readCalendar(
    decodeCalendar(await buffer(readBlob(db, blobId))),
    {timeZone},
  );
  const counts = {importedCount: 0, unchangedCount: 0};
  await updateImport(db, id, {
    ...counts,
    totalCount: events.length,
    problemCount: problems.length,
    problems: toJsonb(problems.slice(0, MAX_LISTED_PROBLEM_COUNT)),
  });
  for (let index = 0; index < events.length; index += BATCH_SIZE) {
    const batch = events.slice(index, index + BATCH_SIZE);
    const storedCount = await importEvents(context, mailboxId, batch);
    counts.importedCount += storedCount;
    counts.unchangedCount += batch.length - storedCount;
    await updateImport(db, id, counts);
  }
}

/** A retry starts again, and counts what the earlier attempt stored as unchanged. */
export async function runIcsImport(
  context,
  {importId, timeZone},
  {attemptCount},
) {
  const row = await findRunningImport(context.db, importId);
  if (!row) {
    return;
  }
  const hasAttemptLeft = attemptCount <= MAX_ATTEMPT_COUNT;
  if (hasAttemptLeft) {
    await importFile(context, row, timeZone);
  }
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    await updateImport(db, importId, {
      status: hasAttemptLeft ? 'done' : 'failed',
    });
    await deleteBlobs(db, [row.blobId]);
    await emitCalendarChange(
      transaction,
      await getOwnCalendar(db, row.mailboxId),
    );
  });
}
