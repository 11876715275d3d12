export {listSpamReasons} from './listSpamReasons.js';
export {registerRoutes} from './routes.js';
export {setSenderRule} from './senderRules.js';
