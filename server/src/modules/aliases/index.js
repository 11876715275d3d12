export {copyAliasesToDomain, createAlias, listAliases} from './aliases.js';
export {concealRealAddresses} from './concealRealAddresses.js';
export {createAddressReplacer} from './createAddressReplacer.js';
export {registerRoutes} from './routes.js';
