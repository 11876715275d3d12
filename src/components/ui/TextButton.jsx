import styled from 'styled-components/native';
import {getSize} from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

export default function TextButton({
  label,
  color = 'info',
  variant = 'detail',
  ...touchableProps
}) {
  return (
    <Container label={label} {...touchableProps}>
      <Text variant={variant} weight="semibold" color={color}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  min-width: ${getSize('touchTarget')};
  min-height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;
