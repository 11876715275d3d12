export {uploadLogo} from './logos.js';
export {registerRoutes} from './routes.js';
export {publishWebsite, saveWebsite} from './websites.js';
