import {TextInput} from 'react-native';
import {set} from 'date-fns/set';

/** As on a phone, picking a day keeps the time of `value`, and picking a time keeps its day. */
function mergePickedDate(value, pickedDate, mode) {
  const [day, time] =
    mode === 'date' ? [pickedDate, value] : [value, pickedDate];
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** A text input that takes an ISO 8601 string. */
export default function FakeDateTimePicker({value, mode, onChange}) {
  return (
    <TextInput
      testID="date-time-picker"
      value={value.toISOString()}
      onChangeText={isoString =>
        onChange(mergePickedDate(value, new Date(isoString), mode))
      }
    />
  );
}
