import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MAX_HOME_BUTTON_PHONE_HEIGHT = 667;
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};
const NOTCH_INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** Reports the insets of the status bar and home indicator that the preview's page draws. */
export default function FakeSafeAreaProvider({children}) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets =
    height > MAX_HOME_BUTTON_PHONE_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
