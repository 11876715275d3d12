import {useTranslation} from 'react-i18next';
import BookingRow from '../../components/calendar/BookingRow';
import RowGroup from '../../components/ui/RowGroup';
import {useBookings} from '../../hooks/useBooking';

const STATUS_TILES = {
  confirmed: {icon: 'calendar-check-outline', tone: 'success'},
  cancelled: {icon: 'calendar-remove-outline', tone: 'neutral'},
};

/** The meetings that were booked from times proposed in this conversation. */
export default function ThreadBookings({threadId}) {
  const {t} = useTranslation();
  const bookings = useBookings(threadId).data ?? [];
  if (bookings.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {bookings.map(booking => (
        <BookingRow
          key={booking.id}
          booking={booking}
          title={t(`booking.thread.${booking.status}`, {
            name: booking.guestName,
          })}
          {...STATUS_TILES[booking.status]}
        />
      ))}
    </RowGroup>
  );
}
