import {SPAM_THRESHOLDS} from '@firmpost/common/limits/mail';
import {selectSenderPolicy} from './queries.js';
import {DEFAULT_SETTINGS} from './spamSettings.js';

function findSpamReason({spamScore, failsDmarcPolicy}, action, threshold) {
  // Checked first, because anyone can forge the address of an allowed sender.
  if (failsDmarcPolicy) {
    return 'dmarc';
  }
  if (action) {
    return action === 'block' ? 'blocked' : null;
  }
  return spamScore >= threshold ? 'score' : null;
}

/**
 * Resolves to a reason for each `{fromAddress, spamScore, failsDmarcPolicy}` in `verdicts`: `dmarc`,
 * `blocked` or `score` when the message belongs in Spam, otherwise `null`.
 */
export async function listSpamReasons({db}, mailboxId, verdicts) {
  const [{sensitivity, actions}] = await selectSenderPolicy(db, {
    mailboxId,
    addresses: verdicts.map(verdict => verdict.fromAddress),
  });
  const threshold =
    SPAM_THRESHOLDS[sensitivity ?? DEFAULT_SETTINGS.sensitivity];
  return verdicts.map((verdict, index) =>
    findSpamReason(verdict, actions[index], threshold),
  );
}
