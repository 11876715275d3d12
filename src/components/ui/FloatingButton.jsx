import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import styled, {useTheme} from 'styled-components/native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {getColor, getRadius, getSize} from '../../theme';
import {useIsToastVisible} from '../../utils/toast';
import Icon from './Icon';
import Touchable from './Touchable';

/** The screen's main action. It rises while a toast is showing, so that neither is covered. */
export default function FloatingButton({icon, label, onPress}) {
  const theme = useTheme();
  const bottomInset = useBottomInset();
  const isToastVisible = useIsToastVisible();

  const offset = isToastVisible ? theme.sizes.toast + theme.spacing.md : 0;
  const duration = theme.motionDurationMs;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: withTiming(-offset, {duration})}],
  }));
  const positionStyle = {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: bottomInset + theme.spacing.md,
  };

  return (
    <Animated.View style={[positionStyle, offsetStyle]}>
      <Container label={label} onPress={onPress} style={theme.shadows.floating}>
        <Icon name={icon} size={26} color="onAccent" />
      </Container>
    </Animated.View>
  );
}

const Container = styled(Touchable)`
  width: ${getSize('floatingButton')};
  height: ${getSize('floatingButton')};
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('dialog')};
  background-color: ${getColor('accent')};
`;
