export {registerRoutes} from './routes.js';
export {createTemplate, transferTemplates} from './templates.js';
