import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const INPUT_STYLE = {
  margin: '8px 0',
  padding: 14,
  border: '1px solid #8884',
  borderRadius: 12,
  font: 'inherit',
};

export default function FakeDateTimePicker({
  value,
  mode,
  minimumDate,
  colorScheme,
  onChange,
}) {
  const inputFormat = INPUT_FORMATS[mode];
  const hasMinimum = mode === 'date' && minimumDate;

  function handleChange({target}) {
    if (target.value) {
      onChange(parse(target.value, inputFormat, value));
    }
  }

  return (
    <input
      data-testid="date-time-picker"
      type={mode}
      value={format(value, inputFormat)}
      min={hasMinimum ? format(minimumDate, inputFormat) : undefined}
      style={{...INPUT_STYLE, colorScheme}}
      onChange={handleChange}
    />
  );
}
