import {FOLDERS} from '@firmpost/common/folders';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/ui/OptionSheet';
import {FOLDER_ICONS} from './folderIcons';

export default function FolderSheet({
  counts,
  selectedFolder,
  onSelect,
  ...sheetProps
}) {
  const {t} = useTranslation();

  function describeCounts({unreadCount, totalCount} = {}) {
    if (unreadCount > 0) {
      return t('mail.unreadCount', {count: unreadCount});
    }
    return totalCount > 0 ? String(totalCount) : undefined;
  }

  const options = FOLDERS.map(folder => ({
    label: t(`mail.folders.${folder}`),
    icon: FOLDER_ICONS[folder],
    value: describeCounts(counts[folder]),
    isSelected: folder === selectedFolder,
    onPress: () => onSelect(folder),
  }));
  return (
    <OptionSheet
      title={t('mail.foldersTitle')}
      options={options}
      {...sheetProps}
    />
  );
}
