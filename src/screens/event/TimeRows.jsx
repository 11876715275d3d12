import {Keyboard} from 'react-native';
import {addDays} from 'date-fns/addDays';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import DateTimeDialog from '../../components/DateTimeDialog';
import FieldError from '../../components/ui/FieldError';
import Row from '../../components/ui/Row';
import RowGroup, {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {TONES, getSize} from '../../theme';
import {getInterval} from '../../utils/events';
import {changeAllDay, changeEnd, changeStart} from './eventForm';

export default function TimeRows({form}) {
  const {t} = useTranslation();
  const {values, initialValues, errors, setValues} = form;
  const {isAllDay} = values;
  const {start, end} = getInterval(values);
  const allDaySwitch = (
    <Switch
      label={t('calendar.allDay')}
      value={isAllDay}
      onValueChange={value =>
        setValues(changeAllDay(values, value, initialValues))
      }
    />
  );

  return (
    <Stack gap="sm">
      <RowGroup hasIcons={false}>
        <Row title={t('calendar.allDay')} trailing={allDaySwitch} />
        <TimeRow
          name="start"
          value={start}
          hasTime={!isAllDay}
          onChange={date => setValues(changeStart(values, date))}
        />
        <TimeRow
          name="end"
          value={isAllDay ? addDays(end, -1) : end}
          hasTime={!isAllDay}
          tone={errors.end ? 'danger' : undefined}
          onChange={date => setValues(changeEnd(values, date))}
        />
      </RowGroup>
      <FieldError
        message={
          errors.end
            ? t(errors.end)
            : (form.getFieldError('start') ?? form.getFieldError('end'))
        }
      />
    </Stack>
  );
}

function TimeRow({name, hasTime, ...pickerProps}) {
  const {t} = useTranslation();
  return (
    <Line horizontal wrap>
      <Label>{t(`calendar.editor.${name}`)}</Label>
      <PickerButton
        mode="date"
        label={t(`calendar.editor.${name}Date`)}
        {...pickerProps}
      />
      {hasTime && (
        <PickerButton
          mode="time"
          label={t(`calendar.editor.${name}Time`)}
          {...pickerProps}
        />
      )}
    </Line>
  );
}

function PickerButton({mode, label, value, tone = 'primary', onChange}) {
  const {formatDay, formatTime} = useDateFormat();
  const picker = useDisclosure();
  const text = mode === 'date' ? formatDay(value) : formatTime(value);

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <>
      <TouchTarget label={label} aria-valuetext={text} onPress={openPicker}>
        <Pill $background={TONES[tone].background}>
          <Text variant="row" weight="medium" color={TONES[tone].color}>
            {text}
          </Text>
        </Pill>
      </TouchTarget>
      <DateTimeDialog
        {...picker.modalProps}
        mode={mode}
        title={label}
        value={value}
        onConfirm={onChange}
      />
    </>
  );
}

const Line = styled(Stack)`
  padding: 4px ${ROW_INSET}px;
`;

const Label = styled(Text)`
  flex-grow: 1;
`;

const TouchTarget = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  justify-content: center;
  margin-left: 6px;
`;

const Pill = styled.View`
  padding: 7px 10px;
  border-radius: 10px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
