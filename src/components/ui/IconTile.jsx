import styled from 'styled-components/native';
import {TONES, getRadius, getSize} from '../../theme';
import Icon from './Icon';

export default function IconTile({
  icon,
  tone = 'primary',
  background = TONES[tone].background,
}) {
  return (
    <Tile $background={background}>
      <Icon name={icon} color={TONES[tone].color} />
    </Tile>
  );
}

const Tile = styled.View`
  width: ${getSize('avatar')};
  height: ${getSize('avatar')};
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('control')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
