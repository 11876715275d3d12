import {uploadChanged} from '../../store/uploadsSlice';
import {uploadAttachment} from '../draftService';
import {isTransientError} from './commandQueue';

/** Uploads each local file once, however many drafts and sends wait for it. */
export function createAttachmentUploader({client, store}) {
  const uploads = new Map();

  async function runUpload(file, signal) {
    const {localId} = file;
    const setState = state =>
      store.dispatch(uploadChanged({localId, ...state}));
    setState({progress: 0});
    try {
      const attachment = await uploadAttachment(client, file, {
        signal,
        onProgress: progress => setState({progress}),
      });
      setState({attachment});
      return attachment;
    } catch (error) {
      if (isTransientError(error)) {
        uploads.delete(localId);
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

  return {
    uploadFile,
    /** Starts a new upload of `file`, whose result the caller reads from the store. */
    startUpload(file) {
      uploads.delete(file.localId);
      uploadFile(file).catch(() => {});
    },
    cancelUpload: file => uploads.get(file.localId)?.controller.abort(),
    cancelAllUploads: () =>
      uploads.forEach(({controller}) => controller.abort()),
  };
}
