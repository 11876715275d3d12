import {readFileSync} from 'node:fs';
import {splitAddress} from '../../server/src/mime/addresses.js';
import {getUser} from '../../server/src/modules/accounts/index.js';
import {findReceivingAddress} from '../../server/src/modules/mailboxes/index.js';

export const LOGINS = JSON.parse(
  readFileSync(new URL('logins.json', import.meta.url), 'utf8'),
);

export const DISPLAY_NAMES = {
  maya: 'Maya Lind',
  tom: 'Tom Okafor',
  priya: 'Priya Nair',
};

/** The seeded users by local part, each as `{userId, accountId, mailboxId, role, address, name}`. */
export async function getSeededUsers({db}) {
  const users = {};
  for (const {email, role} of LOGINS) {
    const addressParts = splitAddress(email);
    const {userId, mailboxId} = await findReceivingAddress(db, addressParts);
    const {accountId} = await getUser(db, userId);
    users[addressParts.localPart] = {
      userId,
      accountId,
      mailboxId,
      role,
      address: email,
      name: DISPLAY_NAMES[addressParts.localPart],
    };
  }
  return users;
}
