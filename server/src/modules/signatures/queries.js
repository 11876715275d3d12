import {sql} from 'kysely';

const SIGNATURE_COLUMNS = [
  'id',
  'layout',
  'name',
  'title',
  'phone',
  'links',
  'photoId',
  'isDefault',
];

function selectSignatures(db, mailboxId) {
  return db
    .selectFrom('signatures')
    .select(SIGNATURE_COLUMNS)
    .where('mailboxId', '=', mailboxId);
}

export function listSignatureRows(db, mailboxId) {
  return selectSignatures(db, mailboxId).orderBy('createdAt').execute();
}

export function findSignature(db, mailboxId, signatureId) {
  return selectSignatures(db, mailboxId)
    .where('id', '=', signatureId)
    .executeTakeFirst();
}

/** Inserts when `fields` has no `id`. */
export function upsertSignature(db, mailboxId, fields, now) {
  return db
    .insertInto('signatures')
    .values({...fields, mailboxId, createdAt: now})
    .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
    .returning(SIGNATURE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function clearDefaultSignature(db, mailboxId) {
  await db
    .updateTable('signatures')
    .set({isDefault: false})
    .where('mailboxId', '=', mailboxId)
    .execute();
}

export async function deleteSignatureRow(db, signatureId) {
  await db.deleteFrom('signatures').where('id', '=', signatureId).execute();
}

export async function replaceSignatureLink(db, mailboxId, oldUrl, newUrl) {
  await db
    .updateTable('signatures')
    .set({links: sql`array_replace(links, ${oldUrl}, ${newUrl})`})
    .where('mailboxId', '=', mailboxId)
    .execute();
}
