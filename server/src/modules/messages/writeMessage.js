import {insertAttachmentLinks} from '../attachments/index.js';
import {listMessageLexemes} from '../search/index.js';
import {createSnippet} from './createSnippet.js';
import {upsertMessageRows} from './queries.js';

/**
 * Inserts or replaces a message, deriving its snippet, attachment summary and search vector. `message`
 * and `content` hold columns of `messages` and `message_contents`, and `addedBytes` is the change in storage usage. The caller holds the mailbox lock.
 */
export async function writeMessage(
  {db},
  {message, content, attachments, addedBytes},
) {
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
    addedBytes,
    lexemes: listMessageLexemes(message, content.text, fileNames),
  });
  await insertAttachmentLinks(db, row.id, attachments);
  return row;
}
