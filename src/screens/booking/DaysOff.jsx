import {parseISO} from 'date-fns/parseISO';
import {startOfToday} from 'date-fns/startOfToday';
import {useTranslation} from 'react-i18next';
import DateTimeDialog from '../../components/DateTimeDialog';
import Icon from '../../components/ui/Icon';
import RemoveButton from '../../components/ui/RemoveButton';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useEventFormat} from '../../hooks/useEventFormat';
import {formatIsoDate} from '../../utils/events';

export default function DaysOff({form}) {
  const {t} = useTranslation();
  const {formatFullDay} = useEventFormat();
  const picker = useDisclosure();
  const {daysOff} = form.values;
  const setDays = days =>
    form.setFieldValue('daysOff', [...new Set(days)].sort());

  function renderDay(day) {
    const name = formatFullDay(parseISO(day));
    const removeButton = (
      <RemoveButton
        name={name}
        onPress={() => setDays(daysOff.filter(other => other !== day))}
      />
    );
    return <Row key={day} title={name} trailing={removeButton} />;
  }

  return (
    <>
      <RowGroup title={t('booking.daysOff.title')} hasIcons={false}>
        {daysOff.map(renderDay)}
        <Row
          title={t('booking.daysOff.add')}
          hasChevron={false}
          trailing={<Icon name="plus" color="info" />}
          onPress={picker.open}
        />
      </RowGroup>
      <DateTimeDialog
        {...picker.modalProps}
        mode="date"
        title={t('booking.daysOff.add')}
        value={startOfToday()}
        minimumDate={startOfToday()}
        onConfirm={date => setDays([...daysOff, formatIsoDate(date)])}
      />
    </>
  );
}
