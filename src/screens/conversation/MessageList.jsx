import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import TextButton from '../../components/ui/TextButton';
import {useOpenDraft} from '../../hooks/useDrafts';
import CollapsedMessage from './CollapsedMessage';
import ExpandedMessage from './ExpandedMessage';
import {useMessageLayout} from './useMessageLayout';

export default function MessageList({messages}) {
  const {t} = useTranslation();
  const openDraft = useOpenDraft();
  const {hiddenIds, isExpanded, setIsExpanded, showAll} =
    useMessageLayout(messages);

  return messages.map(message => {
    const {id} = message;
    if (id === hiddenIds[0]) {
      return (
        <Card key={id} isPadded={false}>
          <TextButton
            label={t('mail.conversation.showOlder', {count: hiddenIds.length})}
            onPress={showAll}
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
    return isExpanded(id) ? (
      <ExpandedMessage
        key={id}
        message={message}
        onCollapse={() => setIsExpanded(id, false)}
      />
    ) : (
      <CollapsedMessage
        key={id}
        message={message}
        onPress={() => setIsExpanded(id, true)}
      />
    );
  });
}
