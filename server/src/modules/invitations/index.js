export {extractInvitation, receiveInvitation} from './receiveInvitation.js';
export {registerRoutes} from './routes.js';
