import {SECOND_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ApiError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {listMailboxAddresses} from '../mailboxes/index.js';
import {importMessage} from './importMessage.js';
import {emitImportChange, endMailImport} from './mailImports.js';
import {findMailImport, updateRunningImport} from './queries.js';
import {readImapMessages} from './readImapMessages.js';
import {readMboxMessages} from './readMboxMessages.js';

/**
 * Each resumes at the import's checkpoint, and yields `{raw, receivedAt, labels, isRead, isStarred,
 * isDeleted, checkpoint, progress}`. A message that is too large or unreadable has no `raw`.
 */
const MESSAGE_READERS = {mbox: readMboxMessages, imap: readImapMessages};

/** Bounds how long an import delays a shutdown, or occupies a worker that other jobs wait for. */
export const SLICE_DURATION_MS = 20 * SECOND_MS;

/** Over a day of backoff, which outlasts a provider's daily download limit. */
const MAX_ATTEMPT_COUNT = 14;
const PERMANENT_ERROR_CODES = [
  'imap_login_failed',
  'imap_host_private',
  'mailbox_full',
];

async function enqueueNextSlice(context, {id, mailboxId, sliceIndex}) {
  const nextSlice = {sliceIndex: sliceIndex + 1};
  await runInTransaction(context, async transaction => {
    if (
      await updateRunningImport(transaction.db, {id, sliceIndex}, nextSlice)
    ) {
      await enqueueJob(transaction.db, 'runMailImport', {id, ...nextSlice});
      emitImportChange(transaction, mailboxId);
    }
  });
}

async function importSlice(context, mailImport, signal) {
  const {db, clock} = context;
  const ownAddresses = await listMailboxAddresses(db, mailImport.mailboxId);
  const readMessages = MESSAGE_READERS[mailImport.kind];
  let deadline;
  for await (const message of readMessages(context, mailImport)) {
    // Counted from the first message, since resuming an account with many folders is slow.
    deadline ??= addMilliseconds(clock.getCurrentTime(), SLICE_DURATION_MS);
    signal.throwIfAborted();
    if (!(await importMessage(context, mailImport, message, ownAddresses))) {
      return;
    }
    if (clock.getCurrentTime() >= deadline) {
      await enqueueNextSlice(context, mailImport);
      return;
    }
  }
  await endMailImport(context, mailImport, {status: 'done', progress: 1});
}

/** Imports for one time slice, then enqueues the next. */
export async function runMailImport(
  context,
  {id, sliceIndex},
  {signal, attemptCount},
) {
  const mailImport = await findMailImport(context.db, {
    id,
    sliceIndex,
    status: 'running',
  });
  if (!mailImport) {
    return;
  }
  try {
    await importSlice(context, mailImport, signal);
  } catch (error) {
    const errorCode =
      error instanceof ApiError ? error.code : 'mail_import_interrupted';
    if (
      PERMANENT_ERROR_CODES.includes(errorCode) ||
      attemptCount >= MAX_ATTEMPT_COUNT
    ) {
      await endMailImport(context, mailImport, {status: 'failed', errorCode});
    } else if (await updateRunningImport(context.db, {id}, {errorCode})) {
      emitImportChange(context, mailImport.mailboxId);
      throw error;
    }
  }
}
