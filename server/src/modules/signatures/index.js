export {uploadSignaturePhoto} from './photos.js';
export {findSignature} from './queries.js';
export {registerRoutes} from './routes.js';
export {
  createSignature,
  listSignatures,
  renderSignature,
  replaceSignatureAddress,
} from './signatures.js';
