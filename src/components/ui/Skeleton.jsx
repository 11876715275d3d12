import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are SkeletonBlocks in the shape of the content that is loading. */
export default function Skeleton({style, children}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.55, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
