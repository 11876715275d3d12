import {DAY_MS, HOUR_MS} from '@firmpost/common/units';
import {listUsers} from '../accounts/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {EXPIRY_DELAY_MS, VERIFICATION_WINDOW_MS} from './domainStatus.js';

const DETAILS_TEXT =
  'In the Firmpost app, open Business and then Domain to see what to change.';

const CONTENT_BY_EVENT = {
  active: name => ({
    heading: `${name} is ready`,
    paragraphs: [
      'We found all of its records, so it can send and receive mail.',
    ],
  }),
  failed: name => ({
    heading: `We couldn’t verify ${name}`,
    paragraphs: [
      `Some of its records were still missing after ${VERIFICATION_WINDOW_MS / HOUR_MS} hours.`,
      DETAILS_TEXT,
    ],
  }),
  recordsChanged: name => ({
    heading: `A record of ${name} has changed`,
    paragraphs: [
      'A DNS record that your mail depends on is missing or different, so mail may not arrive.',
      DETAILS_TEXT,
    ],
  }),
  nxdomain: name => ({
    heading: `${name} can’t be found`,
    paragraphs: [
      `Its registration may have run out. Renew it within ${EXPIRY_DELAY_MS / DAY_MS} days to keep sending from it.`,
    ],
  }),
  expired: name => ({
    heading: `${name} has expired`,
    paragraphs: [
      'You can’t send from it until it’s renewed. The mail you already have is safe.',
    ],
  }),
  ownershipLost: name => ({
    heading: `${name} has moved to another account`,
    paragraphs: [
      'Your TXT record was removed, and another account has proven that it owns the domain. The mail you already have stays with you.',
      DETAILS_TEXT,
    ],
  }),
};

/** Mails the admins at their recovery addresses, since the domain itself may not be receiving. */
export async function notifyAdmins(db, {accountId, name}, eventName) {
  for (const {role, recoveryEmail} of await listUsers(db, accountId)) {
    if (role === 'admin' && recoveryEmail) {
      await enqueueNotice(db, recoveryEmail, CONTENT_BY_EVENT[eventName](name));
    }
  }
}
