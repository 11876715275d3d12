import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import {FOLDER_ICONS} from './folderIcons';

const FOLDERS_WITH_COMPOSE_ACTION = ['inbox', 'sent', 'drafts', 'scheduled'];

export default function EmptyFolder({
  view: {folder, filter},
  onCompose,
  onChangeView,
}) {
  const {t} = useTranslation();

  function getAction() {
    if (filter) {
      return {
        label: t('mail.empty.showAll'),
        onPress: () => onChangeView({folder}),
      };
    }
    return FOLDERS_WITH_COMPOSE_ACTION.includes(folder)
      ? {label: t('mail.empty.write'), onPress: onCompose}
      : {
          label: t('mail.empty.backToInbox'),
          onPress: () => onChangeView({folder: 'inbox'}),
        };
  }

  return (
    <EmptyState
      icon={filter ? 'filter-check-outline' : FOLDER_ICONS[folder]}
      title={t(`mail.empty.${filter ?? folder}.title`)}
      message={t(`mail.empty.${filter ?? folder}.message`)}
      action={getAction()}
    />
  );
}
