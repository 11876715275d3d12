import styled, {useTheme} from 'styled-components/native';
import {getColor, getRadius} from '../../theme';
import Stack from './Stack';

/** A white card. It takes Stack's props. */
export default function Card({isPadded = true, style, ...stackProps}) {
  const theme = useTheme();
  return (
    <Container
      $padding={isPadded ? 14 : 0}
      style={[theme.shadows.card, style]}
      {...stackProps}
    />
  );
}

const Container = styled(Stack)`
  padding: ${({$padding}) => $padding}px;
  overflow: hidden;
  border-radius: ${getRadius('card')};
  background-color: ${getColor('surface')};
`;
