export {registerRoutes} from './routes.js';
