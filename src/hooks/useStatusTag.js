import {useTranslation} from 'react-i18next';
import {useDateFormat} from './useDateFormat';

function describeOpens(count, t) {
  return count > 0
    ? {
        tone: 'success',
        icon: 'check-all',
        label: t('mail.receipts.opened', {count}),
      }
    : {icon: 'check', label: t('mail.receipts.notOpened')};
}

/** Returns the Tag props that describe an outgoing message's state, or null when there are none. */
export function useStatusTag({
  state,
  folder,
  sendAt,
  rejection,
  trackReceipt,
  openCount,
}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();

  if (rejection) {
    return {
      tone: 'danger',
      icon: 'cloud-alert-outline',
      label: t('mail.status.onlyOnDevice'),
    };
  }
  if (folder === 'scheduled') {
    return {
      tone: 'info',
      icon: 'clock-outline',
      label: formatDayAndTime(sendAt),
    };
  }
  switch (state) {
    case 'draft':
      return {
        tone: 'warning',
        icon: 'pencil-outline',
        label: t('mail.status.draft'),
      };
    case 'pending_send':
      return {icon: 'progress-clock', label: t('mail.status.sending')};
    case 'failed':
      return {
        tone: 'danger',
        icon: 'alert-circle-outline',
        label: t('mail.status.failed'),
      };
    default:
      return trackReceipt ? describeOpens(openCount, t) : null;
  }
}
