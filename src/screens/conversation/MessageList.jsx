import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import TextButton from '../../components/ui/TextButton';
import {useOpenDraft} from '../../hooks/useDrafts';
import CollapsedMessage from './CollapsedMessage';
import ExpandedMessage from './ExpandedMessage';

// Each expanded message is a WebView, which costs tens of megabytes.
const MAX_INITIALLY_EXPANDED_COUNT = 5;
const MIN_HIDDEN_COUNT = 2;

/** Unread messages and the newest one start expanded, as do those that arrive later. */
function getInitiallyCollapsedIds(messages) {
  const newestMessage = messages.findLast(({folder}) => folder !== 'drafts');
  const expandedMessages = messages
    .filter(message => !message.isRead || message === newestMessage)
    .slice(-MAX_INITIALLY_EXPANDED_COUNT);
  return messages
    .filter(
      message =>
        !expandedMessages.includes(message) && message.folder !== 'drafts',
    )
    .map(({id}) => id);
}

/** A long run of collapsed messages shows only its first and last. */
function getInitiallyHiddenIds(messages, collapsedIds) {
  const firstShownIndex = messages.findIndex(
    ({id, isRead}) => !isRead || !collapsedIds.includes(id),
  );
  const middleMessages = messages.slice(1, Math.max(firstShownIndex - 1, 0));
  return middleMessages.length >= MIN_HIDDEN_COUNT
    ? middleMessages.map(({id}) => id)
    : [];
}

export default function MessageList({messages}) {
  const {t} = useTranslation();
  const openDraft = useOpenDraft();
  const [collapsedIds, setCollapsedIds] = useState(() =>
    getInitiallyCollapsedIds(messages),
  );
  const [hiddenIds, setHiddenIds] = useState(() =>
    getInitiallyHiddenIds(messages, collapsedIds),
  );

  return messages.map(message => {
    const {id} = message;
    if (id === hiddenIds[0]) {
      return (
        <Card key={id} isPadded={false}>
          <TextButton
            label={t('mail.conversation.showOlder', {count: hiddenIds.length})}
            onPress={() => setHiddenIds([])}
          />
        </Card>
      );
    }
    if (hiddenIds.includes(id)) {
      return null;
    }
    if (message.folder === 'drafts') {
      return (
        <CollapsedMessage
          key={id}
          message={message}
          onPress={() => openDraft(id)}
        />
      );
    }
    if (collapsedIds.includes(id)) {
      const expandMessage = () =>
        setCollapsedIds(collapsedIds.filter(otherId => otherId !== id));
      return (
        <CollapsedMessage key={id} message={message} onPress={expandMessage} />
      );
    }
    return (
      <ExpandedMessage
        key={id}
        message={message}
        onCollapse={() => setCollapsedIds([...collapsedIds, id])}
      />
    );
  });
}
