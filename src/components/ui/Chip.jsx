import styled from 'styled-components/native';
import {getRadius, getSize} from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  label,
  icon,
  isSelected = false,
  ...touchableProps
}) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <TouchTarget label={label} aria-selected={isSelected} {...touchableProps}>
      <Pill
        $background={isSelected ? 'primary' : 'surface'}
        $border={isSelected ? 'primary' : 'border'}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <Label
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}>
          {label}
        </Label>
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  max-width: 100%;
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${getSize('chip')};
  padding: 0 14px;
  border-radius: ${getRadius('pill')};
  border-width: 1px;
  border-color: ${({theme, $border}) => theme.colors[$border]};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
