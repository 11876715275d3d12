import Icon from './Icon';
import Row from './Row';

export default function RadioRow({isSelected, ...rowProps}) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'info' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
