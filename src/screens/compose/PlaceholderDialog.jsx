import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import {findPlaceholders} from '../../utils/placeholders';

export default function PlaceholderDialog({draft, ...dialogProps}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('templates.unfilled.title')}
      message={t('templates.unfilled.message', {
        placeholders: findPlaceholders(draft).join(', '),
      })}
      confirmLabel={t('templates.unfilled.send')}
      cancelLabel={t('templates.unfilled.edit')}
      {...dialogProps}
    />
  );
}
