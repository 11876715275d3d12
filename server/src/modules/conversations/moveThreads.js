import {NotFoundError} from '../../errors.js';
import {refreshThreads} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {changeThreads} from './changeThreads.js';
import {listMessagesById, updateMessageFolders} from './queries.js';

/** The folders that a message can be moved to, the one where it belongs first. */
function listAllowedFolders({state, folder}) {
  if (folder === 'scheduled') {
    return [];
  }
  if (state === 'draft') {
    return ['drafts', 'trash'];
  }
  return state === 'received'
    ? ['inbox', 'archive', 'spam', 'trash']
    : ['sent', 'archive', 'trash'];
}

function isSelectedForMove(message, {folder, targetFolder}) {
  if (targetFolder === 'archive' || folder === 'drafts') {
    return message.folder === (folder ?? 'inbox');
  }
  return true;
}

/** Moves each message that may go to `getDestination(message)`, and returns those as they were. */
async function moveMessages(db, mailboxId, messages, getDestination) {
  const movedMessages = messages.filter(message => {
    const destination = getDestination(message);
    return (
      destination !== message.folder &&
      listAllowedFolders(message).includes(destination)
    );
  });
  await updateMessageFolders(
    db,
    mailboxId,
    movedMessages.map(message => message.id),
    movedMessages.map(getDestination),
  );
  return movedMessages;
}

/** Resolves to the moved messages, each with the `folder` that it was in. */
export function moveThreads(context, mailboxId, move) {
  const getDestination = message =>
    move.targetFolder === 'inbox'
      ? listAllowedFolders(message)[0]
      : move.targetFolder;

  return changeThreads(context, mailboxId, move, (db, messages) =>
    moveMessages(
      db,
      mailboxId,
      messages.filter(message => isSelectedForMove(message, move)),
      getDestination,
    ),
  );
}

export async function undoMove(context, mailboxId, moved) {
  const foldersById = new Map(moved.map(({id, folder}) => [id, folder]));

  await runWithMailboxLock(context, mailboxId, async transaction => {
    const messages = await listMessagesById(transaction.db, mailboxId, [
      ...foldersById.keys(),
    ]);
    if (messages.length < foldersById.size) {
      throw new NotFoundError('Message', 'in moved');
    }
    await moveMessages(transaction.db, mailboxId, messages, message =>
      foldersById.get(message.id),
    );
    await refreshThreads(
      transaction,
      mailboxId,
      messages.map(message => message.threadId),
    );
  });
}
