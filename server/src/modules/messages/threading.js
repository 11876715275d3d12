import {randomUUID} from 'node:crypto';
import {refreshThreads} from './refreshThreads.js';
import {listThreadReferences, replaceThreadId} from './threadQueries.js';

/** The Message-IDs that tie a message to its thread. */
export function listThreadKeys({internetMessageId}, {referenceIds}) {
  return [...referenceIds, internetMessageId].filter(Boolean);
}

async function mergeThreads(transaction, mailboxId, oldThreadIds, threadId) {
  for (const oldThreadId of oldThreadIds) {
    await replaceThreadId(transaction.db, {mailboxId, oldThreadId, threadId});
  }
  await refreshThreads(transaction, mailboxId, oldThreadIds);
}

/**
 * Resolves to a thread id for each result of `listThreadKeys` in `keyLists`, merging the threads that a
 * list links. Subjects play no part. The caller holds the mailbox lock, and then writes the messages.
 */
export async function resolveThreadIds(transaction, mailboxId, keyLists) {
  const references = await listThreadReferences(transaction.db, {
    mailboxId,
    internetMessageIds: [...new Set(keyLists.flat())],
  });
  const threadIdsByKey = new Map(
    references.map(row => [row.internetMessageId, row.threadId]),
  );

  for (const keys of keyLists) {
    const [threadId = randomUUID(), ...linkedThreadIds] = new Set(
      keys.flatMap(key => threadIdsByKey.get(key) ?? []),
    );
    if (linkedThreadIds.length > 0) {
      await mergeThreads(transaction, mailboxId, linkedThreadIds, threadId);
    }
    const linkedKeys = [...threadIdsByKey.keys()].filter(key =>
      linkedThreadIds.includes(threadIdsByKey.get(key)),
    );
    [...keys, ...linkedKeys].forEach(key => threadIdsByKey.set(key, threadId));
  }
  return keyLists.map(([key]) => threadIdsByKey.get(key) ?? randomUUID());
}
