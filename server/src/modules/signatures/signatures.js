import {MAX_SIGNATURE_COUNT} from '@firmpost/common/limits/writing';
import {renderSignatureHtml} from '@firmpost/common/signatureHtml';
import {ConflictError, NotFoundError} from '../../errors.js';
import {toContentIdUrl} from '../../html/inlineImages.js';
import {emitToMailbox} from '../../liveEvents.js';
import {deleteUnusedAttachments} from '../attachments/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {getPhoto, readPhotoUrl} from './photos.js';
import {
  clearDefaultSignature,
  deleteSignatureRow,
  findSignature,
  listSignatureRows,
  replaceSignatureLink,
  upsertSignature,
} from './queries.js';

function emitSignaturesChange(context, mailboxId) {
  emitToMailbox(context, mailboxId, {topic: 'signatures'});
}

async function saveSignature(transaction, mailboxId, fields) {
  const {db, clock} = transaction;
  const photoUrl = await readPhotoUrl(db, mailboxId, fields.photoId);
  if (fields.isDefault) {
    await clearDefaultSignature(db, mailboxId);
  }
  const signature = await upsertSignature(
    db,
    mailboxId,
    fields,
    clock.getCurrentTime(),
  );
  emitSignaturesChange(transaction, mailboxId);
  return {...signature, photoUrl};
}

/** Runs `applyChange` on a signature of the mailbox, then deletes its old photo if nothing uses that. */
function changeSignature(context, mailboxId, signatureId, applyChange) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const signature = await findSignature(
      transaction.db,
      mailboxId,
      signatureId,
    );
    if (!signature) {
      throw new NotFoundError('Signature', signatureId);
    }
    const result = await applyChange(transaction);
    await deleteUnusedAttachments(
      transaction,
      mailboxId,
      [signature.photoId].filter(Boolean),
    );
    return result;
  });
}

export async function listSignatures({db}, mailboxId) {
  const signatures = await listSignatureRows(db, mailboxId);
  return Promise.all(
    signatures.map(async signature => ({
      ...signature,
      photoUrl: await readPhotoUrl(db, mailboxId, signature.photoId),
    })),
  );
}

export function createSignature(context, mailboxId, fields) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const signatures = await listSignatureRows(transaction.db, mailboxId);
    if (signatures.length >= MAX_SIGNATURE_COUNT) {
      throw new ConflictError(
        'signature_limit',
        `Mailbox ${mailboxId} has ${signatures.length} signatures`,
      );
    }
    return saveSignature(transaction, mailboxId, fields);
  });
}

export function updateSignature(context, mailboxId, signatureId, fields) {
  return changeSignature(context, mailboxId, signatureId, transaction =>
    saveSignature(transaction, mailboxId, {...fields, id: signatureId}),
  );
}

export async function deleteSignature(context, mailboxId, signatureId) {
  await changeSignature(context, mailboxId, signatureId, ({db}) =>
    deleteSignatureRow(db, signatureId),
  );
  emitSignaturesChange(context, mailboxId);
}

/** Resolves to a signature's `html`, and the `images` that it refers to by Content-ID. */
export async function renderSignature({db}, mailboxId, signature) {
  const photo =
    signature.photoId && (await getPhoto(db, mailboxId, signature.photoId));
  return {
    html: renderSignatureHtml(
      signature,
      photo && toContentIdUrl(photo.contentId),
    ),
    images: photo ? [{...photo, isInline: true}] : [],
  };
}

export async function replaceSignatureAddress(
  context,
  mailboxId,
  oldAddress,
  newAddress,
) {
  await replaceSignatureLink(
    context.db,
    mailboxId,
    `mailto:${oldAddress}`,
    `mailto:${newAddress}`,
  );
  emitSignaturesChange(context, mailboxId);
}
