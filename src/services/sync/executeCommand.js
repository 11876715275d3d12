import {ApiError, isTransientError} from '../ApiError';
import * as draftService from '../draftService';
import * as mailService from '../mailService';

const getThreadIds = conversations =>
  conversations.map(({threadId}) => threadId);

function ignoreErrorCodes(codes) {
  return error => {
    if (!codes.includes(error.code)) {
      throw error;
    }
  };
}

/** Returns the request body for `draft`, with its local files passed through `uploadFile`. */
async function buildDraftBody({attachments, ...fields}, uploadFile) {
  const uploadedAttachments = await Promise.all(
    attachments.map(attachment =>
      attachment.localId ? uploadFile(attachment) : attachment,
    ),
  );
  return {
    ...fields,
    attachmentIds: uploadedAttachments.filter(Boolean).map(({id}) => id),
  };
}

const HANDLERS = {
  updateThreads({client}, {conversations, folder, changes}) {
    const threadIds = getThreadIds(conversations);
    return mailService.updateThreads(client, {threadIds, folder, ...changes});
  },

  moveThreads({client}, {conversations, folder, targetFolder}) {
    const threadIds = getThreadIds(conversations);
    return mailService.moveThreads(client, {threadIds, folder, targetFolder});
  },

  undoMove: ({client}, {moved}) => mailService.undoMove(client, moved),

  markNotSpam: ({client}, {conversations}) =>
    mailService.markNotSpam(client, getThreadIds(conversations)),

  deleteThreads: ({client}, {conversations}) =>
    mailService
      .deleteThreads(client, getThreadIds(conversations))
      .catch(ignoreErrorCodes(['not_found'])),

  async saveDraft({client, uploader, isCanceled}, {draftId, draft}) {
    // Compose shows why a file was rejected, and the text is saved without it.
    const body = await buildDraftBody(draft, file =>
      uploader
        .uploadFile(file)
        .catch(error =>
          isTransientError(error) ? Promise.reject(error) : null,
        ),
    );
    return isCanceled() ? null : draftService.saveDraft(client, draftId, body);
  },

  deleteDraft: ({client}, {draftId}) =>
    draftService
      .deleteDraft(client, draftId)
      .catch(ignoreErrorCodes(['not_found', 'not_a_draft'])),

  async sendMessage(
    {client, uploader, commandId, isCanceled},
    {draftId, draft, sendAt},
  ) {
    const body = await buildDraftBody(draft, uploader.uploadFile);
    if (isCanceled()) {
      throw new ApiError({code: 'canceled'});
    }
    return draftService.sendMessage(
      client,
      {...body, draftId, sendAt},
      commandId,
    );
  },

  /** Follows a send that was taken out of the outbox, in case the server has received it or still will. */
  cancelSend: ({client}, {messageId, idempotencyKey}) =>
    draftService
      .undoSend(client, messageId, idempotencyKey)
      .catch(ignoreErrorCodes(['not_found'])),
};

/** Makes the request for `command`. `context` is `{client, uploader, isCanceled}`. */
export function executeCommand(context, command) {
  return HANDLERS[command.type](
    {...context, commandId: command.id},
    command.payload,
  );
}
