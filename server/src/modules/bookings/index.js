export {createBooking} from './createBooking.js';
export {
  handleEventChange,
  runWithGuestNotices,
  transferBookings,
} from './hostChanges.js';
export {jobs} from './jobs.js';
export {registerRoutes} from './routes.js';
export {listOwnSlots} from './slots.js';
