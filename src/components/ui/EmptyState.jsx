import styled, {useTheme} from 'styled-components/native';
import {TONES, getColor, getRadius, getSpacing} from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

/** An illustration, a sentence and the next action, `{label, onPress}`. */
export default function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}) {
  const theme = useTheme();
  return (
    <Container align="center" gap="lg">
      <Circle $background={TONES[tone].background}>
        <Tile style={theme.shadows.floating}>
          <Icon name={icon} size={36} color={TONES[tone].color} />
        </Tile>
      </Circle>
      <Stack gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="row" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button isCompact {...action} />}
    </Container>
  );
}

const Container = styled(Stack)`
  padding: 56px ${getSpacing('xxl')} ${getSpacing('xl')};
`;

const Circle = styled.View`
  width: 120px;
  height: 120px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Tile = styled.View`
  width: 68px;
  height: 68px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('dialog')};
  background-color: ${getColor('surface')};
  transform: rotate(-6deg);
`;
