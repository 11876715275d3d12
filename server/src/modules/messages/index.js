export {deleteMessages} from './deleteMessages.js';
export {jobs} from './jobs.js';
export {LIST_ITEM_JSON} from './listItemJson.js';
export {
  findMessage,
  getMessageWithContent,
  isMessageIdInUse,
  isVisibleFromFolder,
  revertPendingMessages,
  updateMessages,
} from './queries.js';
export {listRecipients} from './recipientQueries.js';
export {refreshThreads} from './refreshThreads.js';
export {registerRoutes} from './routes.js';
export {runWithMessageLock} from './runWithMessageLock.js';
export {isDuplicateMessageError, storeMessages} from './storeMessages.js';
export {serializeFollowUp, serializeSummary} from './summary.js';
export {releaseMail} from './transferMail.js';
export {writeMessage} from './writeMessage.js';
