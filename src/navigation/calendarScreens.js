import BookingPageScreen from '../screens/booking/BookingPageScreen';
import BookingsScreen from '../screens/booking/BookingsScreen';
import CalendarTransferScreen from '../screens/calendar/CalendarTransferScreen';
import EventEditorScreen from '../screens/event/EventEditorScreen';
import EventScreen from '../screens/event/EventScreen';
import OutOfOfficeScreen from '../screens/outOfOffice/OutOfOfficeScreen';

export default [
  {
    name: 'Event',
    component: EventScreen,
    getId: ({params}) => `${params.eventId} ${params.recurrenceId}`,
  },
  {name: 'EventEditor', component: EventEditorScreen},
  {name: 'CalendarTransfer', component: CalendarTransferScreen},
  {name: 'BookingPage', component: BookingPageScreen},
  {name: 'Bookings', component: BookingsScreen},
  {name: 'OutOfOffice', component: OutOfOfficeScreen},
];
