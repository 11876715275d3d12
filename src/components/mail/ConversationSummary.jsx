import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';
import {getCorrespondent, getTopic} from '../../utils/conversations';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import UnreadDot from '../ui/UnreadDot';

/** The avatar, correspondent, time, subject and snippet of a list row. `children` go below them. */
export default function ConversationSummary({
  conversation,
  isSelected = false,
  hasStar = false,
  children,
}) {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const correspondent = getCorrespondent(conversation);
  const isUnread = conversation.unreadCount > 0;
  const missingNameKey =
    conversation.state === 'received' ? 'mail.noSender' : 'mail.noRecipient';

  return (
    <Container horizontal gap="md" align="flex-start">
      {isSelected ? (
        <SelectionMark>
          <Icon name="check" color="surface" />
        </SelectionMark>
      ) : (
        <Avatar address={correspondent.address} name={correspondent.name} />
      )}
      <Stack fill>
        <FirstLine horizontal>
          {isUnread && <UnreadDot />}
          <Text shrink weight={isUnread ? 'bold' : 'regular'} numberOfLines={1}>
            {correspondent.label || t(missingNameKey)}
          </Text>
          {conversation.messageCount > 1 && (
            <Text variant="caption" color="textSecondary">
              {conversation.messageCount}
            </Text>
          )}
          <Time
            variant="tag"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'info' : 'textSecondary'}>
            {formatTime(conversation.receivedAt)}
          </Time>
        </FirstLine>
        <Text
          variant="detail"
          weight={isUnread ? 'semibold' : 'regular'}
          numberOfLines={1}>
          {getTopic(conversation) || t('mail.noSubject')}
        </Text>
        <LastLines $hasStar={hasStar}>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {conversation.snippet || t('mail.noText')}
          </Text>
          {children}
        </LastLines>
      </Stack>
    </Container>
  );
}

const Container = styled(Stack)`
  padding: ${getSpacing('md')} 14px;
`;

const SelectionMark = styled.View`
  width: ${getSize('avatar')};
  height: ${getSize('avatar')};
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('info')};
`;

const FirstLine = styled(Stack)`
  gap: 6px;
`;

const Time = styled(Text)`
  margin-left: auto;
`;

// Leaves room for the row's star.
const LastLines = styled.View`
  padding-right: ${({theme, $hasStar}) => ($hasStar ? theme.spacing.xl : 0)}px;
`;
