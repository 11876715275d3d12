import {useTranslation} from 'react-i18next';
import Dialog from '../ui/Dialog';

export default function DeleteForeverDialog({count, ...dialogProps}) {
  const {t} = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('mail.deleteForever.title', {count})}
      message={t('mail.deleteForever.message')}
      confirmLabel={t('common.delete')}
      {...dialogProps}
    />
  );
}
