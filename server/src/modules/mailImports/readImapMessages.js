import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {connectImap, decryptImapAccount, openFolder} from './imapConnection.js';

/** Read first, so that a message that is also in another folder is filed by these. */
const STANDARD_SPECIAL_USES = ['\\Inbox', '\\Sent', '\\Drafts'];

/** In Gmail these hold each message once, and its labels name its other folders. */
const GMAIL_SPECIAL_USES = ['\\All', '\\Junk', '\\Trash'];

const FETCH_QUERY = {
  flags: true,
  labels: true,
  internalDate: true,
  source: {maxLength: MAX_INBOUND_MESSAGE_BYTES + 1},
};

async function listFolders(client) {
  const entries = await client.list({statusQuery: {messages: true}});
  const folders = entries.filter(({flags}) => !flags.has('\\Noselect'));
  if (
    client.capabilities.has('X-GM-EXT-1') &&
    folders.some(({specialUse}) => specialUse === '\\All')
  ) {
    return folders.filter(({specialUse}) =>
      GMAIL_SPECIAL_USES.includes(specialUse),
    );
  }
  const isStandard = ({specialUse}) =>
    STANDARD_SPECIAL_USES.includes(specialUse);
  const isDiscarded = ({specialUse}) =>
    specialUse === '\\Junk' || specialUse === '\\Trash';
  return folders.toSorted(
    (first, second) =>
      isStandard(second) - isStandard(first) ||
      isDiscarded(first) - isDiscarded(second),
  );
}

async function listUidsAfter(client, lastUid) {
  const uids = await client.search(
    {uid: `${lastUid + 1}:*`},
    {uid: true, strict: true},
  );
  if (!uids) {
    throw new Error(`UID SEARCH after lastUid ${lastUid} failed`);
  }
  // A range that ends in * always includes the last message (RFC 9051 section 6.4.9).
  return uids
    .filter(uid => uid > lastUid)
    .sort((first, second) => first - second);
}

function toSourceMessage(
  {source, flags = new Set(), labels = [], internalDate},
  folder,
) {
  return {
    raw: source?.length <= MAX_INBOUND_MESSAGE_BYTES ? source : null,
    receivedAt: new Date(internalDate),
    // Gmail's own labels start with a backslash.
    labels: [
      folder.specialUse ?? folder.path,
      ...[...labels].filter(label => label.startsWith('\\')),
    ],
    isRead: flags.has('\\Seen'),
    isStarred: flags.has('\\Flagged'),
    isDeleted: flags.has('\\Deleted'),
  };
}

/** Yields `{checkpointKey, checkpointValue, message?}` for each message of `folder` after `checkpoint`. */
async function* readFolder(client, folder, checkpoint) {
  const mailbox = await openFolder(client, folder.path);
  if (!mailbox) {
    // Its messages count as skipped, or as one when their number is unknown too.
    const checkpointKey = `unreadable ${folder.path}`;
    const messageCount = folder.status?.messages ?? 1;
    for (
      let index = checkpoint[checkpointKey] ?? 0;
      index < messageCount;
      index += 1
    ) {
      yield {checkpointKey, checkpointValue: index + 1};
    }
    return;
  }
  // A folder whose UIDs were reassigned gets a new key, and is read again.
  const checkpointKey = `${mailbox.uidValidity} ${folder.path}`;
  const uids =
    mailbox.exists > 0
      ? await listUidsAfter(client, checkpoint[checkpointKey] ?? 0)
      : [];
  for (const uid of uids) {
    const message = await client.fetchOne(uid, FETCH_QUERY, {uid: true});
    yield {checkpointKey, checkpointValue: uid, message};
  }
}

/** Yields the account's messages, and changes nothing there. The checkpoint holds each folder's last UID. */
export async function* readImapMessages(context, mailImport) {
  const {encryptedImapAccount, importedCount, duplicateCount, skippedCount} =
    mailImport;
  let {checkpoint} = mailImport;
  let readCount = importedCount + duplicateCount + skippedCount;
  const client = await connectImap(
    context,
    decryptImapAccount(context.config, encryptedImapAccount),
  );
  try {
    const folders = await listFolders(client);
    const totalCount = folders.reduce(
      (count, {status}) => count + (status?.messages ?? 0),
      0,
    );
    for (const folder of folders) {
      for await (const {checkpointKey, checkpointValue, message} of readFolder(
        client,
        folder,
        checkpoint,
      )) {
        checkpoint = {...checkpoint, [checkpointKey]: checkpointValue};
        readCount += 1;
        yield {
          ...(message && toSourceMessage(message, folder)),
          checkpoint,
          progress: Math.min(readCount / totalCount, 1),
        };
      }
    }
  } finally {
    client.close();
  }
}
