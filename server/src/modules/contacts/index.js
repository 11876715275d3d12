export {recordRecipients, recordSenders} from './contacts.js';
export {deleteContacts} from './queries.js';
export {registerRoutes} from './routes.js';
