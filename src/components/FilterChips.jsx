import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getSpacing} from '../theme';
import Chip from './ui/Chip';
import ChipBar from './ui/ChipBar';

/** "All", whose value is undefined, followed by `filters`: `[{value, label}]`. */
export default function FilterChips({filters, value, onChange}) {
  const {t} = useTranslation();
  return (
    <Bar>
      <Chip
        label={t('common.all')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {filters.map(filter => (
        <Chip
          key={filter.value}
          label={filter.label}
          isSelected={filter.value === value}
          onPress={() => onChange(filter.value)}
        />
      ))}
    </Bar>
  );
}

const Bar = styled(ChipBar)`
  margin: ${getSpacing('sm')} 0 -${getSpacing('xs')};
`;
