import styled from 'styled-components/native';
import {getSize} from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  color = 'textSecondary',
  size,
  ...touchableProps
}) {
  return (
    <Container {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Container>
  );
}

const Container = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;
