export {recordRecipients, recordSenders} from './contacts.js';
export {copyContacts, deleteContacts} from './queries.js';
export {registerRoutes} from './routes.js';
