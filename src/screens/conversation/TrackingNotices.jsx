import {useTranslation} from 'react-i18next';
import ChangeFollowUpSheet from '../../components/mail/ChangeFollowUpSheet';
import Notice from '../../components/ui/Notice';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getDisplayName} from '../../utils/conversations';

/** Who opened a sent message, and its reminder. */
export default function TrackingNotices({message}) {
  const {t} = useTranslation();
  const {receipts, followUp} = message;
  const unopenedNames = message.recipients
    .filter(
      ({address, status}) =>
        status === 'accepted' &&
        !receipts.some(({recipient}) => recipient === address),
    )
    .map(({address}) => getDisplayName(message, address));

  return (
    <>
      {receipts.map(receipt => (
        <ReceiptNotice
          key={receipt.recipient}
          receipt={receipt}
          name={getDisplayName(message, receipt.recipient)}
        />
      ))}
      {message.trackReceipt && unopenedNames.length > 0 && (
        <Notice
          icon="check"
          message={t('mail.receipts.notOpenedBy', {
            names: unopenedNames.join(', '),
          })}
        />
      )}
      {followUp && <FollowUpNotice followUp={followUp} />}
    </>
  );
}

function ReceiptNotice({receipt, name}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const values = {
    name,
    count: receipt.openCount,
    firstTime: formatDayAndTime(receipt.openedAt),
    lastTime: formatDayAndTime(receipt.lastOpenedAt),
  };
  return (
    <Notice
      tone="success"
      icon="check-all"
      title={t('mail.receipts.openedBy', values)}
      message={t('mail.receipts.times', values)}
    />
  );
}

function FollowUpNotice({followUp}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const sheet = useDisclosure();
  const messages = {
    waiting: t('followUps.reminderAt', {
      time: formatDayAndTime(followUp.dueAt),
    }),
    due: t('followUps.noReply'),
  };
  const message = messages[followUp.status];

  return (
    <>
      {message && (
        <Notice
          tone="warning"
          icon="bell-ring-outline"
          message={message}
          action={{label: t('common.change'), onPress: sheet.open}}
        />
      )}
      <ChangeFollowUpSheet {...sheet.modalProps} followUp={followUp} />
    </>
  );
}
