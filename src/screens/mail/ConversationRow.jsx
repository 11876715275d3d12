import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ConversationSummary from '../../components/mail/ConversationSummary';
import StarButton from '../../components/mail/StarButton';
import Touchable from '../../components/ui/Touchable';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getCorrespondent, getTopic} from '../../utils/conversations';
import {getAvailableActions} from '../../utils/threadActions';
import ConversationTags from './ConversationTags';
import SwipeActions from './SwipeActions';

function ConversationRow({
  conversation,
  folder,
  isSelecting,
  isSelected,
  onOpen,
  onToggleSelection,
  onAction,
}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const actions = getAvailableActions(folder, [conversation]);
  const runAction = name => onAction(name, [conversation]);
  const toggleSelection = () => onToggleSelection(conversation);

  const subject = getTopic(conversation) || t('mail.noSubject');
  const label = [
    conversation.unreadCount > 0 && t('mail.filters.unread'),
    getCorrespondent(conversation).label,
    subject,
    formatDayAndTime(conversation.receivedAt),
  ];
  const accessibilityActions = [
    ...Object.values(actions).filter(Boolean),
    'select',
  ].map(name => ({
    name,
    label: t(`mail.actions.${name}`),
  }));

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    return actionName === 'select' ? toggleSelection() : runAction(actionName);
  }

  return (
    <SwipeActions
      rowId={conversation.threadId}
      isEnabled={!isSelecting}
      leftAction={actions.move}
      rightAction={actions.remove}
      onAction={runAction}>
      <Background $color={isSelected ? 'infoBackground' : 'surface'}>
        <Touchable
          label={label.filter(Boolean).join(', ')}
          aria-selected={isSelected}
          accessibilityHint={conversation.snippet}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={isSelecting ? toggleSelection : () => onOpen(conversation)}
          onLongPress={toggleSelection}>
          <ConversationSummary
            hasStar
            conversation={conversation}
            isSelected={isSelected}>
            <ConversationTags conversation={conversation} />
          </ConversationSummary>
        </Touchable>
        <RowStar
          size={19}
          subject={subject}
          isStarred={conversation.isStarred}
          onPress={() => runAction(actions.star)}
        />
      </Background>
    </SwipeActions>
  );
}

export default memo(ConversationRow);

const Background = styled.View`
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

const RowStar = styled(StarButton)`
  position: absolute;
  right: 0;
  bottom: 0;
`;
