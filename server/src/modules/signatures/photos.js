import {randomUUID} from 'node:crypto';
import {runInTransaction} from '../../db/runInTransaction.js';
import {NotFoundError} from '../../errors.js';
import {reencodeImage} from '../../images/reencodeImage.js';
import {
  getAttachments,
  readAttachmentContent,
  storeAttachments,
} from '../attachments/index.js';
import {addStorageUsage, assertStorageAvailable} from '../storage/index.js';

/** Three times the largest layout's photo, for the densest screens. */
const PHOTO_ENCODING = {format: 'jpeg', width: 180, height: 180, fit: 'cover'};

function toDataUrl(content) {
  return `data:image/jpeg;base64,${content.toString('base64')}`;
}

export async function uploadSignaturePhoto(context, mailboxId, chunks) {
  await assertStorageAvailable(context.db, mailboxId);
  const content = await reencodeImage(chunks, PHOTO_ENCODING);

  return runInTransaction(context, async transaction => {
    // It needs no virus scan, since this server encoded every byte of it.
    const [{id}] = await storeAttachments(transaction, mailboxId, [
      {
        name: 'photo.jpg',
        mime: 'image/jpeg',
        contentId: `${randomUUID()}@signature`,
        scanStatus: 'clean',
        isSignaturePhoto: true,
        content,
      },
    ]);
    await addStorageUsage(transaction.db, mailboxId, content.length);
    return {id, url: toDataUrl(content)};
  });
}

export async function getPhoto(db, mailboxId, photoId) {
  const [photo] = await getAttachments(db, mailboxId, [photoId]);
  if (!photo.isSignaturePhoto) {
    throw new NotFoundError('Signature photo', photoId);
  }
  return photo;
}

export async function readPhotoUrl(db, mailboxId, photoId) {
  return (
    photoId &&
    toDataUrl(
      await readAttachmentContent(db, await getPhoto(db, mailboxId, photoId)),
    )
  );
}
