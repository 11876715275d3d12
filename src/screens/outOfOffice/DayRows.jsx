import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import PickerButton from '../../components/calendar/PickerButton';
import FieldError from '../../components/ui/FieldError';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import {useBookings} from '../../hooks/useBooking';
import {formatIsoDate} from '../../utils/events';

export default function DayRows({form, onChangeDay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {firstDay, lastDay} = form.values;
  const bookedDays = (useBookings().data ?? []).map(({start}) =>
    formatIsoDate(parseISO(start)),
  );
  const conflictCount = bookedDays.filter(
    day => day >= firstDay && day <= lastDay,
  ).length;

  function renderRow(name, minimumDate) {
    const label = t(`outOfOffice.${name}`);
    const picker = (
      <RowPicker
        mode="date"
        label={label}
        value={parseISO(form.values[name])}
        minimumDate={minimumDate}
        onChange={date => onChangeDay(name, date)}
      />
    );
    return <Row title={label} trailing={picker} />;
  }

  return (
    <Stack gap="sm">
      <RowGroup hasIcons={false}>
        {renderRow('firstDay')}
        {renderRow('lastDay', parseISO(firstDay))}
      </RowGroup>
      <FieldError message={form.getFieldError('lastDay')} />
      {conflictCount > 0 && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          message={t('outOfOffice.conflicts', {count: conflictCount})}
          action={{
            label: t('outOfOffice.viewBookings'),
            onPress: () => navigation.navigate('Bookings'),
          }}
        />
      )}
    </Stack>
  );
}

const RowPicker = styled(PickerButton)`
  margin: -7px 0;
`;
