import {DAY_MS} from '@firmpost/common/units';
import {trimReferenceIds} from '../../mime/messageIds.js';
import {addMilliseconds} from '../../time.js';
import {createAddressReplacer} from '../aliases/index.js';
import {enqueueUnmeteredMail} from '../generatedMail/index.js';
import {listMailboxAddresses} from '../mailboxes/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {allowsAutomaticReply} from './allowsAutomaticReply.js';
import {countRepliesSince, findPeriod, insertReply} from './queries.js';

/** A return path can be forged, so this bounds the mail that an attacker can make a mailbox send. */
const MAX_DAILY_REPLY_COUNT = 200;

function createConcealer(ownAddresses, {kind, address}) {
  const realAddresses = ownAddresses
    .filter(own => own.kind !== 'alias')
    .map(own => own.address);
  return kind === 'alias'
    ? createAddressReplacer(realAddresses, address)
    : text => text;
}

/** RFC 3834 section 3. */
function composeReply(
  {subject, internetMessageId, referenceIds},
  text,
  concealAddresses,
) {
  const isConcealed = messageId =>
    messageId && concealAddresses(messageId) === messageId;
  return {
    subject: concealAddresses(`Auto: ${subject || 'Away'}`),
    text: concealAddresses(text),
    inReplyTo: [internetMessageId].find(isConcealed),
    references: trimReferenceIds(
      [...referenceIds, internetMessageId].filter(isConcealed),
    ),
    headers: {
      'Auto-Submitted': 'auto-replied',
      'X-Auto-Response-Suppress': 'All',
    },
  };
}

/** Resolves to whether `address` is due a reply, and if so records it. */
async function claimReply({db, clock}, {mailboxId, start, end}, address) {
  const now = clock.getCurrentTime();
  return (
    start <= now &&
    now < end &&
    (await countRepliesSince(db, mailboxId, addMilliseconds(now, -DAY_MS))) <
      MAX_DAILY_REPLY_COUNT &&
    Boolean(await insertReply(db, {mailboxId, address, sentAt: now}))
  );
}

/**
 * Answers received mail that is not spam, once for each envelope `sender`. `recipient` is a result of
 * `resolveRecipient`, so a mailbox with no out-of-office period costs no query.
 */
export async function sendAutomaticReply(
  context,
  recipient,
  parsedMessage,
  sender,
) {
  const {mailboxId, address, hasOutOfOfficePeriod} = recipient;
  const returnPath = sender.toLowerCase();
  if (
    !hasOutOfOfficePeriod ||
    !allowsAutomaticReply(parsedMessage, {address, returnPath})
  ) {
    return;
  }
  await runWithMailboxLock(context, mailboxId, async transaction => {
    const ownAddresses = await listMailboxAddresses(transaction.db, mailboxId);
    const isOwnMail = ownAddresses.some(own => own.address === returnPath);
    const period = await findPeriod(transaction.db, mailboxId);
    if (
      period &&
      !isOwnMail &&
      (await claimReply(transaction, period, returnPath))
    ) {
      await enqueueUnmeteredMail(
        transaction,
        {mailboxId, fromAddress: address},
        {
          ...composeReply(
            parsedMessage,
            period.message,
            createConcealer(ownAddresses, recipient),
          ),
          to: [{address: sender, name: ''}],
        },
      );
    }
  });
}
