import {updateMessages} from '../messages/index.js';
import {changeThreads} from './changeThreads.js';

/** The value of each flag that draws attention to a conversation. One message is enough to carry it. */
const MARKED_VALUES = {isRead: false, isStarred: true};

/** Prefers a message that is not a draft, since discarding the draft would lose the flag. */
function selectNewestOfEachThread(messages) {
  const draftsFirst = [
    ...messages.filter(message => message.state === 'draft'),
    ...messages.filter(message => message.state !== 'draft'),
  ];
  return [
    ...new Map(
      draftsFirst.map(message => [message.threadId, message]),
    ).values(),
  ];
}

export async function updateThreadFlags(
  context,
  mailboxId,
  {threadIds, folder, ...flags},
) {
  await changeThreads(
    context,
    mailboxId,
    {threadIds, folder},
    async (db, messages) => {
      for (const [flag, markedValue] of Object.entries(MARKED_VALUES)) {
        const value = flags[flag];
        if (value !== undefined) {
          const targets =
            value === markedValue
              ? selectNewestOfEachThread(messages)
              : messages;
          const messageIds = targets
            .filter(message => message[flag] !== value)
            .map(message => message.id);
          await updateMessages(db, mailboxId, messageIds, {[flag]: value});
        }
      }
    },
  );
}
