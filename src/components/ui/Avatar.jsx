import {getInitials} from '@firmpost/common/initials';
import styled, {useTheme} from 'styled-components/native';
import {getRadius} from '../../theme';
import {getPaletteIndex} from '../../utils/avatar';

export default function Avatar({address, name, size, colors: chosenColors}) {
  const theme = useTheme();
  const diameter = size ?? theme.sizes.avatar;
  const colors =
    chosenColors ??
    theme.palette[getPaletteIndex(address, theme.palette.length)];
  return (
    <Circle aria-hidden $diameter={diameter} $color={colors.background}>
      <Initials
        allowFontScaling={false}
        $diameter={diameter}
        $color={colors.text}>
        {getInitials(name || address)}
      </Initials>
    </Circle>
  );
}

const Circle = styled.View`
  width: ${({$diameter}) => $diameter}px;
  height: ${({$diameter}) => $diameter}px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({$color}) => $color};
`;

const Initials = styled.Text`
  font-size: ${({$diameter}) => Math.round($diameter * 0.38)}px;
  font-weight: 600;
  color: ${({$color}) => $color};
`;
