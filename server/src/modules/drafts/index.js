export {readDraft, saveDraft} from './drafts.js';
export {resolveDraft} from './resolveDraft.js';
export {registerRoutes} from './routes.js';
export {writeDraft} from './writeDraft.js';
