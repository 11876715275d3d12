import {SPAM_THRESHOLDS} from '@firmpost/common/limits/mail';
import {selectSenderPolicy} from './queries.js';
import {DEFAULT_SETTINGS} from './spamSettings.js';

/** Resolves to `dmarc`, `blocked` or `score` when the message belongs in Spam, otherwise to `null`. */
export async function findSpamReason(
  {db},
  mailboxId,
  {fromAddress, spamScore, failsDmarcPolicy},
) {
  // Checked first, because anyone can forge the address of an allowed sender.
  if (failsDmarcPolicy) {
    return 'dmarc';
  }
  const [{sensitivity, action}] = await selectSenderPolicy(db, {
    mailboxId,
    address: fromAddress,
  });
  if (action) {
    return action === 'block' ? 'blocked' : null;
  }
  const threshold =
    SPAM_THRESHOLDS[sensitivity ?? DEFAULT_SETTINGS.sensitivity];
  return spamScore >= threshold ? 'score' : null;
}
