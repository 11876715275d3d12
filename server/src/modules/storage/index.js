export {
  createBlob,
  deleteBlobs,
  readBlob,
  storeBlob,
  storeBlobs,
  writeBlobChunks,
} from './blobStore.js';
export {runWithMailboxLock} from './mailboxLock.js';
export {
  addStorageUsage,
  assertStorageAvailable,
  buildUsageUpdate,
  isMailboxFull,
} from './storageUsage.js';
