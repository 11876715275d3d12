import styled from 'styled-components/native';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {TONES, getSize} from '../../theme';
import DateTimeDialog from '../DateTimeDialog';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Shows the `date` or `time` of `value`, as `mode` says, and opens the system's picker for it. */
export default function PickerButton({
  mode,
  label,
  title = label,
  value,
  minimumDate,
  tone = 'primary',
  textVariant = 'row',
  onChange,
  style,
}) {
  const {formatDay, formatTime} = useDateFormat();
  const picker = useDisclosure();
  const text = mode === 'date' ? formatDay(value) : formatTime(value);

  return (
    <>
      <TouchTarget
        label={label}
        aria-valuetext={text}
        style={style}
        onPress={picker.open}>
        <Pill $background={TONES[tone].background}>
          <Text variant={textVariant} weight="medium" color={TONES[tone].color}>
            {text}
          </Text>
        </Pill>
      </TouchTarget>
      <DateTimeDialog
        {...picker.modalProps}
        mode={mode}
        title={title}
        value={value}
        minimumDate={minimumDate}
        onConfirm={onChange}
      />
    </>
  );
}

const TouchTarget = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

const Pill = styled.View`
  min-width: 54px;
  align-items: center;
  padding: 7px 9px;
  border-radius: 10px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
