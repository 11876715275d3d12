import {useSafeAreaFrame} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {TONES, getColor, getRadius, getSpacing} from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

// Below this height, the regular size would put the action under the tab bar.
const MIN_REGULAR_FRAME_HEIGHT = 700;
const REGULAR_METRICS = {gap: 'lg', top: 56, circle: 120, tile: 68, icon: 36};
const COMPACT_METRICS = {gap: 'md', top: 16, circle: 76, tile: 46, icon: 26};

/** An illustration, a sentence and the next action, `{label, onPress}`. */
export default function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}) {
  const theme = useTheme();
  const metrics =
    useSafeAreaFrame().height < MIN_REGULAR_FRAME_HEIGHT
      ? COMPACT_METRICS
      : REGULAR_METRICS;
  return (
    <Container align="center" gap={metrics.gap} $top={metrics.top}>
      <Circle $size={metrics.circle} $background={TONES[tone].background}>
        <Tile $size={metrics.tile} style={theme.shadows.illustration}>
          <Icon name={icon} size={metrics.icon} color={TONES[tone].color} />
        </Tile>
      </Circle>
      <Stack gap="sm" align="center">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Message variant="row" color="textSecondary" align="center">
          {message}
        </Message>
      </Stack>
      {action && <Button isCompact {...action} />}
    </Container>
  );
}

const Container = styled(Stack)`
  padding: ${({$top}) => $top}px ${getSpacing('xl')} ${getSpacing('xl')};
`;

const Circle = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Tile = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({$size}) => Math.round($size * 0.3)}px;
  background-color: ${getColor('surface')};
  transform: rotate(-6deg);
`;

const Message = styled(Text)`
  max-width: 264px;
`;
