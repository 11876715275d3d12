export {copyAliasesToDomain, createAlias, listAliases} from './aliases.js';
export {concealRealAddresses} from './concealRealAddresses.js';
export {registerRoutes} from './routes.js';
