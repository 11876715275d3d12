import {useNavigation} from '@react-navigation/native';
import {useEventFormat} from '../../hooks/useEventFormat';
import Row from '../ui/Row';

/** A booking's time, which opens its event unless it is canceled. It takes Row's props. */
export default function BookingRow({booking, ...rowProps}) {
  const navigation = useNavigation();
  const {formatDayAndHours} = useEventFormat();
  const {eventId} = booking;
  const openEvent = () =>
    navigation.navigate('Event', {eventId, recurrenceId: null});
  return (
    <Row
      subtitle={formatDayAndHours(booking)}
      onPress={eventId ? openEvent : undefined}
      {...rowProps}
    />
  );
}
