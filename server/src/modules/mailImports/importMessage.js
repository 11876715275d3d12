import {escapeHtml} from '../../html/textConversion.js';
import {muteLiveEvents} from '../../liveEvents.js';
import {recordRecipients, recordSenders} from '../contacts/index.js';
import {isDuplicateMessageError, storeMessages} from '../messages/index.js';
import {assertStorageAvailable, runWithMailboxLock} from '../storage/index.js';
import {mapLabels} from './mapLabels.js';
import {
  hasEquivalentMessage,
  recordProgress,
  updateDraftHtml,
} from './queries.js';

/** PostgreSQL's classes "data exception" and "program limit exceeded", which a retry would repeat. */
const UNSTORABLE_ERROR_CODE_PATTERN = /^(22|54)/;

function buildAttributes(sourceMessage, {date, to, cc}, ownAddresses, now) {
  const {isRead, isStarred} = sourceMessage;
  const recipients = ownAddresses.filter(
    ({address}) => to.includes(address) || cc.includes(address),
  );
  return {
    ...mapLabels(sourceMessage),
    isRead,
    isStarred,
    receivedAt:
      [sourceMessage.receivedAt, date].find(time => time > 0 && time <= now) ??
      now,
    // A reply to mail that reached an alias must come from that alias.
    deliveredTo: (
      recipients.find(({kind}) => kind === 'alias') ?? recipients[0]
    )?.address,
  };
}

/** The editor gets the text version, since it cannot show arbitrary HTML. */
function toDraftHtml(text) {
  return text
    .trimEnd()
    .split('\n')
    .map(line => (line ? `<p>${escapeHtml(line)}</p>` : '<br>'))
    .join('');
}

async function storeImportedMessage(
  transaction,
  mailboxId,
  parsedMessage,
  attributes,
) {
  const {to, cc, bcc, text} = parsedMessage;
  await assertStorageAvailable(transaction.db, mailboxId);
  const [message] = await storeMessages(
    muteLiveEvents(transaction),
    mailboxId,
    [{parsedMessage, attributes}],
  );
  if (message.state === 'draft') {
    await updateDraftHtml(transaction.db, message.id, toDraftHtml(text));
  } else if (message.state === 'sent') {
    await recordRecipients(transaction, message, [...to, ...cc, ...bcc]);
  } else {
    await recordSenders(transaction, mailboxId, [message]);
  }
}

/**
 * Commits one message together with its checkpoint, and notifies nobody. Resolves to false, storing
 * nothing, once the import was canceled or continued by another job.
 */
export async function importMessage(
  context,
  mailImport,
  sourceMessage,
  ownAddresses,
) {
  const {mailboxId} = mailImport;
  const countMessage = (db, counterName) =>
    recordProgress(db, mailImport, sourceMessage, counterName);
  if (!sourceMessage.raw) {
    return countMessage(context.db, 'skippedCount');
  }
  const parsedMessage = await context.messageParser.parseMessage(
    sourceMessage.raw,
  );
  const attributes = buildAttributes(
    sourceMessage,
    parsedMessage,
    ownAddresses,
    context.clock.getCurrentTime(),
  );
  if (
    attributes.state === 'draft' &&
    !ownAddresses.some(({address}) => address === parsedMessage.fromAddress)
  ) {
    parsedMessage.fromAddress = ownAddresses.find(
      ({kind}) => kind === 'primary',
    ).address;
  }

  try {
    return await runWithMailboxLock(context, mailboxId, async transaction => {
      const isDuplicate = await hasEquivalentMessage(
        transaction.db,
        mailboxId,
        {...parsedMessage, ...attributes},
      );
      const isRunning = await countMessage(
        transaction.db,
        isDuplicate ? 'duplicateCount' : 'importedCount',
      );
      if (isRunning && !isDuplicate) {
        await storeImportedMessage(
          transaction,
          mailboxId,
          parsedMessage,
          attributes,
        );
      }
      return isRunning;
    });
  } catch (error) {
    if (isDuplicateMessageError(error)) {
      return countMessage(context.db, 'duplicateCount');
    }
    if (UNSTORABLE_ERROR_CODE_PATTERN.test(error.code)) {
      context.logger.warn({code: error.code}, 'Imported message not storable');
      return countMessage(context.db, 'skippedCount');
    }
    throw error;
  }
}
