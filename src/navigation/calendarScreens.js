import CalendarTransferScreen from '../screens/calendar/CalendarTransferScreen';
import EventEditorScreen from '../screens/event/EventEditorScreen';
import EventScreen from '../screens/event/EventScreen';

export default [
  {
    name: 'Event',
    component: EventScreen,
    getId: ({params}) => `${params.eventId} ${params.recurrenceId}`,
  },
  {name: 'EventEditor', component: EventEditorScreen},
  {name: 'CalendarTransfer', component: CalendarTransferScreen},
];
