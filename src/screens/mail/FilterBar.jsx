import {useTranslation} from 'react-i18next';
import FilterChips from '../../components/FilterChips';

const FOLDER_FILTERS = {
  inbox: ['unread', 'starred', 'attachments'],
  archive: ['unread', 'starred', 'attachments'],
  sent: ['opened', 'waiting', 'starred', 'attachments'],
};

export default function FilterBar({view, unreadCount, onChange}) {
  const {t} = useTranslation();

  function getLabel(filter) {
    return filter === 'unread' && unreadCount > 0
      ? t('mail.filters.unreadWithCount', {count: unreadCount})
      : t(`mail.filters.${filter}`);
  }

  const filters = FOLDER_FILTERS[view.folder]?.map(value => ({
    value,
    label: getLabel(value),
  }));
  return (
    filters && (
      <FilterChips filters={filters} value={view.filter} onChange={onChange} />
    )
  );
}
