import {isUuid} from '@firmpost/common/schemas/fields';
import {runInTransaction} from '../../db/runInTransaction.js';
import {NotFoundError} from '../../errors.js';
import {reencodeImage} from '../../images/reencodeImage.js';
import {lockAccount} from '../accounts/index.js';
import {deleteUnusedLogos, findLogo, insertLogo} from './queries.js';

/** Large enough for a link preview. PNG keeps a transparent background. */
const LOGO_ENCODING = {
  format: 'png',
  width: 480,
  height: 480,
  fit: 'inside',
  withoutEnlargement: true,
};

export function getLogoPath(logoId) {
  return `/site-logos/${logoId}`;
}

export function getLogoUrl({publicUrl}, logoId) {
  return logoId && publicUrl + getLogoPath(logoId);
}

/** Replaces any earlier upload that no website uses, so an account stores at most three. */
export async function uploadLogo(context, accountId, chunks) {
  const content = await reencodeImage(chunks, LOGO_ENCODING);
  return runInTransaction(context, async ({db}) => {
    await lockAccount(db, accountId);
    await deleteUnusedLogos(db, accountId);
    const {id} = await insertLogo(db, accountId, content);
    return {id, url: getLogoUrl(context.config, id)};
  });
}

export async function readLogo({db}, logoId) {
  const logo = isUuid(logoId) && (await findLogo(db, logoId));
  if (!logo) {
    throw new NotFoundError('Logo', logoId);
  }
  return logo.content;
}
