export {copyAliasesToDomain, createAlias} from './aliases.js';
export {concealRealAddresses} from './concealRealAddresses.js';
export {registerRoutes} from './routes.js';
