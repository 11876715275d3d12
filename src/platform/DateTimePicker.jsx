import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'};

/** An inline control on iOS. On Android, mounting it opens the system dialog. */
export default function DateTimePicker({
  mode,
  colorScheme,
  onChange,
  onDismiss,
  ...pickerProps
}) {
  // Android reopens the dialog whenever a callback's identity changes.
  const callbacksRef = useRef({onChange, onDismiss});
  useEffect(() => {
    callbacksRef.current = {onChange, onDismiss};
  });
  const handleValueChange = useCallback(
    (event, date) => callbacksRef.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(
    () => callbacksRef.current.onDismiss?.(),
    [],
  );

  return (
    <NativeDateTimePicker
      {...pickerProps}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
