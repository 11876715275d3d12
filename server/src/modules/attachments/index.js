export {
  assertAttachmentClean,
  deleteUnusedAttachments,
  getAttachments,
  readAttachmentContent,
  serializeAttachment,
  storeAttachments,
  sumAttachmentSizes,
} from './attachments.js';
export {cronSchedules, jobs} from './jobs.js';
export {
  deleteAttachmentLinks,
  insertAttachmentLinks,
  listMessageAttachments,
} from './queries.js';
export {registerRoutes} from './routes.js';
export {uploadAttachment} from './uploads.js';
