export {notifyAboutMessage, pushNewMail} from './mailNotifications.js';
export {
  createNotification,
  deleteNotifications,
  markNotificationsRead,
  sendPush,
} from './notifications.js';
export {registerRoutes} from './routes.js';
