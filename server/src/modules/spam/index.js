export {findSpamReason} from './findSpamReason.js';
export {registerRoutes} from './routes.js';
export {setSenderRule} from './senderRules.js';
