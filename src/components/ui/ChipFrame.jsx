import styled from 'styled-components/native';
import {getRadius, getSize} from '../../theme';
import Touchable from './Touchable';

/** A pill inside a full-height touch target. `background` and `border` are keys of the theme's colors. */
export default function ChipFrame({
  background,
  border,
  pillStyle,
  children,
  ...touchableProps
}) {
  return (
    <TouchTarget {...touchableProps}>
      <Pill style={pillStyle} $background={background} $border={border}>
        {children}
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
