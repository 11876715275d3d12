import {insertAttachmentLinks} from '../attachments/index.js';
import {listMessageLexemes} from '../search/index.js';
import {addStorageUsage} from '../storage/index.js';
import {createSnippet} from './createSnippet.js';
import {findMessage} from './queries.js';
import {listThreadKeys} from './threading.js';
import {upsertMessageRows} from './writeQueries.js';

function deriveRows(mailboxId, {message, content, attachments}) {
  const fileNames = attachments
    .filter(attachment => !attachment.isInline)
    .map(attachment => attachment.name);
  return {
    message: {
      ...message,
      mailboxId,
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
 * `message_contents`. Resolves to the written columns of `messages`, in order. The caller holds the mailbox lock.
 */
export async function writeMessageRows(db, mailboxId, entries) {
  const rowEntries = entries.map(entry => deriveRows(mailboxId, entry));
  await upsertMessageRows(db, mailboxId, rowEntries);
  for (const {message, attachments} of entries) {
    await insertAttachmentLinks(db, message.id, attachments);
  }
  return rowEntries.map(entry => entry.message);
}

/** Like `writeMessageRows` for one entry, and adds `addedBytes` to the storage usage. Resolves to the whole row. */
export async function writeMessage({db}, mailboxId, {addedBytes, ...entry}) {
  await writeMessageRows(db, mailboxId, [entry]);
  await addStorageUsage(db, mailboxId, addedBytes);
  return findMessage(db, mailboxId, entry.message.id);
}
