import {useEffect, useRef} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useThreadActions} from '../../hooks/useThreadActions';
import {summarizeThread} from '../../utils/conversations';

/** Marks each message of the open `thread` as read once, so that "Mark as unread" is not reversed. */
export function useMarkAsRead(thread, folder) {
  const isFocused = useIsFocused();
  const runAction = useThreadActions(folder);
  const displayedIds = useRef(new Set());

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const newMessages = thread.messages.filter(
      ({id}) => !displayedIds.current.has(id),
    );
    newMessages.forEach(({id}) => displayedIds.current.add(id));
    if (newMessages.some(({isRead}) => !isRead)) {
      runAction('markRead', [summarizeThread(thread, folder)]);
    }
  }, [thread, folder, isFocused, runAction]);
}
