import {MAX_HOURLY_IMAP_LOGIN_COUNT} from '@firmpost/common/limits/portability';
import {HOUR_MS} from '@firmpost/common/units';
import {connectImap, encryptImapAccount} from './imapConnection.js';
import {assertNoRunningImport, createMailImport} from './mailImports.js';

/** Logs in first, so that a wrong host or password is reported beside its field. */
export async function startImapImport(context, mailboxId, account) {
  await assertNoRunningImport(context.db, mailboxId);
  await context.rateLimiter.consumeAttempt({
    name: 'imapLogins',
    key: mailboxId,
    maxCount: MAX_HOURLY_IMAP_LOGIN_COUNT,
    windowMs: HOUR_MS,
    errorCode: 'too_many_requests',
  });
  const client = await connectImap(context, account);
  client.close();

  return createMailImport(context, {
    mailboxId,
    kind: 'imap',
    sourceName: account.username,
    encryptedImapAccount: encryptImapAccount(context.config, account),
    checkpoint: {},
  });
}
