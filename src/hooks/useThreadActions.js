import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSync} from '../context/SyncContext';
import {THREAD_ACTIONS} from '../utils/threadActions';
import {showErrorToast, showToast} from '../utils/toast';

function undoMove(queue, {command, outcome}) {
  if (!outcome.wasAttempted) {
    return queue.cancelCommand(command);
  }
  const {conversations, folder, targetFolder} = command.payload;
  const reversal = {
    conversations: conversations.map(row => ({...row, folder: targetFolder})),
    folder: targetFolder,
  };
  if (outcome.result?.length > 0) {
    return queue.enqueueCommand('undoMove', {
      ...reversal,
      targetFolder: folder,
      moved: outcome.result,
    });
  }
  // The server may have applied the move without its list of moved messages having arrived.
  return queue.enqueueCommand('moveThreads', {
    ...reversal,
    targetFolder:
      (folder ?? conversations[0].folder) === 'archive' ? 'archive' : 'inbox',
  });
}

/** Returns `runAction(name, conversations)` for the THREAD_ACTIONS taken while viewing `folder`. */
export function useThreadActions(folder) {
  const {t} = useTranslation();
  const {queue} = useSync();

  return useCallback(
    async (name, conversations) => {
      const {commandType, changes, targetFolder} = THREAD_ACTIONS[name];
      try {
        const entry = await queue.enqueueCommand(commandType, {
          conversations,
          folder,
          changes,
          targetFolder,
        });
        const undoAction = {
          label: t('common.undo'),
          onPress: () => undoMove(queue, entry).catch(showErrorToast),
        };
        if (!changes) {
          showToast(
            t(`mail.actionResults.${name}`, {count: conversations.length}),
            {
              action: commandType === 'moveThreads' ? undoAction : undefined,
            },
          );
        }
      } catch (error) {
        showErrorToast(error);
      }
    },
    [folder, queue, t],
  );
}
