export {getProfile} from './getProfile.js';
export {registerRoutes} from './routes.js';
