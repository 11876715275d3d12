export {
  createBlob,
  deleteBlobs,
  readBlob,
  storeBlob,
  storeBlobs,
  writeBlobChunks,
} from './blobStore.js';
export {
  lockMailboxes,
  runWithMailboxLock,
  runWithMailboxLocks,
} from './mailboxLock.js';
export {
  createMailStore,
  deleteMailStore,
  findMailStore,
  reassignMailStores,
} from './mailStores.js';
export {
  addStorageUsage,
  assertStorageAvailable,
  buildUsageUpdate,
  isMailboxFull,
  transferStorageUsage,
} from './storageUsage.js';
