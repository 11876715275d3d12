import {useWindowDimensions} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled, {useTheme} from 'styled-components/native';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 72;

// A flick counts as the distance that it would cover in this time.
const PROJECTION_SECONDS = 0.15;

/** Its content follows a sideways drag. A swipe calls `onSwipe` with 1 for the next period or -1. */
export default function PeriodSwiper({onSwipe, children}) {
  const {width} = useWindowDimensions();
  const duration = useTheme().motionDurationMs;
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    flex: 1,
    opacity: 1 - Math.abs(offset.value) / width,
    transform: [{translateX: offset.value}],
  }));

  function handleDragUpdate({translationX}) {
    offset.value = translationX;
  }

  function handleDragEnd({translationX, velocityX, canceled}) {
    const distance = translationX + velocityX * PROJECTION_SECONDS;
    if (!canceled && Math.abs(distance) >= SWIPE_DISTANCE) {
      const direction = -Math.sign(distance);
      onSwipe(direction);
      offset.value = direction * width;
    }
    offset.value = withTiming(0, {duration});
  }

  const gesture = usePanGesture({
    testID: 'period-swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: handleDragUpdate,
    onDeactivate: handleDragEnd,
  });

  return (
    <Viewport>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </Viewport>
  );
}

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
`;
