import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import IconTile from '../../components/ui/IconTile';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import UnreadDot from '../../components/ui/UnreadDot';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {getSpacing} from '../../theme';
import FollowUpActions from './FollowUpActions';

const KIND_TILES = {
  receipt: {icon: 'check-all', tone: 'success'},
  followup: {icon: 'bell-ring-outline', tone: 'warning'},
  failure: {icon: 'email-alert-outline', tone: 'danger'},
};

export default function NotificationRow({notification}) {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useDateFormat();
  const openNotification = useOpenNotification();
  const {id, kind, contactName, read, sentAt} = notification;

  const prefix = t(`notifications.kinds.${kind}.prefix`);
  const suffix = t(`notifications.kinds.${kind}.suffix`);
  const subject = notification.subject || t('mail.noSubject');
  const detail =
    kind === 'followup'
      ? t('notifications.sentOn', {subject, day: formatDay(sentAt)})
      : subject;
  const title = prefix + contactName + suffix;

  return (
    <>
      <Touchable
        label={read ? title : t('notifications.unreadLabel', {title})}
        accessibilityHint={detail}
        onPress={() => openNotification({...notification, notificationId: id})}>
        <Content horizontal gap="md" align="flex-start">
          <IconTile {...KIND_TILES[kind]} />
          <Stack fill>
            <Text variant="row" numberOfLines={2}>
              {prefix}
              <Text variant="row" weight="semibold">
                {contactName}
              </Text>
              {suffix}
            </Text>
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          </Stack>
          <Stack horizontal gap="xs">
            <Text variant="caption" color="textSecondary">
              {formatTime(notification.createdAt)}
            </Text>
            {!read && <UnreadDot />}
          </Stack>
        </Content>
      </Touchable>
      {notification.followUp?.status === 'due' && (
        <FollowUpActions notification={notification} />
      )}
    </>
  );
}

const Content = styled(Stack)`
  padding: ${getSpacing('md')} 14px;
`;
