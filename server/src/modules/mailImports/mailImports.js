import {errorMessages} from '@firmpost/common/messages/index';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, NotFoundError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {emitToMailbox} from '../../liveEvents.js';
import {pickFields} from '../../pickFields.js';
import {deleteBlobs} from '../storage/index.js';
import {
  findMailImport,
  insertMailImport,
  listMailImportRows,
  updateRunningImport,
} from './queries.js';

const MAX_LISTED_IMPORT_COUNT = 10;

const PUBLIC_FIELDS = [
  'id',
  'kind',
  'sourceName',
  'status',
  'progress',
  'importedCount',
  'duplicateCount',
  'skippedCount',
  'createdAt',
];

function serializeMailImport(row) {
  return {
    ...pickFields(row, PUBLIC_FIELDS),
    error: row.errorCode && {
      code: row.errorCode,
      message: errorMessages[row.errorCode],
    },
  };
}

function createRunningError(mailboxId) {
  return new ConflictError(
    'mail_import_running',
    `Mailbox ${mailboxId} has a running mail import`,
  );
}

export function emitImportChange(context, mailboxId) {
  emitToMailbox(context, mailboxId, {topic: 'mailImports'});
  emitToMailbox(context, mailboxId, {topic: 'mail'});
}

/** Rejects early, before an upload or a login. The unique index settles a race. */
export async function assertNoRunningImport(db, mailboxId) {
  if (await findMailImport(db, {mailboxId, status: 'running'})) {
    throw createRunningError(mailboxId);
  }
}

export function createMailImport(context, fields) {
  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const row = await insertMailImport(db, {
      ...fields,
      createdAt: clock.getCurrentTime(),
    });
    if (!row) {
      throw createRunningError(fields.mailboxId);
    }
    await enqueueJob(db, 'runMailImport', {
      id: row.id,
      sliceIndex: row.sliceIndex,
    });
    emitToMailbox(transaction, row.mailboxId, {topic: 'mailImports'});
    return serializeMailImport(row);
  });
}

/** Sets the final `status` in `fields`, and erases the import's file or login. */
export async function endMailImport(context, {id, mailboxId, blobId}, fields) {
  await runInTransaction(context, async transaction => {
    await updateRunningImport(
      transaction.db,
      {id},
      {errorCode: null, ...fields, encryptedImapAccount: null},
    );
    await deleteBlobs(transaction.db, [blobId].filter(Boolean));
    emitImportChange(transaction, mailboxId);
  });
}

export async function listMailImports({db}, mailboxId) {
  const rows = await listMailImportRows(db, mailboxId, MAX_LISTED_IMPORT_COUNT);
  return rows.map(serializeMailImport);
}

/** Keeps the mail that was imported so far. An import that has ended is left as it is. */
export async function cancelMailImport(context, mailboxId, importId) {
  const row = await findMailImport(context.db, {id: importId, mailboxId});
  if (!row) {
    throw new NotFoundError('Mail import', importId);
  }
  await endMailImport(context, row, {status: 'canceled'});
}
