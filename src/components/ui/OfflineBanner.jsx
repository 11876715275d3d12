import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import Notice from './Notice';
import Text from './Text';

/** Shows while the app is offline. `message` says what that means on this screen. */
export default function OfflineBanner({message, isInset = true}) {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  const text = (
    <>
      <Text variant="caption" weight="semibold" color="warning">
        {t('offline.title')}
      </Text>{' '}
      {message ?? t('offline.needsConnection')}
    </>
  );
  return (
    <Notice
      isInset={isInset}
      tone="warning"
      icon="cloud-off-outline"
      message={text}
    />
  );
}
