import {useTranslation} from 'react-i18next';
import StepHeader from '../../components/StepHeader';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import {useCancelDeletion, useProfile} from '../../hooks/useAccount';
import {useDateFormat} from '../../hooks/useDateFormat';
import {showErrorToast, showToast} from '../../utils/toast';

export default function RestoreAccountScreen() {
  const {t} = useTranslation();
  const {account, deletion} = useProfile().data;
  const {formatDate} = useDateFormat();
  const cancelDeletion = useCancelDeletion();
  const date = formatDate(new Date(deletion.purgeAt), {
    day: 'numeric',
    month: 'long',
  });

  function handleRestore() {
    cancelDeletion
      .mutateAsync()
      .then(() => showToast(t('onboarding.restore.restored')), showErrorToast);
  }

  return (
    <Screen
      header={<StepHeader title={t('onboarding.restore.title')} />}
      footer={
        deletion.canCancel && (
          <Button
            label={t('onboarding.restore.submit')}
            needsConnection
            isLoading={cancelDeletion.isPending}
            onPress={handleRestore}
          />
        )
      }>
      <EmptyState
        icon="delete-clock-outline"
        tone="warning"
        title={t(`onboarding.restore.${deletion.scope}`, {
          businessName: account.name,
        })}
        message={
          deletion.canCancel
            ? t('onboarding.restore.message', {date})
            : t('onboarding.restore.adminOnly', {date})
        }
      />
    </Screen>
  );
}
