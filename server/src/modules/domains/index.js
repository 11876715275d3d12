export {connectDomain, getDomain} from './connectedDomains.js';
export {reserveFreeDomain} from './freeDomains.js';
export {getSigningKey, isHostedDomain} from './hostedDomains.js';
export {jobs} from './jobs.js';
export {
  findAccountDomain,
  findVerifiedDomain,
  listAccountDomains,
  setPrimaryDomain,
} from './queries.js';
export {listRecords} from './records.js';
export {registerRoutes} from './routes.js';
export {verifyDomain} from './verification.js';
