import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import IconTile from '../../components/ui/IconTile';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import UnreadDot from '../../components/ui/UnreadDot';
import {useEventFormat} from '../../hooks/useEventFormat';
import {useOpenNotification} from '../../hooks/useOpenNotification';
import {getSpacing} from '../../theme';
import FollowUpActions from './FollowUpActions';

/** A booking's variant is what its guest did. Any other notification's is its kind. */
const VARIANT_TILES = {
  receipt: {icon: 'check-all', tone: 'success'},
  followup: {icon: 'bell-ring-outline', tone: 'warning'},
  failure: {icon: 'email-alert-outline', tone: 'danger'},
  booked: {icon: 'calendar-check-outline', tone: 'info'},
  rescheduled: {icon: 'calendar-clock-outline', tone: 'info'},
  cancelled: {icon: 'calendar-remove-outline', tone: 'neutral'},
};

export default function NotificationRow({notification}) {
  const {t} = useTranslation();
  const {formatDay, formatDayAndHours, formatTime} = useEventFormat();
  const openNotification = useOpenNotification();
  const {id, kind, contactName, read, sentAt} = notification;

  const variant = notification.action ?? kind;
  const prefix = t(`notifications.kinds.${variant}.prefix`);
  const suffix = t(`notifications.kinds.${variant}.suffix`);
  const subject = notification.subject || t('mail.noSubject');
  const mailDetail =
    kind === 'followup'
      ? t('notifications.sentOn', {subject, day: formatDay(sentAt)})
      : subject;
  const detail =
    kind === 'booking' ? formatDayAndHours(notification) : mailDetail;
  const title = prefix + contactName + suffix;

  return (
    <>
      <Touchable
        label={read ? title : t('notifications.unreadLabel', {title})}
        accessibilityHint={detail}
        onPress={() => openNotification({...notification, notificationId: id})}>
        <Content horizontal gap="md" align="flex-start">
          <IconTile {...VARIANT_TILES[variant]} />
          <Stack fill>
            <Stack horizontal gap="sm" align="flex-start">
              <Text fill variant="row" numberOfLines={4}>
                {prefix}
                <Text variant="row" weight="semibold">
                  {contactName}
                </Text>
                {suffix}
              </Text>
              <Stack horizontal gap="xs">
                <Text variant="caption" color="textSecondary">
                  {formatTime(notification.createdAt)}
                </Text>
                {!read && <UnreadDot />}
              </Stack>
            </Stack>
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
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
