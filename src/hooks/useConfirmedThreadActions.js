import {useCallback, useState} from 'react';
import {useDisclosure} from './useDisclosure';
import {useThreadActions} from './useThreadActions';

/**
 * Like useThreadActions, but asks before deleting forever, and calls `onDone(name)` after each
 * action. Pass `dialogProps` to DeleteForeverDialog.
 */
export function useConfirmedThreadActions(folder, onDone) {
  const runThreadAction = useThreadActions(folder);
  const {open: openDialog, modalProps} = useDisclosure();
  const [conversationsToDelete, setConversationsToDelete] = useState([]);

  const runAction = useCallback(
    async (name, conversations) => {
      if (name === 'deleteForever') {
        setConversationsToDelete(conversations);
        openDialog();
      } else {
        onDone(name);
        await runThreadAction(name, conversations);
      }
    },
    [onDone, openDialog, runThreadAction],
  );

  function confirmDeletion() {
    onDone('deleteForever');
    runThreadAction('deleteForever', conversationsToDelete);
  }

  return {
    runAction,
    dialogProps: {
      ...modalProps,
      count: conversationsToDelete.length,
      onDone: confirmDeletion,
    },
  };
}
