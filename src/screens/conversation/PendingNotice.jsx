import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import NoticeActions from '../../components/ui/NoticeActions';
import TextButton from '../../components/ui/TextButton';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useUndoSend} from '../../hooks/useUndoSend';
import {showErrorToast, showToast} from '../../utils/toast';

/** Offers to take back a message that is scheduled or inside its undo window. */
export default function PendingNotice({message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useDateFormat();
  const undoSend = useUndoSend();
  const isScheduled = message.folder === 'scheduled';

  function editMessage() {
    const previousSendAt = isScheduled ? message.sendAt : undefined;
    undoSend(message).then(
      draft => navigation.replace('Compose', {draft, previousSendAt}),
      showErrorToast,
    );
  }

  function cancelSend() {
    undoSend(message).then(() => {
      navigation.goBack();
      showToast(t('mail.delivery.canceled'));
    }, showErrorToast);
  }

  if (!isScheduled) {
    return (
      <Notice
        icon="progress-clock"
        message={t('mail.status.sending')}
        action={{label: t('mail.delivery.undoSend'), onPress: editMessage}}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="clock-outline"
      title={t('compose.scheduledFor', {
        time: formatDayAndTime(message.sendAt),
      })}>
      <NoticeActions>
        <TextButton
          label={t('mail.delivery.editMessage')}
          onPress={editMessage}
        />
        <TextButton
          label={t('mail.delivery.cancelSend')}
          onPress={cancelSend}
        />
      </NoticeActions>
    </Notice>
  );
}
