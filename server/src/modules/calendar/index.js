export {
  emitCalendarChange,
  getOwnCalendar,
  lockOwnCalendar,
} from './calendars.js';
export {createEvent} from './createEvent.js';
export {getEventSender} from './eventMail.js';
export {findEvent} from './eventQueries.js';
export {buildEvent, removeEvent, saveEvent} from './eventStore.js';
export {exportCalendar} from './exportCalendar.js';
export {importEvents} from './importEvents.js';
export {jobs} from './jobs.js';
export {listMeetings} from './listMeetings.js';
export {listBusyTimes} from './readEvents.js';
export {registerRoutes} from './routes.js';
export {saveRsvp, setAttendeeRsvp} from './rsvp.js';
export {serializeTiming} from './serializeOccurrence.js';
export {setShare} from './shares.js';
export {transferEvents} from './transferEvents.js';
