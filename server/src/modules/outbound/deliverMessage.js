import {renderPixelHtml} from '../../html/trackingPixel.js';
import {extractStatusCode} from '../../mime/parseDeliveryReport.js';
import {enqueueReminder} from '../followUps/index.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {
  getMessageWithContent,
  listRecipients,
  refreshThreads,
} from '../messages/index.js';
import {updateSearchTime} from '../search/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {buildMime} from './buildMime.js';
import {claimMessage} from './deliveryQueries.js';
import {isAwaitingDelivery, recordDeliveryResults} from './deliveryResults.js';
import {
  createFailureResult,
  EXPIRED_MESSAGE,
  SENDER_UNAVAILABLE_MESSAGE,
} from './failureMessages.js';

/** About two days of backoff. Below the job's own limit, so that a crash cannot skip the failure. */
export const MAX_DELIVERY_ATTEMPT_COUNT = 18;

function claimForDelivery(context, delivery) {
  const {mailboxId, messageId} = delivery;
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const claim = await claimMessage(
      transaction.db,
      delivery,
      context.clock.getCurrentTime(),
    );
    if (!claim) {
      return undefined;
    }
    await updateSearchTime(transaction.db, messageId, claim.receivedAt);
    if (claim.followUpStatus === 'waiting') {
      await enqueueReminder(transaction, claim);
    }
    await refreshThreads(transaction, mailboxId, [claim.threadId]);
    return getMessageWithContent(transaction.db, mailboxId, messageId);
  });
}

function toFailures(addresses, failureMessage) {
  return addresses.map(address => ({
    address,
    status: 'failed',
    failureMessage,
  }));
}

async function attemptDelivery(
  context,
  message,
  recipients,
  {signal, attemptCount},
) {
  if (attemptCount > MAX_DELIVERY_ATTEMPT_COUNT) {
    return toFailures(recipients, EXPIRED_MESSAGE);
  }
  // Scheduled mail can outlive its sender's address or domain.
  const identities = await listSenderIdentities(context.db, message.mailboxId);
  const identity = identities.find(
    candidate => candidate.address === message.fromAddress,
  );
  if (identity?.domainStatus !== 'active') {
    return toFailures(recipients, SENDER_UNAVAILABLE_MESSAGE);
  }

  const raw = await buildMime(context, message, identity.domainName);
  signal.throwIfAborted();
  const results = await context.mailTransport.sendMessage({
    sender: message.fromAddress,
    recipients,
    raw,
  });
  return results.map(({address, status, diagnostic}) =>
    status === 'failed'
      ? createFailureResult(address, extractStatusCode(diagnostic))
      : {address, status},
  );
}

/** A tracked message is one copy for each recipient. The pixel comes first, since clients fold or cut the end. */
function listCopies({config}, {html, trackReceipt}, recipients) {
  return trackReceipt
    ? recipients.map(({address, pixelToken}) => ({
        addresses: [address],
        html: renderPixelHtml(config, pixelToken) + html,
      }))
    : [{addresses: recipients.map(({address}) => address), html}];
}

/** Hands a message to the relay. A retry resumes with the recipients that have no final result. */
export async function deliverMessage(context, delivery, attempt) {
  const message = await claimForDelivery(context, delivery);
  if (!message) {
    return;
  }
  const recipients = (await listRecipients(context.db, [message.id])).filter(
    isAwaitingDelivery,
  );
  if (recipients.length === 0) {
    return;
  }
  let isDelayed = false;
  for (const {addresses, html} of listCopies(context, message, recipients)) {
    const results = await attemptDelivery(
      context,
      {...message, html},
      addresses,
      attempt,
    );
    await recordDeliveryResults(context, message.id, results);
    isDelayed ||= results.some(isAwaitingDelivery);
  }
  if (isDelayed) {
    throw new Error(
      `The relay was unreachable or delayed recipients of message ${message.id}`,
    );
  }
}
