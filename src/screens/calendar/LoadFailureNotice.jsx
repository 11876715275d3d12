import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {useIsOnline} from '../../hooks/useIsOnline';

/** Says that events are missing, since an empty grid would look like free time. */
export default function LoadFailureNotice({queries}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (queries.length === 0) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        isInset
        icon="calendar-alert-outline"
        message={t('calendar.notCached')}
      />
    );
  }
  return (
    <Notice
      isInset
      tone="danger"
      icon="cloud-alert-outline"
      title={t('calendar.loadError')}
      message={queries[0].error.message}
      action={{
        label: t('common.tryAgain'),
        onPress: () => queries.forEach(query => query.refetch()),
      }}
    />
  );
}
