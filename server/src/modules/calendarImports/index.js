export {jobs} from './jobs.js';
export {registerRoutes} from './routes.js';
