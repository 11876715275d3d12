import {insertAttachmentLinks} from '../attachments/index.js';
import {listMessageLexemes} from '../search/index.js';
import {addStorageUsage} from '../storage/index.js';
import {createSnippet} from './createSnippet.js';
import {listThreadKeys} from './threading.js';
import {upsertMessageRows} from './writeQueries.js';

function deriveRows({message, content, attachments}) {
  const fileNames = attachments
    .filter(attachment => !attachment.isInline)
    .map(attachment => attachment.name);
  return {
    message: {
      ...message,
      snippet: createSnippet(content.text),
      attachmentCount: fileNames.length,
      attachmentName: fileNames[0] ?? null,
    },
    content: {...content, sanitizedBody: null, sanitizerVersion: null},
    lexemes: listMessageLexemes(message, content.text, fileNames),
    threadKeys: listThreadKeys(message, content),
  };
}

/**
 * Inserts or replaces messages, deriving their snippets, attachment summaries, search vectors and thread
 * references. Each entry is `{message, content, attachments}`, with columns of `messages` and
 * `message_contents`. Resolves to the rows in the same order. The caller holds the mailbox lock.
 */
export async function writeMessageRows(db, mailboxId, entries) {
  const rows = await upsertMessageRows(db, mailboxId, entries.map(deriveRows));
  for (const {message, attachments} of entries) {
    await insertAttachmentLinks(db, message.id, attachments);
  }
  return rows;
}

/** Like `writeMessageRows` for one entry, and adds `addedBytes` to the storage usage. */
export async function writeMessage({db}, mailboxId, {addedBytes, ...entry}) {
  const [row] = await writeMessageRows(db, mailboxId, [entry]);
  await addStorageUsage(db, mailboxId, addedBytes);
  return row;
}
