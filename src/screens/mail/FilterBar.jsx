import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Chip from '../../components/ui/Chip';
import ChipBar from '../../components/ui/ChipBar';
import {getSpacing} from '../../theme';

const FOLDER_FILTERS = {
  inbox: ['unread', 'starred', 'attachments'],
  archive: ['unread', 'starred', 'attachments'],
  sent: ['starred', 'attachments'],
};

export default function FilterBar({view, unreadCount, onChange}) {
  const {t} = useTranslation();
  const filters = FOLDER_FILTERS[view.folder];
  if (!filters) {
    return null;
  }

  function getLabel(filter) {
    return filter === 'unread' && unreadCount > 0
      ? t('mail.filters.unreadWithCount', {count: unreadCount})
      : t(`mail.filters.${filter}`);
  }

  return (
    <Bar>
      <Chip
        label={t('mail.filters.all')}
        isSelected={!view.filter}
        onPress={() => onChange(undefined)}
      />
      {filters.map(filter => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === view.filter}
          onPress={() => onChange(filter)}
        />
      ))}
    </Bar>
  );
}

const Bar = styled(ChipBar)`
  margin: ${getSpacing('sm')} 0 -${getSpacing('xs')};
`;
