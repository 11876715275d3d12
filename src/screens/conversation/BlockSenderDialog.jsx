import {useTranslation} from 'react-i18next';
import Dialog from '../../components/ui/Dialog';
import {useAddSenderRule} from '../../hooks/useSpam';
import {showToast} from '../../utils/toast';

export default function BlockSenderDialog({address, isVisible, onClose}) {
  const {t} = useTranslation();
  const blockSender = useAddSenderRule('blocked');

  function handleSuccess() {
    onClose();
    showToast(t('spam.blocked.added', {address}));
  }

  return (
    <Dialog
      isDestructive
      isVisible={isVisible}
      title={t('mail.block.title')}
      message={t('mail.block.message', {address})}
      confirmLabel={t('mail.block.confirm')}
      error={blockSender.error?.message}
      isLoading={blockSender.isPending}
      onConfirm={() => blockSender.mutate(address, {onSuccess: handleSuccess})}
      onClose={onClose}
    />
  );
}
