export {notifyAboutMessage, pushNewMail} from './mailNotifications.js';
export {
  createNotification,
  deleteNotifications,
  markNotificationsRead,
  sendPush,
} from './notifications.js';
export {transferMailNotifications} from './queries.js';
export {registerRoutes} from './routes.js';
