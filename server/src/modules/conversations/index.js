export {moveThreads} from './moveThreads.js';
export {registerRoutes} from './routes.js';
export {updateThreadFlags} from './updateThreadFlags.js';
