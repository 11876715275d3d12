import {uploadChanged} from '../../store/uploadsSlice';
import {createUuid} from '../../utils/uuid';
import {ApiError, isTransientError} from '../ApiError';
import {uploadAttachment} from '../draftService';

const getLocalIds = drafts =>
  drafts.flatMap(draft => draft.attachments.map(({localId}) => localId));

/** Keeps a copy of each attached file, and uploads it once, however many commands wait for it. */
export function createAttachmentUploader({client, store, fileStore, userId}) {
  const uploads = new Map();

  async function runUpload(file, signal) {
    const {localId} = file;
    const setState = state =>
      store.dispatch(uploadChanged({localId, ...state}));
    setState({progress: 0});
    try {
      const uri = await fileStore.findUri(userId, localId);
      if (!uri) {
        throw new ApiError({code: 'file_missing'});
      }
      if (!client.hasNetwork()) {
        throw new ApiError({code: 'offline'});
      }
      const attachment = await uploadAttachment(
        client,
        {...file, uri},
        {signal, onProgress: progress => setState({progress})},
      );
      setState({attachment});
      return attachment;
    } catch (error) {
      if (isTransientError(error)) {
        uploads.delete(localId);
        client.reportConnectionError();
      }
      setState({error: {code: error.code, message: error.message}});
      throw error;
    }
  }

  /** Resolves with the server's attachment. After a transient failure, the next call starts again. */
  function uploadFile(file) {
    if (!uploads.has(file.localId)) {
      const controller = new AbortController();
      uploads.set(file.localId, {
        controller,
        promise: runUpload(file, controller.signal),
      });
    }
    return uploads.get(file.localId).promise;
  }

  /** Starts a new upload of `file`, whose result the caller reads from the store. */
  function startUpload(file) {
    uploads.delete(file.localId);
    uploadFile(file).catch(() => {});
  }

  /** Copies a picker's result, starts its upload, and returns it as a draft's local file. */
  async function importFile({uri, ...metadata}) {
    const file = {...metadata, localId: createUuid()};
    await fileStore.saveCopy(userId, file.localId, uri);
    startUpload(file);
    return file;
  }

  // A copy that cannot be removed now is removed at the next start.
  const removeCopies = shouldRemove =>
    fileStore.removeCopies(userId, shouldRemove).catch(() => {});

  return {
    importFile,
    uploadFile,
    startUpload,
    cancelUpload: file => uploads.get(file.localId)?.controller.abort(),
    cancelAllUploads: () =>
      uploads.forEach(({controller}) => controller.abort()),
    removeCopiesOf: draft =>
      removeCopies(id => getLocalIds([draft]).includes(id)),
    removeCopiesUnusedBy: drafts =>
      removeCopies(id => !getLocalIds(drafts).includes(id)),
  };
}
