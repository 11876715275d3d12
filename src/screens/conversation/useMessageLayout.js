import {useState} from 'react';

// Each expanded message is a WebView, which costs tens of megabytes.
const MAX_EXPANDED_UNREAD_COUNT = 4;
const MIN_HIDDEN_COUNT = 2;

/**
 * Decides which `messages` are expanded, collapsed or hidden. The newest message and those that
 * were unread start expanded. A long run of older ones shows only its first and last.
 */
export function useMessageLayout(messages) {
  const [unreadIds, setUnreadIds] = useState([]);
  const [overrides, setOverrides] = useState({});
  const [showsAll, setShowsAll] = useState(false);

  // The screen marks messages as read, so each one's unread state is recorded when it appears.
  const newUnreadIds = messages
    .filter(({id, isRead}) => !isRead && !unreadIds.includes(id))
    .map(({id}) => id);
  if (newUnreadIds.length > 0) {
    setUnreadIds([...unreadIds, ...newUnreadIds]);
  }

  const newestId = messages.findLast(({folder}) => folder !== 'drafts')?.id;
  const expandedIds = [
    ...unreadIds.slice(-MAX_EXPANDED_UNREAD_COUNT),
    newestId,
  ];
  const firstNewIndex = messages.findIndex(
    ({id}) => id === newestId || unreadIds.includes(id),
  );
  const middleIds = messages
    .slice(1, Math.max(firstNewIndex - 1, 0))
    .map(({id}) => id);

  return {
    hiddenIds:
      !showsAll && middleIds.length >= MIN_HIDDEN_COUNT ? middleIds : [],
    isExpanded: id => overrides[id] ?? expandedIds.includes(id),
    setIsExpanded: (id, isExpanded) =>
      setOverrides({...overrides, [id]: isExpanded}),
    showAll: () => setShowsAll(true),
  };
}
