import ChipFrame from './ChipFrame';
import Icon from './Icon';
import Text from './Text';

export default function Chip({
  label,
  icon,
  isSelected = false,
  ...touchableProps
}) {
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <ChipFrame
      label={label}
      aria-selected={isSelected}
      background={isSelected ? 'primary' : 'surface'}
      border={isSelected ? 'primary' : 'chipBorder'}
      {...touchableProps}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text
        shrink
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}>
        {label}
      </Text>
    </ChipFrame>
  );
}
