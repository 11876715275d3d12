import {useNavigation} from '@react-navigation/native';
import {isFuture} from 'date-fns/isFuture';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import Row from '../../components/ui/Row';
import Tag from '../../components/ui/Tag';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOutOfOffice} from '../../hooks/useOutOfOffice';

export default function OutOfOfficeRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useDateFormat();
  const {enabled, firstDay, lastDay} = useOutOfOffice().data ?? {};
  const hasStarted = enabled && !isFuture(parseISO(firstDay));

  function formatDays() {
    const [start, end] = [firstDay, lastDay].map(day =>
      formatDay(parseISO(day)),
    );
    return firstDay === lastDay ? start : t('calendar.range', {start, end});
  }

  return (
    <Row
      icon="bag-suitcase-outline"
      title={t('outOfOffice.title')}
      subtitle={enabled ? formatDays() : t('outOfOffice.rowHint')}
      trailing={
        hasStarted && <Tag tone="warning" label={t('outOfOffice.active')} />
      }
      onPress={() => navigation.navigate('OutOfOffice')}
    />
  );
}
