export {consumeDailyLimit} from './consumeDailyLimit.js';
export {MAX_DELIVERY_ATTEMPT_COUNT} from './deliverMessage.js';
export {applyDeliveryReport} from './deliveryResults.js';
export {cronSchedules, jobs} from './jobs.js';
export {registerRoutes} from './routes.js';
export {sendMessage} from './sendMessage.js';
