import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

export default function DeleteForeverDialog({count, ...dialogProps}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('mail.deleteForever.title', {count})}
      message={t('mail.deleteForever.message')}
      confirmLabel={t('common.delete')}
      {...dialogProps}
    />
  );
}
