import {useTranslation} from 'react-i18next';
import BookingRow from '../../components/calendar/BookingRow';
import Avatar from '../../components/ui/Avatar';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import {useBookings} from '../../hooks/useBooking';

export default function BookingsScreen({navigation}) {
  const {t} = useTranslation();
  const query = useBookings();
  const emptyState = (
    <EmptyState
      icon="calendar-check-outline"
      title={t('booking.upcoming.emptyTitle')}
      message={t('booking.upcoming.emptyMessage')}
      action={{
        label: t('booking.upcoming.emptyAction'),
        onPress: () => navigation.goBack(),
      }}
    />
  );

  return (
    <Screen
      layout="cards"
      header={<Header title={t('booking.upcoming.title')} />}>
      <QueryContent query={query} errorTitle={t('booking.upcoming.loadError')}>
        {bookings =>
          bookings.length > 0 ? (
            <RowGroup>{bookings.map(renderBooking)}</RowGroup>
          ) : (
            emptyState
          )
        }
      </QueryContent>
    </Screen>
  );
}

function renderBooking(booking) {
  const {id, guestName, guestEmail} = booking;
  return (
    <BookingRow
      key={id}
      booking={booking}
      title={guestName}
      leading={<Avatar address={guestEmail} name={guestName} />}
    />
  );
}
