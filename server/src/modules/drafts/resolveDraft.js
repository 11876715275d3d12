import {MAX_NAME_LENGTH} from '@firmpost/common/limits/accounts';
import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {InvalidInputError, TooLargeError} from '../../errors.js';
import {cleanLine} from '../../text/cleanText.js';
import {getAttachments, sumAttachmentSizes} from '../attachments/index.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {getMessageWithContent, isMessageIdInUse} from '../messages/index.js';
import {findSignature} from '../signatures/index.js';

async function findSource(db, mailboxId, {replyToMessageId, forwardMessageId}) {
  const messageId = replyToMessageId ?? forwardMessageId;
  // A source that was deleted must not keep the draft from being saved.
  if (!messageId || !(await isMessageIdInUse(db, messageId))) {
    return undefined;
  }
  return {
    ...(await getMessageWithContent(db, mailboxId, messageId)),
    relation: replyToMessageId ? 'reply' : 'forward',
  };
}

/** Without a `fromAddress`, an answer comes from the address that its source used. */
function selectIdentity(identities, fromAddress, source) {
  const address = fromAddress || (source?.deliveredTo ?? source?.fromAddress);
  const identity = identities.find(candidate => candidate.address === address);
  // Falling back from a disabled alias to the primary address would reveal that address.
  if ((fromAddress || source?.deliveredTo) && !identity) {
    throw new InvalidInputError(
      'from_address_not_allowed',
      'fromAddress does not belong to the mailbox',
      {field: 'fromAddress'},
    );
  }
  return identity ?? identities[0];
}

function selectDisplayNames({to, cc, bcc, displayNames}, identity) {
  const names = new Map(
    Object.entries(displayNames).map(([address, name]) => [
      address.toLowerCase(),
      name,
    ]),
  );
  const entries = [...to, ...cc, ...bcc].map(address => [
    address,
    cleanLine(names.get(address.toLowerCase()) ?? '', MAX_NAME_LENGTH),
  ]);
  return {
    ...Object.fromEntries(entries.filter(([, name]) => name)),
    [identity.address]: identity.displayName,
  };
}

/**
 * Checks a draft's references against the mailbox. Adds the sender `identity`, the `attachments`, and
 * the `source` message that it answers or forwards. It has a `signature` only if that still exists.
 */
export async function resolveDraft({db}, mailboxId, input) {
  const source = await findSource(db, mailboxId, input);
  const identity = selectIdentity(
    await listSenderIdentities(db, mailboxId),
    input.fromAddress,
    source,
  );
  const attachments = await getAttachments(db, mailboxId, input.attachmentIds);
  if (sumAttachmentSizes(attachments) > MAX_ATTACHMENT_TOTAL_BYTES) {
    throw new TooLargeError(
      'attachments_too_large',
      `attachmentIds exceed ${MAX_ATTACHMENT_TOTAL_BYTES} bytes`,
      {field: 'attachmentIds'},
    );
  }
  const signature =
    input.signatureId &&
    (await findSignature(db, mailboxId, input.signatureId));
  return {
    ...input,
    proposedTimes: input.proposedTimes.map(time => new Date(time)),
    signature,
    mailboxId,
    source,
    identity,
    attachments,
    displayNames: selectDisplayNames(input, identity),
  };
}
