import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

export default function ErrorState({title, error, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={error.message}
      action={{label: t('common.tryAgain'), onPress: onRetry}}
    />
  );
}
