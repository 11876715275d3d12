import {insertAttachmentLinks} from '../attachments/index.js';
import {listMessageLexemes} from '../search/index.js';
import {addStorageUsage} from '../storage/index.js';
import {createSnippet} from './createSnippet.js';
import {upsertMessageRows} from './queries.js';

/**
 * Inserts or replaces a message, deriving its snippet, attachment summary and search vector. `message`
 * and `content` hold columns of `messages` and `message_contents`.
 */
export async function writeMessageRows(db, {message, content, attachments}) {
  const fileNames = attachments
    .filter(attachment => !attachment.isInline)
    .map(attachment => attachment.name);
  const row = await upsertMessageRows(db, {
    message: {
      ...message,
      snippet: createSnippet(content.text),
      attachmentCount: fileNames.length,
      attachmentName: fileNames[0] ?? null,
    },
    content: {...content, sanitizedBody: null, sanitizerVersion: null},
    lexemes: listMessageLexemes(message, content.text, fileNames),
  });
  await insertAttachmentLinks(db, row.id, attachments);
  return row;
}

/** Like `writeMessageRows`, and adds `addedBytes` to the storage usage. The caller holds the mailbox lock. */
export async function writeMessage({db}, {addedBytes, ...parts}) {
  const row = await writeMessageRows(db, parts);
  await addStorageUsage(db, row.mailboxId, addedBytes);
  return row;
}
