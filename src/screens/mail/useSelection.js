import {useCallback, useEffect, useState} from 'react';
import {MAX_BULK_THREAD_COUNT} from '@firmpost/common/limits/mail';
import {useBackButton} from '../../hooks/useBackButton';

const NO_THREAD_IDS = new Set();

/** The selected rows among `conversations`. Changing `view` or pressing Back clears it. */
export function useSelection(view, conversations = []) {
  const [threadIds, setThreadIds] = useState(NO_THREAD_IDS);
  const selectedConversations = conversations.filter(({threadId}) =>
    threadIds.has(threadId),
  );
  const isActive = selectedConversations.length > 0;

  const clearSelection = useCallback(() => setThreadIds(NO_THREAD_IDS), []);

  const toggleConversation = useCallback(({threadId}) => {
    setThreadIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(threadId)) {
        nextIds.delete(threadId);
      } else if (nextIds.size < MAX_BULK_THREAD_COUNT) {
        nextIds.add(threadId);
      }
      return nextIds;
    });
  }, []);

  function selectAll() {
    const selectable = conversations.slice(0, MAX_BULK_THREAD_COUNT);
    setThreadIds(new Set(selectable.map(({threadId}) => threadId)));
  }

  useEffect(clearSelection, [clearSelection, view]);
  useBackButton(isActive, clearSelection);

  return {
    isActive,
    threadIds,
    conversations: selectedConversations,
    toggleConversation,
    selectAll,
    clearSelection,
  };
}
