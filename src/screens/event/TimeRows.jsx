import {addDays} from 'date-fns/addDays';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import PickerButton from '../../components/calendar/PickerButton';
import FieldError from '../../components/ui/FieldError';
import Row from '../../components/ui/Row';
import RowGroup, {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import {getInterval} from '../../utils/events';
import {changeAllDay, changeEnd, changeStart} from './eventForm';

export default function TimeRows({form, allowsAllDay}) {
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
        {allowsAllDay && (
          <Row title={t('calendar.allDay')} trailing={allDaySwitch} />
        )}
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

const Line = styled(Stack)`
  column-gap: 6px;
  padding: 4px ${ROW_INSET}px;
`;

const Label = styled(Text)`
  flex-grow: 1;
`;
