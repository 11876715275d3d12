import sharp from 'sharp';
import {
  publishWebsite,
  saveWebsite,
  uploadLogo,
} from '../../../server/src/modules/websites/index.js';
import {LOGO_SVG, SAMPLE_WEBSITE} from '../../samples/websites.js';
import {getSeededUsers} from '../company.js';

export async function runSeedStep({context}) {
  const {accountId} = (await getSeededUsers(context)).maya;
  const logo = await uploadLogo(
    context,
    accountId,
    sharp(Buffer.from(LOGO_SVG)).png(),
  );
  await saveWebsite(context, accountId, {...SAMPLE_WEBSITE, logoId: logo.id});
  await publishWebsite(context, accountId);
}
