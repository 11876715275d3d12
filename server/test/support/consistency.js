import assert from 'node:assert/strict';
import {FOLDERS, ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {SUMMARY_FIELDS} from '../../src/modules/messages/summary.js';
import {pickFields} from '../../src/pickFields.js';
import {getFolderCounts, listAllPages} from './mail.js';

const TOTAL_FIELDS = ['messageCount', 'unreadCount', 'attachmentCount'];

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Derives a folder's list from message rows, newest first, independently of the server's SQL. */
function deriveConversations(messages, folder) {
  const isVisible = message =>
    ISOLATED_FOLDERS.includes(folder)
      ? message.folder === folder
      : !ISOLATED_FOLDERS.includes(message.folder);
  return messages
    .filter(message => message.folder === folder)
    .filter(
      (message, index, inFolder) =>
        inFolder.findIndex(other => other.threadId === message.threadId) ===
        index,
    )
    .map(newest => {
      const visible = messages.filter(
        message => message.threadId === newest.threadId && isVisible(message),
      );
      return {
        ...JSON.parse(JSON.stringify(pickFields(newest, SUMMARY_FIELDS))),
        messageCount: visible.length,
        unreadCount: visible.filter(message => !message.isRead).length,
        isStarred: visible.some(message => message.isStarred),
        attachmentCount: sumValues(
          visible.map(message => message.attachmentCount),
        ),
      };
    });
}

/** Asserts that a mailbox's lists, counters and storage usage match its rows. */
export async function assertMailboxConsistent({context: {db}}, user) {
  const selectRows = tableName =>
    db
      .selectFrom(tableName)
      .selectAll()
      .where('mailboxId', '=', user.mailboxId);
  const messages = await selectRows('messages')
    .orderBy('receivedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const folderCounts = await getFolderCounts(user);

  for (const folder of FOLDERS) {
    const expected = deriveConversations(messages, folder);
    const listed = (await listAllPages(user, {folder})).flat();
    assert.deepEqual(
      listed.map(item =>
        pickFields(item, [...SUMMARY_FIELDS, ...TOTAL_FIELDS]),
      ),
      expected,
    );
    assert.deepEqual(folderCounts[folder] ?? [0, 0], [
      expected.length,
      expected.filter(item => item.unreadCount > 0).length,
    ]);
  }

  const attachments = await selectRows('attachments').execute();
  const usage = await selectRows('mailboxUsage').executeTakeFirst();
  assert.equal(
    usage?.storageBytes ?? 0,
    sumValues([
      ...messages.map(row => row.sizeBytes),
      ...attachments.map(row => row.size),
    ]),
  );
}
