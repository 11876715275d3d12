import {NotFoundError} from '../../errors.js';

const PUBLIC_COLUMNS = [
  'id',
  'kind',
  'status',
  'totalCount',
  'importedCount',
  'unchangedCount',
  'problemCount',
  'problems',
];

/** Resolves to `undefined` while the mailbox has a running import of the same kind. */
export function insertImport(db, fields) {
  return db
    .insertInto('imports')
    .values(fields)
    .onConflict(conflict => conflict.doNothing())
    .returning(PUBLIC_COLUMNS)
    .executeTakeFirst();
}

export function getImport(db, mailboxId, importId) {
  return db
    .selectFrom('imports')
    .select(PUBLIC_COLUMNS)
    .where(({and}) => and({id: importId, mailboxId}))
    .executeTakeFirstOrThrow(() => new NotFoundError('Import', importId));
}

export function findRunningImport(db, importId) {
  return db
    .selectFrom('imports')
    .selectAll()
    .where(({and}) => and({id: importId, status: 'running'}))
    .executeTakeFirst();
}

export async function updateImport(db, importId, fields) {
  await db
    .updateTable('imports')
    .set(fields)
    .where('id', '=', importId)
    .execute();
}
