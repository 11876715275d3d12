export {saveBookingPage} from './bookingPages.js';
export {
  findBookingUrl,
  findHost,
  getHost,
  getHostBySlug,
  getPagePath,
  getPageUrl,
} from './hosts.js';
export {listTimeZones} from './listTimeZones.js';
export {transferSlugs} from './queries.js';
export {registerRoutes} from './routes.js';
