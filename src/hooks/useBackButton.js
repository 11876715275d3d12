import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useIsFocused} from '@react-navigation/native';

/** While `isEnabled` and the screen is focused, Android's Back calls `onBack` instead of leaving. */
export function useBackButton(isEnabled, onBack) {
  const isFocused = useIsFocused();
  const onBackRef = useRef(onBack);

  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || !isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
