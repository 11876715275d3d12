import {SPAM_THRESHOLDS} from '@firmpost/common/limits/mail';
import {findSenderRule} from './queries.js';
import {getSpamSettings} from './spamSettings.js';

/** Resolves to `dmarc`, `blocked` or `score` when the message belongs in Spam, otherwise to `null`. */
export async function findSpamReason(
  context,
  mailboxId,
  {fromAddress, spamScore, failsDmarcPolicy},
) {
  // Checked first, because anyone can forge the address of an allowed sender.
  if (failsDmarcPolicy) {
    return 'dmarc';
  }
  const [rule, {sensitivity}] = await Promise.all([
    findSenderRule(context.db, mailboxId, fromAddress),
    getSpamSettings(context, mailboxId),
  ]);
  if (rule) {
    return rule.action === 'block' ? 'blocked' : null;
  }
  return spamScore >= SPAM_THRESHOLDS[sensitivity] ? 'score' : null;
}
