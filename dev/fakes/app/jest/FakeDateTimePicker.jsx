import {TextInput} from 'react-native';

/** A text input that takes an ISO 8601 string. */
export default function FakeDateTimePicker({value, onChange}) {
  return (
    <TextInput
      testID="date-time-picker"
      value={value.toISOString()}
      onChangeText={isoString => onChange(new Date(isoString))}
    />
  );
}
