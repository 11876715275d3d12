import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useAddSenderRule} from '../../hooks/useSpam';
import {showToast} from '../../utils/toast';

export default function BlockSenderDialog({address, ...dialogProps}) {
  const {t} = useTranslation();
  const blockSender = useAddSenderRule('blocked');
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('mail.block.title')}
      message={t('mail.block.message', {address})}
      confirmLabel={t('mail.block.confirm')}
      action={() => blockSender.mutateAsync(address)}
      onDone={() => showToast(t('spam.blocked.added', {address}))}
    />
  );
}
