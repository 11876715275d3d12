import {MAX_RECURRENCE_COUNT} from '@firmpost/common/limits/calendar';
import {addMonths} from 'date-fns/addMonths';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ChoiceRow from '../../components/ChoiceRow';
import DateTimeDialog from '../../components/DateTimeDialog';
import FieldError from '../../components/ui/FieldError';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useEventFormat} from '../../hooks/useEventFormat';
import {formatIsoDate} from '../../utils/events';
import {listSelectedWeekdays} from './eventForm';
import WeekdayPicker from './WeekdayPicker';

const DEFAULT_COUNT = 10;

const PATTERNS = [
  null,
  {frequency: 'daily', interval: 1},
  {frequency: 'weekly', interval: 1},
  {frequency: 'weekly', interval: 2},
  {frequency: 'monthly', interval: 1},
  {frequency: 'monthly', interval: 3},
  {frequency: 'yearly', interval: 1},
];

export default function RecurrenceRows({form}) {
  const {t} = useTranslation();
  const {formatFrequency} = useEventFormat();
  const {recurrence, start} = form.values;

  const updateRecurrence = changes =>
    form.setFieldValue(
      'recurrence',
      changes && {until: null, count: null, ...recurrence, ...changes},
    );
  const options = PATTERNS.map(pattern => ({
    label: formatFrequency(pattern),
    onPress: () =>
      updateRecurrence(pattern && {...pattern, weekdays: [], isCustom: false}),
  }));

  return (
    <Stack gap="sm">
      <RowGroup hasIcons={false}>
        <ChoiceRow
          title={t('calendar.recurrence.title')}
          value={
            recurrence?.isCustom
              ? t('calendar.recurrence.custom')
              : formatFrequency(recurrence)
          }
          options={options}
        />
        {recurrence?.frequency === 'weekly' && !recurrence.isCustom && (
          <WeekdayPicker
            weekdays={listSelectedWeekdays(form)}
            onChange={weekdays => updateRecurrence({weekdays})}
          />
        )}
        {recurrence && (
          <EndRow
            recurrence={recurrence}
            start={parseISO(start)}
            onChange={updateRecurrence}
          />
        )}
        {recurrence?.count > 0 && (
          <CountRow
            count={recurrence.count}
            onChange={count => updateRecurrence({count})}
          />
        )}
      </RowGroup>
      <FieldError message={form.getFieldError('recurrence')} />
    </Stack>
  );
}

function EndRow({recurrence: {until, count}, start, onChange}) {
  const {t} = useTranslation();
  const {formatUntil} = useEventFormat();
  const picker = useDisclosure();
  const title = t('calendar.recurrence.end');
  const options = [
    {
      label: t('calendar.recurrence.never'),
      onPress: () => onChange({until: null, count: null}),
    },
    {
      label: t('calendar.recurrence.onDate'),
      isSelected: Boolean(until),
      onPress: picker.open,
    },
    {
      label: t('calendar.recurrence.afterCount'),
      isSelected: Boolean(count),
      onPress: () => onChange({until: null, count: count ?? DEFAULT_COUNT}),
    },
  ];
  const value =
    (until && formatUntil(until)) ||
    (count && t('calendar.recurrence.after', {count})) ||
    t('calendar.recurrence.never');

  return (
    <>
      <ChoiceRow title={title} value={value} options={options} />
      <DateTimeDialog
        {...picker.modalProps}
        mode="date"
        title={title}
        value={until ? parseISO(until) : addMonths(start, 3)}
        minimumDate={start}
        onConfirm={date => onChange({until: formatIsoDate(date), count: null})}
      />
    </>
  );
}

function CountRow({count, onChange}) {
  const {t} = useTranslation();
  const stepper = (
    <Stepper horizontal>
      <IconButton
        icon="minus-circle-outline"
        color="info"
        label={t('calendar.recurrence.fewer')}
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <Text variant="row" weight="medium" aria-live="polite">
        {t('calendar.recurrence.count', {count})}
      </Text>
      <IconButton
        icon="plus-circle-outline"
        color="info"
        label={t('calendar.recurrence.more')}
        disabled={count >= MAX_RECURRENCE_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </Stepper>
  );
  return <Row title={t('calendar.recurrence.countTitle')} trailing={stepper} />;
}

const Stepper = styled(Stack)`
  margin: -8px -10px;
`;
