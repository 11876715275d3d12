export {reserveFreeDomain} from './freeDomains.js';
export {getSigningKey, isHostedDomain} from './hostedDomains.js';
export {findAccountDomain} from './queries.js';
export {registerRoutes} from './routes.js';
